import { createSelector } from '@reduxjs/toolkit';

import { copyOf, statusOf } from '@/domain/downloads/rules';

import type { RootState } from './createStore';

/** Undefined for an item that was never asked for. */
export function selectDownloadStatus(state: RootState, itemId: string) {
  const download = state.downloads.get(itemId);
  return download && statusOf(download, state.connection, state.settings.wifiOnly);
}

export function selectDownloadPercent(state: RootState, itemId: string): number {
  return state.downloadProgress[itemId] ?? 0;
}

/** The paths of the covers, thumbnails and other small files that came with the downloads. */
export const selectDownloadedExtras = createSelector(
  [(state: RootState) => state.downloads],
  (downloads) => new Set(downloads.values().flatMap((download) => copyOf(download)?.extras ?? [])),
);
