import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '@/ui/tokens';

import { Button } from '../buttons/button';
import { Text } from '../content/text';
import { Sheet } from './sheet';

interface ConfirmationSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  hasSafetyNotice?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown below the message, such as an error banner. */
  children?: ReactNode;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
  ...sheetProps
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet
      {...sheetProps}
      onClose={onCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="muted" onPress={onCancel} />
        </>
      }
    >
      <Text color={colors.textSecondary}>{message}</Text>
      {children}
    </Sheet>
  );
}
