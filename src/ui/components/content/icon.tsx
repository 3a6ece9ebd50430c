import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLanguage } from '@/i18n';
import { colors } from '@/ui/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

const DIRECTIONAL_ICON_PATTERN =
  /^(arrow|caret|chevron|return)-.*(back|forward|undo|redo)|^(log-in|log-out|send|open|list)(-|$)/;

/** A decorative icon. One that points along the reading direction is mirrored in Arabic. */
export function Icon({ name, size = 20, color = colors.text }: IconProps): ReactElement {
  const { direction } = useLanguage();
  const isMirrored = direction === 'rtl' && DIRECTIONAL_ICON_PATTERN.test(name);

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
