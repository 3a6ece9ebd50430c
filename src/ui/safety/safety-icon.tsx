import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AlertState } from '@/models/alert-state';
import { Icon } from '@/ui/components/content/icon';

import { useSafetyAppearance } from './use-safety-appearance';

interface SafetyIconProps {
  state: AlertState;
  size?: number;
  /** Hides the icon from screen readers, when adjacent text names the state. */
  isDecorative?: boolean;
}

export function SafetyIcon({
  state,
  size = 20,
  isDecorative = false,
}: SafetyIconProps): ReactElement {
  const { icon, iconColor, label } = useSafetyAppearance(state);
  const iconElement = <Icon name={icon} size={size} color={iconColor} />;

  if (isDecorative) return iconElement;

  return (
    <View accessible role="img" aria-label={label}>
      {iconElement}
    </View>
  );
}
