import { backup } from './backup';
import { bookmarks } from './bookmarks';
import { calendar } from './calendar';
import { certificate } from './certificate';
import { common } from './common';
import { downloads } from './downloads';
import { following } from './following';
import { glossary } from './glossary';
import { home } from './home';
import { library } from './library';
import { player } from './player';
import { reader } from './reader';
import { reminders } from './reminders';
import { search } from './search';
import { series } from './series';
import { settings } from './settings';
import { stats } from './stats';
import { tracks } from './tracks';
import { videos } from './videos';

/** Everything that the app says, one file to a feature. */
export const strings = {
  ...common,
  backup,
  bookmarks,
  calendar,
  certificate,
  downloads,
  following,
  glossary,
  home,
  library,
  player,
  reader,
  reminders,
  search,
  series,
  settings,
  stats,
  tracks,
  videos,
};
