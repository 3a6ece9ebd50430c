import { useCallback, useEffect, useState } from 'react';

import { MINUTE_MS } from '@/models/schedule';

import { useResumeEffect } from './use-app-activity';

/** Returns the time, updated each minute and on a return from the background, where timers stop. */
export function useCurrentTime(): number {
  const [now, setNow] = useState(Date.now);

  useResumeEffect(useCallback(() => setNow(Date.now()), []));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleTick(): void {
      const delay = MINUTE_MS - (Date.now() % MINUTE_MS);
      timer = setTimeout(() => {
        setNow(Date.now());
        scheduleTick();
      }, delay);
    }
    scheduleTick();
    return () => clearTimeout(timer);
  }, []);

  return now;
}
