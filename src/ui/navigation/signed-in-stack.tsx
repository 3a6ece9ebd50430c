import type { ReactElement, ReactNode } from 'react';

import { useSessionContext } from '@/providers/session-provider';

import { AppStack } from './app-stack';

/** Unmounts its screens in the render that ends the session, before they can read it. */
export function SignedInStack({ effects }: { effects?: ReactNode }): ReactElement | null {
  if (useSessionContext().state.status !== 'signedIn') return null;

  return (
    <>
      {effects}
      <AppStack />
    </>
  );
}
