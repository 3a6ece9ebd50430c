import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Illustration, type IllustrationName } from '@/ui/illustrations';
import { colors, spacing } from '@/ui/tokens';

import { Button, type ButtonProps } from '../buttons/button';
import { Text } from '../content/text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'isLoading' | 'variant'>;
}

const SHORT_WINDOW_HEIGHT = 700;

/** Fills the free height of a screen's body, and centers itself in it. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;

  return (
    <View style={styles.container}>
      <Illustration name={illustration} width={isShortWindow ? 140 : 210} />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {!!message && (
        <Text color={colors.textSecondary} align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} size="medium" style={styles.action} />}
    </View>
  );
}

interface FailureStateProps {
  title?: string;
  message?: string;
  onRetry?: () => void;
  isRetrying?: boolean;
}

function useRetryAction({ onRetry, isRetrying }: FailureStateProps): EmptyStateProps['action'] {
  const { t } = useTranslation();
  return (
    onRetry && {
      label: t('common.retry'),
      icon: 'refresh',
      onPress: () => onRetry(),
      isLoading: isRetrying,
    }
  );
}

export function ErrorState(props: FailureStateProps): ReactElement {
  const { t } = useTranslation();
  const { title = t('common.errorTitle'), message = t('common.errorMessage') } = props;

  return (
    <EmptyState
      illustration="error"
      title={title}
      message={message}
      action={useRetryAction(props)}
    />
  );
}

export function OfflineState(props: FailureStateProps): ReactElement {
  const { t } = useTranslation();
  const { title = t('common.offlineTitle'), message = t('common.offlineMessage') } = props;

  return (
    <EmptyState
      illustration="offline"
      title={title}
      message={message}
      action={useRetryAction(props)}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xxl },
});
