import { findLatest } from './calendarDates';
import { findLatestConclusion } from './consultations';
import { getGaDaysAt, TERM_GA_DAYS } from './gestation';
import {
  findStageLimit,
  matchActionLine,
  matchLabourValue,
  matchPresentation,
} from './labourFindings';
import { findLatestAuscultation, findLatestMeasurement } from './measurements';
import { getRiskFactor } from './riskCatalogue';
import { createFact, matchConditions } from './riskFacts';

export const SHOCK_SYSTOLIC_MMHG = 90;
export const SEVERE_ANAEMIA_HB_GDL = 7;
const MID_PREGNANCY_GA_DAYS = 140;
const FETAL_DANGER_SIGNS = ['leaking_fluid', 'reduced_fetal_movement', 'cord_prolapse'];

/** Returns a matcher that holds when one `[fact, operator, value]` does. */
function createMatcher(...rows) {
  const conditions = rows.map(([fact, operator, value]) => ({ fact, operator, value }));
  return (context) => matchConditions(context, conditions);
}

function createFactorMatcher(code) {
  const { rule } = getRiskFactor(code);
  return (context) => matchConditions(context, rule);
}

/** Returns a matcher that holds when both matchers do. */
function combineMatchers(matchFirst, matchSecond) {
  return (context) => {
    const firstMatches = matchFirst(context);
    if (firstMatches.length === 0) return [];
    const secondMatches = matchSecond(context);
    return secondMatches.length === 0 ? [] : [...firstMatches, ...secondMatches];
  };
}

/** Ignores a finding made under 20 weeks. With an unknown gestational age it still counts. */
function excludeEarlyPregnancy(match) {
  return (context) => {
    const matches = match(context);
    if (matches.length === 0) return matches;
    const { measuredAt } = findLatest(matches, 'measuredAt');
    const gaDays = getGaDaysAt(context.pregnancy, measuredAt, context.timeZone);
    return gaDays !== null && gaDays < MID_PREGNANCY_GA_DAYS ? [] : matches;
  };
}

function createStageLimitMatcher(stage) {
  return (context) => {
    const limit = findStageLimit(context);
    const isReached = limit?.stage === stage && limit.isReached;
    return isReached ? [createFact(null, limit.limitMinutes, limit.limitAt)] : [];
  };
}

function matchHaemorrhage(context) {
  if (context.pncReadings.length > 0) return [];
  return matchConditions(context, getRiskFactor('postpartum_haemorrhage').rule);
}

function matchSeverePreeclampsia({ manualRisks }) {
  const record = manualRisks.find(
    ({ code, active }) => active && code === 'severe_preeclampsia_or_eclampsia',
  );
  return record ? [createFact(null, record.code, record.detectedAt)] : [];
}

function matchDangerSigns({ readings, end, pncReadings }) {
  const measurement = findLatestMeasurement(readings, 'dangerSigns');
  if (!measurement) return [];
  const signs = measurement.value.filter((sign) => {
    if (sign === 'retained_placenta') return pncReadings.length === 0;
    return !(end && FETAL_DANGER_SIGNS.includes(sign));
  });
  return signs.length > 0 ? [{ ...measurement, value: signs }] : [];
}

function matchFhrNotHeard({ readings, end }) {
  if (end) return [];
  const measurement = findLatestAuscultation(readings);
  return measurement?.field === 'isFhrNotHeard' ? [measurement] : [];
}

function matchPathologicalCtg({ ctgConclusions, end }) {
  if (end) return [];
  const latest = findLatestConclusion({ ctgConclusions });
  const isPathological = latest?.conclusion === 'pathological';
  return isPathological ? [createFact(null, latest.conclusion, latest.answeredAt)] : [];
}

function matchPretermLabour({ ongoingLabour, pregnancy, timeZone }) {
  const gaDays = ongoingLabour && getGaDaysAt(pregnancy, ongoingLabour.date, timeZone);
  const isPreterm = gaDays !== null && gaDays < TERM_GA_DAYS;
  return isPreterm ? [createFact('gaDays', gaDays, ongoingLabour.date)] : [];
}

function matchMalpresentation(context) {
  const { ongoingLabour } = context;
  if (!ongoingLabour) return [];
  const matches = matchPresentation(context, ['breech', 'transverse']);
  // The admission is part of the finding, so that a referral before labour does not cover it.
  const admission = createFact('date', ongoingLabour.date, ongoingLabour.date);
  return matches.length > 0 ? [...matches, admission] : [];
}

/**
 * The "Rujuk segera" rules. `match` takes a rule context and returns the measurements that raise
 * the alert: the first gives its value and the latest its time.
 */
export const ALERT_RULES = [
  {
    code: 'shock',
    match: combineMatchers(
      createMatcher(['bpSys', '<', SHOCK_SYSTOLIC_MMHG]),
      createMatcher(['pulseBpm', '>=', 110]),
    ),
  },
  { code: 'haemorrhage', match: matchHaemorrhage },
  { code: 'severe_preeclampsia', match: matchSeverePreeclampsia },
  { code: 'severe_hypertension', match: createMatcher(['bpSys', '>=', 160], ['bpDia', '>=', 110]) },
  {
    code: 'hypertension_with_proteinuria',
    match: excludeEarlyPregnancy(
      combineMatchers(
        createFactorMatcher('hypertension'),
        createMatcher(['proteinuriaGrade', '>=', 1]),
      ),
    ),
  },
  { code: 'danger_signs', match: matchDangerSigns },
  { code: 'severe_anaemia', match: createMatcher(['hbGdl', '<', SEVERE_ANAEMIA_HB_GDL]) },
  {
    code: 'critical_fhr',
    match: createMatcher(
      ['fhrBpm', '<', 100],
      ['fhrBpm', '>', 180],
      ['secondFetusFhrBpm', '<', 100],
      ['secondFetusFhrBpm', '>', 180],
    ),
  },
  { code: 'fhr_not_heard', match: excludeEarlyPregnancy(matchFhrNotHeard) },
  { code: 'pathological_ctg', match: matchPathologicalCtg },
  { code: 'labour_before_term', match: matchPretermLabour },
  { code: 'malpresentation', match: matchMalpresentation },
  {
    code: 'labour_fever',
    match: (context) => matchLabourValue(context, 'temperatureC', (value) => value >= 38),
  },
  {
    code: 'abnormal_liquor',
    match: (context) =>
      matchLabourValue(context, 'membranes', (value) => value === 'meconium' || value === 'blood'),
  },
  { code: 'action_line', match: matchActionLine },
  { code: 'prolonged_latent_phase', match: createStageLimitMatcher('latent') },
  { code: 'prolonged_second_stage', match: createStageLimitMatcher('second') },
  { code: 'prolonged_third_stage', match: createStageLimitMatcher('third') },
];
