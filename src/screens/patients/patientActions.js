import { listVisitsToCancel } from '../../domain/visits';
import { t } from '../../i18n';
import { saveWithFeedback } from '../../store/saveWithFeedback';

/** `cancelledVisits` are planned again. They follow the patient, or the server would cancel them. */
export function restorePatient(patient, cancelledVisits = []) {
  const changes = [
    { record: patient, content: { archived: false } },
    ...cancelledVisits.map((visit) => ({ record: visit, content: { status: 'planned' } })),
  ];
  return saveWithFeedback(changes, t('patients.feedback.restored'));
}

/** Archives the patient and cancels her planned visits. The snackbar's undo reverts both. */
export function archivePatient({ patient, visits }) {
  const plannedVisits = listVisitsToCancel(visits, 'archive');
  const changes = [
    ...plannedVisits.map((visit) => ({ record: visit, content: { status: 'cancelled' } })),
    { record: patient, content: { archived: true } },
  ];

  function handleUndo() {
    const cancelledVisits = plannedVisits.map((visit) => ({ ...visit, status: 'cancelled' }));
    return restorePatient({ ...patient, archived: true }, cancelledVisits);
  }

  const message = t('patients.feedback.archived', { count: plannedVisits.length });
  return saveWithFeedback(changes, message, { label: t('common.undo'), onPress: handleUndo });
}

export function reopenPregnancy(pregnancy) {
  const changes = [{ record: pregnancy, content: { closedOn: null, closureReason: null } }];
  return saveWithFeedback(changes, t('patients.feedback.reopened'));
}
