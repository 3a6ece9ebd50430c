import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/ui/tokens';

import { IconButton } from '../buttons/icon-button';
import { Text } from '../content/text';

export interface TitleBlockProps {
  title?: string;
  /** A short line in the brand color above the title. */
  overline?: string;
  subtitle?: string;
  /** Shown before the title, such as a `MedicineTile` or an `Avatar`. */
  titleLeading?: ReactNode;
  headerAction?: ReactNode;
}

const LONG_TITLE_LENGTH = 22;

export function TitleBlock({
  title,
  overline,
  subtitle,
  titleLeading,
  headerAction,
}: TitleBlockProps): ReactElement | null {
  if (!title) return null;

  return (
    <View style={styles.titleBlock}>
      <View style={styles.identity}>
        {titleLeading}
        <View style={styles.titles}>
          {!!overline && (
            <Text variant="caption" weight="semibold" color={colors.brand}>
              {overline}
            </Text>
          )}
          <Text role="heading" variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color={colors.textSecondary}>
              {subtitle}
            </Text>
          )}
        </View>
      </View>
      {headerAction}
    </View>
  );
}

export function BackHeader({ action }: { action?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  function navigateBack(): void {
    // A screen opened from a link or a notification has no history.
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }

  return (
    <View style={styles.backHeader}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={navigateBack} />
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  titleBlock: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // The action moves to its own line when large text leaves the title less than this width.
  identity: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    alignItems: 'center',
    gap: spacing.lg,
  },
  titles: { flex: 1 },
  backHeader: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
});
