import noop from 'lodash/noop';
import uniq from 'lodash/uniq';
import { useEffect } from 'react';
import { z } from 'zod';

import type { ProductSummary } from '@/api/generated';
import { createProductKey } from '@/storage/value-keys';
import type { ValueKey, ValueStore } from '@/storage/value-store';

import { useSession } from './use-session';
import { useStoredValue } from './use-stored-data';

export const MAXIMUM_RECENT_PRODUCT_COUNT = 20;

const recentProductIdsKey: ValueKey<string[]> = {
  name: 'recentProductIds',
  schema: z.array(z.string()),
};

/** Moves `productId` to the front, and deletes the stored copies of the products it evicts. */
async function recordProductView(values: ValueStore, productId: string): Promise<void> {
  const ids = uniq([productId, ...(values.getValue(recentProductIdsKey) ?? [])]);
  const evictedIds = ids.slice(MAXIMUM_RECENT_PRODUCT_COUNT);
  await Promise.all([
    values.setValue(recentProductIdsKey, ids.slice(0, MAXIMUM_RECENT_PRODUCT_COUNT)),
    ...evictedIds.map((id) => values.removeValue(createProductKey(id))),
  ]);
}

export function useRecordProductView(productId: string | undefined): void {
  const { values } = useSession();

  useEffect(() => {
    // A failed write loses only a shortcut, which is no reason to interrupt the reader.
    if (productId) recordProductView(values, productId).catch(noop);
  }, [productId, values]);
}

/** Returns the products that open offline, the last viewed first. */
export function useRecentProducts(): ProductSummary[] {
  const { values } = useSession();
  const ids = useStoredValue(recentProductIdsKey) ?? [];
  return ids.flatMap((id) => values.getValue(createProductKey(id)) ?? []);
}
