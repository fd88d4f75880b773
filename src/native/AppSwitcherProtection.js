import {
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  usePreventScreenCapture,
} from 'expo-screen-capture';
import { useEffect } from 'react';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** Sets FLAG_SECURE, which also blocks screenshots. */
function AndroidProtection() {
  usePreventScreenCapture();
  return null;
}

function IosProtection() {
  useEffect(() => {
    enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    return () => {
      disableAppSwitcherProtectionAsync();
    };
  }, []);
  return null;
}

/**
 * While mounted, hides the app's content in the app switcher. The system takes that snapshot before
 * JavaScript can render the lock screen.
 */
export const AppSwitcherProtection = Platform.select({
  android: AndroidProtection,
  ios: IosProtection,
});
