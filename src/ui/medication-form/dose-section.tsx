import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { isUnusualPillCount } from '@/models/medication-form';
import { Banner } from '@/ui/components';
import { withForm } from '@/ui/forms';

import { FieldRow } from './field-row';
import { medicationFormOptions } from './form-options';
import { UnitField } from './unit-field';

export const DoseSection = withForm({
  ...medicationFormOptions,
  render: function DoseFields({ form }) {
    const { t } = useTranslation();
    const isUnusual = useStore(form.store, ({ values }) =>
      isUnusualPillCount(values.doseAmount, values.doseUnit),
    );

    return (
      <>
        <FieldRow minimumFieldWidth={130}>
          <form.AppField name="doseAmount">
            {(field) => (
              <field.TextField
                label={t('medicationForm.dose')}
                keyboardType="decimal-pad"
                returnKeyType="done"
              />
            )}
          </form.AppField>
          <form.AppField name="doseUnit">
            {(field) => <UnitField value={field.state.value} onChange={field.handleChange} />}
          </form.AppField>
        </FieldRow>
        {isUnusual && <Banner message={t('medicationForm.unusualPillCount')} />}
      </>
    );
  },
});
