const PAGE_SIZE = 1000;

export interface PageRange {
  limit: number;
  offset: number;
}

export interface Page<Item> {
  items: Item[];
  totalCount: number;
}

export async function fetchAllPages<Item>(
  fetchPage: (range: PageRange) => Promise<{ data: Page<Item> }>,
): Promise<Item[]> {
  const items: Item[] = [];
  for (;;) {
    const { data } = await fetchPage({ limit: PAGE_SIZE, offset: items.length });
    items.push(...data.items);
    if (data.items.length === 0 || items.length >= data.totalCount) return items;
  }
}

/** The `getNextPageParam` of an infinite query whose page parameter is an offset. */
export function getNextOffset(
  lastPage: Page<unknown>,
  _pages: unknown,
  lastOffset: number,
): number | undefined {
  const nextOffset = lastOffset + lastPage.items.length;
  return lastPage.items.length > 0 && nextOffset < lastPage.totalCount ? nextOffset : undefined;
}
