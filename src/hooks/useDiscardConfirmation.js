import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';

import { t } from '../i18n';
import { requestConfirmation } from '../store/feedbackStore';

/** Asks before going back from a changed `form` that keeps no draft. */
export function useDiscardConfirmation(form) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  usePreventRemove(form.formState.isDirty && isFocused && !form.isSubmitting, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('accounts.discardQuestion'),
      message: t('common.form.discardDraftMessage'),
      confirmLabel: t('accounts.discard'),
      tone: 'red',
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
