import { screen } from 'expo-router/testing-library';

import { buildUser } from '@test/builders/records';
import { FakeApi } from '@test/fakes/api';
import { renderApp } from '@test/render-app';

test.each([
  { account: 'no account', user: null, path: '/welcome' },
  { account: 'a patient', user: buildUser(), path: '/today' },
  { account: 'a doctor', user: buildUser({ role: 'doctor' }), path: '/search' },
  {
    account: 'a pending doctor',
    user: buildUser({ role: 'doctor', status: 'pending' }),
    path: '/pending',
  },
])('the app opens $path for $account', async ({ user, path }) => {
  await renderApp(new FakeApi(), user);

  expect(screen).toHavePathname(path);
});

test("a link to another role's screen opens the user's home", async () => {
  await renderApp(new FakeApi(), buildUser({ role: 'doctor' }), { initialUrl: '/medications' });

  expect(screen).toHavePathname('/search');
});
