import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useSessionContext } from '@/providers/session-provider';
import { Banner, Button, Screen, Text } from '@/ui/components';
import { WelcomeHero } from '@/ui/illustrations';
import { LanguageToggle } from '@/ui/language/language-toggle';
import { colors, spacing } from '@/ui/tokens';

/** The height that the toggle, the text and the buttons need. */
const RESERVED_HEIGHT = 440;

export default function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { state } = useSessionContext();
  const signOutCause = state.status === 'signedOut' ? state.cause : undefined;
  const { height } = useWindowDimensions();
  const heroHeight = Math.min(Math.max(height - RESERVED_HEIGHT, 120), 260);

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <>
          <Button label={t('welcome.createAccount')} onPress={() => router.push('/sign-up')} />
          <Button
            label={t('welcome.signIn')}
            variant="secondary"
            onPress={() => router.push('/sign-in')}
          />
        </>
      }
    >
      <View style={styles.toggle}>
        <LanguageToggle />
      </View>
      {signOutCause && (
        <Banner
          title={t(`auth.signedOut.${signOutCause}.title`)}
          message={t(`auth.signedOut.${signOutCause}.message`)}
        />
      )}
      <View style={styles.introduction}>
        <WelcomeHero height={heroHeight} />
        <Text role="heading" variant="display" align="center">
          {t('common.appName')}
        </Text>
        <Text variant="heading" weight="medium" align="center">
          {t('welcome.tagline')}
        </Text>
        {!signOutCause && (
          <Text color={colors.textSecondary} align="center" style={styles.description}>
            {t('welcome.description')}
          </Text>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: spacing.sm },
  toggle: { alignSelf: 'flex-end' },
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  description: { maxWidth: 330, marginTop: spacing.sm },
});
