// Findings of labour that both alerts and suggestions use. A `match…` function takes a rule
// context and returns the measurements that meet it.
import { getGaDaysAt } from './gestation';
import { findLatestMeasurement } from './measurements';
import { getPartograph, getStageLimit } from './partograph';

/** Before 36 weeks most fetuses still turn. */
const MALPRESENTATION_GA_DAYS = 252;

/** Returns the latest `field` of the ongoing labour if `isAbnormal` holds for its value. */
export function matchLabourValue({ readings, ongoingLabour }, field, isAbnormal) {
  if (!ongoingLabour) return [];
  const labourReadings = readings.filter(({ session }) => session === ongoingLabour);
  const measurement = findLatestMeasurement(labourReadings, field);
  return measurement && isAbnormal(measurement.value) ? [measurement] : [];
}

/** Returns the latest dilation if it is on or past the action line. */
export function matchActionLine(context) {
  const isOnActionLine = () => getPartograph(context.ongoingLabour)?.delayStatus === 'action';
  return matchLabourValue(context, 'dilationCm', isOnActionLine);
}

/** Returns the latest presentation if it is in `presentations`, from 36 weeks or in labour. */
export function matchPresentation({ readings, pregnancy, timeZone, ongoingLabour }, presentations) {
  const measurement = findLatestMeasurement(readings, 'presentation');
  if (!presentations.includes(measurement?.value)) return [];
  const isRelevant =
    measurement.reading.session === ongoingLabour ||
    getGaDaysAt(pregnancy, measurement.measuredAt, timeZone) >= MALPRESENTATION_GA_DAYS;
  return isRelevant ? [measurement] : [];
}

/** Returns the stage limit that applies, or null. That of the third stage ends at the first PNC. */
export function findStageLimit({ ongoingLabour, deliverySession, pncReadings, pregnancy, now }) {
  const session = ongoingLabour ?? deliverySession;
  if (!session || pncReadings.length > 0) return null;
  return getStageLimit(session, { para: pregnancy.para, now });
}
