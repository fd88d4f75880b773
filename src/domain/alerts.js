import { ALERT_RULES } from './alertRules';
import { findLatest, MINUTE_MS, toTimestamp } from './calendarDates';
import { toDisplayValue } from './measurements';

/** A time picker drops the seconds, so a referral is compared with an alert by the minute. */
function toMinuteNumber(instant) {
  return Math.floor(toTimestamp(instant) / MINUTE_MS);
}

/**
 * Returns `[{ code, field, value, time, isActedOn }]`; none for a closed pregnancy. `field` names
 * what `value` measures, and is null when the alert has no value to show.
 */
export function listAlerts(context, referrals) {
  if (context.status === 'closed') return [];
  const alerts = [];
  ALERT_RULES.forEach(({ code, match }) => {
    const matches = match(context);
    if (matches.length === 0) return;
    const { field, value } = toDisplayValue(matches[0]);
    const time = findLatest(matches, 'measuredAt').measuredAt;
    const isActedOn = referrals.some(
      ({ referredAt }) => toMinuteNumber(referredAt) >= toMinuteNumber(time),
    );
    alerts.push({ code, field, value, time, isActedOn });
  });
  return alerts;
}
