import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '@/models/initials';
import { colors, radii } from '@/ui/tokens';

import { Text } from './text';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 44 }: AvatarProps): ReactElement {
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text
        variant={size >= 56 ? 'heading' : 'label'}
        color={colors.brand}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.brandBackground,
  },
});
