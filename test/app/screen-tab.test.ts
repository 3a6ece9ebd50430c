import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Color, ScreeningResult } from '@/api/generated';
import { buildProduct, buildUser } from '@test/builders/records';
import { buildScreenedMedicine } from '@test/builders/screened-medicines';
import { buildScreeningResult } from '@test/builders/screening';
import { pressControl } from '@test/controls';
import { createPage, failWith, FakeApi, type FakeRequest } from '@test/fakes/api';
import { flushTimers, renderApp } from '@test/render-app';

const products = ['Coumadin', 'Zyrtec', 'Aspirin'].map((tradeName) => buildProduct({ tradeName }));

function buildResult({ body }: FakeRequest, color: Color): ScreeningResult {
  const productIds = body.productIds as string[];
  const medicines = productIds.map((subjectId) => buildScreenedMedicine({ subjectId }));
  return buildScreeningResult({ color, medicines });
}

async function renderScreenTab(): Promise<FakeApi> {
  const api = new FakeApi();
  api.setRoute('GET /products', ({ query }) =>
    createPage(products.filter(({ tradeName }) => tradeName === query.get('q'))),
  );
  api.setRoute('POST /screen', (request) => buildResult(request, 'green'));
  await renderApp(api, buildUser({ role: 'doctor' }), { initialUrl: '/screen' });
  return api;
}

async function addMedicines(...tradeNames: string[]): Promise<void> {
  for (const tradeName of tradeNames) {
    await pressControl('Add medicine');
    fireEvent.changeText(screen.getByRole('searchbox'), tradeName);
    await flushTimers();
    await flushTimers();
    await pressControl(new RegExp(tradeName));
  }
}

function expectStatus(pattern: RegExp): void {
  expect(screen.getByTestId('screening-status')).toHaveTextContent(pattern);
}

test('a 500 after a green result is grey with a retry that recovers', async () => {
  const api = await renderScreenTab();
  await addMedicines('Coumadin', 'Zyrtec');
  api.setRoute('POST /screen', failWith(500));

  await addMedicines('Aspirin');
  expectStatus(/Not assessed.*The check didn’t finish/);
  api.setRoute('POST /screen', (request) => buildResult(request, 'red'));
  await pressControl('Try again');

  expectStatus(/Possible raised risk/);
});

test('a late response for an earlier list is ignored', async () => {
  const api = await renderScreenTab();
  await addMedicines('Coumadin');
  let sendLateResponse = (): void => undefined;
  api.setRoute(
    'POST /screen',
    (request) =>
      new Promise((resolve) => (sendLateResponse = () => resolve(buildResult(request, 'green')))),
  );
  await addMedicines('Zyrtec');
  api.setRoute('POST /screen', (request) => buildResult(request, 'red'));
  await addMedicines('Aspirin');

  act(() => sendLateResponse());
  await flushTimers();

  expectStatus(/Possible raised risk/);
});

test('the previous green is not shown while the new list is checked', async () => {
  const api = await renderScreenTab();
  await addMedicines('Coumadin', 'Zyrtec');
  expectStatus(/No concern found/);
  api.setRoute('POST /screen', () => new Promise(() => undefined));

  await addMedicines('Aspirin');

  expectStatus(/Not assessed.*Checking safety/);
});

test('undo restores a cleared list', async () => {
  await renderScreenTab();
  await addMedicines('Coumadin', 'Zyrtec');
  await pressControl('Clear');
  expect(screen.getByText('Check medicines together')).toBeOnTheScreen();

  await pressControl('Undo');

  expect(screen.getByText('2 medicines')).toBeOnTheScreen();
});
