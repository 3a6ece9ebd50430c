import { fireEvent, screen } from 'expo-router/testing-library';

import { buildSharedPatient } from '@test/builders/patients';
import { buildUser } from '@test/builders/records';
import { createPage, failWith } from '@test/fakes/api';
import { FakeProfessionalServer } from '@test/fakes/professional-server';
import { flushTimers, renderApp } from '@test/render-app';

let server: FakeProfessionalServer;

async function renderList(): Promise<void> {
  const doctor = buildUser({ role: 'doctor', licenceNo: 'MD-10421' });
  await renderApp(server.api, doctor, { initialUrl: '/patients' });
  await flushTimers();
}

beforeEach(() => {
  server = new FakeProfessionalServer();
});

test('the empty list gives the licence number that patients need', async () => {
  server.isGranted = false;

  await renderList();

  expect(screen.getByText(/MD-10421/)).toBeVisible();
});

test('a row names a narrow grant', async () => {
  server.patient.sections = ['condition'];

  await renderList();

  expect(screen.getByText('Conditions only')).toBeVisible();
});

test('the search text is sent trimmed', async () => {
  await renderList();

  fireEvent.changeText(screen.getByLabelText('Search by name'), ' عمر ');
  await flushTimers();

  expect(server.api.listRequests('GET', '/patients').at(-1)?.query.get('q')).toBe('عمر');
});

test('the end of the list loads the next page', async () => {
  server.api.setRoute('GET /patients', ({ query }) => ({
    items: [buildSharedPatient({ displayName: `Offset ${query.get('offset')}` })],
    totalCount: 2,
  }));
  await renderList();

  fireEvent(screen.getByText('Offset 0'), 'endReached');
  await flushTimers();

  expect(screen.getByText('Offset 1')).toBeVisible();
});

test('a retry recovers from a network failure', async () => {
  server.api.setRoute('GET /patients', failWith());
  await renderList();
  server.api.setRoute('GET /patients', () => createPage([server.patient]));

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await flushTimers();

  expect(screen.getByText('Omar Harbi')).toBeVisible();
});
