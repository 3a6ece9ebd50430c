import { fireEvent, screen } from 'expo-router/testing-library';

import type { LoginResponse, UserResponse } from '@/api/generated';
import { buildUser } from '@test/builders/records';
import { fillFields, pressControl } from '@test/controls';
import { failWith, FakeApi } from '@test/fakes/api';
import { renderApp } from '@test/render-app';

const CREDENTIALS = { Email: 'sara@example.com', Password: 'long enough' };

function buildLogin(overrides: Partial<UserResponse> = {}): LoginResponse {
  return { user: buildUser(overrides), accessToken: 'access', refreshToken: 'refresh' };
}

test('a professional signs up with a profession and a licence number', async () => {
  const api = new FakeApi();
  api.setRoute('POST /auth/signup', () => buildLogin({ role: 'pharmacist', status: 'pending' }));
  await renderApp(api, null, { initialUrl: '/sign-up' });

  fireEvent.press(screen.getByRole('radio', { name: /Professional/ }));
  await fillFields({ ...CREDENTIALS, 'Full name': 'Sara', 'Licence number': 'PH-٢٠٨' });
  fireEvent.press(screen.getByRole('radio', { name: 'Pharmacist' }));
  await pressControl('Create account');

  expect(api.listRequests('POST', '/auth/signup')).toMatchObject([
    { body: { role: 'pharmacist', licenceNo: 'PH-208', locale: 'en' } },
  ]);
  expect(screen).toHavePathname('/pending');
});

test("a professional's field errors do not block signing up as a patient", async () => {
  const api = new FakeApi();
  await renderApp(api, null, { initialUrl: '/sign-up' });
  fireEvent.press(screen.getByRole('radio', { name: /Professional/ }));
  await fillFields({ ...CREDENTIALS, 'Full name': 'Sara' });
  await pressControl('Create account');

  fireEvent.press(screen.getByRole('radio', { name: /Patient/ }));
  await pressControl('Create account');

  expect(api.listRequests('POST', '/auth/signup')).toMatchObject([{ body: { role: 'patient' } }]);
});

test('sign-up omits the time zone, which the server can reject', async () => {
  const api = new FakeApi();
  await renderApp(api, null, { initialUrl: '/sign-up' });
  await fillFields({ ...CREDENTIALS, 'Full name': 'Sara' });

  await pressControl('Create account');

  expect(api.listRequests('POST', '/auth/signup')[0]?.body).not.toHaveProperty('timeZone');
});

test('a taken email is reported at its field until it changes', async () => {
  const api = new FakeApi();
  api.setRoute('POST /auth/signup', failWith(409, 'emailTaken'));
  await renderApp(api, null, { initialUrl: '/sign-up' });
  await fillFields({ ...CREDENTIALS, 'Full name': 'Sara' });

  await pressControl('Create account');
  expect(screen.getByHintText('This email already has an account.')).toHaveDisplayValue(
    CREDENTIALS.Email,
  );

  await fillFields({ Email: 'sara2@example.com' });
  expect(screen.queryByText('This email already has an account.')).toBeNull();
});

test('a sign-in that cannot connect says so, and can be repeated without retyping', async () => {
  const api = new FakeApi();
  api.setRoute('POST /auth/login', failWith());
  await renderApp(api, null, { initialUrl: '/sign-in' });
  await fillFields(CREDENTIALS);

  await pressControl('Sign in');
  expect(screen.getByText(/Can’t connect/)).toBeVisible();

  api.setRoute('POST /auth/login', () => buildLogin());
  await pressControl('Sign in');
  expect(screen).toHavePathname('/today');
});

test('requesting a new code clears the refused code and keeps the new password', async () => {
  const api = new FakeApi();
  api.setRoute('POST /auth/password-reset/confirm', failWith(422, 'invalidResetCode'));
  api.setRoute('POST /auth/password-reset/request', () => null);
  await renderApp(api, null, { initialUrl: '/reset-password/confirm?email=sara@example.com' });
  await fillFields({ '6-digit code': '111111', 'New password': 'long enough' });
  await pressControl('Save and sign in');

  await pressControl('Send a new code');

  expect(screen.queryByText('This code is incorrect or has expired.')).toBeNull();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('long enough');
});

test('Welcome says that the session expired', async () => {
  const api = new FakeApi();
  api.intercept = failWith(401, 'invalidToken');

  await renderApp(api, buildUser());

  expect(screen.getByText('You were signed out')).toBeVisible();
});
