import { View } from 'react-native';

import { strings } from '@/core/strings';
import type { Section } from '@/domain/catalog/schema';

import { IconButton } from '../../components/common/controls/IconButton';
import { AppText } from '../../components/common/display/AppText';
import { SectionDownloadButton } from '../../components/downloads/SectionDownloadButton';
import { SeriesRow } from '../../components/series/SeriesRow';

const words = strings.series;

interface Props {
  section: Section;
  open: boolean;
  onToggle(sectionId: string): void;
}

/** A series in its track's list, above its lessons or in their place. */
export function SectionFold({ section, open, onToggle }: Props) {
  return (
    <View className="pt-2.5">
      <SeriesRow
        section={section}
        trailing={
          <IconButton
            testID={`fold-${section.id}`}
            icon={open ? 'chevron-up' : 'chevron-down'}
            size={15}
            tone="secondary"
            label={`${open ? words.fold : words.unfold}: ${section.title}`}
            onPress={() => onToggle(section.id)}
          />
        }
      />
      {open && (
        <View className="min-h-[48px] flex-row items-center gap-2 px-1">
          <AppText variant="label" tone="secondary" className="flex-1">
            {words.lessons}
          </AppText>
          <SectionDownloadButton sectionId={section.id} />
        </View>
      )}
    </View>
  );
}
