import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionSheet } from '@/ui/account/deletion-sheet';
import { DeletionSummary } from '@/ui/account/deletion-summary';
import { Button, Screen, Text } from '@/ui/components';
import { colors } from '@/ui/tokens';

export default function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      hasBackButton
      title={t('account.deletion.title')}
      footer={
        <Button
          variant="dangerMuted"
          label={t('account.deletion.continue')}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Text color={colors.textSecondary}>{t('account.deletion.description')}</Text>
      <DeletionSummary />
      {isConfirming && <DeletionSheet onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}
