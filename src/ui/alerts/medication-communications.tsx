import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCommunications } from '@/hooks/use-communications';
import { SectionHeading } from '@/ui/components';

import { CommunicationCard } from './communication-card';

/** The communications that apply to one medication. Renders nothing when there are none. */
export function MedicationCommunications({
  medicationId,
}: {
  medicationId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { communications = [] } = useCommunications();
  const items = communications.filter(({ medicationIds }) => medicationIds.includes(medicationId));
  if (items.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('alerts.medicationHeading')} />
      {items.map((item) => (
        <CommunicationCard key={item.id} communication={item} />
      ))}
    </>
  );
}
