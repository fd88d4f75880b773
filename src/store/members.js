import { t } from '../i18n';
import { useAuthStore } from './authStore';

/** Returns the name of a record's author or owner. */
export function getMemberName(userId) {
  const member = useAuthStore.getState().account?.members.find(({ id }) => id === userId);
  return member?.name ?? t('common.unknownMember');
}
