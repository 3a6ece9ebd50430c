import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/ui/tokens';

import { Touchable } from '../buttons/touchable';
import { Icon, type IconName } from '../content/icon';
import { Text } from '../content/text';
import { useAnnouncement } from './use-announcement';

const tones = {
  info: {
    backgroundColor: colors.brandBackground,
    color: colors.brand,
    icon: 'information-circle-outline',
  },
  neutral: {
    backgroundColor: colors.surfaceMuted,
    color: colors.text,
    icon: 'information-circle-outline',
  },
  error: {
    backgroundColor: colors.dangerBackground,
    color: colors.danger,
    icon: 'close-circle-outline',
  },
} as const;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof tones;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, title, tone = 'info', icon, action }: BannerProps): ReactElement {
  const { backgroundColor, color, icon: toneIcon } = tones[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);

  return (
    <View role={isError ? 'alert' : undefined} style={[styles.banner, { backgroundColor }]}>
      <View style={styles.icon}>
        <Icon name={icon ?? toneIcon} color={color} />
      </View>
      <View style={styles.content}>
        {!!title && (
          <Text variant="label" color={color}>
            {title}
          </Text>
        )}
        <Text color={isError ? color : colors.text}>{message}</Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" color={isError ? color : colors.brand}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
  },
  icon: { paddingTop: 2 },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', justifyContent: 'center', marginBottom: -spacing.sm },
});
