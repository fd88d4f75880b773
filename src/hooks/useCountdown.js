import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick) {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the seconds until `endTimeMs`. It reads the clock, as timers stop in the background. */
export function useCountdown(endTimeMs) {
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.ceil((endTimeMs - Date.now()) / 1000)),
  );
}
