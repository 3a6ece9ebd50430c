import { screen } from 'expo-router/testing-library';

import { buildUser } from '@test/builders/records';
import { FakeProfessionalServer } from '@test/fakes/professional-server';
import { flushTimers, renderApp } from '@test/render-app';

async function renderList(server: FakeProfessionalServer): Promise<void> {
  await renderApp(server.api, buildUser({ role: 'doctor' }), { initialUrl: '/prescriptions' });
  await flushTimers();
}

test('a final green with a gap is shown as partly checked', async () => {
  const server = new FakeProfessionalServer();
  server.storePrescription({ status: 'final', color: 'green', isPartlyChecked: true });

  await renderList(server);

  expect(screen.getByRole('button', { name: /Omar Harbi/ })).toHaveTextContent(/Partly checked/);
});

test('a prescription outlives its grant, without the name or the color', async () => {
  const server = new FakeProfessionalServer();
  server.storePrescription({ status: 'final', color: 'red' });
  server.isGranted = false;

  await renderList(server);

  expect(screen.getByRole('button', { name: /Access ended/ })).toHaveTextContent(/Amoxil/);
  expect(screen.queryByText(/Omar Harbi|Possible raised risk/)).toBeNull();
});
