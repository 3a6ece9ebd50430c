import { createApi } from '@/api/client';
import { RecordStore } from '@/storage/record-store';
import { SyncEngine } from '@/storage/sync-engine';
import type { SyncContext } from '@/storage/sync-steps';
import { UserStorage, type KeyValueStorage } from '@/storage/user-storage';
import { ValueStore } from '@/storage/value-store';

export interface Device extends SyncContext {
  sync: SyncEngine;
  /** Stops the app as a crash would: nothing more reaches the disk. */
  kill(): void;
}

export function createMemoryDisk(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => items.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}

/** Starts one patient's app on `disk`. */
export async function startDevice(
  disk: KeyValueStorage = createMemoryDisk(),
  getCurrentTime: () => number = Date.now,
): Promise<Device> {
  const storage = new UserStorage('patient', disk);
  const storedItems = await storage.readItems();
  const context = {
    api: createApi('http://api.test'),
    records: new RecordStore(storage, storedItems, getCurrentTime),
    values: new ValueStore(storage, storedItems),
  };
  const sync = new SyncEngine(context);

  return {
    ...context,
    sync,
    kill() {
      sync.stop();
      storage.close();
    },
  };
}
