import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/i18n';
import { useServices } from '@/providers/services-provider';
import { ConfirmationSheet } from '@/ui/components';

export function RestartPrompt(): ReactElement {
  const { t } = useTranslation();
  const { layoutDirection } = useServices();
  const { isRestartPromptVisible, dismissRestartPrompt } = useLanguage();

  function restartApp(): void {
    dismissRestartPrompt();
    void layoutDirection.restartApp();
  }

  return (
    <ConfirmationSheet
      isVisible={isRestartPromptVisible}
      title={t('language.restartTitle')}
      message={t('language.restartMessage')}
      confirmLabel={t('language.restartNow')}
      cancelLabel={t('language.restartLater')}
      onConfirm={restartApp}
      onCancel={dismissRestartPrompt}
    />
  );
}
