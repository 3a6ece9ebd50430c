import { Redirect, usePathname } from 'expo-router';
import type { ReactElement } from 'react';

import { getHomeArea } from '@/models/home-area';
import { useSessionContext } from '@/providers/session-provider';
import { SignedInStack } from '@/ui/navigation/signed-in-stack';

export default function AccountLayout(): ReactElement {
  const { state } = useSessionContext();
  const pathname = usePathname();
  const isRestricted = state.status === 'signedIn' && getHomeArea(state.user) === 'restricted';

  // Deletion is the only screen of this group that a restricted account may open.
  if (isRestricted && pathname !== '/delete-account') return <Redirect href="/pending" />;
  return <SignedInStack />;
}
