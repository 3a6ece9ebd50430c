import partition from 'lodash/partition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Finding } from '@/api/generated';
import { useAssessments } from '@/hooks/use-assessments';
import { useFormatters, type TranslationKey } from '@/i18n';
import type { AlertState } from '@/models/alert-state';
import { findAssessment, listSubjectFindings } from '@/models/assessment';
import type { Medication } from '@/models/records';
import { Card, SectionHeading, Text } from '@/ui/components';
import { spacing } from '@/ui/tokens';

import { CheckedInputs } from './checked-inputs';
import { ColorPanel } from './color-panel';
import { FindingExplanation } from './finding-explanation';
import { FreeTextGap } from './free-text-gap';
import { GapExplanation } from './gap-explanation';
import { StaleExplanation } from './stale-result';

function selectSummaryKey(state: AlertState, alerts: Finding[]): TranslationKey | undefined {
  if (state === 'grey') return undefined;
  if (state === 'green' || state === 'partial') return `findings.summary.${state}`;
  return alerts.some(({ kind }) => kind === 'allergy')
    ? 'findings.summary.allergy'
    : 'findings.summary.alert';
}

/** A medication's color, its reasons, and what it was checked against. */
export function MedicationSafety({ medication }: { medication: Medication }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { result, staleReason, getMedicationState } = useAssessments();

  if (!medication.product) {
    return (
      <ColorPanel state="grey">
        <FreeTextGap medication={medication} />
        {staleReason === 'notSaved' && <StaleExplanation reason={staleReason} />}
      </ColorPanel>
    );
  }

  const state = getMedicationState(medication.id);
  const [minorFindings, alerts] = partition(listSubjectFindings(result, medication.id), {
    color: 'green',
  });
  // A stale result's gaps and counts describe an earlier profile, so only its findings are shown.
  const assessment = staleReason ? undefined : findAssessment(result, medication.id);
  const gaps = assessment?.unassessedInputs ?? [];
  // Other gaps would distract from the cause of the color, and "What we checked" lists them.
  const panelGaps = gaps.filter(({ preventsGreen }) => preventsGreen || state === 'partial');
  const noContentCount = gaps.filter(({ reason }) => reason === 'noContent').length;
  const hasContent = noContentCount < medication.product.substances.length;
  const isChecking = state === 'grey' && staleReason === 'checking';
  const summaryKey = isChecking ? 'findings.summary.checking' : selectSummaryKey(state, alerts);

  return (
    <>
      <ColorPanel state={state} isChecking={isChecking} summary={summaryKey && t(summaryKey)}>
        {result && staleReason && alerts.length > 0 && (
          <Text variant="caption" style={styles.date}>
            {t('findings.stale.checkedAt', { date: formatDateTime(result.assessedAt) })}
          </Text>
        )}
        {alerts.map((finding) => (
          <FindingExplanation key={finding.id} finding={finding} />
        ))}
        {staleReason && staleReason !== 'checking' && <StaleExplanation reason={staleReason} />}
        {panelGaps.map((gap) => (
          <GapExplanation key={gap.recordId ?? gap.nameEn} gap={gap} />
        ))}
      </ColorPanel>
      {minorFindings.length > 0 && <SectionHeading title={t('findings.minorTitle')} />}
      {minorFindings.map((finding) => (
        <Card key={finding.id} style={styles.minorCard}>
          <FindingExplanation finding={finding} />
        </Card>
      ))}
      {result && assessment && hasContent && (
        <CheckedInputs result={result} assessment={assessment} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  date: { paddingHorizontal: spacing.xs },
  minorCard: { padding: spacing.xs },
});
