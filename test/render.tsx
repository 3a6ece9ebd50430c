import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import { LANGUAGE_STORAGE_KEY } from '@/i18n/language-provider';
import { getLanguageDirection, type Language } from '@/models/language';
import { AppProviders } from '@/providers/app-providers';
import type { Services } from '@/services/services';

import { createFakeLayoutDirection, createFakeServices } from './fakes/services';

export interface RenderOptions {
  /** The stored language, or null for a first launch. */
  language?: Language | null;
  services?: Partial<Services>;
  initialUrl?: string;
}

type Routes = Parameters<typeof renderRouter>[0];

/** Renders `routes`, a route map or a directory, in the app's providers. Enables fake timers. */
export async function renderRoutes(
  routes: Routes,
  { language = 'en', services: overrides, initialUrl }: RenderOptions = {},
): Promise<Services> {
  const layoutDirection = createFakeLayoutDirection(getLanguageDirection(language ?? 'en'));
  const services = createFakeServices({ layoutDirection, ...overrides });
  if (language) await AsyncStorage.setItem(LANGUAGE_STORAGE_KEY, language);

  renderRouter(routes, {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  // The providers render nothing until the stored language is read.
  await act(() => jest.advanceTimersByTimeAsync(0));

  return services;
}

/** Renders `element` as the only route. */
export function renderElement(element: ReactElement, options?: RenderOptions): Promise<Services> {
  return renderRoutes({ index: () => element }, options);
}
