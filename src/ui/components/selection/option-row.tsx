import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii } from '@/ui/tokens';

import { Touchable } from '../buttons/touchable';
import { Icon, type IconName } from '../content/icon';
import { IconTile } from '../content/icon-tile';
import { rowStyles, RowText } from '../rows/row-text';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice of several, drawn as its own outlined card. */
export function OptionRow({
  title,
  subtitle,
  icon,
  leading,
  isSelected,
  ...props
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      {...props}
      role="radio"
      aria-checked={isSelected}
      style={[rowStyles.row, styles.option, isSelected && styles.selectedOption]}
    >
      {icon ? <IconTile name={icon} /> : leading}
      <RowText title={title} subtitle={subtitle} />
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={isSelected ? colors.brand : colors.controlBorder}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.brand },
});
