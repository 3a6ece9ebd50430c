import uniq from 'lodash/uniq';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SharedPatient } from '@/api/generated';
import { useFormatters } from '@/i18n';
import { findAssessment, getAlertState, listSubjectFindings } from '@/models/assessment';
import { toDateString } from '@/models/date-strings';
import { createListItem, sortListItems, type MedicationListItem } from '@/models/medication-list';
import { formatProductName } from '@/models/prescription';
import { getMedicationName } from '@/models/records';
import { Card, ListRow, RowGroup, SectionHeading, Text } from '@/ui/components';
import { MedicineTile } from '@/ui/illustrations';
import { useMedicationText } from '@/ui/medications/use-medication-text';
import { SafetyBadge } from '@/ui/safety';
import { colors } from '@/ui/tokens';

import { SharedMedicationSheet } from './shared-medication-sheet';

const MAXIMUM_REASON_COUNT = 2;

interface MedicationRowProps {
  item: MedicationListItem;
  patient: SharedPatient;
  onPress: () => void;
}

function MedicationRow({ item, patient, onPress }: MedicationRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, selectLocalizedText } = useFormatters();
  const { formatSummary } = useMedicationText();
  const { medication, isStopped, state } = item;
  const reasons = uniq(
    listSubjectFindings(patient.assessments, medication.id).map((finding) =>
      selectLocalizedText(finding, 'reason'),
    ),
  );
  const hiddenReasonCount = reasons.length - MAXIMUM_REASON_COUNT;

  return (
    <ListRow
      title={
        medication.product ? formatProductName(medication.product) : getMedicationName(medication)
      }
      subtitle={
        isStopped && medication.endDate
          ? t('medications.stoppedOn', { date: formatDate(medication.endDate) })
          : formatSummary(medication)
      }
      leading={<MedicineTile doseForm={medication.product?.doseForm} size="small" />}
      onPress={onPress}
    >
      {state && <SafetyBadge state={state} />}
      {reasons.slice(0, MAXIMUM_REASON_COUNT).map((reason) => (
        <Text key={reason} variant="caption">
          {reason}
        </Text>
      ))}
      {hiddenReasonCount > 0 && (
        <Text variant="caption" weight="medium" color={colors.brand}>
          {t('patients.moreFindings', { count: hiddenReasonCount })}
        </Text>
      )}
    </ListRow>
  );
}

interface SharedMedicationsProps {
  patient: SharedPatient;
  /** False after a failed refetch, when a green may no longer hold. */
  isCurrent: boolean;
}

export function SharedMedications({ patient, isCurrent }: SharedMedicationsProps): ReactElement {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string | null>(null);
  const result = patient.assessments;
  const source = {
    result,
    getMedicationState: (id: string) => getAlertState(findAssessment(result, id), isCurrent),
  };
  const today = toDateString(new Date());
  const items = sortListItems(
    patient.medications.map((medication) => createListItem(medication, source, today)),
  );
  const openItem = items.find(({ medication }) => medication.id === openId);

  return (
    <>
      <SectionHeading title={t('profile.section.medications')} />
      {items.length === 0 ? (
        <Card>
          <Text color={colors.textSecondary}>{t('screening.noneRecorded')}</Text>
        </Card>
      ) : (
        <RowGroup>
          {items.map((item) => (
            <MedicationRow
              key={item.medication.id}
              item={item}
              patient={patient}
              onPress={() => setOpenId(item.medication.id)}
            />
          ))}
        </RowGroup>
      )}
      {openItem && (
        <SharedMedicationSheet item={openItem} result={result} onClose={() => setOpenId(null)} />
      )}
    </>
  );
}
