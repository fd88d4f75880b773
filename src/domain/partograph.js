// The APN partograph. Every `session` here is an INC session.
import { addMinutes, HOUR_MS, isEarlier, toTimestamp } from './calendarDates';

const ACTIVE_PHASE_DILATION_CM = 4;
const FULL_DILATION_CM = 10;
const ACTION_LINE_DELAY_HOURS = 4;
const LATENT_LIMIT_MINUTES = 480;
const NULLIPARA_SECOND_STAGE_LIMIT_MINUTES = 120;
const MULTIPARA_SECOND_STAGE_LIMIT_MINUTES = 60;
const THIRD_STAGE_LIMIT_MINUTES = 30;
const INTERVAL_MINUTES = { fhrBpm: 30, contractionCount: 30, dilationCm: 240, bpSys: 240 };
/** Kala IV: minutes after the birth at which a check is due. */
const FOURTH_STAGE_CHECK_MINUTES = [15, 30, 45, 60, 90, 120];
const FOURTH_STAGE_FIELDS = ['bpSys', 'pulseBpm', 'uterineTone', 'bloodLossMl'];
const EARLY_CHECK_TOLERANCE_MINUTES = 5;

/** Returns the observations of `session`, oldest first. */
export function listObservations(session) {
  return [...(session.fields.observations ?? [])].sort(
    (first, second) => toTimestamp(first.observedAt) - toTimestamp(second.observedAt),
  );
}

/** Returns whether `session` has a birth at or before `instant`. */
export function isAfterBirth({ fields: { deliveredAt } }, instant) {
  return Boolean(deliveredAt) && !isEarlier(instant, deliveredAt);
}

function findFirstDilation(observations, minimumCm) {
  return observations.find(({ dilationCm }) => dilationCm >= minimumCm);
}

function getDelayStatus(delayHours) {
  if (delayHours >= ACTION_LINE_DELAY_HOURS) return 'action';
  return delayHours > 0 ? 'alert' : 'normal';
}

function listPoints(observations, field, startedAt) {
  return observations
    .filter((observation) => observation[field] != null)
    .map((observation) => ({
      hours: (toTimestamp(observation.observedAt) - toTimestamp(startedAt)) / HOUR_MS,
      value: observation[field],
      observation,
    }))
    .filter(({ hours }) => hours >= 0);
}

/** Returns the FHR and contraction points from `startedAt` on, which the latent phase has too. */
export function getMonitoringPoints(session, startedAt) {
  const observations = listObservations(session);
  return {
    startedAt,
    fhrPoints: listPoints(observations, 'fhrBpm', startedAt),
    secondFhrPoints: listPoints(observations, 'secondFetusFhrBpm', startedAt),
    contractionPoints: listPoints(observations, 'contractionCount', startedAt),
  };
}

function createLine(startDilationCm, delayHours) {
  return [
    { hours: delayHours, value: startDilationCm },
    { hours: delayHours + FULL_DILATION_CM - startDilationCm, value: FULL_DILATION_CM },
  ];
}

/**
 * Returns the partograph, or null before the first dilation of 4 cm. A point is
 * `{ hours, value, observation }`, with `hours` since `startedAt`, and a line is two
 * `{ hours, value }`. `delayStatus` of the latest dilation is 'normal', 'alert' or 'action'.
 */
export function getPartograph(session) {
  const observations = listObservations(session);
  const start = findFirstDilation(observations, ACTIVE_PHASE_DILATION_CM);
  if (!start) return null;
  const startedAt = start.observedAt;
  const dilationPoints = listPoints(observations, 'dilationCm', startedAt);
  const lastPoint = dilationPoints[dilationPoints.length - 1];
  // Rounding removes the floating-point error of fractional dilations.
  const delayMs = Math.round((lastPoint.hours - (lastPoint.value - start.dilationCm)) * HOUR_MS);
  const delayHours = delayMs / HOUR_MS;
  return {
    ...getMonitoringPoints(session, startedAt),
    dilationPoints,
    descentPoints: listPoints(observations, 'descentFifths', startedAt),
    alertLine: createLine(start.dilationCm, 0),
    actionLine: createLine(start.dilationCm, ACTION_LINE_DELAY_HOURS),
    delayHours,
    delayStatus: getDelayStatus(delayHours),
  };
}

