import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DoseState } from '@/models/schedule';
import { Tag, type IconName } from '@/ui/components';

// Indigo and neutrals only: red, orange and green mean safety.
const appearances: Record<DoseState, { icon: IconName; tone: 'brand' | 'neutral' }> = {
  upcoming: { icon: 'time-outline', tone: 'neutral' },
  due: { icon: 'time-outline', tone: 'neutral' },
  snoozed: { icon: 'alarm-outline', tone: 'neutral' },
  missed: { icon: 'close', tone: 'neutral' },
  taken: { icon: 'checkmark', tone: 'brand' },
  takenLate: { icon: 'checkmark', tone: 'brand' },
  skipped: { icon: 'remove', tone: 'neutral' },
};

export function DoseStateTag({ state }: { state: DoseState }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`today.state.${state}`)} {...appearances[state]} />;
}
