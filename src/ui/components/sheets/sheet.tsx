import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SafetyNoticeScope } from '@/ui/safety/safety-notice-scope';
import { colors, radii, spacing } from '@/ui/tokens';

import { IconButton } from '../buttons/icon-button';
import { Text } from '../content/text';
import { FormScrollView } from '../layout/form-scroll-view';
import { SheetWindow } from './sheet-window';
import { useSheetMotion } from './use-sheet-motion';

export interface SheetProps {
  isVisible: boolean;
  /** Called by the close button, the backdrop, a downward drag and Android's back button. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Stays visible above the body, such as a search field. */
  header?: ReactNode;
  /** Stays visible below the body and above the keyboard. */
  footer?: ReactNode;
  /** Pins the standing notice. A sheet covers the screen's notice, so it needs its own. */
  hasSafetyNotice?: boolean;
  /** Keeps the height constant while the content changes, as search results do. */
  isFullHeight?: boolean;
  /** Set to false when the body is a virtualized list. */
  isScrollable?: boolean;
  children?: ReactNode;
}

function SheetPanel({
  onClose,
  title,
  subtitle,
  header,
  footer,
  hasSafetyNotice = false,
  isFullHeight = false,
  isScrollable = true,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { translateY, dragHandlers } = useSheetMotion(onClose);

  return (
    // The keyboard covers the bottom inset, which the panel has as padding already.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.scrim}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[!isFullHeight && styles.fill, { minHeight: insets.top + spacing.xxl }]}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isFullHeight && styles.fill,
          { paddingBottom: insets.bottom, transform: [{ translateY }] },
        ]}
      >
        <SafetyNoticeScope hasNotice={hasSafetyNotice}>
          <View {...dragHandlers}>
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              <View style={styles.titles}>
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {!!subtitle && (
                  <Text variant="caption" color={colors.textSecondary}>
                    {subtitle}
                  </Text>
                )}
              </View>
              <IconButton
                icon="close"
                variant="muted"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
          </View>
          {!!header && <View style={styles.section}>{header}</View>}
          {isScrollable ? (
            <FormScrollView alwaysBounceVertical={false} contentContainerStyle={styles.body}>
              {children}
            </FormScrollView>
          ) : (
            <View style={styles.listBody}>{children}</View>
          )}
          {!!footer && <View style={[styles.section, styles.footer]}>{footer}</View>}
        </SafetyNoticeScope>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

export function Sheet(props: SheetProps): ReactElement | null {
  if (!props.isVisible) return null;

  return (
    <SheetWindow label={props.title} onRequestClose={props.onClose}>
      <SheetPanel {...props} />
    </SheetWindow>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  fill: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  titleRow: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1, justifyContent: 'center' },
  section: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
  body: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  listBody: { flexGrow: 1, flexShrink: 1 },
});
