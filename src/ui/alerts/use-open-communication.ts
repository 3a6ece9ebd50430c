import { useTranslation } from 'react-i18next';

import { useMarkCommunicationRead } from '@/hooks/use-communications';
import { useIsOnline } from '@/hooks/use-stored-data';
import { isUnread, type Communication } from '@/models/communications';
import { useServices } from '@/providers/services-provider';
import { useToast } from '@/ui/components';

/** Returns a function that opens the document, and marks it as read only if it opened. */
export function useOpenCommunication(): (communication: Communication) => void {
  const { t } = useTranslation();
  const { documentViewer } = useServices();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const { mutate: markRead } = useMarkCommunicationRead();

  return (communication) => {
    if (!isOnline) {
      showToast({ message: t('alerts.needsNetwork') });
      return;
    }
    documentViewer.openDocument(communication.bodyUrl).then(
      () => {
        if (isUnread(communication)) markRead(communication.id);
      },
      () => showToast({ message: t('alerts.openFailed') }),
    );
  };
}
