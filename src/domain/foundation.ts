import { ActivityService } from './activity/activityService';
import { CatalogCache } from './catalog/catalogCache';
import { CatalogService } from './catalog/catalogService';
import { ConnectionService } from './connection/connectionService';
import { learnerRecords } from './learnerRecords';
import type { FoundationDevices } from './ports';
import { ProgressService } from './progress/progressService';
import { RecordStore } from './storage/recordStore';

/** Opens what every feature builds on. Rejects if the learner's records cannot be read. */
export async function openFoundation(devices: FoundationDevices) {
  const cache = new CatalogCache(devices.store);
  const storage = new RecordStore({ ...devices, makeRoom: () => cache.dropBulkyParts() });
  const records = learnerRecords(storage);
  const catalog = new CatalogService({ ...devices, cache });
  const connection = new ConnectionService({ ...devices, catalog });
  const activity = new ActivityService({ ...devices, records });
  const progress = new ProgressService({ ...devices, records, activity });

  await Promise.all([storage.open(), catalog.open()]);
  await connection.open();
  devices.lifecycle.onChange(() => void storage.save());

  return { ...devices, storage, records, catalog, connection, activity, progress };
}

export type Foundation = Awaited<ReturnType<typeof openFoundation>>;
