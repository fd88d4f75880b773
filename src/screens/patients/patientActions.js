import { buildVisitCancellations } from '../../domain/visits';
import { t } from '../../i18n';
import { saveWithFeedback, saveWithUndo } from '../../store/saveWithFeedback';

export function restorePatient(patient) {
  const changes = [{ record: patient, content: { archived: false } }];
  return saveWithFeedback(changes, t('patients.feedback.restored'));
}

/** Archives the patient and cancels her planned visits. */
export function archivePatient({ patient, visits }) {
  const cancellations = buildVisitCancellations(visits, 'archive');
  // The undo must restore the patient first, or the server would cancel her visits again.
  const changes = [...cancellations, { record: patient, content: { archived: true } }];
  return saveWithUndo(changes, t('patients.feedback.archived', { count: cancellations.length }));
}

export function reopenPregnancy(pregnancy) {
  const changes = [{ record: pregnancy, content: { closedOn: null, closureReason: null } }];
  return saveWithUndo(changes, t('patients.feedback.reopened'));
}
