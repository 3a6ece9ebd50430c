import {
  createContext,
  useContext,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';

import type { ProductSummary } from '@/api/generated';

type ScreeningListState = [ProductSummary[], Dispatch<SetStateAction<ProductSummary[]>>];

const ScreeningListContext = createContext<ScreeningListState | null>(null);

/** Holds the Screen tab's list in memory only, because it may describe a patient. */
export function ScreeningListProvider({ children }: { children: ReactNode }): ReactElement {
  const state = useState<ProductSummary[]>([]);
  return <ScreeningListContext value={state}>{children}</ScreeningListContext>;
}

export function useScreeningListState(): ScreeningListState {
  const state = useContext(ScreeningListContext);
  if (!state) throw new Error('useScreeningListState requires a ScreeningListProvider ancestor.');
  return state;
}
