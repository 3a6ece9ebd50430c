import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/ui/components';
import { colors } from '@/ui/tokens';

export function AppVersion(): ReactElement {
  const { t } = useTranslation();

  return (
    <Text variant="footnote" color={colors.textSecondary} align="center">
      {t('more.version', { version: Constants.expoConfig?.version ?? '' })}
    </Text>
  );
}
