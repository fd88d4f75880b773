import { t } from '../../i18n';
import { getRecord } from '../../store/recordsStore';
import { saveWithFeedback } from '../../store/saveWithFeedback';

const SESSION_TYPES_BY_STATUS = { pregnant: 'ANC', postnatal: 'PNC' };

function saveWithUndo(visit, { content, undoContent, message }) {
  function undoChange() {
    const record = getRecord(visit.id);
    if (record) saveWithFeedback([{ record, content: undoContent }]);
  }
  const undoAction = { label: t('common.undo'), onPress: undoChange };
  return saveWithFeedback([{ record: visit, content }], message, undoAction);
}

export function cancelVisit(visit) {
  return saveWithUndo(visit, {
    content: { status: 'cancelled' },
    undoContent: { status: 'planned' },
    message: t('schedule.cancelled'),
  });
}

export function deleteVisit(visit) {
  return saveWithUndo(visit, {
    content: { deletedAt: new Date().toISOString() },
    undoContent: { deletedAt: null },
    message: t('schedule.deleted'),
  });
}

/** Returns the SessionForm params that complete the visit, or null when she must choose a type. */
export function getSessionParams({ visit, assessment }) {
  if (visit.kind !== SESSION_TYPES_BY_STATUS[assessment.status]) return null;
  return { pregnancyId: visit.pregnancyId, type: visit.kind, visitId: visit.id };
}
