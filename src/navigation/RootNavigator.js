import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useLanguageUpload } from '../hooks/useLanguageUpload';
import { LaunchScreen } from '../screens/auth/LaunchScreen';
import { restoreAppLock } from '../store/appLockStore';
import { reloadRecords, restoreSignIn, useAuthStore } from '../store/authStore';
import { listDrafts } from '../store/draftsStore';
import { clearFeedback } from '../store/feedbackStore';
import { restoreLanguage } from '../store/languageSetting';
import { useRecordsStore } from '../store/recordsStore';
import { AdminNavigator } from './AdminNavigator';
import { AuthNavigator } from './AuthNavigator';
import { MidwifeNavigator } from './MidwifeNavigator';
import { ObstetricianNavigator } from './ObstetricianNavigator';

const NAVIGATORS_BY_ROLE = {
  admin: AdminNavigator,
  midwife: MidwifeNavigator,
  obstetrician: ObstetricianNavigator,
};

/** The settings come first, so that no record is drawn before the app lock applies. */
async function restoreApp() {
  await Promise.all([restoreLanguage(), restoreAppLock()]);
  await restoreSignIn();
}

/** Reopens the forms that were open when the app was killed or the sign-in expired. */
function buildInitialState() {
  const openDrafts = listDrafts().filter(({ value }) => value.isOpen);
  return { routes: [{ name: 'Tabs' }, ...openDrafts.map(({ value }) => value.route)] };
}

function SignedInNavigator({ role }) {
  const [initialState] = useState(buildInitialState);
  const isLoaded = useRecordsStore((state) => state.isLoaded);
  const loadError = useRecordsStore((state) => state.loadError);
  const RoleNavigator = NAVIGATORS_BY_ROLE[role];

  useLanguageUpload();
  useEffect(() => clearFeedback, []);

  if (role === 'midwife' && !isLoaded)
    return <LaunchScreen error={loadError} onRetry={reloadRecords} />;
  return (
    <NavigationContainer initialState={initialState}>
      <RoleNavigator />
    </NavigationContainer>
  );
}

export function RootNavigator() {
  const status = useAuthStore((state) => state.status);
  const user = useAuthStore((state) => state.account?.user);
  const [restoreError, setRestoreError] = useState(null);

  // Clearing the error retries.
  useEffect(() => {
    if (!restoreError) restoreApp().catch(setRestoreError);
  }, [restoreError]);

  if (status === 'loading')
    return <LaunchScreen error={restoreError} onRetry={() => setRestoreError(null)} />;
  if (status === 'signedIn')
    return (
      <SignedInNavigator key={[user.id, user.facilityId, user.role].join()} role={user.role} />
    );
  return (
    <NavigationContainer>
      <AuthNavigator />
    </NavigationContainer>
  );
}
