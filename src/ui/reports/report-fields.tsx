import { useTranslation } from 'react-i18next';

import { zReactionOutcome } from '@/api/generated/zod.gen';
import { toDateString } from '@/models/date-strings';
import {
  countDescriptionLength,
  MAXIMUM_DESCRIPTION_LENGTH,
  MINIMUM_ONSET,
} from '@/models/reports/report-form';
import { Chip, ChipGroup, SegmentedControl } from '@/ui/components';
import { withForm } from '@/ui/forms';

import { EmergencyBanner } from './emergency-banner';
import { reportFormOptions } from './form-options';
import { MedicationField } from './medication-field';

const COUNTER_THRESHOLD = 1500;

export const ReportFields = withForm({
  ...reportFormOptions,
  render: function ReportFields({ form }) {
    const { t } = useTranslation();

    function getDescriptionHint(description: string): string {
      const length = countDescriptionLength(description);
      return length < COUNTER_THRESHOLD
        ? t('reports.form.descriptionHint')
        : t('reports.form.descriptionLength', { length, maximum: MAXIMUM_DESCRIPTION_LENGTH });
    }

    return (
      <>
        <form.AppField name="medication">
          {(field) => <MedicationField value={field.state.value} onChange={field.handleChange} />}
        </form.AppField>
        <form.AppField name="description">
          {(field) => (
            <field.TextField
              multiline
              label={t('reports.field.description')}
              placeholder={t('reports.form.descriptionPlaceholder')}
              hint={getDescriptionHint(field.state.value)}
            />
          )}
        </form.AppField>
        <form.AppField name="onset">
          {(field) => (
            <field.DateField
              label={t('reports.form.onset')}
              minimumDate={MINIMUM_ONSET}
              maximumDate={toDateString(new Date())}
            />
          )}
        </form.AppField>
        <form.AppField name="serious">
          {({ Frame, state: { value }, handleChange }) => (
            <>
              <Frame label={t('reports.form.serious')} hint={t('reports.form.seriousHint')}>
                <SegmentedControl
                  label={t('reports.form.serious')}
                  options={[
                    { value: 'false', label: t('reports.notSerious') },
                    { value: 'true', label: t('reports.serious') },
                  ]}
                  value={value === null ? null : `${value}`}
                  onChange={(option) => handleChange(option === 'true')}
                />
              </Frame>
              {value && <EmergencyBanner />}
            </>
          )}
        </form.AppField>
        <form.AppField name="outcome">
          {(field) => (
            <field.Frame label={t('reports.form.outcome')}>
              <ChipGroup>
                {zReactionOutcome.options.map((outcome) => (
                  <Chip
                    key={outcome}
                    role="radio"
                    label={t(`reports.outcome.${outcome}`)}
                    isSelected={outcome === field.state.value}
                    onPress={() => field.handleChange(outcome)}
                  />
                ))}
              </ChipGroup>
            </field.Frame>
          )}
        </form.AppField>
      </>
    );
  },
});
