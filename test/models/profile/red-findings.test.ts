import type { Assessment, Finding } from '@/api/generated';
import { listNewRedFindings } from '@/models/profile/red-findings';
import { buildAssessment, buildFinding, buildScreeningResult } from '@test/builders/screening';

const baseline = { medicationIds: ['medication'], findingIds: ['known'] };

function listFindings(
  overrides: Partial<Finding>,
  assessment: Partial<Assessment> = {},
): Finding[] {
  const finding = buildFinding({ subjectId: 'medication', ...overrides });
  const assessments = [buildAssessment({ subjectId: finding.subjectId, ...assessment })];
  return listNewRedFindings(buildScreeningResult({ findings: [finding], assessments }), baseline);
}

test('a red finding that the baseline lacks is new', () => {
  expect(listFindings({})).toHaveLength(1);
});

test.each<[string, Partial<Finding>]>([
  ['a known finding', { id: 'known' }],
  ['an orange finding', { color: 'orange' }],
  ['an interaction', { otherSubjectId: 'other' }],
  ['a finding on a medication added later', { subjectId: 'later' }],
])('%s is not reported', (_case, overrides) => {
  expect(listFindings(overrides)).toEqual([]);
});

test('a finding on a stopped medication is not reported', () => {
  expect(listFindings({}, { isCurrent: false })).toEqual([]);
});
