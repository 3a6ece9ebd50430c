import type { ReactElement } from 'react';

import { PatientEffects } from '@/providers/session-effects';
import { SignedInStack } from '@/ui/navigation/signed-in-stack';

export const unstable_settings = { anchor: '(tabs)' };

export default function PatientLayout(): ReactElement {
  return <SignedInStack effects={<PatientEffects />} />;
}
