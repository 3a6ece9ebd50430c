import { screen } from 'expo-router/testing-library';

import { buildUser } from '@test/builders/records';
import { pressControl } from '@test/controls';
import { FakeApi } from '@test/fakes/api';
import { FakePatientServer } from '@test/fakes/patient-server';
import { renderApp } from '@test/render-app';

test.each([
  ['Sharing', '/sharing'],
  ['Report a reaction', '/reports/new'],
  ['My reports', '/reports'],
  ['How colors work', '/how-colors-work'],
  ['Reminders', '/reminder-settings'],
  ['Sync status', '/sync-status'],
])('the "%s" row opens %s', async (title, pathname) => {
  const api = new FakeApi();
  new FakePatientServer(api);
  await renderApp(api, buildUser(), { initialUrl: '/more' });

  await pressControl(new RegExp(title));

  expect(screen).toHavePathname(pathname);
  expect(screen.getByRole('heading', { name: title })).toBeVisible();
});
