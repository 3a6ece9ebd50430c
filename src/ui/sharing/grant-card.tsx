import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GrantResponse } from '@/api/generated';
import { useFormatters } from '@/i18n';
import { PROFILE_SECTIONS } from '@/models/profile/sections';
import { Tag, Text } from '@/ui/components';

import { ProfessionalCard } from './professional-card';

interface GrantCardProps {
  grant: GrantResponse;
  onPress?: () => void;
}

export function GrantCard({ grant, onPress }: GrantCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatList } = useFormatters();
  const { professional, sections, status, expiresAt } = grant;
  const date = expiresAt && formatDate(expiresAt);

  if (status !== 'active') {
    const label =
      status === 'expired' && date ? t('sharing.expired', { date }) : t('sharing.revoked');
    return (
      <ProfessionalCard professional={professional} onPress={onPress}>
        <Tag icon="lock-closed-outline" label={label} />
      </ProfessionalCard>
    );
  }

  return (
    <ProfessionalCard professional={professional} onPress={onPress}>
      <Text variant="caption">
        {sections.length === PROFILE_SECTIONS.length
          ? t('sharing.allSections')
          : formatList(sections.map((section) => t(`profile.section.${section}`)))}
      </Text>
      <Tag
        tone="brand"
        icon={date ? 'calendar-outline' : 'infinite-outline'}
        label={date ? t('sharing.until', { date }) : t('sharing.noEndDate')}
      />
    </ProfessionalCard>
  );
}
