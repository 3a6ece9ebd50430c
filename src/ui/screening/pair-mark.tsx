import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AlertState } from '@/models/alert-state';
import type { PairState } from '@/models/interaction-grid';
import { Icon } from '@/ui/components';
import { useSafetyAppearance } from '@/ui/safety';
import { colors } from '@/ui/tokens';

const alertStates: Record<PairState, AlertState> = {
  red: 'red',
  orange: 'orange',
  unchecked: 'grey',
  minor: 'green',
  clear: 'green',
};

/** The symbol of a pair, in the grid and in its legend. */
export function PairMark({ state, size }: { state: PairState; size: number }): ReactElement {
  const { icon, iconColor, backgroundColor } = useSafetyAppearance(alertStates[state]);
  const iconSize = Math.max(size / 2, 14);
  const shape = { width: size, height: size, borderRadius: size / 4 };

  if (state === 'clear') {
    return (
      <View style={[styles.mark, styles.clear, shape]}>
        <Icon name="remove" size={iconSize} color={colors.textSecondary} />
      </View>
    );
  }

  return (
    <View
      style={[
        styles.mark,
        shape,
        state === 'unchecked'
          ? [styles.unchecked, { borderColor: iconColor }]
          : { backgroundColor },
      ]}
    >
      <Icon name={state === 'minor' ? 'information' : icon} size={iconSize} color={iconColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center' },
  clear: { backgroundColor: colors.surfaceMuted },
  unchecked: { borderWidth: 1.5, borderStyle: 'dashed' },
});
