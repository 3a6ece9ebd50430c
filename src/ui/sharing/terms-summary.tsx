import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n';
import { listWithheldEssentials, type GrantTerms } from '@/models/grants';
import { PROFILE_SECTIONS } from '@/models/profile/sections';
import { Text } from '@/ui/components';
import { colors } from '@/ui/tokens';

/** Restates `terms` beside the submit button, since most of the form is out of view. */
export function TermsSummary({ terms }: { terms: GrantTerms }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { sections, expiresAt } = terms;
  if (sections.length === 0) return null;

  const parts = [
    t('sharing.form.summary', { selectedCount: sections.length, total: PROFILE_SECTIONS.length }),
    listWithheldEssentials(sections).length > 0 && t('sharing.form.limitedChecks'),
    expiresAt ? t('sharing.until', { date: formatDate(expiresAt) }) : t('sharing.noEndDate'),
  ];

  return (
    <Text variant="caption" weight="medium" color={colors.textSecondary} align="center">
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}
