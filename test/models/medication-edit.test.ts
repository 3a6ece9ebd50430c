import { planMedicationChanges, type MedicationChanges } from '@/models/medication-edit';
import type { MedicationDraft } from '@/models/medication-form';
import type { DoseLog, Medication } from '@/models/records';
import { buildDoseLog, buildMedication, buildProduct } from '@test/builders/records';

const now = new Date(2027, 0, 11, 12).getTime();
const otherProduct = buildProduct({ tradeName: 'Zyrtec' });

function planEdit(
  previous: Medication,
  changes: Partial<MedicationDraft>,
  logs: DoseLog[] = [],
): MedicationChanges {
  return planMedicationChanges({ ...previous, ...changes }, { previous, logs, now, newId: 'new' });
}

function buildMedicationAddedToday(): Medication {
  const effectiveFrom = new Date(2027, 0, 11, 7).toISOString();
  return buildMedication({ product: buildProduct(), effectiveFrom });
}

test('matching free text to a product keeps the medication', () => {
  const previous = buildMedication();

  const changes = planEdit(previous, { product: otherProduct, freeName: null });

  expect(changes).toEqual({
    saved: expect.objectContaining({ id: previous.id, productId: otherProduct.id }),
  });
});

test('another product starts today as a new medication, and stops the previous one', () => {
  const previous = buildMedication({ product: buildProduct() });

  const { saved, stopped } = planEdit(previous, { product: otherProduct });

  expect(saved).toMatchObject({ id: 'new', startDate: '2027-01-11', previousSchedules: [] });
  expect(stopped).toMatchObject({
    product: previous.product,
    endDate: '2027-01-11',
    active: false,
  });
});

test('a product chosen by mistake today is deleted when it is replaced', () => {
  const previous = buildMedicationAddedToday();

  expect(planEdit(previous, { product: otherProduct }).deletedId).toBe(previous.id);
});

test('a product added today is kept when it has a log', () => {
  const previous = buildMedicationAddedToday();
  const logs = [buildDoseLog({ medicationId: previous.id })];

  expect(planEdit(previous, { product: otherProduct }, logs).stopped?.id).toBe(previous.id);
});

test.each([
  { endDate: '2027-01-11', active: false },
  { endDate: null, active: true },
])(
  'a medication stopped today, saved with endDate $endDate, has active $active',
  ({ endDate, active }) => {
    const previous = buildMedication({ endDate: '2027-01-11', active: false });

    expect(planEdit(previous, { endDate }).saved.active).toBe(active);
  },
);
