import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaleReason } from '@/hooks/use-assessments';
import { useSession } from '@/hooks/use-session';
import { Banner, Button, type IconName } from '@/ui/components';

import { Explanation } from './explanation';

interface StaleResultProps {
  reason: Exclude<StaleReason, 'checking'>;
}

interface StaleDescription {
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

const icons: Record<StaleResultProps['reason'], IconName> = {
  offline: 'cloud-offline-outline',
  failed: 'refresh',
  notSaved: 'cloud-upload-outline',
};

function useStaleDescription(reason: StaleResultProps['reason']): StaleDescription {
  const { t } = useTranslation();
  const router = useRouter();
  const { sync } = useSession();

  return {
    title: reason === 'offline' ? t('safety.connectToCheck') : t(`findings.stale.${reason}.title`),
    message: t(`findings.stale.${reason}.message`),
    action:
      reason === 'notSaved'
        ? { label: t('findings.stale.notSaved.action'), onPress: () => router.push('/sync-status') }
        : { label: t('common.retry'), onPress: () => void sync.requestSync() },
  };
}

export function StaleBanner({ reason }: StaleResultProps): ReactElement {
  return <Banner {...useStaleDescription(reason)} tone="neutral" icon={icons[reason]} />;
}

export function StaleExplanation({ reason }: StaleResultProps): ReactElement {
  const { action, ...texts } = useStaleDescription(reason);

  return (
    <Explanation {...texts}>
      <Button {...action} size="small" />
    </Explanation>
  );
}
