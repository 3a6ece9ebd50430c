import { useTranslation } from 'react-i18next';

import { useRecord } from '@/hooks/use-stored-data';
import { useFormatters } from '@/i18n';
import { getMedicationName, isDeleted } from '@/models/records';
import { getDoseAction } from '@/models/unsaved-edits';
import type { QueueEntry } from '@/storage/record-store';
import type { IconName } from '@/ui/components';
import { SECTION_ICONS } from '@/ui/profile/section-icons';
import { useEntryName } from '@/ui/profile/use-entry-name';

export interface EditDescription {
  icon: IconName;
  /** What was edited: a medicine or a profile entry. */
  name: string;
  /** What the user did to it. */
  detail: string;
  /** The screen that shows the record, unless the record is deleted. */
  path: string | null;
}

export function useEditDescription(entry: QueueEntry): EditDescription {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const getEntryName = useEntryName();
  const { record } = entry;
  const medication = useRecord('medications', 'medicationId' in record ? record.medicationId : '');
  const isDeletion = isDeleted(record);

  switch (entry.collection) {
    case 'profileEntries':
      return {
        icon: SECTION_ICONS[entry.record.kind],
        name: getEntryName(entry.record),
        detail: t(isDeletion ? 'sync.edit.entryDeleted' : 'sync.edit.entrySaved', {
          section: t(`profile.section.${entry.record.kind}`),
        }),
        path: isDeletion ? null : `/profile?entryId=${record.id}`,
      };
    case 'medications':
      return {
        icon: SECTION_ICONS.medications,
        name: getMedicationName(entry.record),
        detail: t(isDeletion ? 'sync.edit.medicationDeleted' : 'sync.edit.medicationSaved'),
        path: isDeletion ? null : `/medication/${record.id}/edit`,
      };
    case 'doseLogs':
      return {
        icon: 'time-outline',
        name: medication ? getMedicationName(medication) : t('sync.edit.unknownMedication'),
        detail: t(`sync.edit.dose.${getDoseAction(entry.record)}`, {
          time: formatDateTime(entry.record.scheduledAt),
        }),
        path: medication ? `/medication/${medication.id}/history` : null,
      };
    case 'reactionReports':
      return {
        icon: 'document-text-outline',
        name: entry.record.medicineName,
        detail: t('sync.edit.report'),
        path: `/reports/${record.id}`,
      };
  }
}
