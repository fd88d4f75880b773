// No message names a factor, because a snackbar outlives the screen that may show sensitive ones.
import {
  buildRiskActivation,
  buildRiskDeactivation,
  buildSuggestionDismissal,
} from '../../domain/manualRiskChanges';
import { t } from '../../i18n';
import { getPlatform } from '../../services/platform';
import { readClock } from '../../store/clockStore';
import { getRecord } from '../../store/recordsStore';
import { saveWithFeedback } from '../../store/saveWithFeedback';

function createChangeContext(pregnancyId) {
  return { pregnancyId, now: readClock().now, createId: getPlatform().crypto.createId };
}

function buildUndoAction(records, content) {
  return {
    label: t('common.undo'),
    onPress: () => saveWithFeedback(records.map(({ id }) => ({ record: getRecord(id), content }))),
  };
}

export function markFactor(pregnancyId, code) {
  const changes = [buildRiskActivation(code, createChangeContext(pregnancyId))];
  // A dismissed record is not a period of the factor, so a wrong tap leaves no history.
  const undoAction = buildUndoAction(changes, { active: false, isDismissed: true });
  return saveWithFeedback(changes, t('risks.feedback.marked'), undoAction);
}

export function clearFactor(activeRecords) {
  const changes = activeRecords.map(buildRiskDeactivation);
  const undoAction = buildUndoAction(activeRecords, { active: true });
  return saveWithFeedback(changes, t('risks.feedback.cleared'), undoAction);
}

/** It has no undo, because the undo of `markFactor` would also dismiss the suggestion. */
export function acceptSuggestion(pregnancyId, code) {
  const changes = [buildRiskActivation(code, createChangeContext(pregnancyId))];
  return saveWithFeedback(changes, t('risks.feedback.marked'));
}

export function dismissSuggestion(pregnancyId, code) {
  const changes = [buildSuggestionDismissal(code, createChangeContext(pregnancyId))];
  return saveWithFeedback(changes, t('risks.feedback.dismissed'));
}
