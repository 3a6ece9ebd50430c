import type { z } from 'zod';

import { Observable } from '@/models/observable';

import type { UserStorage } from './user-storage';

const KEY_PREFIX = 'values/';

/** Names one stored value. A stored value that fails `schema` reads as absent. */
export interface ValueKey<Value> {
  name: string;
  schema: z.ZodType<Value>;
}

/** One user's settings and cached responses, readable synchronously. */
export class ValueStore extends Observable {
  private readonly parsedValues = new Map<string, unknown>();

  constructor(
    private readonly storage: UserStorage,
    private readonly storedItems: Map<string, unknown>,
  ) {
    super();
  }

  getValue<Value>({ name, schema }: ValueKey<Value>): Value | undefined {
    if (!this.parsedValues.has(name)) {
      this.parsedValues.set(name, schema.safeParse(this.storedItems.get(KEY_PREFIX + name)).data);
    }
    return this.parsedValues.get(name) as Value | undefined;
  }

  /** Rejects a `value` that fails the schema, such as a proxy's page in place of a response. */
  async setValue<Value>({ name, schema }: ValueKey<Value>, value: Value): Promise<void> {
    const parsedValue = schema.parse(value);
    this.parsedValues.set(name, parsedValue);
    this.notifyListeners();
    await this.storage.writeItems([[KEY_PREFIX + name, parsedValue]]);
  }

  async removeValue({ name }: ValueKey<unknown>): Promise<void> {
    this.parsedValues.set(name, undefined);
    this.notifyListeners();
    await this.storage.removeItems([KEY_PREFIX + name]);
  }
}
