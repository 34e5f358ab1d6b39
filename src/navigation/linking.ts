import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import { parseWholeNumber } from '@/core/numbers';
import type { RootRoutes } from '@/presentation/routes';

const ID_PARAMETERS = ['certificateId', 'sectionId', 'lessonId', 'bookId'];

/** Keeps one sound value of each parameter that a link may carry, and drops the rest. */
function withKnownQuery(link: string): string {
  const [path = '', query] = link.split('#')[0]?.split('?') ?? [];
  const given = new URLSearchParams(query);
  const wholeNumber = (name: string) => parseWholeNumber(given.get(name)?.split('.')[0] ?? '');
  // A passage's ends settle on pauses in speech, which fall between whole seconds.
  function tenths(name: string): number | undefined {
    const whole = wholeNumber(name);
    const tenth = parseWholeNumber(given.get(name)?.split('.')[1]?.charAt(0) ?? '') ?? 0;
    return whole === undefined ? undefined : whole + tenth / 10;
  }
  const known = Object.entries({
    t: given.has('end') ? tenths('t') : wholeNumber('t'),
    end: tenths('end'),
    page: wholeNumber('page'),
    ...Object.fromEntries(
      ID_PARAMETERS.map((name) => [name, given.get(name)?.match(/^[\w-]+$/)?.[0]]),
    ),
  }).flatMap(([name, value]) => (value === undefined ? [] : [`${name}=${value}`]));
  return known.length > 0 ? `${path}?${known.join('&')}` : path;
}

export const linking: LinkingOptions<RootRoutes> = {
  prefixes: ['durus://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Tracks: {
            initialRouteName: 'TrackList',
            screens: { TrackList: 'tracks', Track: 'tracks/:id', Section: 'sections/:id' },
          },
          Library: 'library',
          Stats: 'stats',
          Settings: 'settings',
        },
      },
      Player: { path: 'lesson/:id', parse: { t: Number, end: Number } },
      Revision: 'notebook/listen',
      Night: 'night',
      // An area means nothing in an address, and is cleared with the page.
      Reader: { path: 'read/:id', parse: { page: Number }, stringify: { area: () => '' } },
      Original: { path: 'read/:id/original', parse: { page: Number } },
      Video: 'video/:id',
      Notebook: 'notebook',
      Search: 'search',
      Glossary: 'glossary',
      Term: 'glossary/:id',
      Downloads: 'downloads',
      Certificate: 'tracks/:id/certificate',
      Fajr: 'settings/fajr',
      Reminders: 'settings/reminders',
      Backup: 'settings/backup',
      Privacy: 'privacy',
      NotFound: '*',
    },
  },
  getStateFromPath(path, config) {
    try {
      return getStateFromPath(withKnownQuery(path), config);
    } catch {
      // A link cut off in the middle of an escape cannot be decoded.
      return { routes: [{ name: 'Tabs' }, { name: 'NotFound' }] };
    }
  },
};
