import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Box } from '@/domain/reading/bookFiles';

export type TracksRoutes = {
  TrackList: undefined;
  Track: { id: string };
  Section: { id: string };
};

export type TabRoutes = {
  Home: undefined;
  Tracks: NavigatorScreenParams<TracksRoutes> | undefined;
  Library: undefined;
  Stats: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `t` is a second to jump to, and `end` makes it a passage. The screen applies them once. */
  Player: { id: string; t?: number; end?: number };
  Revision: undefined;
  Night: undefined;
  /**
   * `page` is a page to jump to, with `area` in view, and marked if it is a search's `hit`. A
   * `guided` page leaves the resume page alone. The screen applies them once, then clears them.
   */
  Reader: { id: string; page?: number; area?: readonly Box[]; hit?: boolean; guided?: boolean };
  /** The book's PDF itself. */
  Original: { id: string; page?: number };
  Video: { id: string };
  /** Opens filtered to a series, a lesson or a book. */
  Notebook: { sectionId?: string; lessonId?: string; bookId?: string } | undefined;
  Search: undefined;
  Glossary: undefined;
  Term: { id: string };
  Downloads: undefined;
  /** `id` is the track's. With `certificateId`, shows one that was issued. */
  Certificate: { id: string; certificateId?: string };
  Fajr: undefined;
  Reminders: undefined;
  Backup: undefined;
  Privacy: undefined;
  NotFound: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation`
    interface RootParamList extends RootRoutes {}
  }
}
