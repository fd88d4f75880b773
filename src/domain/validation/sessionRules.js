import { isEarlier, toCalendarDate } from '../calendarDates';
import { getPregnancyEnd } from '../pregnancyStatus';
import {
  collectErrors,
  findEndErrors,
  findIntroducedErrors,
  isAfterEnd,
  isBeforePregnancy,
  isPresentAndEarlier,
} from './ruleErrors';

const METADATA_FIELDS = ['id', 'observedAt', 'pncVisit'];
/** Checkboxes whose false means "not ticked", unlike `oedema`, whose false is "none found". */
const FLAG_FIELDS = ['isFhrNotHeard', 'isSeenByDoctor'];

export function hasFinding(values) {
  return Object.entries(values).some(([field, value]) =>
    FLAG_FIELDS.includes(field) ? value : value != null && !METADATA_FIELDS.includes(field),
  );
}

/** Returns the errors between the values of one reading, with `prefix` before each field. */
export function findValueErrors({ bpSys, bpDia, fhrBpm, isFhrNotHeard }, prefix = '') {
  return collectErrors([
    [`${prefix}bpSys`, 'systolic_required', bpDia != null && bpSys == null],
    [`${prefix}bpSys`, 'bp_order', bpDia != null && bpSys != null && bpSys <= bpDia],
    [`${prefix}fhrBpm`, 'fhr_contradiction', isFhrNotHeard && fhrBpm != null],
  ]);
}

function isDilationDecrease(first, second) {
  return (
    second.dilationCm != null &&
    first.dilationCm > second.dilationCm &&
    isEarlier(first.observedAt, second.observedAt)
  );
}

function checkObservation(observation, { session, now, path, isDecrease }) {
  const prefix = path ? `${path}.` : '';
  const { observedAt } = observation;
  return [
    ...collectErrors([
      [`${prefix}observedAt`, 'future_date', isEarlier(now, observedAt)],
      [`${prefix}observedAt`, 'before_admission', isEarlier(observedAt, session.date)],
      [`${prefix}dilationCm`, 'dilation_decreased', isDecrease],
      [path ?? 'fields', 'finding_required', !hasFinding(observation)],
    ]),
    ...findValueErrors(observation, prefix),
  ];
}

/**
 * Returns the `[{ field, code }]` of adding `observation` to the INC `session`, or of replacing
 * the one with its id. `field` is a name within the observation, or 'fields' for the whole.
 */
export function findObservationErrors(observation, { session, now }) {
  const isDecrease = (session.fields.observations ?? [])
    .filter(({ id }) => id !== observation.id)
    .some(
      (other) => isDilationDecrease(other, observation) || isDilationDecrease(observation, other),
    );
  return checkObservation(observation, { session, now, isDecrease });
}

function findDeliveryErrors({ date, fields }, now) {
  const { deliveredAt, placentaDeliveredAt: placentaAt, newborns } = fields;
  return collectErrors([
    ['fields.deliveredAt', 'delivery_required', !deliveredAt && (placentaAt || newborns?.length)],
    ['fields.deliveredAt', 'future_date', isPresentAndEarlier(now, deliveredAt)],
    ['fields.deliveredAt', 'before_admission', isPresentAndEarlier(deliveredAt, date)],
    ['fields.placentaDeliveredAt', 'future_date', isPresentAndEarlier(now, placentaAt)],
    ['fields.placentaDeliveredAt', 'before_delivery', isPresentAndEarlier(placentaAt, deliveredAt)],
  ]);
}

/** An admission that ended without a delivery allows another; any other labour does not. */
function isExclusiveLabour({ type, voided, fields }) {
  return type === 'INC' && !voided && (!fields.disposition || fields.deliveredAt != null);
}

function findLabourErrors(session, { pregnancy, otherSessions, now, timeZone }) {
  const observations = session.fields.observations ?? [];
  const end = getPregnancyEnd({ pregnancy, sessions: [session, ...otherSessions] }, timeZone);
  const isDuplicate = isExclusiveLabour(session) && otherSessions.some(isExclusiveLabour);
  return [
    ...collectErrors([['type', 'duplicate', isDuplicate]]),
    ...observations.flatMap((observation) => {
      const path = `fields.observations.${observation.id}`;
      const isDecrease = observations.some((other) => isDilationDecrease(other, observation));
      return checkObservation(observation, { session, now, path, isDecrease });
    }),
    ...findDeliveryErrors(session, now),
    ...findEndErrors('fields.deliveredAt', end, { sessions: otherSessions, timeZone }),
  ];
}

function findDateErrors({ type, date }, { pregnancy, otherEnd, now, timeZone }) {
  const isPnc = type === 'PNC';
  return collectErrors([
    ['date', 'future_date', isEarlier(now, date)],
    ['date', 'before_pregnancy', isBeforePregnancy(toCalendarDate(date, timeZone), pregnancy)],
    ['date', 'delivery_required', isPnc && !otherEnd],
    ['date', 'before_delivery', isPnc && otherEnd && isEarlier(date, otherEnd.endedAt)],
    ['date', 'after_delivery', !isPnc && otherEnd && isAfterEnd(date, otherEnd, timeZone)],
  ]);
}

function checkSession(session, context) {
  const dateErrors = findDateErrors(session, context);
  if (session.type === 'INC') return [...dateErrors, ...findLabourErrors(session, context)];
  return [
    ...dateErrors,
    ...collectErrors([['fields', 'finding_required', !hasFinding(session.fields)]]),
    ...findValueErrors(session.fields, 'fields.'),
  ];
}

/**
 * Returns the `[{ field, code }]` of a session's content, with the field paths of the sync
 * protocol. `sessionId` (by default `session.id`) is the stored session that it replaces.
 */
export function findSessionErrors(session, { episode, now, timeZone, sessionId = session.id }) {
  const { pregnancy } = episode;
  const otherSessions = episode.sessions.filter(({ id }) => id !== sessionId);
  const otherEnd = getPregnancyEnd({ pregnancy, sessions: otherSessions }, timeZone);
  const context = { pregnancy, otherSessions, otherEnd, now, timeZone };
  const stored = episode.sessions.find(({ id }) => id === sessionId);
  return findIntroducedErrors(session, stored, (content) => checkSession(content, context));
}

/** Returns the `[{ field, code }]` of voiding the stored `session`. */
export function findVoidingErrors(session, { episode, timeZone }) {
  if (!session.fields.deliveredAt) return [];
  const sessions = episode.sessions.filter(({ id }) => id !== session.id);
  const end = getPregnancyEnd({ pregnancy: episode.pregnancy, sessions }, timeZone);
  const errors = findEndErrors('voided', end, { sessions, timeZone });
  return errors.filter(({ code }) => code === 'pnc_exists');
}
