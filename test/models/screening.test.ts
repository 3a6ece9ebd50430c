import { getScreeningState, getSubjectState, groupFindingsByColor } from '@/models/screening';
import { buildScreenedMedicine } from '@test/builders/screened-medicines';
import {
  buildAssessment,
  buildFinding,
  buildGap,
  buildScreeningResult,
} from '@test/builders/screening';

const medicine = buildScreenedMedicine();
const assessment = buildAssessment({ subjectId: medicine.subjectId });

test.each([
  { hasPatient: false, expected: 'grey' },
  { hasPatient: true, expected: 'green' },
])('one medicine with hasPatient $hasPatient is $expected', ({ hasPatient, expected }) => {
  const result = buildScreeningResult({
    hasPatient,
    medicines: [medicine],
    assessments: [assessment],
  });

  expect(getScreeningState(result)).toBe(expected);
  expect(getSubjectState(result, medicine.subjectId)).toBe(expected);
});

test('a green with a gap is partly checked', () => {
  const assessments = [buildAssessment({ unassessedInputs: [buildGap()] })];

  expect(getScreeningState(buildScreeningResult({ hasPatient: true, assessments }))).toBe(
    'partial',
  );
});

test('findings are grouped worst first', () => {
  const findings = (['green', 'red', 'orange', 'red'] as const).map((color) =>
    buildFinding({ color }),
  );

  expect(groupFindingsByColor(findings).map(({ color }) => color)).toEqual([
    'red',
    'orange',
    'green',
  ]);
});
