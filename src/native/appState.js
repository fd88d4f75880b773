import { AppState } from 'react-native';

export const appState = {
  /** Calls `listener(isForeground)` when the app enters or leaves the background. */
  subscribe(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is `inactive` under a system dialog such as Face ID, which is still the foreground.
      const isForeground = state !== 'background';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
