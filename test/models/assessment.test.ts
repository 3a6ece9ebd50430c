import { getAlertState } from '@/models/assessment';
import { buildAssessment, buildGap } from '@test/builders/screening';

test('a medicine without a result is grey', () => {
  expect(getAlertState(undefined, true)).toBe('grey');
});

test('a current green without gaps is green', () => {
  expect(getAlertState(buildAssessment(), true)).toBe('green');
});

test('a current green with a gap is partly checked', () => {
  expect(getAlertState(buildAssessment({ unassessedInputs: [buildGap()] }), true)).toBe('partial');
});

test('a stale green is grey', () => {
  expect(getAlertState(buildAssessment(), false)).toBe('grey');
});

test.each(['red', 'orange'] as const)('a stale %s keeps its color', (color) => {
  expect(getAlertState(buildAssessment({ color }), false)).toBe(color);
});
