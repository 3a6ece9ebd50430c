import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfileKind, UnassessedInput } from '@/api/generated';
import { hasVocabularyCode, NOT_A_MEDICINE_CODE, type EntryTerm } from '@/models/profile/entries';
import { isAllergyKind } from '@/models/profile/sections';
import { CheckboxRow, RowGroup, SelectField } from '@/ui/components';

import { EntryGapCard } from './entry-gap-card';
import { useEntryName } from './use-entry-name';

interface TermFieldProps {
  kind: ProfileKind;
  term: EntryTerm;
  gap: UnassessedInput | undefined;
  error: string | undefined;
  onChange: (term: EntryTerm) => void;
  onOpenPicker: () => void;
}

export function TermField({
  kind,
  term,
  gap,
  error,
  onChange,
  onOpenPicker,
}: TermFieldProps): ReactElement {
  const { t } = useTranslation();
  const getEntryName = useEntryName();
  const isMarkedNonMedicine = term.code === NOT_A_MEDICINE_CODE;

  return (
    <>
      <SelectField
        label={t(`profile.kind.${kind}.label`)}
        valueText={getEntryName(term)}
        placeholder={t('profile.picker.search')}
        icon="create-outline"
        error={error}
        hint={gap && isMarkedNonMedicine ? t('profile.gap.namesMedicine') : undefined}
        onPress={onOpenPicker}
      />
      {gap && <EntryGapCard gap={gap} onConfirm={onChange} onOpenPicker={onOpenPicker} />}
      {isAllergyKind(kind) && !hasVocabularyCode(term) && (
        <RowGroup>
          <CheckboxRow
            title={t('profile.notMedicine')}
            subtitle={t('profile.notMedicineHint')}
            isChecked={isMarkedNonMedicine}
            onChange={(isChecked) =>
              onChange({ label: term.label, code: isChecked ? NOT_A_MEDICINE_CODE : null })
            }
          />
        </RowGroup>
      )}
    </>
  );
}
