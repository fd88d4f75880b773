// A reading is the values recorded at one clinical time: an ANC or PNC session, a labour
// observation or a delivery. A measurement is one field of a reading.
import { toTimestamp } from './calendarDates';
import { getGaDaysAt, getTrimester } from './gestation';

/** Returns the sessions of `type` that are not voided, in the given order. */
export function listValidSessions(sessions, type) {
  return sessions.filter((session) => session.type === type && !session.voided);
}

function createReading(session, measuredAt, values) {
  return { session, measuredAt, timestamp: Date.parse(measuredAt), values };
}

function compareReadings(first, second) {
  return (
    first.timestamp - second.timestamp ||
    // NaN for a draft, which has no createdAt; the stable sort then keeps the given order.
    Date.parse(first.session.createdAt) - Date.parse(second.session.createdAt) ||
    0
  );
}

/** Returns the clinical time of the values that stand directly in the `fields` of `session`. */
export function getFieldsTime({ date, fields }) {
  return fields.placentaDeliveredAt ?? fields.deliveredAt ?? date;
}

/** Returns `[{ session, measuredAt, timestamp, values }]`, oldest first, without voided sessions. */
export function listReadings(sessions) {
  const readings = [];
  sessions.forEach((session) => {
    if (session.voided) return;
    readings.push(createReading(session, getFieldsTime(session), session.fields));
    session.fields.observations?.forEach((observation) => {
      readings.push(createReading(session, observation.observedAt, observation));
    });
  });
  return readings.sort(compareReadings);
}

/**
 * Blood loss is a running total, and that of the birth record is edited without a time of its own.
 * The latest total is therefore the largest.
 */
function findTotalBloodLoss(readings) {
  let total = null;
  readings.forEach((reading) => {
    const value = reading.values.bloodLossMl;
    if (value == null || value < total?.value) return;
    total = { field: 'bloodLossMl', value, measuredAt: reading.measuredAt, reading };
  });
  return total;
}

/** Returns the total blood loss in ml of the INC `session`, or null if none is recorded. */
export function getTotalBloodLossMl(session) {
  return findTotalBloodLoss(listReadings([session]))?.value ?? null;
}

/** Returns `{ field, value, measuredAt, reading }` of the last reading with `field`, or null. */
export function findLatestMeasurement(readings, field) {
  if (field === 'bloodLossMl') return findTotalBloodLoss(readings);
  for (let index = readings.length - 1; index >= 0; index -= 1) {
    const reading = readings[index];
    const value = reading.values[field];
    if (value != null) return { field, value, measuredAt: reading.measuredAt, reading };
  }
  return null;
}

/** Returns the last auscultation as a measurement of `fhrBpm` or `isFhrNotHeard`, or null. */
export function findLatestAuscultation(readings) {
  const latest = readings
    .filter(({ values }) => values.fhrBpm != null || values.isFhrNotHeard)
    .slice(-1);
  return findLatestMeasurement(
    latest,
    latest[0]?.values.isFhrNotHeard ? 'isFhrNotHeard' : 'fhrBpm',
  );
}

/**
 * Returns the latest measurement of `field` up to the instant `before`, or null.
 * `excludedId` is the id of the session or observation that the form edits.
 */
export function findPreviousMeasurement(sessions, field, { before, excludedId = null }) {
  const readings = listReadings(sessions).filter(
    ({ session, timestamp, values }) =>
      timestamp <= toTimestamp(before) && (values.id ?? session.id) !== excludedId,
  );
  return findLatestMeasurement(readings, field);
}

/** Returns '150/95', '150' without `bpDia`, or null without `bpSys`. */
export function joinBloodPressure({ bpSys, bpDia }) {
  if (bpSys == null) return null;
  return bpDia == null ? String(bpSys) : `${bpSys}/${bpDia}`;
}

/** Returns the `{ field, value }` to show. Either pressure becomes the field 'bp' with both. */
export function toDisplayValue({ field, value, reading }) {
  const isPressure = field === 'bpSys' || field === 'bpDia';
  const pressure = isPressure ? joinBloodPressure(reading.values) : null;
  return pressure ? { field: 'bp', value: pressure } : { field, value };
}

/** Returns the pre-pregnancy weight, else a first weight of trimester 1, else null. */
export function getBaselineWeightKg({ pregnancy, readings, timeZone }) {
  if (pregnancy.prePregnancyWeightKg != null) return pregnancy.prePregnancyWeightKg;
  const reading = readings.find(({ values }) => values.weightKg != null);
  const gaDays = reading && getGaDaysAt(pregnancy, reading.measuredAt, timeZone);
  return getTrimester(gaDays) === 1 ? reading.values.weightKg : null;
}

/** Returns the body mass index, or null without `weightKg` or `heightCm`. */
export function getBmi(weightKg, heightCm) {
  return weightKg == null || heightCm == null ? null : (weightKg * 10_000) / heightCm ** 2;
}
