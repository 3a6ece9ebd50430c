import { revalidateLogic, useStore } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PrescriptionItem, ScreeningResult } from '@/api/generated';
import { useFormatters } from '@/i18n';
import { listSubjectFindings } from '@/models/assessment';
import { instructionsSchema, listQuickDoses, type Instructions } from '@/models/prescription';
import { getSubjectState } from '@/models/screening';
import { Banner, Chip, ChipGroup, Text } from '@/ui/components';
import { FormSheet, submitForm, useAppForm } from '@/ui/forms';
import { useMedicationText } from '@/ui/medications/use-medication-text';
import { useProductText } from '@/ui/product-search/use-product-text';
import { SafetyBadge } from '@/ui/safety';

interface QuickChoicesProps {
  choices: string[];
  value: string;
  onChange: (value: string) => void;
}

function QuickChoices({ choices, value, onChange }: QuickChoicesProps): ReactElement | null {
  if (choices.length === 0) return null;

  return (
    <ChipGroup>
      {choices.map((choice) => (
        <Chip
          key={choice}
          role="radio"
          label={choice}
          isSelected={choice === value}
          onPress={() => onChange(choice)}
        />
      ))}
    </ChipGroup>
  );
}

interface ItemSheetProps {
  item: PrescriptionItem;
  /** Undefined while the screening is in progress or has failed. */
  result: ScreeningResult | undefined;
  onSubmit: (instructions: Instructions) => void;
  onClose: () => void;
}

/** Edits an item's dose and frequency below its worst finding. It is open while mounted. */
export function ItemSheet({ item, result, onSubmit, onClose }: ItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const { selectLocalizedText } = useFormatters();
  const { formatDose } = useMedicationText();
  const { formatPresentation } = useProductText();
  const { product } = item;
  const [worstFinding] = listSubjectFindings(result, product.id);

  const [defaultValues] = useState({ dose: item.dose, frequency: item.frequency });
  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: instructionsSchema },
    onSubmit: ({ value }) => onSubmit(instructionsSchema.parse(value)),
  });
  const hasUnsavedChanges = useStore(form.store, (state) => !state.isDefaultValue);

  // A daily shortcut for a weekly medicine would make an overdose one tap away.
  const frequencyChoices = product.isUsuallyWeekly
    ? [t('prescriptions.item.weekly')]
    : [
        ...[1, 2, 3].map((count) => t('medications.schedule.timesPerDay', { count })),
        t('medications.schedule.everyHours', { count: 6 }),
        t('medications.schedule.asNeeded'),
      ];

  return (
    <FormSheet
      isVisible
      hasSafetyNotice
      hasUnsavedChanges={hasUnsavedChanges}
      title={product.tradeName}
      subtitle={formatPresentation(product)}
      onClose={onClose}
      footer={
        <form.AppForm>
          <form.SubmitButton label={t('common.done')} size="medium" />
        </form.AppForm>
      }
    >
      <SafetyBadge state={getSubjectState(result, product.id)} />
      {worstFinding && <Text weight="medium">{selectLocalizedText(worstFinding, 'reason')}</Text>}
      <form.AppField name="dose">
        {(field) => (
          <>
            <field.TextField
              label={t('prescriptions.item.dose')}
              placeholder={t('prescriptions.item.dosePlaceholder')}
              autoCapitalize="none"
              autoCorrect={false}
            />
            <QuickChoices
              choices={listQuickDoses(product).map(formatDose)}
              value={field.state.value}
              onChange={field.handleChange}
            />
          </>
        )}
      </form.AppField>
      {product.isUsuallyWeekly && (
        <Banner icon="calendar-outline" message={t('prescriptions.item.usuallyWeekly')} />
      )}
      <form.AppField name="frequency">
        {(field) => (
          <>
            <field.TextField
              label={t('prescriptions.item.frequency')}
              placeholder={t('prescriptions.item.placeholder')}
              autoCorrect={false}
              returnKeyType="done"
              onSubmitEditing={() => submitForm(form)}
            />
            <QuickChoices
              choices={frequencyChoices}
              value={field.state.value}
              onChange={field.handleChange}
            />
          </>
        )}
      </form.AppField>
    </FormSheet>
  );
}
