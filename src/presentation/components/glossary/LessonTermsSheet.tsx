import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';

import { strings } from '@/core/strings';
import type { Lesson } from '@/domain/catalog/schema';
import { Glossary } from '@/domain/glossary/glossary';

import { useLessonTermIds } from '../../hooks/following/useTermFinder';
import { Button } from '../common/controls/Button';
import { StateView } from '../common/feedback/StateView';
import { LIST_PADDING } from '../common/layout/Screen';
import { Sheet } from '../common/sheets/Sheet';
import { TermRow } from './TermRow';
import { TermsGate, type Terms } from './TermsGate';

const words = strings.glossary;

interface Props {
  lesson: Lesson;
  onClose(): void;
}

export function LessonTermsSheet({ lesson, onClose }: Props) {
  const navigation = useNavigation();
  const openGlossary = () => {
    onClose();
    navigation.navigate('Glossary');
  };
  return (
    <Sheet tall title={words.ofLesson} onClose={onClose}>
      <TermsGate>{(all) => <LessonTerms all={all} lesson={lesson} onClose={onClose} />}</TermsGate>
      <Button
        testID="glossary-open"
        look="tinted"
        icon="search"
        label={words.all}
        className="mx-4 mb-4 mt-2"
        onPress={openGlossary}
      />
    </Sheet>
  );
}

function LessonTerms({ all, lesson, onClose }: Props & { all: Terms }) {
  const ids = useLessonTermIds(lesson);
  const terms = useMemo(
    () => new Glossary(ids.flatMap((id) => all.get(id) ?? [])).terms,
    [all, ids],
  );
  if (terms.length === 0) {
    return <StateView icon="scroll" title={words.noneInLesson} hint={words.noneInLessonHint} />;
  }
  return (
    <FlashList
      data={terms}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <TermRow term={item} onLeave={onClose} />}
      contentContainerStyle={LIST_PADDING}
    />
  );
}
