import { useNavigation } from '@react-navigation/native';

import { strings } from '@/core/strings';

import { EraseRow } from '../../components/backup/EraseRow';
import { Segmented } from '../../components/common/controls/Segmented';
import { SwitchRow } from '../../components/common/controls/SwitchRow';
import { IconChip } from '../../components/common/display/IconChip';
import { SectionTitle } from '../../components/common/display/SectionTitle';
import { Row } from '../../components/common/layout/Row';
import { Screen, ScreenScroll } from '../../components/common/layout/Screen';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader';
import { WifiOnlyRow } from '../../components/downloads/WifiOnlyRow';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { FajrRow, GoalRow, RemindersRow } from './StudyRows';

const words = strings.settings;
const THEMES = (['system', 'light', 'dark'] as const).map((value) => ({
  value,
  label: words.themes[value],
  testID: `theme-${value}`,
}));

export function SettingsScreen() {
  const navigation = useNavigation();
  const { records } = useServices();
  const { theme, autoAdvance } = useAppSelector((state) => state.settings);
  return (
    <Screen>
      <ScreenHeader title={strings.tabs.settings} />
      <ScreenScroll>
        <SectionTitle title={words.sections.study} />
        <FajrRow />
        <RemindersRow />
        <GoalRow />
        <SwitchRow
          testID="auto-advance"
          icon="step-forward"
          title={words.autoAdvance}
          caption={words.autoAdvanceHint}
          value={autoAdvance}
          onChange={(on) => void records.settings.patch({ autoAdvance: on })}
        />

        <SectionTitle title={words.sections.theme} />
        <Segmented
          label={words.sections.theme}
          options={THEMES}
          value={theme}
          onChange={(chosen) => void records.settings.patch({ theme: chosen })}
        />

        <SectionTitle title={words.sections.downloads} />
        <WifiOnlyRow />
        <Row
          testID="settings-downloads"
          leading={<IconChip icon="download" />}
          title={words.downloads}
          caption={words.downloadsHint}
          onPress={() => navigation.navigate('Downloads')}
        />

        <SectionTitle title={words.sections.data} />
        <Row
          testID="settings-backup"
          leading={<IconChip icon="archive" />}
          title={words.backup}
          caption={words.backupHint}
          onPress={() => navigation.navigate('Backup')}
        />
        <Row
          testID="settings-privacy"
          leading={<IconChip icon="shield-alt" />}
          title={words.privacy}
          caption={words.privacyHint}
          onPress={() => navigation.navigate('Privacy')}
        />
        <EraseRow />
      </ScreenScroll>
    </Screen>
  );
}
