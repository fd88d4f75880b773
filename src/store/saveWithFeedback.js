import { t } from '../i18n';
import { showSnackbar } from './feedbackStore';
import { saveChanges } from './recordsStore';

/**
 * Runs the storage write of a one-tap action. A snackbar shows the optional `message` and `action`,
 * or the failure with a retry. Resolves to whether the write succeeded.
 */
export async function runWithFeedback(writeData, message, action) {
  try {
    await writeData();
  } catch {
    const onPress = () => runWithFeedback(writeData, message, action);
    showSnackbar(t('errors.save_failed'), { label: t('common.retry'), onPress });
    return false;
  }
  if (message) showSnackbar(message, action);
  return true;
}

export function saveWithFeedback(changes, message, action) {
  return runWithFeedback(() => saveChanges(changes), message, action);
}
