import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MedicineChoice } from '@/models/medication-form';
import { FieldFrame, Icon, ListRow, RowGroup, SelectField } from '@/ui/components';
import { useFieldError } from '@/ui/forms/use-field-error';
import { MedicineTile } from '@/ui/illustrations';
import { ProductPickerSheet } from '@/ui/product-search/product-picker-sheet';
import { ProductRow } from '@/ui/product-search/product-row';
import { colors } from '@/ui/tokens';

interface MedicineFieldProps {
  value: MedicineChoice;
  onChange: (value: MedicineChoice) => void;
}

export function MedicineField({ value, onChange }: MedicineFieldProps): ReactElement {
  const { t } = useTranslation();
  const error = useFieldError();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { product, freeName } = value;
  const label = t('medicationForm.medicine');
  const openPicker = (): void => setIsPickerOpen(true);
  const rowProps = { onPress: openPicker, trailing: <Icon name="search" color={colors.brand} /> };

  function selectMedicine(choice: MedicineChoice): void {
    setIsPickerOpen(false);
    onChange(choice);
  }

  return (
    <>
      {product || freeName ? (
        <FieldFrame label={label} hint={product ? undefined : t('medicationForm.freeTextHint')}>
          <RowGroup>
            {product ? (
              <ProductRow {...rowProps} product={product} />
            ) : (
              <ListRow
                {...rowProps}
                title={freeName ?? ''}
                leading={<MedicineTile size="small" />}
              />
            )}
          </RowGroup>
        </FieldFrame>
      ) : (
        <SelectField
          label={label}
          error={error}
          icon="search"
          valueText={null}
          placeholder={t('medicationForm.search.label')}
          onPress={openPicker}
        />
      )}
      <ProductPickerSheet
        isVisible={isPickerOpen}
        initialQuery={freeName ?? ''}
        onSelect={(selected) => selectMedicine({ product: selected, freeName: null })}
        onSelectFreeText={(name) => selectMedicine({ product: null, freeName: name })}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
