import { pickFields } from '../domain/pickFields';
import { t } from '../i18n';
import { showSnackbar } from './feedbackStore';
import { getRecord, saveChanges } from './recordsStore';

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

function buildUndoChange({ id, record, content, undoContent }) {
  return {
    record: getRecord(id ?? record.id),
    content: undoContent ?? pickFields(record, Object.keys(content)),
  };
}

/**
 * Saves `changes` and offers to revert them, last first. The undo of an update sets the previous
 * values, and that of a create sets its `undoContent`.
 */
export function saveWithUndo(changes, message) {
  const undoChanges = () => saveWithFeedback(changes.map(buildUndoChange).reverse());
  return saveWithFeedback(changes, message, { label: t('common.undo'), onPress: undoChanges });
}
