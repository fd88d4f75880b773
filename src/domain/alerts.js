import { ALERT_RULES } from './alertRules';
import { findLatest, isEarlier, toClinicalTime } from './calendarDates';
import { toDisplayValue } from './measurements';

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
    // The time of a manual factor or a CTG conclusion has seconds, and that of a referral has none.
    const isActedOn = referrals.some(
      ({ referredAt }) => !isEarlier(referredAt, toClinicalTime(time)),
    );
    alerts.push({ code, field, value, time, isActedOn });
  });
  return alerts;
}
