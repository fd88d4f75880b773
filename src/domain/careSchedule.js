// The care that the national programme expects, against what is recorded. A status is 'done',
// 'due', 'upcoming', 'ongoing', 'missed' or, when the care ended before its time, 'not_reached'.
import { addDays, toCalendarDate } from './calendarDates';
import { getGaDays, getTrimester } from './gestation';
import { listValidSessions } from './measurements';
import { getKfWindows } from './postnatal';
import { SENSITIVE_FIELDS } from './riskCatalogue';
import { findKfRecords } from './visitPlans';

/** K6: the contacts of each trimester. */
const REQUIRED_CONTACT_COUNTS = [1, 2, 3];
const STATUSES_BY_PRIORITY = ['due', 'upcoming', 'missed', 'done'];
const TETANUS_STATUSES = { T2: 'ongoing', T3: 'ongoing', T4: 'ongoing', T5: 'done' };
export const IRON_TABLET_COUNTS = { minimum: 90, target: 180 };

const sumValues = (items, key) => items.reduce((sum, item) => sum + item[key], 0);

/** Returns the valid ANC sessions as `{ date, trimester, fields }`, oldest first. */
function listContacts({ pregnancy, sessions }, timeZone) {
  return listValidSessions(sessions, 'ANC').map(({ date: instant, fields }) => {
    const date = toCalendarDate(instant, timeZone);
    return { date, trimester: getTrimester(getGaDays(pregnancy, date)), fields };
  });
}

/** Returns the status of care that is not done. A null `trimester` means at any time. */
function getPendingStatus({ gaDays, end, status }, trimester = null) {
  const isOngoing = !end && status !== 'closed';
  const trimesterOffset = trimester === null ? 0 : trimester - getTrimester(gaDays);
  if (trimesterOffset > 0) return isOngoing ? 'upcoming' : 'not_reached';
  return trimesterOffset === 0 && isOngoing ? 'due' : 'missed';
}

/**
 * Returns `{ recordedCount, creditedCount, requiredCount, trimesters }`. Sessions on one date are
 * one contact, and a contact counts only for its own trimester. `trimesters` is empty if undated.
 */
export function summarizeContacts(episode, context) {
  const contacts = listContacts(episode, context.timeZone);
  const countDates = (items) => new Set(items.map(({ date }) => date)).size;
  const trimesters = REQUIRED_CONTACT_COUNTS.map((requiredCount, index) => {
    const trimester = index + 1;
    const dateCount = countDates(contacts.filter((contact) => contact.trimester === trimester));
    const status = dateCount >= requiredCount ? 'done' : getPendingStatus(context, trimester);
    return { trimester, requiredCount, creditedCount: Math.min(dateCount, requiredCount), status };
  });
  return {
    recordedCount: countDates(contacts),
    creditedCount: sumValues(trimesters, 'creditedCount'),
    requiredCount: sumValues(trimesters, 'requiredCount'),
    trimesters: context.gaDays === null ? [] : trimesters,
  };
}

/**
 * Care that is due in trimesters 1 and 3, or once in an undated pregnancy. A missed first check is
 * due in trimester 2.
 */
function assessTrimesterChecks(matchingContacts, context) {
  const [undated, first, second, third] = [null, 1, 2, 3].map((trimester) => {
    const date = matchingContacts.find((contact) => contact.trimester === trimester)?.date ?? null;
    return { trimester, date, status: date ? 'done' : getPendingStatus(context, trimester) };
  });
  const isLate = first.status === 'missed' && ['due', 'done'].includes(second.status);
  const checks = context.gaDays === null ? [undated] : [isLate ? second : first, third];
  const status = STATUSES_BY_PRIORITY.find((name) => checks.some((check) => check.status === name));
  return { status, checks };
}

/** Reports which tests were done, and never their results. */
function assessScreening(contacts, context) {
  const missingFields = SENSITIVE_FIELDS.filter(
    (field) => !contacts.some(({ fields }) => fields[field]),
  );
  return { status: missingFields.length === 0 ? 'done' : getPendingStatus(context), missingFields };
}

function assessTetanus(contacts, context) {
  const ttStatus =
    contacts
      .map(({ fields }) => fields.ttStatus)
      .filter(Boolean)
      .pop() ?? null;
  return { status: TETANUS_STATUSES[ttStatus] ?? getPendingStatus(context), ttStatus };
}

/** More tablets are due once those given have run out at one a day. */
function assessIron(contacts, context) {
  let tabletCount = 0;
  let suppliedUntil = null;
  contacts.forEach(({ date, fields: { ironTabletCount } }) => {
    if (!ironTabletCount) return;
    tabletCount += ironTabletCount;
    suppliedUntil = addDays(suppliedUntil > date ? suppliedUntil : date, ironTabletCount);
  });
  const supply = { tabletCount, suppliedUntil };
  if (tabletCount >= IRON_TABLET_COUNTS.target) return { status: 'done', ...supply };
  const status = getPendingStatus(context);
  return {
    status: status === 'due' && suppliedUntil > context.today ? 'ongoing' : status,
    ...supply,
  };
}

/** Returns `[{ code, status, ...details }]` for the doctor, Hb, screening, tetanus and iron. */
export function listCareItems(episode, context) {
  const contacts = listContacts(episode, context.timeZone);
  const doctorContacts = contacts.filter(({ fields }) => fields.isSeenByDoctor);
  const hbContacts = contacts.filter(({ fields }) => fields.hbGdl != null);
  return [
    { code: 'doctor', ...assessTrimesterChecks(doctorContacts, context) },
    { code: 'hb', ...assessTrimesterChecks(hbContacts, context) },
    { code: 'screening', ...assessScreening(contacts, context) },
    { code: 'tetanus', ...assessTetanus(contacts, context) },
    { code: 'iron', ...assessIron(contacts, context) },
  ];
}

function getPendingKfStatus({ startsOn, endsOn }, { today, pregnancy: { closedOn } }) {
  if (endsOn < (closedOn ?? today)) return 'missed';
  if (closedOn) return 'not_reached';
  return startsOn <= today ? 'due' : 'upcoming';
}

/** Returns KF1 to KF4 as `{ code, startsOn, endsOn, status, session, visit }`. */
export function listKfItems(episode, context) {
  return getKfWindows(context.end.endedOn).map((kfWindow) => {
    const records = findKfRecords(kfWindow, episode, context.timeZone);
    const status = records.session ? 'done' : getPendingKfStatus(kfWindow, context);
    return { ...kfWindow, ...records, status };
  });
}
