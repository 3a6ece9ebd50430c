import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { LanguageProvider } from '@/i18n/language-provider';
import type { Services } from '@/services/services';
import { ToastProvider } from '@/ui/components/feedback/toast-provider';
import { RestartPrompt } from '@/ui/language/restart-prompt';

import { ServicesProvider } from './services-provider';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** The providers that every screen needs, whether or not a user is signed in. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  return (
    <ServicesProvider services={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <LanguageProvider>
            <ToastProvider>{children}</ToastProvider>
            <RestartPrompt />
          </LanguageProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesProvider>
  );
}
