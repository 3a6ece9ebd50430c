import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/providers/services-provider';
import { colors, radii, spacing } from '@/ui/tokens';

import { Touchable } from '../buttons/touchable';
import { Text } from '../content/text';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { haptics } = useServices();

  function selectOption(optionValue: Value): void {
    if (optionValue === value) return;
    haptics.playFeedback('selection');
    onChange(optionValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectOption(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="label"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? colors.brand : colors.textSecondary}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceMuted,
  },
  // The border insets the selected segment without making its target smaller.
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 46,
    paddingHorizontal: spacing.md,
    borderWidth: 3,
    borderColor: colors.surfaceMuted,
    borderRadius: radii.sheet,
  },
  selectedSegment: { backgroundColor: colors.surface },
});
