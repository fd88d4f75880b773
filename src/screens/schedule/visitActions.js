import { saveWithUndo } from '../../store/saveWithFeedback';
import { t } from '../../i18n';

const SESSION_TYPES_BY_STATUS = { pregnant: 'ANC', postnatal: 'PNC' };

export function cancelVisit(visit) {
  const changes = [{ record: visit, content: { status: 'cancelled' } }];
  return saveWithUndo(changes, t('schedule.cancelled'));
}

export function deleteVisit(visit) {
  const changes = [{ record: visit, content: { deletedAt: new Date().toISOString() } }];
  return saveWithUndo(changes, t('schedule.deleted'));
}

/** Returns the SessionForm params that complete the visit, or null when she must choose a type. */
export function getSessionFormParams({ visit, assessment }) {
  if (visit.kind !== SESSION_TYPES_BY_STATUS[assessment.status]) return null;
  return { pregnancyId: visit.pregnancyId, type: visit.kind, visitId: visit.id };
}
