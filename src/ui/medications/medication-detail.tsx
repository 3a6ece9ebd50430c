import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SectionType } from '@/api/generated';
import { useAssessments } from '@/hooks/use-assessments';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useMarkRedAlertSeen } from '@/hooks/use-new-red-alerts';
import { useFormatters } from '@/i18n';
import { toDateString } from '@/models/date-strings';
import { createListItem } from '@/models/medication-list';
import { getMedicationName, type Medication } from '@/models/records';
import { MedicationCommunications } from '@/ui/alerts/medication-communications';
import { Banner, IconButton, Screen } from '@/ui/components';
import { MedicationSafety } from '@/ui/findings/medication-safety';
import { DoseHistory } from '@/ui/history/dose-history';
import { MedicineTile } from '@/ui/illustrations';
import { useProductText } from '@/ui/product-search/use-product-text';
import { spacing } from '@/ui/tokens';

import { MedicationActions } from './medication-actions';
import { PendingChangeBanner } from './pending-change-banner';
import { ProductSection } from './product-section';
import { ScheduleSection } from './schedule-section';
import { useMedicationText } from './use-medication-text';
import { useScrollAnchor } from './use-scroll-anchor';
import { WeeklyDosingBanner } from './weekly-dosing-banner';

interface MedicationDetailProps {
  medication: Medication;
  /** The guidance to open and scroll to. */
  topic: SectionType | undefined;
}

export function MedicationDetail({ medication, topic }: MedicationDetailProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate } = useFormatters();
  const { formatSummary } = useMedicationText();
  const { formatSubstances, formatPresentation } = useProductText();
  const { scrollViewProps, onAnchorLayout } = useScrollAnchor(topic !== undefined);
  const assessments = useAssessments();
  const today = toDateString(new Date(useCurrentTime()));
  const { isStopped, state } = createListItem(medication, assessments, today);
  const { id, product, endDate } = medication;
  // With `topic`, the screen opens scrolled past the color panel.
  useMarkRedAlertSeen(topic ? undefined : id);

  return (
    <Screen
      hasBackButton
      hasSafetyNotice
      headerAction={
        <IconButton
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => router.push(`/medication/${id}/edit`)}
        />
      }
      title={getMedicationName(medication)}
      subtitle={
        product
          ? `${formatSubstances(product)}\n${formatPresentation(product)}`
          : formatSummary(medication)
      }
      titleLeading={<MedicineTile doseForm={product?.doseForm} size="large" />}
      scrollViewProps={scrollViewProps}
    >
      {isStopped && !!endDate && (
        <Banner
          icon="stop-circle-outline"
          title={t('medications.stoppedOn', { date: formatDate(endDate) })}
          message={t(`medications.detail.${state ? 'washout' : 'washedOut'}`)}
        />
      )}
      {!product && topic === 'missedDose' && (
        <Banner
          title={t('medications.detail.noGuidance.title')}
          message={t('medications.detail.noGuidance.message')}
        />
      )}
      {!isStopped && <WeeklyDosingBanner medication={medication} />}
      {state && <MedicationSafety medication={medication} />}
      <MedicationCommunications medicationId={id} />
      <ScheduleSection medication={medication} />
      <PendingChangeBanner medication={medication} />
      {product && (
        <View onLayout={onAnchorLayout} style={styles.section}>
          <ProductSection productId={product.id} topic={topic} />
        </View>
      )}
      <DoseHistory medication={medication} />
      <MedicationActions medication={medication} isStopped={isStopped} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
