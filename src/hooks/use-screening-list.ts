import unionBy from 'lodash/unionBy';

import type { ProductSummary } from '@/api/generated';
import { useScreeningListState } from '@/providers/screening-list-provider';

/** The grid grows with the square of the list: 30 products make 435 cells. */
export const MAXIMUM_SCREENED_PRODUCT_COUNT = 30;

export interface ScreeningList {
  products: ProductSummary[];
  productIds: string[];
  isFull: boolean;
  /** Appends the products that are not listed yet. */
  addProducts: (products: ProductSummary[]) => void;
  removeProducts: (productIds: string[]) => void;
}

export function useScreeningList(): ScreeningList {
  const [products, setProducts] = useScreeningListState();

  return {
    products,
    productIds: products.map(({ id }) => id),
    isFull: products.length >= MAXIMUM_SCREENED_PRODUCT_COUNT,
    addProducts: (addedProducts) => setProducts((current) => unionBy(current, addedProducts, 'id')),
    removeProducts: (ids) =>
      setProducts((current) => current.filter(({ id }) => !ids.includes(id))),
  };
}
