import { getExpiryCheckDelay, hasLostAccess } from '@/models/patient-access';
import { buildSharedPatient } from '@test/builders/patients';

const NOW = Date.parse('2027-03-01T12:00:00Z');
const allergies = buildSharedPatient({ sections: ['allergy'] });
const conditions = buildSharedPatient({ sections: ['condition'] });
const everything = buildSharedPatient();

test.each([
  { change: 'a revocation', previous: allergies, current: null, expected: true },
  { change: 'a first refusal', previous: undefined, current: null, expected: true },
  { change: 'a replaced section', previous: allergies, current: conditions, expected: true },
  { change: 'a repeated refusal', previous: null, current: null, expected: false },
  { change: 'a wider grant', previous: allergies, current: everything, expected: false },
  { change: 'a new grant', previous: null, current: allergies, expected: false },
])('hasLostAccess is $expected for $change', ({ previous, current, expected }) => {
  expect(hasLostAccess(previous, current)).toBe(expected);
});

test.each([
  { endTimes: [null], expected: false },
  { endTimes: ['2027-03-01T12:09:00Z', null, '2027-03-01T12:01:00Z'], expected: 60_000 },
  { endTimes: ['2028-03-01T12:00:00Z'], expected: 3_600_000 },
  { endTimes: ['2027-03-01T11:00:00Z'], expected: 10_000 },
])('the expiry check delay for $endTimes is $expected', ({ endTimes, expected }) => {
  const patients = endTimes.map((endsAt) => buildSharedPatient({ endsAt }));

  expect(getExpiryCheckDelay(patients, NOW)).toBe(expected);
});
