import { screen } from 'expo-router/testing-library';

import { buildUser } from '@test/builders/records';
import { fillFields, pressControl } from '@test/controls';
import { failWith, FakeApi, FakeFailure } from '@test/fakes/api';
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

    await pressControl('Check again');

    expect(screen).toHavePathname('/search');
  });

  test('is told when a check cannot connect', async () => {
    const api = new FakeApi();
    await renderApp(api, pendingDoctor);
    api.intercept = failWith();

    await pressControl('Check again');

    expect(screen.getByText(/Can’t connect/)).toBeVisible();
  });

  test('can open deletion and return', async () => {
    await renderApp(new FakeApi(), pendingDoctor);

    await pressControl('Delete account');
    expect(screen.getByText('Your licence number')).toBeVisible();

    await pressControl('Back');
    expect(screen.getByRole('heading', { name: 'Verification pending' })).toBeVisible();
  });
});

test('a rejected time zone does not block the language update', async () => {
  const api = new FakeApi();
  const acceptedBodies: unknown[] = [];
  api.intercept = (request, handler) => {
    if ('timeZone' in request.body) throw new FakeFailure(422, 'validationFailed');
    if (request.method === 'PATCH') acceptedBodies.push(request.body);
    return handler(request);
  };

  await renderApp(api, { ...doctor, locale: 'ar', timeZone: 'Asia/Tokyo' });

  expect(acceptedBodies).toEqual([{ locale: 'en' }]);
});

test('a saved name appears on the account screen', async () => {
  await renderApp(new FakeApi(), doctor, { initialUrl: '/account' });

  await pressControl('Edit name');
  await fillFields({ 'Full name': ' Sara Ali ' });
  await pressControl('Save');

  expect(screen.getByText('Sara Ali')).toBeVisible();
});

test('changing the password returns to the account screen', async () => {
  const api = new FakeApi();
  api.setRoute('PUT /me/password', () => null);
  await renderApp(api, doctor, { initialUrl: '/account' });

  await pressControl('Change password');
  await fillFields({ 'Current password': 'old password', 'New password': 'new password' });
  await pressControl('Save password');

  expect(screen).toHavePathname('/account');
  expect(screen.getByText('Password changed')).toBeVisible();
});

test('deletion with an incorrect password keeps the session', async () => {
  const api = new FakeApi();
  api.setRoute('DELETE /me', failWith(403, 'incorrectPassword'));
  await renderApp(api, doctor, { initialUrl: '/delete-account' });

  await pressControl('Continue to delete');
  await fillFields({ Password: 'incorrect' });
  await pressControl('Delete my account');

  expect(screen.getByText('This password is incorrect.')).toBeVisible();
  expect(screen).toHavePathname('/delete-account');
});

test('How colors work explains five states above the standing notice', async () => {
  await renderApp(new FakeApi(), buildUser(), { initialUrl: '/how-colors-work' });

  const name = /raised risk|Monitor closely|Not assessed|Partly checked|No concern found/;
  expect(screen.getAllByRole('heading', { name })).toHaveLength(5);
  expect(screen.getByText(/not a diagnosis/)).toBeVisible();
});
