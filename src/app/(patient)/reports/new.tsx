import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReport } from '@/hooks/use-reports';
import { useHasSynced, useRecord } from '@/hooks/use-stored-data';
import { Screen } from '@/ui/components';
import { FirstSyncState } from '@/ui/medications/first-sync-state';
import { ReportForm } from '@/ui/reports/report-form';

export default function NewReportScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const hasSynced = useHasSynced();
  const { medicationId = '', reportId } = useLocalSearchParams<{
    medicationId?: string;
    /** The refused report to correct. */
    reportId?: string;
  }>();
  const item = useReport(reportId);
  const refusedItem = item?.state === 'refused' ? item : undefined;
  const medication = useRecord('medications', refusedItem?.report.medicationId ?? medicationId);

  if (!hasSynced && !medication) {
    return (
      <Screen hasBackButton title={t('reports.form.title')}>
        <FirstSyncState />
      </Screen>
    );
  }

  return (
    <ReportForm
      medication={medication}
      refusedItem={refusedItem}
      onQueued={(id) =>
        id === reportId
          ? router.dismissTo(`/reports/${id}`)
          : router.replace(`/reports/${id}?isConfirmation=true`)
      }
    />
  );
}
