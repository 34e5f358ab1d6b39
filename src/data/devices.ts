import type { Devices } from '@/domain/services';

import { createBackupDevices } from './backup';
import { createCatalogApi } from './catalog/catalogApi';
import { serverUrl } from './catalog/serverUrl';
import { createCertificateDevices } from './certificates';
import { createDownloadDevices } from './downloads';
import { createPlaybackDevices } from './playback';
import { createReminderDevices } from './reminders';
import { createKeyValueStore } from './storage/keyValueStore';
import { createRecordMirror } from './storage/recordMirror';
import { clock } from './system/clock';
import { haptics } from './system/haptics';
import { lifecycle } from './system/lifecycle';
import { network } from './system/network';
import { newId } from './system/newId';

export function createDevices(): Devices {
  return {
    clock,
    newId,
    lifecycle,
    network,
    haptics,
    store: createKeyValueStore(),
    mirror: createRecordMirror(),
    serverUrl,
    catalogApi: createCatalogApi(serverUrl),
    ...createDownloadDevices(),
    ...createPlaybackDevices(),
    ...createReminderDevices(),
    ...createCertificateDevices(),
    ...createBackupDevices(),
  };
}
