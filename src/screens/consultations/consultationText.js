import { t } from '../../i18n';
import { formatGestationalAge, joinParts } from '../../i18n/format';
import { formatDuration } from '../ctg/ctgText';

/** "Menunggu 12 menit" */
export function formatWaitingTime(waitingMinutes) {
  if (waitingMinutes === 0) return t('consultations.justSent');
  return t('consultations.waiting', { duration: formatDuration(waitingMinutes * 60) });
}

/** "Nurhayati · 42 mgg 1 hr" */
export function formatPatient({ patientName, gaDays }) {
  return joinParts(patientName, formatGestationalAge(gaDays));
}
