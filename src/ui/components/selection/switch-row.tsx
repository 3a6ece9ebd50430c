import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { colors } from '@/ui/tokens';

import { rowStyles, RowText } from '../rows/row-text';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <View style={rowStyles.row}>
      <RowText title={title} subtitle={subtitle} />
      <View>
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          hitSlop={12}
          trackColor={{ false: colors.controlBorder, true: colors.brand }}
          thumbColor={colors.surface}
        />
      </View>
    </View>
  );
}
