import { createSelector } from '@reduxjs/toolkit';

import { folderOf, pathsOf } from '@/domain/downloads/copy';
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

const selectDownloadedPaths = createSelector(
  [(state: RootState) => state.downloads],
  (downloads) => new Set(downloads.values().map(copyOf).flatMap(pathsOf)),
);

/** Whether a whole copy on the device holds this media file. */
export function selectIsDownloaded(state: RootState, mediaPath: string): boolean {
  const paths = selectDownloadedPaths(state);
  return paths.has(mediaPath) || paths.has(folderOf(mediaPath));
}
