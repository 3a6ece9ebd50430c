import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Assessment, ScreeningResult } from '@/api/generated';
import { countCheckedInputs, type CheckedInputCount } from '@/models/checked-inputs';
import { Card, Icon, SectionHeading, Text, type IconName } from '@/ui/components';
import { colors, spacing } from '@/ui/tokens';

import { useGapName } from './gap-explanation';

interface InputRowProps {
  icon: IconName;
  label: string;
  value: string;
}

function InputRow({ icon, label, value }: InputRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Icon
        name={icon}
        size={18}
        color={icon === 'checkmark' ? colors.brand : colors.textSecondary}
      />
      <Text style={styles.label}>{label}</Text>
      <Text variant="caption" color={colors.textSecondary}>
        {value}
      </Text>
    </View>
  );
}

function CountRow({ group, checkedCount, totalCount }: CheckedInputCount): ReactElement {
  const { t } = useTranslation();
  const label = t(`findings.checked.group.${group}`);

  if (totalCount === 0) {
    return <InputRow icon="remove" label={label} value={t('findings.checked.none')} />;
  }
  return (
    <InputRow
      icon={checkedCount > 0 ? 'checkmark' : 'help-circle'}
      label={label}
      value={t('findings.checked.count', { checkedCount, totalCount })}
    />
  );
}

interface CheckedInputsProps {
  result: ScreeningResult;
  assessment: Assessment;
}

export function CheckedInputs({ result, assessment }: CheckedInputsProps): ReactElement {
  const { t } = useTranslation();
  const getGapName = useGapName();
  const hasAllergies = result.checkedSections.some(
    ({ section, recordCount }) => section === 'allergy' && recordCount > 0,
  );

  return (
    <>
      <SectionHeading title={t('findings.checked.title')} />
      <Card>
        {countCheckedInputs(result, assessment).map((count) => (
          <CountRow key={count.group} {...count} />
        ))}
        {assessment.unassessedInputs.map((gap) => (
          <InputRow
            key={gap.recordId ?? gap.nameEn}
            icon="help-circle"
            label={getGapName(gap)}
            value={t('findings.checked.notChecked')}
          />
        ))}
        <View style={styles.limits}>
          {!hasAllergies && (
            <Text variant="caption" weight="medium">
              {t('findings.checked.noAllergies')}
            </Text>
          )}
          <Text variant="caption" color={colors.textSecondary}>
            {t('findings.checked.limits')}
          </Text>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  limits: {
    gap: spacing.xs,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
