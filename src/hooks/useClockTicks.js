import { useEffect } from 'react';

import { getPlatform } from '../services/platform';
import { updateClock } from '../store/clockStore';

const MINUTE_MS = 60_000;

/** Updates the clock store at the start of each minute and when the app's state changes. */
export function useClockTicks() {
  useEffect(() => {
    let timer;
    function handleTick() {
      clearTimeout(timer);
      updateClock();
      timer = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    handleTick();
    const unsubscribe = getPlatform().appState.subscribe(handleTick);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, []);
}
