import type { DoseForm } from '@/api/generated';

export const DOSE_UNITS = [
  'tablet',
  'capsule',
  'mg',
  'g',
  'mcg',
  'ml',
  'iu',
  'drop',
  'puff',
  'sachet',
  'patch',
  'suppository',
  'application',
] as const;

export type DoseUnit = (typeof DOSE_UNITS)[number];

// An injection has no default: mg, ml and units are all common, and confusing them is an overdose.
const defaultUnits: Partial<Record<DoseForm, DoseUnit>> = {
  tablet: 'tablet',
  capsule: 'capsule',
  liquid: 'ml',
  powder: 'sachet',
  inhaler: 'puff',
  spray: 'puff',
  cream: 'application',
  gel: 'application',
  ointment: 'application',
  drops: 'drop',
  patch: 'patch',
  suppository: 'suppository',
};

export function isDoseUnit(unit: string): unit is DoseUnit {
  return DOSE_UNITS.some((knownUnit) => knownUnit === unit);
}

export function getDefaultDoseUnit(doseForm: DoseForm | undefined): DoseUnit | undefined {
  return doseForm && defaultUnits[doseForm];
}
