import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { getHomeArea, type HomeArea } from '@/models/home-area';
import { useSessionContext } from '@/providers/session-provider';

const HOME_PATHS: Record<HomeArea, string> = {
  patient: '/today',
  professional: '/search',
  restricted: '/pending',
};

export default function HomeRedirect(): ReactElement {
  const { state } = useSessionContext();
  return (
    <Redirect
      href={state.status === 'signedIn' ? HOME_PATHS[getHomeArea(state.user)] : '/welcome'}
    />
  );
}
