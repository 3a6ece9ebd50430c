import { useState } from 'react';
import { z } from 'zod';

import type { ValueKey } from '@/storage/value-store';

import { useSession } from './use-session';
import { useRecords, useStoredValue } from './use-stored-data';

const isSetupFinishedKey: ValueKey<boolean> = {
  name: 'isProfileSetupFinished',
  schema: z.boolean(),
};

interface ProfileSetup {
  isSetupOpen: boolean;
  finishSetup: () => Promise<void>;
}

/** Setup opens for a profile that is empty on mount, and stays open while entries are added. */
export function useProfileSetup(): ProfileSetup {
  const { values } = useSession();
  const [wasEmpty] = useState(useRecords('profileEntries').length === 0);
  const isFinished = useStoredValue(isSetupFinishedKey) ?? false;

  return {
    isSetupOpen: wasEmpty && !isFinished,
    finishSetup: () => values.setValue(isSetupFinishedKey, true),
  };
}
