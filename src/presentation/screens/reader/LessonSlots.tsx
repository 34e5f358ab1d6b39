import { FollowToggle } from '../../components/following/FollowToggle';
import { HearLines } from '../../components/following/HearLines';
import { LessonBeside, useLessonBeside } from '../../components/following/LessonBeside';
import { PageExplained } from '../../components/following/PageExplained';
import type { PageArea } from '../../hooks/reader/useReader';

/** At the start of the footer's line with the page number. */
export function LessonControls() {
  return (
    <>
      <FollowToggle />
      <PageExplained />
    </>
  );
}

/** In the row of actions for the lines that were long-pressed. */
export function LessonActions(props: { area: PageArea; onDone(): void }) {
  return <HearLines {...props} />;
}

/** Beside the book, which takes the room that is left. */
export function LessonPane() {
  const lesson = useLessonBeside();
  return lesson ? <LessonBeside lesson={lesson} /> : null;
}
