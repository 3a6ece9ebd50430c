import { useStore } from '@tanstack/react-form';
import range from 'lodash/range';
import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';

import type { Frequency } from '@/api/generated';
import { DAILY_PRESETS, INTERVAL_PRESETS, parseIntervalHours } from '@/models/medication-form';
import { Chip, ChipGroup, FieldFrame, SegmentedControl, Text, TimeField } from '@/ui/components';
import { withForm } from '@/ui/forms';
import { useMedicationText } from '@/ui/medications/use-medication-text';
import { colors } from '@/ui/tokens';

import { FieldRow } from './field-row';
import { medicationFormOptions } from './form-options';
import { TimesField } from './times-field';

const FREQUENCIES: Frequency[] = ['daily', 'everyXHours', 'weekly', 'asNeeded'];

const DailyPresets = withForm({
  ...medicationFormOptions,
  render: function DailyPresetControl({ form }) {
    const { t } = useTranslation();
    const timeCount = useStore(form.store, ({ values }) => values.times.length);
    const label = t('medicationForm.timesPerDay');

    return (
      <FieldFrame label={label}>
        <SegmentedControl
          label={label}
          options={DAILY_PRESETS.map(({ length }) => ({ value: `${length}`, label: `${length}` }))}
          value={`${timeCount}`}
          onChange={(count) =>
            form.setFieldValue('times', (times) => DAILY_PRESETS[Number(count) - 1] ?? times)
          }
        />
      </FieldFrame>
    );
  },
});

const IntervalFields = withForm({
  ...medicationFormOptions,
  render: function IntervalControls({ form }) {
    const { t } = useTranslation();
    const { intervalHours, times } = useStore(form.store, ({ values }) => values);
    const label = t('medicationForm.commonIntervals');

    return (
      <>
        <FieldFrame label={label}>
          <SegmentedControl
            label={label}
            options={INTERVAL_PRESETS.map((hours) => ({
              value: `${hours}`,
              label: t('medicationForm.shortHours', { hours }),
            }))}
            value={`${parseIntervalHours(intervalHours)}`}
            onChange={(hours) => form.setFieldValue('intervalHours', hours)}
          />
        </FieldFrame>
        <FieldRow minimumFieldWidth={160}>
          <form.AppField name="intervalHours">
            {(field) => (
              <field.TextField
                label={t('medicationForm.intervalHours')}
                keyboardType="number-pad"
                returnKeyType="done"
              />
            )}
          </form.AppField>
          <TimeField
            label={t('medicationForm.firstDose')}
            value={times[0] ?? null}
            onChange={(time) => form.setFieldValue('times', [time])}
          />
        </FieldRow>
      </>
    );
  },
});

export const FrequencySection = withForm({
  ...medicationFormOptions,
  render: function FrequencyFields({ form }) {
    const { t } = useTranslation();
    const { formatWeekday } = useMedicationText();
    const frequency = useStore(form.store, ({ values }) => values.frequency);

    function selectFrequency(option: Frequency): void {
      if (option === frequency) return;
      form.setFieldValue('frequency', option);
      // Three daily times must not become three doses on the weekly day.
      if (option === 'weekly') form.setFieldValue('times', (times) => times.slice(0, 1));
    }

    return (
      <>
        <form.AppField name="frequency">
          {(field) => (
            <field.Frame label={t('medicationForm.frequency')}>
              <FieldRow minimumFieldWidth={130}>
                {FREQUENCIES.map((option) => (
                  <Chip
                    key={option}
                    role="radio"
                    label={t(`medicationForm.frequencyOption.${option}`)}
                    isSelected={option === frequency}
                    onPress={() => selectFrequency(option)}
                  />
                ))}
              </FieldRow>
            </field.Frame>
          )}
        </form.AppField>
        {frequency === 'daily' && <DailyPresets form={form} />}
        {frequency === 'everyXHours' && <IntervalFields form={form} />}
        {frequency === 'weekly' && (
          <form.AppField name="weekdays">
            {(field) => (
              <field.Frame label={t('medicationForm.weekdays')}>
                <ChipGroup>
                  {range(7).map((weekday) => (
                    <Chip
                      key={weekday}
                      role="checkbox"
                      label={formatWeekday(weekday, 'shortWeekday')}
                      aria-label={formatWeekday(weekday)}
                      isSelected={field.state.value.includes(weekday)}
                      onPress={() => field.handleChange(xor(field.state.value, [weekday]).sort())}
                    />
                  ))}
                </ChipGroup>
              </field.Frame>
            )}
          </form.AppField>
        )}
        {(frequency === 'daily' || frequency === 'weekly') && (
          <form.AppField name="times">
            {(field) => <TimesField value={field.state.value} onChange={field.handleChange} />}
          </form.AppField>
        )}
        {frequency === 'asNeeded' && (
          <Text variant="caption" color={colors.textSecondary}>
            {t('medicationForm.asNeededHint')}
          </Text>
        )}
      </>
    );
  },
});
