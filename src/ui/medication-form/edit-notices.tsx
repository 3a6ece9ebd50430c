import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '@/hooks/use-current-time';
import { useRecords } from '@/hooks/use-stored-data';
import { isolateText } from '@/i18n';
import { hasHistory, isReplacement, planMedicationChanges } from '@/models/medication-edit';
import { medicationFormSchema, type MedicationFormValues } from '@/models/medication-form';
import { getMedicationName, type Medication } from '@/models/records';
import { Banner } from '@/ui/components';
import { PendingChangeBanner } from '@/ui/medications/pending-change-banner';

interface EditNoticeProps {
  previous: Medication;
  values: MedicationFormValues;
}

export function ReplacementNotice({ previous, values }: EditNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const logs = useRecords('doseLogs');
  const now = useCurrentTime();
  if (!isReplacement(previous, values.medicine) || !hasHistory(previous, logs, now)) return null;

  return (
    <Banner
      icon="swap-horizontal"
      message={t('medicationForm.replacement', { name: isolateText(getMedicationName(previous)) })}
    />
  );
}

/** Says before saving that the edited times will not apply today. */
export function PendingChangeNotice({ previous, values }: EditNoticeProps): ReactElement | null {
  const logs = useRecords('doseLogs');
  const now = useCurrentTime();
  const { data: draft } = medicationFormSchema.safeParse(values);
  if (!draft) return null;

  const { saved } = planMedicationChanges(draft, { previous, logs, now, newId: previous.id });
  return <PendingChangeBanner medication={saved} />;
}
