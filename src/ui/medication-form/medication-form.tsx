import { useStore } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSaveMedication } from '@/hooks/use-save-medication';
import { getDefaultDoseUnit } from '@/models/dose-units';
import {
  medicationFormSchema,
  type MedicationDraft,
  type MedicationFormValues,
  type MedicineChoice,
} from '@/models/medication-form';
import type { Medication } from '@/models/records';
import { exceedsWeeklyDosing } from '@/models/weekly-dosing';
import { Banner, Screen } from '@/ui/components';
import { DiscardSheet, useAppForm, useDiscardGuard } from '@/ui/forms';
import { spacing } from '@/ui/tokens';

import { DoseSection } from './dose-section';
import { PendingChangeNotice, ReplacementNotice } from './edit-notices';
import { FieldRow } from './field-row';
import { medicationFormOptions } from './form-options';
import { FrequencySection } from './frequency-section';
import { MedicineField } from './medicine-field';
import { WeeklyConfirmationSheet } from './weekly-confirmation-sheet';

interface MedicationFormProps {
  /** Read once, so that a sync cannot reset what is being typed. */
  initialValues: MedicationFormValues;
  /** The medication being edited; undefined for a new one. */
  previous?: Medication;
  onSaved: (medicationId: string) => void;
}

export function MedicationForm({
  initialValues,
  previous,
  onSaved,
}: MedicationFormProps): ReactElement {
  const { t } = useTranslation();
  const save = useSaveMedication(previous);
  const [defaultValues] = useState(initialValues);
  const [unconfirmedDraft, setUnconfirmedDraft] = useState<MedicationDraft | null>(null);

  const form = useAppForm({
    ...medicationFormOptions,
    defaultValues,
    onSubmit: async ({ value }) => {
      const draft = medicationFormSchema.parse(value);
      if (exceedsWeeklyDosing(draft.product, draft)) setUnconfirmedDraft(draft);
      else await saveDraft(draft);
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const hasChanges = useStore(form.store, (state) => !state.isDefaultValue);
  const { discardSheetProps, allowLeaving } = useDiscardGuard(hasChanges);

  async function saveDraft(draft: MedicationDraft): Promise<void> {
    setUnconfirmedDraft(null);
    // The banner below reports a failure from the mutation's state.
    const saved = await save.mutateAsync(draft).catch(() => undefined);
    if (!saved) return;
    allowLeaving();
    onSaved(saved.id);
  }

  function selectMedicine(medicine: MedicineChoice): void {
    form.setFieldValue('medicine', medicine);
    const defaultUnit = getDefaultDoseUnit(medicine.product?.doseForm);
    // A typed amount keeps its unit: "5 mg" must not become "5 tablets".
    if (!values.doseAmount || !values.doseUnit) form.setFieldValue('doseUnit', defaultUnit ?? '');
  }

  return (
    <Screen
      hasBackButton
      title={t(previous ? 'medicationForm.editTitle' : 'medicationForm.newTitle')}
      contentStyle={styles.content}
      footer={
        <form.AppForm>
          {save.isError && <Banner tone="error" message={t('medications.saveFailed')} />}
          <form.SubmitButton label={t('medicationForm.submit')} />
        </form.AppForm>
      }
    >
      <form.AppField name="medicine">
        {(field) => <MedicineField value={field.state.value} onChange={selectMedicine} />}
      </form.AppField>
      {previous && <ReplacementNotice previous={previous} values={values} />}
      <DoseSection form={form} />
      <FrequencySection form={form} />
      {previous && <PendingChangeNotice previous={previous} values={values} />}
      <FieldRow minimumFieldWidth={200}>
        <form.AppField name="startDate">
          {(field) => <field.DateField label={t('medicationForm.startDate')} />}
        </form.AppField>
        <form.AppField name="endDate">
          {(field) => (
            <field.DateField
              isOptional
              label={t('medicationForm.endDate')}
              placeholder={t('medicationForm.noEndDate')}
              minimumDate={values.startDate}
            />
          )}
        </form.AppField>
      </FieldRow>
      {unconfirmedDraft && (
        <WeeklyConfirmationSheet
          draft={unconfirmedDraft}
          onConfirm={() => void saveDraft(unconfirmedDraft)}
          onCancel={() => setUnconfirmedDraft(null)}
        />
      )}
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
