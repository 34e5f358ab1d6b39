import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { View } from 'react-native';

import { formatClock } from '@/core/format/time';
import { strings } from '@/core/strings';
import type { Lesson, Term } from '@/domain/catalog/schema';

import { AppText } from '../../components/common/display/AppText';
import { IconChip } from '../../components/common/display/IconChip';
import { SectionTitle } from '../../components/common/display/SectionTitle';
import { NotFoundView } from '../../components/common/feedback/NotFoundView';
import { HeroCard } from '../../components/common/layout/HeroCard';
import { Row } from '../../components/common/layout/Row';
import { LIST_PADDING, Screen } from '../../components/common/layout/Screen';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader';
import { TermsGate } from '../../components/glossary/TermsGate';
import { useCanOpen } from '../../hooks/downloads/useCanOpen';
import { useIsPlaying } from '../../hooks/player/useIsPlaying';
import { useOpenLesson } from '../../hooks/player/useOpenLesson';
import { useCatalog } from '../../hooks/useCatalog';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import type { ScreenProps } from '../../routes';

const words = strings.glossary;

export function TermScreen({ route }: ScreenProps<'Term'>) {
  return (
    <Screen>
      <ScreenHeader back title={words.title} />
      <TermsGate>
        {(terms) => {
          const term = terms.get(route.params.id);
          return term ? <TermDetail term={term} /> : <NotFoundView />;
        }}
      </TermsGate>
    </Screen>
  );
}

function TermDetail({ term }: { term: Term }) {
  const catalog = useCatalog();
  const lessons = useMemo(() => catalog?.lessonsUsing(term.id) ?? [], [catalog, term]);
  return (
    <FlashList
      data={lessons}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <TermLesson lesson={item} />}
      contentContainerStyle={LIST_PADDING}
      // A long definition with no lesson under it has nothing else by which a keyboard can scroll.
      tabIndex={0}
      ListHeaderComponent={
        <View className="gap-3">
          <HeroCard>
            <AppText role="heading" aria-level={2} variant="title" tone="primary" selectable>
              {term.term}
            </AppText>
            <AppText testID="definition" variant="reading" selectable>
              {term.definition}
            </AppText>
          </HeroCard>
          <SectionTitle title={words.lessons} />
        </View>
      }
      ListEmptyComponent={
        <AppText variant="caption" tone="secondary">
          {words.noLessons}
        </AppText>
      }
    />
  );
}

function TermLesson({ lesson }: { lesson: Lesson }) {
  const openLesson = useOpenLesson();
  const canOpen = useCanOpen(lesson.id);
  const playing = useIsPlaying(lesson.id);
  const located = useCatalog()?.locate(lesson.id);
  const section = located && strings.library.lessonOf(located.section.title, located.number);
  const state = canOpen ? formatClock(lesson.durationSec) : strings.requiresConnection;
  return (
    <Row
      testID={useFocusedTestID(`lesson-${lesson.id}`)}
      className="mb-2.5"
      title={lesson.title}
      caption={[section, state].filter(Boolean).join(' · ')}
      leading={
        <IconChip icon={playing ? 'volume-up' : 'play'} tint={canOpen ? 'primary' : 'muted'} />
      }
      disabled={!canOpen}
      onPress={() => openLesson(lesson.id)}
    />
  );
}
