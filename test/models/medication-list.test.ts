import type { AlertState } from '@/models/alert-state';
import {
  countStates,
  createListItem,
  sortListItems,
  type MedicationListItem,
} from '@/models/medication-list';
import { buildMedication } from '@test/builders/records';
import { buildAssessment, buildScreeningResult } from '@test/builders/screening';

function buildItem(
  state: AlertState,
  { endDate = null as string | null, isCurrent = true } = {},
): MedicationListItem {
  const medication = buildMedication({ endDate });
  const assessments = [buildAssessment({ subjectId: medication.id, isCurrent })];
  const source = { result: buildScreeningResult({ assessments }), getMedicationState: () => state };
  return createListItem(medication, source, '2027-01-11');
}

test('medications are sorted worst first, with stopped ones last', () => {
  const stoppedItem = buildItem('red', { endDate: '2027-01-10' });
  const items = (['green', 'grey', 'partial', 'orange'] as const).map((state) => buildItem(state));

  const states = sortListItems([stoppedItem, ...items]).map(({ state }) => state);

  expect(states).toEqual(['orange', 'grey', 'partial', 'green', 'red']);
});

test('a stopped medication is counted until its washout ends', () => {
  const items = [true, false].map((isCurrent) =>
    buildItem('red', { endDate: '2027-01-02', isCurrent }),
  );

  expect(countStates(items)).toEqual([{ state: 'red', count: 1 }]);
});

test('a medication that ends today is not stopped yet', () => {
  expect(buildItem('green', { endDate: '2027-01-11' }).isStopped).toBe(false);
});
