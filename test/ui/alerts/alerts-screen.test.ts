import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Communication } from '@/models/communications';
import type { Services } from '@/services/services';
import { buildCommunication } from '@test/builders/communications';
import { buildMedication, buildProduct, buildUser } from '@test/builders/records';
import { pressControl } from '@test/controls';
import { createPage, failWith, FakeApi } from '@test/fakes/api';
import { FakePatientServer } from '@test/fakes/patient-server';
import { createFakeNetworkState } from '@test/fakes/services';
import { flushTimers, renderApp } from '@test/render-app';

let api: FakeApi;
let server: FakePatientServer;
let communication: Communication;

beforeEach(() => {
  api = new FakeApi();
  server = new FakePatientServer(api);
  communication = buildCommunication({ products: [buildProduct({ tradeName: 'Amoxil' })] });
  api.setRoute('GET /communications', () => createPage([communication]));
  api.setRoute('PUT /communications/:id/read', () => {
    communication.readAt = new Date().toISOString();
  });
});

function renderAlerts(services: Partial<Services> = {}): Promise<Services> {
  return renderApp(api, buildUser(), { initialUrl: '/alerts', services });
}

async function openCommunication(): Promise<void> {
  await fireEvent.press(screen.getByText(communication.titleEn));
  await flushTimers();
}

test('opening a communication shows its document and clears the unread marker', async () => {
  const { documentViewer } = await renderAlerts();
  expect(screen.getByRole('tab', { name: 'Alerts, 1 unread' })).toBeOnTheScreen();

  await openCommunication();

  expect(documentViewer.openDocument).toHaveBeenCalledWith(communication.bodyUrl);
  expect(screen.queryByText('Unread')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Alerts' })).toBeOnTheScreen();
});

test('a document that fails to open stays unread', async () => {
  const openDocument = () => new Promise<void>((_resolve, reject) => setTimeout(reject, 100));
  await renderAlerts({ documentViewer: { openDocument } });

  await openCommunication();

  expect(screen.getByText(/couldn’t open this document/)).toBeOnTheScreen();
  expect(screen.getByText('Unread')).toBeOnTheScreen();
});

test('offline, opening a communication asks for a connection', async () => {
  const networkState = createFakeNetworkState();
  const { documentViewer } = await renderAlerts({ networkState });
  await act(() => networkState.setIsOnline(false));

  await openCommunication();

  expect(screen.getByText('Connect to open this document.')).toBeOnTheScreen();
  expect(documentViewer.openDocument).not.toHaveBeenCalled();
});

test('a withdrawn communication leaves the list after it is opened', async () => {
  await renderAlerts();
  api.setRoute('GET /communications', () => createPage([]));
  api.setRoute('PUT /communications/:id/read', failWith(404, 'notFound'));

  await openCommunication();

  expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
});

test('returning to the tab refetches the list', async () => {
  await renderAlerts();
  await pressControl('More', 'tab');
  api.setRoute('GET /communications', () => createPage([]));

  await pressControl(/Alerts/, 'tab');

  expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
});

test('a failed first request shows an error, not the empty state', async () => {
  api.setRoute('GET /communications', failWith(500));

  await renderAlerts();

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});

test('a patient sees the name of their own medication, not other brands', async () => {
  const medication = buildMedication({ product: buildProduct({ tradeName: 'Hymox' }) });
  server.medications.set(medication.id, medication);
  communication.medicationIds = [medication.id];

  await renderAlerts();

  expect(screen.getByText('Hymox')).toBeOnTheScreen();
  expect(screen.queryByText('Amoxil')).toBeNull();
});

test('the badge is refreshed after a medication edit syncs', async () => {
  const medication = buildMedication();
  server.medications.set(medication.id, medication);
  await renderApp(api, buildUser(), { initialUrl: `/medication/${medication.id}` });
  api.setRoute('GET /communications', () => createPage([]));

  await fireEvent.press(screen.getByRole('button', { name: 'Delete medication' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await flushTimers();

  expect(screen.getByRole('tab', { name: 'Alerts' })).toBeOnTheScreen();
});

test('a professional sees the products concerned', async () => {
  await renderApp(api, buildUser({ role: 'doctor' }), { initialUrl: '/professional-alerts' });

  expect(screen.getByText('Amoxil')).toBeOnTheScreen();
});
