import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/hooks/use-session';
import { ALERT_STATES } from '@/models/alert-state';
import { Screen, SectionHeading, Text } from '@/ui/components';
import { ColorCard } from '@/ui/more/color-card';
import { StatementCard } from '@/ui/more/statement-card';
import { colors } from '@/ui/tokens';

const CHECKED_KEYS = ['allergies', 'conditions', 'riskFactors', 'interactions'] as const;
const UNCHECKED_KEYS = ['doses', 'labValues', 'unrecorded', 'unshared'] as const;
const LIMIT_KEYS = ['coverage', 'authorship', 'judgment'] as const;

export default function HowColorsWorkScreen(): ReactElement {
  const { t } = useTranslation();
  const isPatient = useUser().role === 'patient';
  const uncheckedKeys = UNCHECKED_KEYS.filter((key) => key !== 'unshared' || !isPatient);

  return (
    <Screen hasBackButton hasSafetyNotice title={t('more.colors.title')}>
      <Text color={colors.textSecondary}>{t('more.colors.introduction')}</Text>
      {ALERT_STATES.map((state) => (
        <ColorCard key={state} state={state} hasAdvice={isPatient} />
      ))}
      <SectionHeading title={t('more.colors.scopeTitle')} />
      <StatementCard
        title={t('more.colors.checkedTitle')}
        icon="checkmark"
        statements={CHECKED_KEYS.map((key) => t(`more.colors.checked.${key}`))}
      />
      <StatementCard
        title={t('more.colors.uncheckedTitle')}
        icon="remove"
        iconColor={colors.textSecondary}
        statements={uncheckedKeys.map((key) => t(`more.colors.unchecked.${key}`))}
      />
      <StatementCard
        title={t('more.colors.limitsTitle')}
        icon="information-circle-outline"
        statements={LIMIT_KEYS.map((key) => t(`more.colors.limits.${key}`))}
      />
    </Screen>
  );
}
