import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { formatSize } from '@/core/format/size';
import { strings } from '@/core/strings';
import type { RestoreOutcome } from '@/domain/backup/backupService';
import { BACKUP_LIMIT_BYTES } from '@/domain/backup/format';
import { isWanted } from '@/domain/reminders/record';

import { Button } from '../../components/common/controls/Button';
import { AppText } from '../../components/common/display/AppText';
import { IconChip } from '../../components/common/display/IconChip';
import { Notice } from '../../components/common/feedback/Notice';
import { HeroCard } from '../../components/common/layout/HeroCard';
import { Row } from '../../components/common/layout/Row';
import { Screen, ScreenScroll } from '../../components/common/layout/Screen';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader';
import { useSendDocument } from '../../hooks/backup/useSendDocument';
import { useServices } from '../../hooks/useServices';

const words = strings.backup;

export function BackupScreen() {
  const { backup, records, reminders } = useServices();
  const { sending, send } = useSendDocument(() => backup.create());
  const [outcome, setOutcome] = useState<RestoreOutcome | 'restoring'>();
  const restoring = outcome === 'restoring';

  async function restore() {
    setOutcome(await backup.restore(() => setOutcome('restoring')));
    // On a new phone, the restored reminders stay silent until notifications are allowed.
    const waiting = records.reminders.get().values().some(isWanted);
    if (waiting && reminders.state.get().permission === 'unasked') await reminders.askPermission();
  }

  return (
    <Screen>
      <ScreenHeader back title={words.title} />
      <ScreenScroll>
        <HeroCard className="gap-4 p-5">
          <View className="flex-row items-center gap-4">
            <IconChip large icon="shield-alt" />
            <View className="flex-1">
              <AppText variant="heading">{words.heading}</AppText>
              <AppText variant="caption" tone="secondary">
                {words.about}
              </AppText>
            </View>
          </View>
          <Button
            testID="backup-save"
            icon="file-download"
            label={words.save}
            busy={sending === 'save'}
            onPress={() => send('save')}
          />
        </HeroCard>
        <Row
          testID="backup-share"
          title={words.share}
          caption={words.shareHint}
          leading={<IconChip icon="share-alt" />}
          onPress={() => send('share')}
        />
        <Row
          testID="backup-restore"
          title={words.restore}
          caption={restoring ? words.restoring : words.restoreHint}
          leading={<IconChip icon="file-upload" />}
          disabled={restoring}
          onPress={restore}
        />
        {outcome && !restoring && <RestoreNotice outcome={outcome} />}
        <AppText variant="caption" tone="secondary" className="px-1">
          {words.holds}
        </AppText>
      </ScreenScroll>
    </Screen>
  );
}

function RestoreNotice({ outcome }: { outcome: RestoreOutcome }) {
  const navigation = useNavigation();
  if ('problem' in outcome) {
    const { problem } = outcome;
    const message =
      problem === 'too-large'
        ? words.problems[problem](formatSize(BACKUP_LIMIT_BYTES))
        : words.problems[problem];
    return (
      <Notice testID="restore-outcome" tint="error" icon="exclamation-triangle" message={message} />
    );
  }
  const message = outcome.changed ? words.restored(outcome.newBookmarks) : words.nothingNew;
  const setUp = { label: words.setUpFajr, onPress: () => navigation.navigate('Fajr') };
  return (
    <>
      <Notice testID="restore-outcome" tint="primary" icon="check-circle" message={message} />
      {outcome.fajrOff && (
        <Notice tint="mark" icon="bell-slash" message={words.fajrOff} action={setUp} />
      )}
    </>
  );
}
