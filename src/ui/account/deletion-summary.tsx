import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/hooks/use-session';
import { StatementCard } from '@/ui/more/statement-card';
import { colors } from '@/ui/tokens';

const PROFESSIONAL_DATA = {
  removed: ['identity', 'licence', 'patients', 'prescriptions'],
  retained: 'patientData',
} as const;

const DATA_BY_ROLE = {
  patient: { removed: ['identity', 'profile', 'medications', 'sharing'], retained: 'reports' },
  doctor: PROFESSIONAL_DATA,
  pharmacist: PROFESSIONAL_DATA,
  editor: { removed: ['identity'], retained: 'content' },
} as const;

export function DeletionSummary(): ReactElement {
  const { t } = useTranslation();
  const { removed, retained } = DATA_BY_ROLE[useUser().role];

  return (
    <>
      <StatementCard
        title={t('account.deletion.removedTitle')}
        icon="close"
        iconColor={colors.danger}
        statements={removed.map((key) => t(`account.deletion.removed.${key}`))}
      />
      <StatementCard
        title={t('account.deletion.retainedTitle')}
        icon="archive-outline"
        statements={[t(`account.deletion.retained.${retained}`)]}
      />
    </>
  );
}
