import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, controlHeights, radii, shadows, spacing } from '@/ui/tokens';

import { Touchable } from '../buttons/touchable';
import { Text } from '../content/text';
import { CurrentToastContext, useToast } from './toast-provider';

/** Shows the toast over a screen's body, where it cannot cover the footer or the safety notice. */
export function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const { hideToast } = useToast();
  const toast = useContext(CurrentToastContext);
  if (!toast) return null;

  const { message, onUndo } = toast;

  function undoAction(): void {
    hideToast();
    onUndo?.();
  }

  return (
    <View role="status" style={styles.toast}>
      <Text color={colors.textInverse} style={styles.message}>
        {message}
      </Text>
      {onUndo && (
        <Touchable onPress={undoAction} style={styles.action}>
          <Text variant="label" color={colors.brandTint}>
            {t('common.undo')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: spacing.screen,
    end: spacing.screen,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: controlHeights.medium,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { alignItems: 'center', justifyContent: 'center' },
});
