import { useEffect, useMemo, useState } from 'react';
import { Animated, Easing, PanResponder, type GestureResponderHandlers } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const ENTRY_OFFSET = 120;
const DURATION_MS = 220;
const DISMISS_DISTANCE = 80;

interface SheetMotion {
  translateY: Animated.Value;
  dragHandlers: GestureResponderHandlers;
}

function animateToRest(translateY: Animated.Value, isMotionReduced: boolean): void {
  Animated.timing(translateY, {
    toValue: 0,
    duration: isMotionReduced ? 0 : DURATION_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start();
}

/** Slides a sheet in when it mounts, and calls `onDismiss` when it is dragged down. */
export function useSheetMotion(onDismiss: () => void): SheetMotion {
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRY_OFFSET));

  useEffect(() => animateToRest(translateY, isMotionReduced), [translateY, isMotionReduced]);

  const panResponder = useMemo(
    () =>
      PanResponder.create({
        onPanResponderMove: (_event, { dy }) => translateY.setValue(Math.max(dy, 0)),
        onPanResponderEnd: (_event, { dy }) => {
          // The sheet returns in case `onDismiss` keeps it open.
          animateToRest(translateY, isMotionReduced);
          if (dy > DISMISS_DISTANCE) onDismiss();
        },
        onStartShouldSetPanResponder: () => true,
      }),
    [isMotionReduced, onDismiss, translateY],
  );

  return { translateY, dragHandlers: panResponder.panHandlers };
}
