import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import { unlockApp, useAppLockStore } from '../../store/appLockStore';
import { signOut } from '../../store/authStore';
import { runWithFeedback } from '../../store/saveWithFeedback';
import { useSyncStore } from '../../store/syncStore';
import { Brand } from './Brand';
import { describeSignOut } from './signOutText';

function handleBackPress() {
  BackHandler.exitApp();
  return true;
}

/** The confirmation is inline, because dialogs are drawn below the lock. */
function SignOutCard() {
  const consequences = useSyncStore(describeSignOut);

  // The last subscriber handles Android's back button. This card mounts after the system prompt has
  // closed, and so after the navigator, which would otherwise close a form below the lock.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, []);

  return (
    <Card title={t('accounts.appLock.fallbackTitle')}>
      <AppText variant="secondary">{t('accounts.appLock.fallbackMessage')}</AppText>
      <AppText variant="secondary">{consequences}</AppText>
      <Button
        variant="outline"
        tone="red"
        label={t('accounts.signOut.action')}
        onPress={() => runWithFeedback(signOut)}
      />
    </Card>
  );
}

/** Covers the app while it is locked or in the background. Sync continues below it. */
export function LockScreen() {
  const isLocked = useAppLockStore((state) => state.isLocked);
  const [hasFailed, setHasFailed] = useState(false);

  const handleUnlock = useCallback(() => {
    Keyboard.dismiss();
    unlockApp().then(
      (isUnlocked) => setHasFailed(!isUnlocked),
      () => setHasFailed(true),
    );
  }, []);

  useEffect(() => {
    if (isLocked) handleUnlock();
  }, [isLocked, handleUnlock]);

  return (
    <Screen>
      <Brand
        title={t('accounts.appLock.lockedTitle')}
        message={t('accounts.appLock.lockedMessage')}
      />
      <Column gap="xl" style={styles.actions}>
        <Button
          isPill
          icon="fingerprint"
          label={t('accounts.appLock.unlock')}
          onPress={handleUnlock}
        />
        {hasFailed && <SignOutCard />}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexGrow: 1 },
});
