import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactNode,
} from 'react';

import { strings } from '@/core/strings';
import type { Explanation } from '@/domain/following/explanations';
import { linesAt, type LessonMap, type Turn } from '@/domain/following/lessonMap';
import { teachersPage } from '@/domain/following/opening';

import { useAtPosition } from '../../hooks/following/useAtPosition';
import { useLessonOfBook } from '../../hooks/following/useLessonsOfBook';
import { useReader, type PageArea } from '../../hooks/reader/useReader';
import { useCanOpen } from '../../hooks/downloads/useCanOpen';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../routes';

interface Following {
  /** The lesson in the player goes through this book. */
  isPossible: boolean;
  isOn: boolean;
  toggle(): void;
  /** Plays as a jump, which keeps the way back, and follows from `page` on. */
  play(explanation: Explanation, page: number): void;
}

const FollowingContext = createContext<Following | undefined>(undefined);

export function useFollowing(): Following {
  const following = use(FollowingContext);
  if (!following) throw new Error('This belongs inside the reader.');
  return following;
}

/** Turns the open book with the teacher, and marks the lines that he reads. */
export function FollowingProvider({ children }: { children: ReactNode }) {
  const { playback, media, records } = useServices();
  const toast = useToast();
  const { page, guided, guideTo } = useReader();
  const { map, leads } = useLessonOfBook();
  // Switching it off is no turn by hand, so the page shown does not become the learner's own.
  const [switchedOff, setSwitchedOff] = useState(false);
  const isOn = guided && !switchedOff;

  useEffect(() => {
    if (isOn && !records.settings.get().knowsFollowing) {
      void records.settings.patch({ knowsFollowing: true });
    }
  }, [isOn, records]);

  const following = useMemo(() => {
    const follow = (from: number) => {
      setSwitchedOff(false);
      guideTo({ page: from });
    };
    return {
      isPossible: leads,
      isOn,
      toggle: () => (isOn ? setSwitchedOff(true) : follow(page)),
      play({ lesson, second }: Explanation, from: number) {
        if (!media.canOpen(lesson.id)) return toast({ message: strings.requiresConnection });
        playback.play(lesson.id, { atSec: second });
        follow(from);
      },
    };
  }, [leads, isOn, page, guideTo, playback, media, toast]);

  return (
    <FollowingContext value={following}>
      {map && <Follower map={map} isOn={isOn} />}
      {children}
    </FollowingContext>
  );
}

/** The lines being read. They keep their identity for as long as they are the same lines. */
function useLinesBeingRead(map: LessonMap) {
  const key = useAtPosition((second) =>
    linesAt(map, second)
      .map((line) => map.lines.indexOf(line))
      .join(),
  );
  return useMemo(() => (key ? key.split(',').map((at) => map.lines[Number(at)]!) : []), [map, key]);
}

function Follower({ map, isOn }: { map: LessonMap; isOn: boolean }) {
  const { book, page: shown, guideTo, highlight } = useReader();
  const navigation = useNavigation<ScreenProps<'Reader'>['navigation']>();
  const inFront = useIsFocused();
  const turn = useAtPosition((second) => teachersPage(map.turns, second));
  const canOpen = useCanOpen(turn?.bookId ?? '');
  const lines = useLinesBeingRead(map);

  const spoken = useMemo((): PageArea | undefined => {
    const [line] = lines;
    return line?.bookId === book.id
      ? { page: line.page, boxes: lines.map(({ box }) => box) }
      : undefined;
  }, [lines, book.id]);
  useEffect(() => {
    highlight('spoken', spoken);
    return () => highlight('spoken', undefined);
  }, [highlight, spoken]);

  const goTo = useEffectEvent(({ bookId, page }: Turn) => {
    if (bookId !== book.id) {
      if (canOpen) navigation.setParams({ id: bookId, page, guided: true });
    } else if (spoken) guideTo(spoken);
    // While he explains, a zoomed page stays where the last line or the learner has left it.
    else if (page !== shown) guideTo({ page });
  });
  useEffect(() => {
    if (isOn && inFront && turn) goTo(turn);
  }, [isOn, inFront, turn, spoken]);
  return null;
}
