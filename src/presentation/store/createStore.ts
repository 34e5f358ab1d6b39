import { configureStore } from '@reduxjs/toolkit';

import type { Services } from '@/domain/services';

import { serviceSlices } from './serviceSlices';
import { toastSlice } from './toast';

export function createStore(services: Services) {
  const { catalog, connection, downloads, playback, records, reminders, storage } = services;
  const slices = serviceSlices({
    catalog: catalog.state,
    connection: connection.state,
    storage: storage.health,
    settings: records.settings,
    progress: records.progress,
    days: records.days,
    listening: records.listening,
    playback: playback.state,
    sleepTimer: playback.sleepTimer.state,
    bookmarks: records.bookmarks,
    reading: records.reading,
    downloads: records.downloads,
    downloadProgress: downloads.progress,
    reminders: records.reminders,
    fajr: records.fajr,
    notifications: reminders.state,
    certificates: records.certificates,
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
