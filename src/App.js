import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';

import { AppProviders } from './components/AppProviders';
import { ErrorBoundary } from './components/ErrorBoundary';
import { MissingServerScreen } from './components/MissingServerScreen';
import { useClockTicks } from './hooks/useClockTicks';
import { setLanguage } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { LockScreen } from './screens/auth/LockScreen';
import { setPlatform } from './services/platform';
import { selectIsCovered, useAppLockStore } from './store/appLockStore';
import { useAuthStore } from './store/authStore';
import { updateClock } from './store/clockStore';

function initializeApp(platform) {
  setPlatform(platform);
  setLanguage(platform.locale.getLanguageCode());
  updateClock();
}

/** `platform` holds the adapters for phone-only modules; see `native/index.js`. */
export function App({ platform }) {
  // A state initializer runs once and before the first render of the children.
  useState(() => initializeApp(platform));
  useClockTicks();
  // An app that was killed while sharing leaves an unencrypted PDF behind.
  useEffect(() => {
    platform.documents.removeFiles();
  }, [platform]);
  const isSignedIn = useAuthStore((state) => state.status === 'signedIn');
  const isCovered = useAppLockStore(selectIsCovered);
  const isLockEnabled = useAppLockStore((state) => state.isEnabled);
  const { apiUrl, AppSwitcherProtection } = platform;

  return (
    <ErrorBoundary>
      <AppProviders overlay={isSignedIn && isCovered && <LockScreen />}>
        <StatusBar style="dark" />
        {isLockEnabled && <AppSwitcherProtection />}
        {apiUrl ? <RootNavigator /> : <MissingServerScreen />}
      </AppProviders>
    </ErrorBoundary>
  );
}
