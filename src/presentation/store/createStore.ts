import { configureStore } from '@reduxjs/toolkit';

import type { Services } from '@/domain/services';

import { bookmarkSources } from './bookmarks';
import { certificateSources } from './certificates';
import { downloadSources } from './downloads';
import { foundationSources } from './foundation';
import { mirrorSlices } from './mirror';
import { playbackSources } from './playback';
import { readingSources } from './reading';
import { reminderSources } from './reminders';
import { toastSlice } from './toast';

export function createStore(services: Services) {
  const mirrors = mirrorSlices({
    ...foundationSources(services),
    ...playbackSources(services),
    ...bookmarkSources(services),
    ...readingSources(services),
    ...downloadSources(services),
    ...reminderSources(services),
    ...certificateSources(services),
  });
  const store = configureStore({
    reducer: { ...mirrors.reducers, toast: toastSlice.reducer },
    // The state holds the services' own objects, which are not plain data.
    middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }),
    devTools: false,
  });
  mirrors.follow(store.dispatch);
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<AppStore['getState']>;
