import { fireEvent, screen, within } from '@testing-library/react-native';

import type { GrantResponse } from '@/api/generated';
import { buildGrant, buildProfessional } from '@test/builders/profile';
import { buildUser } from '@test/builders/records';
import { pressControl } from '@test/controls';
import { createPage, failWith, FakeApi, type RouteHandler } from '@test/fakes/api';
import { FakePatientServer } from '@test/fakes/patient-server';
import { flushTimers, renderApp } from '@test/render-app';

const professional = buildProfessional();
let api: FakeApi;
let grants: GrantResponse[];

const storeGrant: RouteHandler = ({ id, body }) => {
  grants = [buildGrant({ id, professional, ...body })];
  return grants[0];
};

beforeEach(() => {
  api = new FakeApi();
  grants = [];
  new FakePatientServer(api);
  api.setRoute('GET /grants', () => createPage(grants));
  api.setRoute('GET /professionals/lookup', () => professional);
  api.setRoute('PUT /grants/:id', storeGrant);
});

async function findProfessional(): Promise<void> {
  await renderApp(api, buildUser(), { initialUrl: '/sharing' });
  await pressControl('Share my profile');
  fireEvent.changeText(screen.getByLabelText('Licence number'), 'md ١٠٤٢١');
  await pressControl('Find');
}

async function openNewGrantForm(): Promise<void> {
  await findProfessional();
  await pressControl('Yes, continue');
}

async function openActiveGrant(): Promise<void> {
  grants = [buildGrant({ professional })];
  await renderApp(api, buildUser(), { initialUrl: '/sharing' });
  await pressControl(/Dr. Sara/);
}

async function confirmRevocation(): Promise<void> {
  await pressControl('Stop sharing');
  fireEvent.press(within(screen.getByLabelText('Stop sharing?')).getByText('Stop sharing'));
  await flushTimers();
}

test('a grant is saved with its sections and expiry, and listed', async () => {
  await openNewGrantForm();

  await pressControl(/Conditions/, 'checkbox');
  await pressControl(/Last day of access/);
  fireEvent.changeText(screen.getByTestId('picker-input'), '2099-03-01');
  await flushTimers();
  await pressControl('Share');

  expect(grants).toMatchObject([{ sections: ['condition'], expiresAt: '2099-03-01' }]);
  expect(screen.getByText('Until Mar 1, 2099')).toBeOnTheScreen();
});

test('an unknown licence number says so', async () => {
  api.setRoute('GET /professionals/lookup', failWith(404, 'notFound'));

  await findProfessional();

  expect(screen.getByText(/No verified doctor or pharmacist/)).toBeOnTheScreen();
});

test('editing the licence number removes the professional who was found', async () => {
  await findProfessional();

  fireEvent.changeText(screen.getByLabelText('Licence number'), 'MD-2');
  await flushTimers();

  expect(screen.queryByText(/Dr. Sara/)).toBeNull();
});

test('finding a professional who has access opens the existing grant', async () => {
  const grant = buildGrant({ professional });
  grants = [grant];
  await findProfessional();

  await pressControl('Change what they see');

  expect(screen).toHavePathname(`/sharing/${grant.id}`);
});

test('a grant without sections is not sent', async () => {
  await openNewGrantForm();

  await pressControl('Share');

  expect(screen.getByText('Tick at least one section.')).toBeOnTheScreen();
  expect(api.listRequests('PUT', '/grants')).toEqual([]);
});

test('the form names the checks that the withheld sections prevent', async () => {
  await openNewGrantForm();

  await pressControl(/Past reactions/, 'checkbox');

  expect(
    screen.getByText(/about your allergies and interactions with your medications/),
  ).toBeOnTheScreen();
});

test('a retry after a lost response reuses the grant ID', async () => {
  api.setRoute('PUT /grants/:id', (request) => {
    storeGrant(request);
    return failWith()(request);
  });
  await openNewGrantForm();
  await pressControl('Select all');
  await pressControl('Share');
  api.setRoute('PUT /grants/:id', storeGrant);

  await pressControl('Share');

  const [firstId, secondId] = api.listRequests('PUT', '/grants').map(({ id }) => id);
  expect(secondId).toBe(firstId);
  expect(screen).toHavePathname('/sharing');
});

test('a change replaces the sections of the grant', async () => {
  await openActiveGrant();

  await pressControl(/Conditions/, 'checkbox');
  await pressControl(/Allergies/, 'checkbox');
  await pressControl('Save changes');

  expect(grants).toMatchObject([{ sections: ['allergy'], status: 'active' }]);
});

test('a confirmed revocation moves the grant to the ended list', async () => {
  await openActiveGrant();

  await confirmRevocation();

  expect(screen).toHavePathname('/sharing');
  expect(screen.getByText('Stopped by you')).toBeOnTheScreen();
});

test('a failed revocation never looks complete', async () => {
  api.setRoute('PUT /grants/:id', failWith());
  await openActiveGrant();

  await confirmRevocation();

  expect(screen.getByText('They may still have access')).toBeOnTheScreen();
  expect(screen.queryByText(/Stopped/, { includeHiddenElements: true })).toBeNull();
});

test('grants that failed to load are not shown as none', async () => {
  api.setRoute('GET /grants', failWith());

  await renderApp(api, buildUser(), { initialUrl: '/sharing' });
  await flushTimers();

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});
