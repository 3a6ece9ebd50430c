import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { colors } from '@/ui/tokens';

import type { IconName } from '../content/icon';
import { IconTile } from '../content/icon-tile';
import { rowStyles, RowText } from '../rows/row-text';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  disabled,
  onChange,
}: SwitchRowProps): ReactElement {
  return (
    <View style={rowStyles.row}>
      {icon && <IconTile name={icon} />}
      <RowText title={title} subtitle={subtitle} />
      <View>
        <Switch
          aria-label={title}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          hitSlop={12}
          trackColor={{ false: colors.controlBorder, true: colors.brand }}
          thumbColor={colors.surface}
        />
      </View>
    </View>
  );
}
