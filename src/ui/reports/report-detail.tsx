import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePastReaction } from '@/hooks/use-past-reaction';
import type { ReportItem } from '@/hooks/use-reports';
import { isolateText, useFormatters } from '@/i18n';
import { Button, RowGroup, Screen, SectionHeading, Text, ValueRow } from '@/ui/components';
import { colors, spacing } from '@/ui/tokens';

import { EmergencyBanner } from './emergency-banner';
import { ProfileOffer } from './profile-offer';
import { RefusedReportActions } from './refused-report-actions';
import { ReportStatus } from './report-status';

interface ReportDetailProps {
  item: ReportItem;
  /** True straight after the form. */
  isConfirmation: boolean;
}

export function ReportDetail({ item, isConfirmation }: ReportDetailProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate, formatDateTime } = useFormatters();
  const { report, state, refusedEntry } = item;
  const pastReaction = usePastReaction(report);

  return (
    <Screen
      hasBackButton
      hasSafetyNotice={pastReaction?.missingTerms.length === 0}
      title={t('reports.detail.title')}
      headerAction={
        isConfirmation && (
          <Button
            variant="secondary"
            size="small"
            label={t('common.done')}
            onPress={() => (router.canGoBack() ? router.back() : router.replace('/reports'))}
          />
        )
      }
    >
      {report.serious && (isConfirmation || state !== 'submitted') && <EmergencyBanner />}
      <ReportStatus {...item} />
      {refusedEntry && <RefusedReportActions entry={refusedEntry} />}
      {pastReaction && <ProfileOffer {...pastReaction} medicineName={report.medicineName} />}
      <SectionHeading title={t('reports.detail.answers')} />
      <RowGroup>
        <ValueRow label={t('reports.field.medication')} value={report.medicineName} />
        <View style={styles.description}>
          <Text color={colors.textSecondary}>{t('reports.field.description')}</Text>
          <Text selectable>{isolateText(report.description)}</Text>
        </View>
        <ValueRow label={t('reports.field.onset')} value={formatDate(report.onset)} />
        <ValueRow
          label={t('reports.field.serious')}
          value={t(report.serious ? 'reports.serious' : 'reports.notSerious')}
        />
        <ValueRow
          label={t('reports.field.outcome')}
          value={t(`reports.outcome.${report.outcome}`)}
        />
        <ValueRow
          label={t(state === 'submitted' ? 'reports.field.receivedAt' : 'reports.field.writtenAt')}
          value={formatDateTime(report.createdAt)}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  description: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
