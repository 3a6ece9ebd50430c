import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import range from 'lodash/range';

import { MAXIMUM_RECENT_PRODUCT_COUNT } from '@/hooks/use-recent-products';
import { buildProductDetail } from '@test/builders/product-detail';
import { buildProduct, buildUser } from '@test/builders/records';
import { buildScreeningResult } from '@test/builders/screening';
import { failWith, FakeApi } from '@test/fakes/api';
import { flushTimers, renderApp } from '@test/render-app';

async function renderSearchTab(): Promise<FakeApi> {
  const api = new FakeApi();
  api.setRoute('GET /products/:id', ({ id }) => buildProductDetail({ id }));
  await renderApp(api, buildUser({ role: 'doctor' }), { initialUrl: '/search' });
  return api;
}

async function viewProduct(productId: string): Promise<void> {
  act(() => router.push(`/product/${productId}`));
  await flushTimers();
  act(() => router.back());
  await flushTimers();
}

test('a recently viewed product opens without a connection', async () => {
  const api = await renderSearchTab();
  await viewProduct(randomUUID());
  api.setRoute('GET /products/:id', failWith());

  fireEvent.press(screen.getByRole('button', { name: /Amoxil/ }));
  await flushTimers();

  expect(screen.getByText('Treats bacterial infections.')).toBeOnTheScreen();
  expect(screen.getByText(/Showing the copy saved on this phone/)).toBeOnTheScreen();
});

test('viewing a product over the limit deletes the oldest stored copy', async () => {
  await renderSearchTab();
  const productIds = range(MAXIMUM_RECENT_PRODUCT_COUNT + 1).map(() => randomUUID());

  for (const productId of productIds) await viewProduct(productId);

  const keys = await AsyncStorage.getAllKeys();
  const storedIds = productIds.filter((id) => keys.some((key) => key.includes(id)));
  expect(storedIds).toEqual(productIds.slice(1));
});

test('reaching the end of the results appends the next page', async () => {
  const api = await renderSearchTab();
  api.setRoute('GET /products', ({ query }) => ({
    items: [buildProduct({ tradeName: `Offset ${query.get('offset')}` })],
    totalCount: 2,
  }));
  fireEvent.changeText(screen.getByRole('searchbox'), 'am');
  await flushTimers();
  await flushTimers();

  fireEvent(screen.getByText('Offset 0'), 'endReached');
  await flushTimers();

  expect(screen.getByText('Offset 1')).toBeOnTheScreen();
});

test('a 403 for the patient shows "Access ended" and no color', async () => {
  const api = await renderSearchTab();
  api.setRoute('POST /screen', failWith(403, 'accessEnded'));

  act(() => router.push(`/product/${randomUUID()}?patientId=${randomUUID()}`));
  await flushTimers();
  await flushTimers();

  expect(screen.getByText('Access ended')).toBeOnTheScreen();
  expect(screen.queryByTestId('screening-status')).toBeNull();
});

test('returning to Product Detail screens the patient again', async () => {
  const api = await renderSearchTab();
  api.setRoute('POST /screen', () => buildScreeningResult({ color: 'green', hasPatient: true }));
  act(() => router.push(`/product/${randomUUID()}?patientId=${randomUUID()}`));
  await flushTimers();
  await flushTimers();
  api.setRoute('POST /screen', () => buildScreeningResult({ color: 'red', hasPatient: true }));

  await viewProduct(randomUUID());

  expect(screen.getByTestId('screening-status')).toHaveTextContent(/Possible raised risk/);
});
