import { t } from '../../i18n';

/** Says what a sign-out does to the records on this phone. The argument is the sync store's state. */
export function describeSignOut({ pendingCount, isOnline }) {
  return [
    pendingCount > 0 && t('accounts.signOut.pending', { count: pendingCount }),
    t('accounts.signOut.cache'),
    !isOnline && t('accounts.signOut.offline'),
  ]
    .filter(Boolean)
    .join('\n\n');
}
