import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import type { DiscardSheetProps } from './discard-sheet';

interface DiscardGuard {
  discardSheetProps: DiscardSheetProps;
  /** Lets the screen close without the question. Call it after saving, before navigating. */
  allowLeaving: () => void;
}

/** Asks before the screen closes with unsaved changes, by any back button or by a swipe. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeavingAllowed.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return {
    discardSheetProps: {
      isVisible: blockedAction !== null,
      onConfirm: discardChanges,
      onCancel: () => setBlockedAction(null),
    },
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
