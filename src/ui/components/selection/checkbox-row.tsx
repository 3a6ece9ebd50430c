import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import BouncyCheckbox from 'react-native-bouncy-checkbox';

import { useServices } from '@/providers/services-provider';
import { colors } from '@/ui/tokens';

import { Touchable } from '../buttons/touchable';
import { Icon } from '../content/icon';
import { rowStyles, RowText } from '../rows/row-text';

interface CheckboxRowProps {
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({
  title,
  subtitle,
  isChecked,
  onChange,
}: CheckboxRowProps): ReactElement {
  const { haptics } = useServices();

  function toggleChecked(): void {
    haptics.playFeedback('selection');
    onChange(!isChecked);
  }

  return (
    <BouncyCheckbox
      role="checkbox"
      aria-checked={isChecked}
      TouchableComponent={Touchable}
      useBuiltInState={false}
      isChecked={isChecked}
      onPress={toggleChecked}
      size={24}
      fillColor={colors.brand}
      iconStyle={styles.box}
      innerIconStyle={[styles.box, styles.outline, !isChecked && styles.uncheckedOutline]}
      iconComponent={
        isChecked && <Icon name="checkmark-sharp" size={16} color={colors.textInverse} />
      }
      textComponent={<RowText title={title} subtitle={subtitle} />}
      style={rowStyles.row}
    />
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: 7 },
  outline: { borderWidth: 1.5 },
  uncheckedOutline: { borderColor: colors.controlBorder },
});
