import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, shadows, spacing } from '@/ui/tokens';

import { Touchable } from '../buttons/touchable';

interface CardProps {
  children: ReactNode;
  tone?: 'surface' | 'brand' | 'muted';
  /** Makes the whole card a button, which then must not contain other controls. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ tone = 'surface', onPress, style, ...props }: CardProps): ReactElement {
  const cardStyle = [styles.card, styles[tone], style];

  return onPress ? (
    <Touchable {...props} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.sm, borderRadius: radii.card },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
  brand: { backgroundColor: colors.brandBackground },
  muted: { backgroundColor: colors.surfaceMuted },
});
