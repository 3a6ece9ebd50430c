import { skipToken, useQuery } from '@tanstack/react-query';

import type { ProductDetail } from '@/api/generated';
import { createProductKey } from '@/storage/value-keys';

import { queryKeys } from './query-keys';
import { useSession } from './use-session';
import { useStoredValue } from './use-stored-data';

export interface ProductDetailQuery {
  /** The last copy received, which is also available offline. */
  product: ProductDetail | undefined;
  /** True while there is neither a stored copy nor a response. */
  isLoading: boolean;
  isFetching: boolean;
  /** Why the last request failed, even if `product` has a stored copy. */
  error: Error | null;
  refetch: () => void;
}

/** Returns the stored product at once and refreshes it. A null `productId` requests nothing. */
export function useProductDetail(productId: string | null | undefined): ProductDetailQuery {
  const { api, values } = useSession();
  const id = productId ?? '';
  const storedProduct = useStoredValue(createProductKey(id));

  async function fetchProduct({ signal }: { signal: AbortSignal }): Promise<ProductDetail> {
    const { data } = await api.getProduct({ path: { id }, signal });
    await values.setValue(createProductKey(id), data);
    return data;
  }

  const query = useQuery({
    queryKey: queryKeys.product(id),
    queryFn: id ? fetchProduct : skipToken,
  });
  const product = storedProduct ?? query.data;

  return {
    product,
    isLoading: !product && query.isLoading,
    isFetching: query.isFetching,
    error: query.error,
    refetch: () => void query.refetch(),
  };
}
