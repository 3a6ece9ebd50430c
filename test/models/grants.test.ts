import { toDateString } from '@/models/date-strings';
import { grantTermsSchema, listEndedGrants } from '@/models/grants';
import { buildGrant, buildProfessional } from '@test/builders/profile';

test.each([
  ['today', toDateString(new Date()), true],
  ['a past day', '2020-01-01', false],
])('an expiry of %s is validated', (_case, expiresAt, isValid) => {
  expect(grantTermsSchema.safeParse({ sections: ['allergy'], expiresAt }).success).toBe(isValid);
});

test('a professional who has access again is not listed as ended', () => {
  const professional = buildProfessional();
  const grants = [buildGrant({ professional }), buildGrant({ professional, status: 'revoked' })];

  expect(listEndedGrants(grants)).toEqual([]);
});

test('a professional is listed as ended once, by the latest grant', () => {
  const professional = buildProfessional();
  const latestGrant = buildGrant({ professional, status: 'expired' });
  const grants = [latestGrant, buildGrant({ professional, status: 'revoked' })];

  expect(listEndedGrants(grants)).toEqual([latestGrant]);
});
