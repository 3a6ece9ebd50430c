import { addDays } from 'date-fns/addDays';

import { toDateString } from '@/models/date-strings';
import {
  createReportFormValues,
  reportFormSchema,
  type ReportFormValues,
} from '@/models/reports/report-form';
import { buildMedication } from '@test/builders/records';

const validValues: ReportFormValues = {
  medication: buildMedication(),
  description: 'An itchy rash',
  onset: toDateString(new Date()),
  serious: false,
  outcome: 'recovering',
};

function listErrors(overrides: Partial<ReportFormValues>): string[] {
  const { error } = reportFormSchema.safeParse({ ...validValues, ...overrides });
  return error?.issues.map(({ message }) => message) ?? [];
}

test('a blank form has an error at every field', () => {
  expect(listErrors(createReportFormValues(undefined))).toEqual([
    'reports.error.medication',
    'reports.error.descriptionTooShort',
    'reports.error.onset',
    'reports.error.serious',
    'reports.error.outcome',
  ]);
});

test.each([
  ['10 characters', 'a'.repeat(10), []],
  ['2,000 characters', 'a'.repeat(2000), []],
  ['2,000 emoji', '🤢'.repeat(2000), []],
  ['9 characters inside whitespace', `  ${'a'.repeat(9)}\n`, ['reports.error.descriptionTooShort']],
  ['5 emoji', '🤢'.repeat(5), ['reports.error.descriptionTooShort']],
  ['2,001 characters', 'a'.repeat(2001), ['reports.error.descriptionTooLong']],
])('a description of %s is measured as the server measures it', (_name, description, expected) => {
  expect(listErrors({ description })).toEqual(expected);
});

test('a description loses NUL and outer whitespace', () => {
  const draft = reportFormSchema.parse({ ...validValues, description: ' An itchy\0 rash\n' });

  expect(draft.description).toBe('An itchy rash');
});

test('an onset after today is refused', () => {
  const onset = toDateString(addDays(new Date(), 1));

  expect(listErrors({ onset })).toEqual(['reports.error.futureOnset']);
});
