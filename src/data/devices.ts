import type { Devices } from '@/domain/services';

import { createDocuments } from './backup/documents';
import { createCatalogApi } from './catalog/catalogApi';
import { serverUrl } from './catalog/serverUrl';
import { certificatePress } from './certificates/press';
import { createDownloadDevices } from './downloads';
import { createAudioEngine } from './playback/audioEngine';
import { bookletPress } from './print/bookletPress';
import { locator } from './reminders/locator';
import { createScheduler } from './reminders/scheduler';
import { createSearchApi } from './search/searchApi';
import { createKeyValueStore } from './storage/keyValueStore';
import { createRecordMirror } from './storage/recordMirror';
import { breathe } from './system/breathe';
import { clock } from './system/clock';
import { haptics } from './system/haptics';
import { lifecycle } from './system/lifecycle';
import { network } from './system/network';
import { newId } from './system/newId';
import { followTimeZone } from './system/timeZone';

export function createDevices(): Devices {
  followTimeZone();
  return {
    clock,
    breathe,
    newId,
    lifecycle,
    network,
    haptics,
    store: createKeyValueStore(),
    mirror: createRecordMirror(),
    serverUrl,
    catalogApi: createCatalogApi(serverUrl),
    searchApi: createSearchApi(serverUrl),
    ...createDownloadDevices(),
    audioEngine: createAudioEngine(),
    scheduler: createScheduler(),
    locator,
    certificatePress,
    bookletPress,
    documents: createDocuments(),
  };
}
