import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { colors } from '@/ui/tokens';

/** A stack whose screens draw their own headers. */
export function AppStack({ children }: { children?: ReactNode }): ReactElement {
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    >
      {children}
    </Stack>
  );
}
