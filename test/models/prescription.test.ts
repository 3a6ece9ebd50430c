import { getPrescriptionState, instructionsSchema, listQuickDoses } from '@/models/prescription';
import { buildPrescription, buildPrescriptionItem } from '@test/builders/patients';
import { buildProduct } from '@test/builders/records';

test.each([
  { overrides: { color: 'green' }, expected: 'green' },
  { overrides: { color: 'green', isPartlyChecked: true }, expected: 'partial' },
  { overrides: { color: 'green', patientId: null }, expected: 'grey' },
  { overrides: { color: 'red', isPartlyChecked: true }, expected: 'red' },
  { overrides: { color: null }, expected: null },
] as const)('a one-item prescription with $overrides is $expected', ({ overrides, expected }) => {
  const items = [buildPrescriptionItem(buildProduct())];

  const state = getPrescriptionState(buildPrescription({ patientId: 'id', items, ...overrides }));

  expect(state).toBe(expected);
});

test('instructions lose their surplus whitespace', () => {
  const instructions = instructionsSchema.parse({ dose: ' 500   mg ', frequency: ' ' });

  expect(instructions).toEqual({ dose: '500 mg', frequency: '' });
});

test('an injection has no quick doses', () => {
  expect(listQuickDoses(buildProduct({ doseForm: 'injection' }))).toEqual([]);
});
