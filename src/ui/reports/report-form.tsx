import { useStore } from '@tanstack/react-form';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useQueueReport, type ReportItem } from '@/hooks/use-reports';
import { useRecords } from '@/hooks/use-stored-data';
import type { Medication } from '@/models/records';
import { createReportFormValues, reportFormSchema } from '@/models/reports/report-form';
import { useServices } from '@/providers/services-provider';
import { Banner, EmptyState, Screen } from '@/ui/components';
import { DiscardSheet, useAppForm, useDiscardGuard } from '@/ui/forms';
import { spacing } from '@/ui/tokens';

import { reportFormOptions } from './form-options';
import { ReportFields } from './report-fields';

interface ReportFormProps {
  /** Read once, so that a sync cannot reset what is being typed. */
  medication: Medication | undefined;
  /** The refused report that this one corrects. */
  refusedItem: ReportItem | undefined;
  onQueued: (reportId: string) => void;
}

export function ReportForm({ medication, refusedItem, onQueued }: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { haptics } = useServices();
  const hasMedications = useRecords('medications').length > 0;
  const queueReport = useQueueReport(refusedItem?.refusedEntry);
  const [defaultValues] = useState(() => createReportFormValues(medication, refusedItem?.report));

  const form = useAppForm({
    ...reportFormOptions,
    defaultValues,
    onSubmit: async ({ value }) => {
      // The banner below reports a failure from the mutation's state.
      const id = await queueReport.mutateAsync(reportFormSchema.parse(value)).catch(() => null);
      if (!id) return;
      haptics.playFeedback('success');
      allowLeaving();
      onQueued(id);
    },
  });
  const hasChanges = useStore(form.store, (state) => !state.isDefaultValue);
  const { discardSheetProps, allowLeaving } = useDiscardGuard(hasChanges);

  if (!hasMedications && !hasChanges) {
    return (
      <Screen hasBackButton title={t('reports.form.title')}>
        <EmptyState
          illustration="medications"
          title={t('reports.noMedication.title')}
          message={t('reports.noMedication.message')}
          action={{
            label: t('reports.noMedication.action'),
            icon: 'add',
            onPress: () => router.push('/medication/new'),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      hasBackButton
      title={t('reports.form.title')}
      subtitle={t('reports.form.subtitle')}
      contentStyle={styles.content}
      footer={
        <form.AppForm>
          {queueReport.isError && <Banner tone="error" message={t('reports.saveFailed')} />}
          <form.SubmitButton label={t('reports.form.submit')} />
        </form.AppForm>
      }
    >
      <ReportFields form={form} />
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
