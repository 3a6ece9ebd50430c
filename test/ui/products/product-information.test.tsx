import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { ProductInformation } from '@/ui/products/product-information';
import { buildProductDetail, buildSection } from '@test/builders/product-detail';
import { renderElement } from '@test/render';

test('initialTopic opens with a fallback line when the label has no such advice', async () => {
  const product = buildProductDetail({ sections: [buildSection({ type: 'food' })] });

  await renderElement(<ProductInformation product={product} initialTopic="missedDose" />);

  expect(screen.getByRole('radio', { name: 'Missed dose' })).toBeChecked();
  expect(screen.getByText(/We have no missed-dose advice/)).toBeOnTheScreen();
});

test('a chip selects its topic', async () => {
  const sections = [buildSection(), buildSection({ type: 'warning' })];
  await renderElement(<ProductInformation product={buildProductDetail({ sections })} />);

  fireEvent.press(screen.getByRole('radio', { name: 'Warnings' }));

  expect(screen.getByRole('radio', { name: 'Warnings' })).toBeChecked();
});

test('a section of a combination is attributed to its substance', async () => {
  const first = { id: randomUUID(), nameEn: 'Amoxicillin', nameAr: '' };
  const second = { id: randomUUID(), nameEn: 'Clavulanic acid', nameAr: '' };
  const sections = [buildSection({ substanceId: second.id })];
  const product = buildProductDetail({ substances: [first, second], sections, contentSources: [] });

  await renderElement(<ProductInformation product={product} />);

  expect(screen.getByText('Clavulanic acid')).toBeOnTheScreen();
  expect(screen.queryByText('Amoxicillin')).toBeNull();
});

test.each([
  { reviewedAt: null, expected: 'Model-written, not yet reviewed by a pharmacist' },
  { reviewedAt: '2027-01-01T00:00:00Z', expected: 'Reviewed by a pharmacist' },
])('a source with reviewedAt $reviewedAt says "$expected"', async ({ reviewedAt, expected }) => {
  const product = buildProductDetail();
  const contentSources = product.contentSources.map((source) => ({ ...source, reviewedAt }));

  await renderElement(<ProductInformation product={{ ...product, contentSources }} />);

  expect(screen.getByText('Dated Aug 31, 2026')).toBeOnTheScreen();
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a product without content names the substance that lacks it', async () => {
  const product = buildProductDetail({ isAssessed: false, sections: [], contentSources: [] });

  await renderElement(<ProductInformation product={product} />);

  expect(screen.getByText(/We have nothing yet on Amoxicillin/)).toBeOnTheScreen();
});
