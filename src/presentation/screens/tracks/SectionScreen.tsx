import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import type { Catalog } from '@/domain/catalog/catalog';
import type { Section } from '@/domain/catalog/schema';

import { AppText } from '../../components/common/display/AppText';
import { SectionTitle } from '../../components/common/display/SectionTitle';
import { CatalogGate } from '../../components/common/feedback/CatalogGate';
import { NotFoundView } from '../../components/common/feedback/NotFoundView';
import { LIST_PADDING, Screen } from '../../components/common/layout/Screen';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader';
import { SectionDownloadButton } from '../../components/downloads/SectionDownloadButton';
import { useCatalog } from '../../hooks/useCatalog';
import { useRefresh } from '../../hooks/useRefresh';
import type { TracksRoutes } from '../../routes';
import { LessonRow } from './LessonRow';
import { SeriesHero } from './SeriesHero';
import { SeriesTiles } from './SeriesTiles';

export function SectionScreen({ route }: NativeStackScreenProps<TracksRoutes, 'Section'>) {
  const known = useCatalog();
  const section = known?.section(route.params.id);
  const track = section && known?.track(section.trackId);
  return (
    <Screen>
      <ScreenHeader back quiet title={track?.title ?? strings.series.title} />
      <CatalogGate>
        {(catalog) =>
          section ? (
            <Series key={section.id} catalog={catalog} section={section} />
          ) : (
            <NotFoundView />
          )
        }
      </CatalogGate>
    </Screen>
  );
}

function Series({ catalog, section }: { catalog: Catalog; section: Section }) {
  const lessons = catalog.lessonsOf(section.id);
  return (
    <FlashList
      data={lessons}
      renderItem={({ item, index }) => <LessonRow lesson={item} number={index + 1} />}
      keyExtractor={({ id }) => id}
      contentContainerStyle={LIST_PADDING}
      ListHeaderComponent={
        <View className="gap-3 pb-1">
          <SeriesHero section={section} lessons={lessons} />
          <SeriesTiles catalog={catalog} section={section} />
          {section.description && (
            <AppText variant="caption" tone="secondary" className="px-1">
              {section.description}
            </AppText>
          )}
          <SectionTitle title={strings.series.lessons}>
            <SectionDownloadButton sectionId={section.id} />
          </SectionTitle>
        </View>
      }
      {...useRefresh()}
    />
  );
}
