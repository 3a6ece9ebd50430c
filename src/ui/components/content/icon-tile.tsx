import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/ui/tokens';

import { Icon, type IconName } from './icon';

interface IconTileProps {
  name: IconName;
  size?: number;
  tone?: 'brand' | 'danger';
}

export function IconTile({ name, size = 36, tone = 'brand' }: IconTileProps): ReactElement {
  const backgroundColor = tone === 'danger' ? colors.dangerBackground : colors.brandBackground;

  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 3, backgroundColor }]}
    >
      <Icon name={name} size={Math.round(size * 0.55)} color={colors[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
