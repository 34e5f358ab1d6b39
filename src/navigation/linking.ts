import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import { parseWholeNumber } from '@/core/numbers';
import type { RootRoutes } from '@/presentation/routes';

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
            screens: { TrackList: 'tracks', Track: 'tracks/:id' },
          },
          Library: 'library',
          Stats: 'stats',
          Settings: 'settings',
        },
      },
      Player: { path: 'lesson/:id', parse: { t: (t) => parseWholeNumber(t.split('.')[0] ?? '') } },
      Night: 'night',
      Reader: { path: 'read/:id', parse: { page: parseWholeNumber } },
      Video: 'video/:id',
      Notebook: 'notebook',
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
      return getStateFromPath(path, config);
    } catch {
      // A link cut off in the middle of an escape cannot be decoded.
      return { routes: [{ name: 'Tabs' }, { name: 'NotFound' }] };
    }
  },
};
