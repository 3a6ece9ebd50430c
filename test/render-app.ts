import { act } from '@testing-library/react-native';

import type { UserResponse } from '@/api/generated';
import { SESSION_STORAGE_KEY } from '@/storage/session-manager';
import type { Services } from '@/services/services';

import type { FakeApi } from './fakes/api';
import { createFakeSecureStorage } from './fakes/services';
import { renderRoutes, type RenderOptions } from './render';

/** Lets pending requests, storage writes and debounced input finish. */
export async function flushTimers(milliseconds = 500): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Renders the real routes against `api`, signed in as `user` unless it is null. */
export async function renderApp(
  api: FakeApi,
  user: UserResponse | null,
  options: RenderOptions = {},
): Promise<Services> {
  const secureStorage = createFakeSecureStorage();
  if (user) {
    const tokens = { accessToken: 'access-token', refreshToken: 'refresh-token' };
    await secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify({ user, tokens }));
    api.setRoute('GET /me', () => user);
    api.setRoute('PATCH /me', ({ body }) => ({ ...user, ...body }));
  }
  const services = await renderRoutes('src/app', {
    ...options,
    services: { secureStorage, ...options.services },
  });
  await flushTimers();
  return services;
}
