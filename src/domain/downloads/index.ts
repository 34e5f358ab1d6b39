import type { Foundation } from '../foundation';
import { DownloadService } from './downloadService';
import { MediaFiles } from './mediaFiles';
import { MediaService } from './mediaService';
import type { DownloadDevices } from './ports';

export type { DownloadDevices };

export function createDownloadServices(deps: Foundation & DownloadDevices) {
  const mediaFiles = new MediaFiles(deps);
  const downloads = new DownloadService({ ...deps, mediaFiles });
  return { downloads, media: new MediaService({ ...deps, mediaFiles, downloads }) };
}
