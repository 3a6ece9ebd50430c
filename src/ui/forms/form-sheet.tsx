import { useState, type ReactElement } from 'react';

import { Sheet, type SheetProps } from '@/ui/components';

import { DiscardSheet } from './discard-sheet';

interface FormSheetProps extends SheetProps {
  hasUnsavedChanges: boolean;
}

/** A sheet that asks before it closes with unsaved changes. */
export function FormSheet({
  hasUnsavedChanges,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function discardChanges(): void {
    setIsConfirming(false);
    onClose();
  }

  return (
    <Sheet {...sheetProps} onClose={hasUnsavedChanges ? () => setIsConfirming(true) : onClose}>
      {children}
      <DiscardSheet
        isVisible={isConfirming}
        onConfirm={discardChanges}
        onCancel={() => setIsConfirming(false)}
      />
    </Sheet>
  );
}
