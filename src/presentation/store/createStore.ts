import { configureStore } from '@reduxjs/toolkit';

import type { Services } from '@/domain/services';

import { serviceSlices } from './serviceSlices';
import { toastSlice } from './toast';

export function createStore(services: Services) {
  const { catalog, connection, downloads, playback, records, reminders, storage } = services;
  const slices = serviceSlices({
    ...records,
    marks: services.bookmarks.index,
    catalog: catalog.state,
    connection: connection.state,
    storage: storage.health,
    playback: playback.state,
    revision: playback.revision.state,
    sleepTimer: playback.sleepTimer.state,
    downloadProgress: downloads.progress,
    hitTrail: services.search.trail,
    notifications: reminders.state,
  });
  const store = configureStore({
    reducer: { ...slices.reducers, toast: toastSlice.reducer },
    // The state holds the services' own objects, which are not plain data.
    middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }),
    devTools: false,
  });
  slices.follow(store.dispatch);
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<AppStore['getState']>;
