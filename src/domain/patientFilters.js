// An entry is `{ episode, assessment }`, as in the caseload.
import { hasRecentBirth } from './recentBirths';
import { EDD_GA_DAYS } from './gestation';

const DUE_SOON_GA_DAYS = EDD_GA_DAYS - 14;

/** Returns a filter that skips archived patients and closed pregnancies. */
function createActiveFilter(isMatch) {
  return ({ episode, assessment }) =>
    !episode.patient.archived && assessment.status !== 'closed' && isMatch(assessment);
}

function createCategoryFilter(expectedCategory) {
  return createActiveFilter(({ category, endedOn }) => !endedOn && category === expectedCategory);
}

/** The reasons for attention, most urgent first. */
const PRIORITY_RULES = {
  alert: ({ alerts }) => alerts.some((alert) => !alert.isActedOn),
  intrapartum: ({ status }) => status === 'intrapartum',
  referred: ({ openReferral }) => openReferral !== null,
  // The finding behind an alert persists after her return or a refused referral.
  recheck: ({ alerts, openReferral }) =>
    openReferral === null && alerts.length > 0 && alerts.every((alert) => alert.isActedOn),
  highRisk: ({ isHighRisk }) => isHighRisk,
  krst: ({ ksprBand }) => ksprBand === 'KRST',
  pastEdd: ({ status, gaDays }) => status === 'pregnant' && gaDays > EDD_GA_DAYS,
  dueSoon: ({ status, gaDays }) =>
    status === 'pregnant' && gaDays >= DUE_SOON_GA_DAYS && gaDays <= EDD_GA_DAYS,
};

export const PRIORITIES = Object.keys(PRIORITY_RULES);

/** Filter name -> predicate of an entry. `all` is every patient under care. */
export const PATIENT_FILTERS = {
  all: createActiveFilter(() => true),
  ...Object.fromEntries(PRIORITIES.map((name) => [name, createActiveFilter(PRIORITY_RULES[name])])),
  preterm: createCategoryFilter('preterm'),
  term: createCategoryFilter('term'),
  serotinus: createCategoryFilter('serotinus'),
  postnatal: createActiveFilter(({ status }) => status === 'postnatal'),
  closed: ({ episode, assessment }) => !episode.patient.archived && assessment.status === 'closed',
  archived: ({ episode }) => episode.patient.archived,
};

/** Returns the PRIORITIES that hold for `assessment`, most urgent first; none once it is closed. */
export function listPriorities(assessment) {
  if (assessment.status === 'closed') return [];
  return PRIORITIES.filter((name) => PRIORITY_RULES[name](assessment));
}

function needsUrgentCare(assessment) {
  const { alerts, status, openReferral } = assessment;
  const hasAlertOrReferral = alerts.length > 0 || openReferral !== null;
  return hasAlertOrReferral || status === 'intrapartum' || hasRecentBirth(assessment);
}

/**
 * The scope of `ownerId` holds her patients, and a colleague's patient who needs urgent care after
 * a session that `ownerId` recorded or last changed. A null `ownerId` holds every patient.
 */
export function isEntryInScope({ episode, assessment }, ownerId) {
  if (!ownerId || episode.patient.ownerId === ownerId) return true;
  if (!needsUrgentCare(assessment)) return false;
  const lastSession = episode.sessions.findLast(({ voided }) => !voided);
  return lastSession?.createdBy === ownerId || lastSession?.updatedBy === ownerId;
}
