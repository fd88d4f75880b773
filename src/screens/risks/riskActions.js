// No message names a factor, because a snackbar outlives the screen that may show sensitive ones.
import {
  buildRiskActivation,
  buildRiskDeactivation,
  buildSuggestionDismissal,
} from '../../domain/manualRiskChanges';
import { t } from '../../i18n';
import { getPlatform } from '../../services/platform';
import { readClock } from '../../store/clockStore';
import { saveWithUndo, saveWithFeedback } from '../../store/saveWithFeedback';

function createChangeContext(pregnancyId) {
  return { pregnancyId, now: readClock().now, createId: getPlatform().crypto.createId };
}

export function markFactor(pregnancyId, code) {
  const activation = buildRiskActivation(code, createChangeContext(pregnancyId));
  // A dismissed record is not a period of the factor, so a wrong tap leaves no history.
  const undoContent = { active: false, isDismissed: true };
  return saveWithUndo([{ ...activation, undoContent }], t('risks.feedback.marked'));
}

export function clearFactor(activeRecords) {
  return saveWithUndo(activeRecords.map(buildRiskDeactivation), t('risks.feedback.cleared'));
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