/** Returns `{ stage, startedAt }`; `stage` is 'latent', 'active', 'second', 'third' or 'fourth'. */
export function getLabourStage(session) {
  const { deliveredAt, deliveryMode, placentaDeliveredAt } = session.fields;
  if (placentaDeliveredAt) return { stage: 'fourth', startedAt: placentaDeliveredAt };
  if (deliveredAt) {
    return { stage: deliveryMode === 'caesarean' ? 'fourth' : 'third', startedAt: deliveredAt };
  }
  const observations = listObservations(session);
  const fullDilation = findFirstDilation(observations, FULL_DILATION_CM);
  if (fullDilation) return { stage: 'second', startedAt: fullDilation.observedAt };
  const activeStart = findFirstDilation(observations, ACTIVE_PHASE_DILATION_CM);
  if (activeStart) return { stage: 'active', startedAt: activeStart.observedAt };
  return { stage: 'latent', startedAt: session.date };
}

/**
 * Returns `{ stage, limitMinutes, limitAt, isReached }` for the current stage. Null if that stage
 * has no time limit or the session has a disposition.
 */
export function getStageLimit(session, { para, now }) {
  if (session.fields.disposition) return null;
  const { stage, startedAt } = getLabourStage(session);
  const limitMinutes = {
    latent: LATENT_LIMIT_MINUTES,
    second: para >= 1 ? MULTIPARA_SECOND_STAGE_LIMIT_MINUTES : NULLIPARA_SECOND_STAGE_LIMIT_MINUTES,
    third: THIRD_STAGE_LIMIT_MINUTES,
  }[stage];
  if (!limitMinutes) return null;
  const limitAt = addMinutes(startedAt, limitMinutes);
  return { stage, limitMinutes, limitAt, isReached: !isEarlier(now, limitAt) };
}

function isAssessed(observation, field) {
  return observation[field] != null || (field === 'fhrBpm' && observation.isFhrNotHeard);
}

function findLastObservation(session, fields) {
  return listObservations(session)
    .reverse()
    .find((observation) => fields.some((field) => isAssessed(observation, field)));
}

function listLabourChecks(session) {
  const isFullyDilated = getLabourStage(session).stage === 'second';
  return Object.entries(INTERVAL_MINUTES)
    .filter(([field]) => !(isFullyDilated && field === 'dilationCm'))
    .map(([field, intervalMinutes]) => {
      const last = findLastObservation(session, [field]);
      const dueAt = last ? addMinutes(last.observedAt, intervalMinutes) : session.date;
      return { code: field, dueAt };
    });
}

function listFourthStageChecks(session, now) {
  const { deliveredAt } = session.fields;
  const dueTimes = FOURTH_STAGE_CHECK_MINUTES.map((minutes) => addMinutes(deliveredAt, minutes));
  // The last check stays overdue for one more interval; after that the postnatal visits apply.
  if (isEarlier(addMinutes(dueTimes[dueTimes.length - 1], 30), now)) return [];
  const checkedAt = findLastObservation(session, FOURTH_STAGE_FIELDS)?.observedAt ?? deliveredAt;
  const coveredUntil = addMinutes(checkedAt, EARLY_CHECK_TOLERANCE_MINUTES);
  const dueAt = dueTimes.find((dueTime) => isEarlier(coveredUntil, dueTime));
  return dueAt ? [{ code: 'fourthStage', dueAt }] : [];
}

/**
 * Returns `[{ code, dueAt, isDue }]`, earliest first. `code` is 'fhrBpm', 'contractionCount',
 * 'dilationCm', 'bpSys' or, after the birth, 'fourthStage'. Empty once observation has ended.
 */
export function listDueObservations(session, now) {
  if (session.fields.disposition) return [];
  const checks = session.fields.deliveredAt
    ? listFourthStageChecks(session, now)
    : listLabourChecks(session);
  return checks
    .map((check) => ({ ...check, isDue: !isEarlier(now, check.dueAt) }))
    .sort((first, second) => toTimestamp(first.dueAt) - toTimestamp(second.dueAt));
}
