import { useTranslation } from 'react-i18next';

import type { SharedPatientSummary } from '@/api/generated';
import { useFormatters } from '@/i18n';
import { listWithheldSections } from '@/models/patient-access';
import { PROFILE_SECTIONS } from '@/models/profile/sections';

interface AccessText {
  /** "All sections shared" or "3 of 8 sections shared" */
  formatSectionCount: (patient: SharedPatientSummary) => string;
  /** "Shares Allergies and Conditions", or the count when the names would be too long. */
  formatSections: (patient: SharedPatientSummary) => string;
  /** "Until Mar 1, 2027", or undefined without an expiry date. */
  formatExpiry: (patient: SharedPatientSummary) => string | undefined;
}

const MAXIMUM_NAMED_SECTION_COUNT = 3;

export function useAccessText(): AccessText {
  const { t } = useTranslation();
  const { formatDate, formatList } = useFormatters();

  function formatSectionCount(patient: SharedPatientSummary): string {
    if (listWithheldSections(patient).length === 0) return t('patients.allShared');
    return t('patients.someShared', {
      sharedCount: patient.sections.length,
      totalCount: PROFILE_SECTIONS.length,
    });
  }

  function formatSections(patient: SharedPatientSummary): string {
    const sections = PROFILE_SECTIONS.filter((section) => patient.sections.includes(section));
    if (sections.length > MAXIMUM_NAMED_SECTION_COUNT) return formatSectionCount(patient);
    const names = formatList(sections.map((section) => t(`profile.section.${section}`)));
    return t('patients.onlyShared', { names });
  }

  return {
    formatSectionCount,
    formatSections,
    formatExpiry: ({ expiresAt }) =>
      expiresAt ? t('patients.until', { date: formatDate(expiresAt) }) : undefined,
  };
}
