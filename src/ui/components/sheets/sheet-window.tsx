import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

const IsInsideSheetContext = createContext(false);

interface SheetWindowProps {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/** Displays `children` above the whole app, including any sheet that contains them. */
export function SheetWindow({ label, onRequestClose, children }: SheetWindowProps): ReactElement {
  const isNested = useContext(IsInsideSheetContext);

  // When two nested modals close in one render, iOS dismisses only the inner one, and the empty
  // outer one then intercepts every touch. An overlay has no view controller to dismiss.
  if (isNested && Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;

  return (
    // iOS cannot present a modal while another animates out, so the panel animates itself.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      <IsInsideSheetContext value>{children}</IsInsideSheetContext>
    </Modal>
  );
}
