import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, controlHeights, radii, shadows } from '@/ui/tokens';

import { Icon, type IconName } from '../content/icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'surface' | 'muted' | 'plain';
  color?: string;
}

export function IconButton({
  icon,
  label,
  variant = 'surface',
  color = colors.text,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, styles[variant]]}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: controlHeights.small,
    height: controlHeights.small,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
  muted: { backgroundColor: colors.surfaceMuted },
  plain: { backgroundColor: colors.transparent },
});
