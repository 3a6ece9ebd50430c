import { useMutation } from '@tanstack/react-query';
import noop from 'lodash/noop';
import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureCode } from '@/api/errors';
import type { Finding, ScreeningResult } from '@/api/generated';
import { useFailureMessage } from '@/hooks/use-failure-message';
import type { PrescriptionDraft } from '@/hooks/use-prescription-draft';
import type { Screening } from '@/hooks/use-screening';
import { useFormatters } from '@/i18n';
import { formatProductName, listRedFindings } from '@/models/prescription';
import { useServices } from '@/providers/services-provider';
import {
  Button,
  CheckboxRow,
  FieldError,
  ListRow,
  RowGroup,
  SectionHeading,
  Sheet,
  Text,
  useToast,
} from '@/ui/components';
import { joinNames } from '@/ui/screening/finding-card';
import { ScreeningPanel } from '@/ui/screening/screening-panel';
import { ScreeningSummary } from '@/ui/screening/screening-summary';
import { colors } from '@/ui/tokens';

import { formatInstructions } from './item-card';

interface AcknowledgementRowProps {
  finding: Finding;
  result: ScreeningResult;
  isChecked: boolean;
  onChange: () => void;
}

function AcknowledgementRow({ finding, result, ...props }: AcknowledgementRowProps): ReactElement {
  const { selectLocalizedText } = useFormatters();
  const names = [finding.subjectId, finding.otherSubjectId].flatMap(
    (id) => result.medicines.find(({ subjectId }) => subjectId === id)?.name ?? [],
  );

  return (
    <CheckboxRow
      {...props}
      title={joinNames(names)}
      subtitle={
        finding.interaction
          ? selectLocalizedText(finding.interaction, 'consequence')
          : selectLocalizedText(finding, 'reason')
      }
    />
  );
}

interface FinaliseSheetProps {
  draft: PrescriptionDraft;
  screening: Screening;
  onClose: () => void;
}

/** Open while mounted, so each opening starts with no finding acknowledged. */
export function FinaliseSheet({ draft, screening, onClose }: FinaliseSheetProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const getFailureMessage = useFailureMessage();
  const [acknowledgedIds, setAcknowledgedIds] = useState<string[]>([]);
  const [isValidated, setIsValidated] = useState(false);
  const { result } = screening;
  const redFindings = result ? listRedFindings(result) : [];
  const isAcknowledged = redFindings.every(({ id }) => acknowledgedIds.includes(id));

  const { mutate, isPending, error } = useMutation({
    mutationFn: () => draft.finaliseDraft(acknowledgedIds),
    onSuccess: () => haptics.playFeedback('success'),
    onError: (failure) => {
      const code = getFailureCode(failure);
      if (code !== 'conflict' && code !== 'prescriptionFinal') return;
      // The screen behind shows the other device's version.
      onClose();
      showToast({ message: t(`prescriptions.failure.${code}`) });
    },
    gcTime: 0,
  });

  function submitPrescription(): void {
    setIsValidated(!isAcknowledged);
    if (isAcknowledged) mutate();
  }

  function getErrorMessage(): string | undefined {
    if (isValidated && !isAcknowledged) return t('prescriptions.finalise.unacknowledged');
    if (!error) return undefined;
    if (getFailureCode(error) !== 'acknowledgementRequired') return getFailureMessage(error);
    return isAcknowledged && result ? undefined : t('prescriptions.finalise.newFindings');
  }

  const errorMessage = getErrorMessage();

  return (
    <Sheet
      isVisible
      hasSafetyNotice
      title={t('prescriptions.finalise.title')}
      // An edit made during the request would be missing from the final prescription.
      onClose={isPending ? noop : onClose}
      footer={
        <>
          {!!errorMessage && <FieldError message={errorMessage} />}
          <Button
            size="medium"
            label={t('prescriptions.finalise.confirm')}
            isLoading={isPending}
            disabled={!result}
            onPress={submitPrescription}
          />
        </>
      }
    >
      {result ? <ScreeningSummary result={result} /> : <ScreeningPanel screening={screening} />}
      {result && redFindings.length > 0 && (
        <>
          <SectionHeading title={t('prescriptions.finalise.acknowledge')} />
          <RowGroup>
            {redFindings.map((finding) => (
              <AcknowledgementRow
                key={finding.id}
                finding={finding}
                result={result}
                isChecked={acknowledgedIds.includes(finding.id)}
                onChange={() => setAcknowledgedIds((ids) => xor(ids, [finding.id]))}
              />
            ))}
          </RowGroup>
        </>
      )}
      <SectionHeading title={t('screening.medicineCount', { count: draft.items.length })} />
      <RowGroup>
        {draft.items.map((item) => (
          <ListRow
            key={item.productId}
            title={formatProductName(item.product)}
            subtitle={formatInstructions(item)}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color={colors.textSecondary}>
        {t('prescriptions.finalise.message')}
      </Text>
    </Sheet>
  );
}
