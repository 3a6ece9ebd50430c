import { useIsFocused } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SafetyNoticeScope } from '@/ui/safety/safety-notice-scope';
import { colors, spacing } from '@/ui/tokens';

import { ToastHost } from '../feedback/toast-host';
import { BackHeader, type TitleBlockProps } from './screen-header';

export interface ScreenFrameProps extends TitleBlockProps {
  /** Pins a back button, and the header action, above the body. */
  hasBackButton?: boolean;
  /** Pins the standing notice, without which safety colors refuse to render. */
  hasSafetyNotice?: boolean;
  /** Stays visible below the body and above the keyboard. */
  footer?: ReactNode;
}

/** Returns the title props of a screen, whose action is in the back header if it has one. */
export function getTitleBlockProps({
  title,
  overline,
  subtitle,
  titleLeading,
  headerAction,
  hasBackButton,
}: ScreenFrameProps): TitleBlockProps {
  return {
    title,
    overline,
    subtitle,
    titleLeading,
    headerAction: hasBackButton ? undefined : headerAction,
  };
}

/** The parts of a screen that do not scroll. */
export function ScreenFrame({
  hasBackButton = false,
  headerAction,
  hasSafetyNotice = false,
  footer,
  children,
}: ScreenFrameProps & { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom },
      ]}
    >
      {/* An edge-to-edge Android window does not resize for the keyboard, so both systems pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafetyNoticeScope hasNotice={hasSafetyNotice}>
          {hasBackButton && <BackHeader action={headerAction} />}
          <View style={styles.fill}>
            {children}
            {isFocused && <ToastHost />}
          </View>
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </SafetyNoticeScope>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
