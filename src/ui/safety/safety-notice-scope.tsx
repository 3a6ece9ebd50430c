import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/components/content/icon';
import { Text } from '@/ui/components/content/text';
import { colors, spacing } from '@/ui/tokens';

const HasNoticeContext = createContext(false);

export function useHasSafetyNotice(): boolean {
  return useContext(HasNoticeContext);
}

interface SafetyNoticeScopeProps {
  hasNotice: boolean;
  children: ReactNode;
}

/** Renders the standing notice after `children`, and tells them whether it did. */
export function SafetyNoticeScope({ hasNotice, children }: SafetyNoticeScopeProps): ReactElement {
  const { t } = useTranslation();

  return (
    <HasNoticeContext value={hasNotice}>
      {children}
      {hasNotice && (
        <View style={styles.notice}>
          <View style={styles.icon}>
            <Icon name="information-circle-outline" size={16} color={colors.textSecondary} />
          </View>
          {/* The notice is pinned, so at 200% it would leave a small phone no room for content. */}
          <Text
            variant="footnote"
            color={colors.textSecondary}
            maxFontSizeMultiplier={1.5}
            style={styles.text}
          >
            {t('safety.notice')}
          </Text>
        </View>
      )}
    </HasNoticeContext>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
