import { useState } from 'react';

import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { LANGUAGE_NAMES, t, useLanguage } from '../../i18n';
import { checkHasScreenLock, setAppLockEnabled, useAppLockStore } from '../../store/appLockStore';
import { signOut } from '../../store/authStore';
import { requestConfirmation, showSnackbar } from '../../store/feedbackStore';
import { runWithFeedback } from '../../store/saveWithFeedback';
import { useSyncStore } from '../../store/syncStore';
import { LanguageSheet } from '../auth/LanguageSheet';
import { describeSignOut } from '../auth/signOutText';
import { useSyncStatus } from '../sync/useSyncStatus';

export function LanguageRow() {
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="language"
        title={t('accounts.language')}
        subtitle={LANGUAGE_NAMES[language]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function SyncRow({ onPress }) {
  const { label, icon, tone } = useSyncStatus();
  return (
    <ListRow icon={icon} tone={tone} title={t('sync.title')} subtitle={label} onPress={onPress} />
  );
}

async function changeAppLock(isEnabled) {
  if (isEnabled && !(await checkHasScreenLock())) showSnackbar(t('accounts.appLock.noScreenLock'));
  else await setAppLockEnabled(isEnabled);
}

export function AppLockRow() {
  const isEnabled = useAppLockStore((state) => state.isEnabled);
  return (
    <SwitchRow
      icon="fingerprint"
      title={t('accounts.appLock.title')}
      subtitle={t(isEnabled ? 'accounts.appLock.timing' : 'accounts.appLock.methods')}
      value={isEnabled}
      onChange={(value) => runWithFeedback(() => changeAppLock(value))}
    />
  );
}

async function confirmSignOut() {
  const isConfirmed = await requestConfirmation({
    title: t('accounts.signOut.question'),
    message: describeSignOut(useSyncStore.getState()),
    confirmLabel: t('accounts.signOut.action'),
    tone: 'red',
  });
  if (isConfirmed) await runWithFeedback(signOut);
}

export function SignOutRow() {
  return (
    <ListRow
      icon="logout"
      tone="red"
      title={t('accounts.signOut.action')}
      trailing={null}
      onPress={confirmSignOut}
    />
  );
}
