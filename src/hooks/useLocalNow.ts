import {useCallback, useLayoutEffect, useState} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {
  type Clock,
  getLocalNow,
  type LocalDateTime,
  MS_PER_MINUTE,
} from '../domain/dates/localTime';

export interface LocalNow extends LocalDateTime {
  /** Date.now() - midnightSystemMs is the live msOfDay, which a worklet can compute. */
  midnightSystemMs: number;
}

function readClock(clock: Clock): LocalNow {
  const now = getLocalNow(clock);
  return {...now, midnightSystemMs: Date.now() - now.msOfDay};
}

/**
 * Reads the clock and time zone when isEnabled becomes true, at the start of
 * each minute while it is, and when the returned function is called.
 */
export function useLocalNow(isEnabled: boolean): [LocalNow, () => void] {
  const {clock} = useServices();
  const [now, setNow] = useState(() => readClock(clock));
  const refreshNow = useCallback(() => setNow(readClock(clock)), [clock]);

  useLayoutEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let timeoutId: ReturnType<typeof setTimeout>;
    function refreshEveryMinute(): void {
      refreshNow();
      const delayMs = MS_PER_MINUTE - (clock.getNowMs() % MS_PER_MINUTE);
      timeoutId = setTimeout(refreshEveryMinute, delayMs);
    }
    refreshEveryMinute();
    return () => clearTimeout(timeoutId);
  }, [clock, isEnabled, refreshNow]);

  return [now, refreshNow];
}
