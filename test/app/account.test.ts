import { screen } from 'expo-router/testing-library';

import { buildUser } from '@test/builders/records';
import { fillFields, pressButton } from '@test/controls';
import { failWith, FakeApi } from '@test/fakes/api';
import { renderApp } from '@test/render-app';

const doctor = buildUser({ role: 'doctor', licenceNo: 'MD-1' });
const pendingDoctor = { ...doctor, status: 'pending' } as const;

describe('a restricted account', () => {
  test.each([
    ['Verification pending', pendingDoctor],
    ['We couldn’t verify your licence', { ...doctor, status: 'rejected' } as const],
    ['Your account is suspended', { ...doctor, status: 'suspended' } as const],
    ['Editors work outside the app', buildUser({ role: 'editor' })],
  ])('sees "%s" instead of the linked screen', async (title, user) => {
    await renderApp(new FakeApi(), user, { initialUrl: '/account' });

    expect(screen.getByRole('heading', { name: title })).toBeVisible();
  });

  test('opens Search when a check finds it approved', async () => {
    const api = new FakeApi();
    await renderApp(api, pendingDoctor);
    api.setRoute('GET /me', () => doctor);
    api.setRoute('PATCH /me', () => doctor);

    await pressButton('Check again');

    expect(screen).toHavePathname('/search');
  });

  test('is told when a check cannot connect', async () => {
    const api = new FakeApi();
    await renderApp(api, pendingDoctor);
    api.intercept = failWith();

    await pressButton('Check again');

    expect(screen.getByText(/Can’t connect/)).toBeVisible();
  });

  test('can open deletion and return', async () => {
    await renderApp(new FakeApi(), pendingDoctor);

    await pressButton('Delete account');
    expect(screen.getByText('Your licence number')).toBeVisible();

    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'Verification pending' })).toBeVisible();
  });
});

test('a saved name appears on the account screen', async () => {
  await renderApp(new FakeApi(), doctor, { initialUrl: '/account' });

  await pressButton('Edit name');
  await fillFields({ 'Full name': ' Sara Ali ' });
  await pressButton('Save');

  expect(screen.getByText('Sara Ali')).toBeVisible();
});

test('changing the password returns to the account screen', async () => {
  const api = new FakeApi();
  api.setRoute('PUT /me/password', () => null);
  await renderApp(api, doctor, { initialUrl: '/account' });

  await pressButton('Change password');
  await fillFields({ 'Current password': 'old password', 'New password': 'new password' });
  await pressButton('Save password');

  expect(screen).toHavePathname('/account');
  expect(screen.getByText('Password changed')).toBeVisible();
});

test('deletion with an incorrect password keeps the session', async () => {
  const api = new FakeApi();
  api.setRoute('DELETE /me', failWith(403, 'incorrectPassword'));
  await renderApp(api, doctor, { initialUrl: '/delete-account' });

  await pressButton('Continue to delete');
  await fillFields({ Password: 'incorrect' });
  await pressButton('Delete my account');

  expect(screen.getByText('This password is incorrect.')).toBeVisible();
  expect(screen).toHavePathname('/delete-account');
});

test('How colors work explains five states above the standing notice', async () => {
  await renderApp(new FakeApi(), buildUser(), { initialUrl: '/how-colors-work' });

  const name = /raised risk|Monitor closely|Not assessed|Partly checked|No concern found/;
  expect(screen.getAllByRole('heading', { name })).toHaveLength(5);
  expect(screen.getByText(/not a diagnosis/)).toBeVisible();
});
