import AsyncStorage from '@react-native-async-storage/async-storage';

/** Changing the stored format requires a new version and a migration from the old one. */
const FORMAT_VERSION = 1;

export type KeyValueStorage = Pick<
  typeof AsyncStorage,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

/** One user's JSON values in AsyncStorage. */
export class UserStorage {
  private readonly keyPrefix: string;
  private isClosed = false;

  constructor(
    userId: string,
    private readonly storage: KeyValueStorage = AsyncStorage,
  ) {
    this.keyPrefix = `tiryaq/v${FORMAT_VERSION}/${userId}/`;
  }

  async readItems(): Promise<Map<string, unknown>> {
    const items = new Map<string, unknown>();
    for (const [key, json] of await this.storage.multiGet(await this.listKeys())) {
      if (json !== null) items.set(key.slice(this.keyPrefix.length), JSON.parse(json));
    }
    return items;
  }

  async writeItems(items: [key: string, value: unknown][]): Promise<void> {
    this.checkIsOpen();
    if (items.length === 0) return;
    await this.storage.multiSet(
      items.map(([key, value]) => [this.keyPrefix + key, JSON.stringify(value)]),
    );
  }

  async removeItems(keys: string[]): Promise<void> {
    this.checkIsOpen();
    if (keys.length > 0) await this.storage.multiRemove(keys.map((key) => this.keyPrefix + key));
  }

  /** Refuses later writes, so that a response arriving after sign-out stores nothing. */
  close(): void {
    this.isClosed = true;
  }

  async clear(): Promise<void> {
    const keys = await this.listKeys();
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }

  private async listKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix));
  }

  private checkIsOpen(): void {
    if (this.isClosed) throw new Error(`The storage under ${this.keyPrefix} is closed.`);
  }
}
