import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/ui/tokens';

import { Touchable } from '../buttons/touchable';
import { Icon, type IconName } from '../content/icon';
import { IconTile } from '../content/icon-tile';
import { Text } from '../content/text';
import { rowStyles, RowText } from './row-text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** A short current value, shown before the chevron. */
  value?: string;
  /** Replaces the chevron. It must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  /** Shown below the subtitle, such as a badge. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  isDestructive = false,
  disabled,
  onPress,
  children,
}: ListRowProps): ReactElement {
  const hasChevron = onPress !== undefined && trailing === undefined && !isDestructive;
  const content = (
    <>
      {icon ? <IconTile name={icon} tone={isDestructive ? 'danger' : 'brand'} /> : leading}
      <RowText
        title={title}
        subtitle={subtitle}
        color={isDestructive ? colors.danger : colors.text}
      >
        {children}
      </RowText>
      {!!value && (
        <Text color={colors.textSecondary} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color={colors.textSecondary} />}
    </>
  );

  if (!onPress) return <View style={rowStyles.row}>{content}</View>;

  return (
    <Touchable disabled={disabled} onPress={onPress} style={rowStyles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '40%' },
});
