import { t } from '../../i18n';
import { formatDate, formatShortDate, formatTime, joinParts } from '../../i18n/format';

/** "25 menit" or "2 jam 5 menit". It rounds down, so a short trace never reads as 10 minutes. */
export function formatDuration(durationSec) {
  if (durationSec < 60) return t('ctg.duration.seconds', { seconds: durationSec });
  const hours = Math.floor(durationSec / 3600);
  const minutes = Math.floor(durationSec / 60) % 60;
  if (hours === 0) return t('ctg.duration.minutes', { minutes });
  return t(`ctg.duration.${minutes === 0 ? 'hours' : 'hoursAndMinutes'}`, { hours, minutes });
}

/** "9 Jan, 10.00", with the year unless it is the current one. */
export function formatInstant(instant) {
  const isThisYear = new Date(instant).getFullYear() === new Date().getFullYear();
  return `${isThisYear ? formatShortDate(instant) : formatDate(instant)}, ${formatTime(instant)}`;
}

/** "9 Jan, 10.00 · 25 menit" */
export function formatRecording({ startedAt, durationSec }) {
  return joinParts(formatInstant(startedAt), formatDuration(durationSec));
}
