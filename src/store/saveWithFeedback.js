import { t } from '../i18n';
import { showSnackbar } from './feedbackStore';
import { saveChanges } from './recordsStore';

/**
 * Saves the `changes` of a one-tap action. A snackbar shows the optional `message` and `action`, or
 * the failure with a retry. Resolves to whether the changes were stored.
 */
export async function saveWithFeedback(changes, message, action) {
  try {
    await saveChanges(changes);
  } catch {
    const onPress = () => saveWithFeedback(changes, message, action);
    showSnackbar(t('errors.save_failed'), { label: t('common.retry'), onPress });
    return false;
  }
  if (message) showSnackbar(message, action);
  return true;
}
