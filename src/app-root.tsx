import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from '@/providers/app-providers';
import type { Services } from '@/services/services';
import { fontAssets } from '@/ui/tokens/font-assets';

const routeContext = require.context('./app');

// The root layout hides the splash screen once it has something to show.
void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  // After a font error the app still works, in the system font.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
