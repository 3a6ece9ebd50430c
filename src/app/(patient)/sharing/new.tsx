import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { ProfessionalSummary } from '@/api/generated';
import { GrantForm } from '@/ui/sharing/grant-form';
import { ProfessionalLookup } from '@/ui/sharing/professional-lookup';

export default function NewGrantScreen(): ReactElement {
  const router = useRouter();
  const { licenceNo = '' } = useLocalSearchParams<{ licenceNo?: string }>();
  const [professional, setProfessional] = useState<ProfessionalSummary | null>(null);
  // Every attempt sends the same ID, so a retry after a lost response creates no second grant.
  const [grantId] = useState(randomUUID);

  if (professional) return <GrantForm grantId={grantId} professional={professional} />;
  return (
    <ProfessionalLookup
      initialLicenceNo={licenceNo}
      onConfirm={setProfessional}
      onOpenGrant={(id) => router.replace(`/sharing/${id}`)}
    />
  );
}
