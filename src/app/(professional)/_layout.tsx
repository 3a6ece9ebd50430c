import type { ReactElement } from 'react';

import { ScreeningListProvider } from '@/providers/screening-list-provider';
import { SignedInStack } from '@/ui/navigation/signed-in-stack';

export const unstable_settings = { anchor: '(tabs)' };

export default function ProfessionalLayout(): ReactElement {
  return (
    <ScreeningListProvider>
      <SignedInStack />
    </ScreeningListProvider>
  );
}
