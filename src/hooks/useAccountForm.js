import { useNavigation } from '@react-navigation/native';

import { showSnackbar } from '../store/feedbackStore';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useValidatedForm } from './useValidatedForm';

/** A `useValidatedForm` whose `onSave` calls the server. It then shows `savedMessage` and closes. */
export function useAccountForm({ onSave, savedMessage, ...formOptions }) {
  const navigation = useNavigation();
  const form = useValidatedForm({
    ...formOptions,
    async onSubmit(content) {
      await onSave(content);
      showSnackbar(savedMessage);
      // She may have left the form during a slow request.
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  useDiscardConfirmation(form);
  return form;
}
