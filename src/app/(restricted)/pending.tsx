import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccountSync } from '@/hooks/use-account-sync';
import { useFailureMessage } from '@/hooks/use-failure-message';
import { useUser } from '@/hooks/use-session';
import { AccountExitRows } from '@/ui/account/account-exit-rows';
import { IdentityCard } from '@/ui/account/identity-card';
import { Banner, Button, EmptyState, Screen, useToast } from '@/ui/components';
import { LanguageToggle } from '@/ui/language/language-toggle';

const ILLUSTRATIONS = {
  pending: 'pendingVerification',
  rejected: 'error',
  suspended: 'accessEnded',
  editor: 'reports',
} as const;

export default function RestrictedScreen(): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getFailureMessage = useFailureMessage();
  const { status } = useUser();
  const { refetch, isError } = useAccountSync();
  // The only active account that is routed here is an editor's.
  const restriction = status === 'active' ? 'editor' : status;

  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const statusCheck = useMutation({
    mutationFn: () => refetch({ throwOnError: true }),
    onSuccess: ({ data: user }) => {
      if (user?.status === status) showToast({ message: t('account.restriction.unchanged') });
    },
  });

  return (
    <Screen
      footer={
        restriction !== 'editor' && (
          <>
            {isError && statusCheck.isError && (
              <Banner tone="error" message={getFailureMessage(statusCheck.error)} />
            )}
            <Button
              icon="refresh"
              variant={restriction === 'pending' ? 'primary' : 'secondary'}
              label={t('account.restriction.checkAgain')}
              isLoading={statusCheck.isPending}
              onPress={() => statusCheck.mutate()}
            />
          </>
        )
      }
    >
      <View style={styles.toggle}>
        <LanguageToggle />
      </View>
      <EmptyState
        illustration={ILLUSTRATIONS[restriction]}
        title={t(`account.restriction.${restriction}.title`)}
        message={t(`account.restriction.${restriction}.message`)}
      />
      <IdentityCard />
      <AccountExitRows />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-end' },
});
