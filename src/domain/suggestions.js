import { isEarlier } from './calendarDates';
import { matchActionLine, matchPresentation } from './labourFindings';
import { findLatestMeasurement, getBaselineWeightKg, getBmi, toDisplayValue } from './measurements';
import { getRiskFactor } from './riskCatalogue';
import { createFact, readFact } from './riskFacts';
import { createRuleContext } from './ruleContext';

function requireMinimum(fact, minimum) {
  return fact && fact.value >= minimum ? fact : null;
}

function findReactiveResult({ readings }, field) {
  const measurement = findLatestMeasurement(readings, field);
  return measurement?.value === 'reactive' ? measurement : null;
}

function readBaselineBmi(context) {
  return createFact('bmi', getBmi(getBaselineWeightKg(context), context.patient.heightCm));
}

/** Manual factor code -> function that returns the measurement that suggests it, if any. */
const SUGGESTION_RULES = {
  breech_presentation: (context) => matchPresentation(context, ['breech'])[0],
  transverse_lie: (context) => matchPresentation(context, ['transverse'])[0],
  multiple_pregnancy: (context) => readFact(context, 'secondFetusFhrBpm'),
  prolonged_labour: (context) => matchActionLine(context)[0],
  hiv: (context) => findReactiveResult(context, 'hivResult'),
  syphilis_or_other_sti: (context) => findReactiveResult(context, 'syphilisResult'),
  hepatitis_b: (context) => findReactiveResult(context, 'hbsagResult'),
  previous_pregnancy_loss: ({ pregnancy }) =>
    requireMinimum(createFact('abortus', pregnancy.abortus), 1),
  obesity: (context) => requireMinimum(readBaselineBmi(context), 30),
  long_birth_interval: (context) => requireMinimum(readFact(context, 'birthIntervalMonths'), 120),
};

/** A dismissal or a clearing answers the findings up to its time; a later finding suggests anew. */
function isAnsweredBy(record, { measuredAt }) {
  return record.active || !measuredAt || !isEarlier(record.updatedAt, measuredAt);
}

/**
 * Returns the manual factors that a finding offers and that she has neither accepted nor
 * dismissed, as `[{ code, severity, isSensitive, trigger, measuredAt }]`.
 */
export function listSuggestions(episode, clock) {
  const context = createRuleContext(episode, clock);
  if (context.status === 'closed') return [];
  return Object.entries(SUGGESTION_RULES).flatMap(([code, findMeasurement]) => {
    const { severity, isSensitive, endsWithPregnancy } = getRiskFactor(code);
    const measurement = findMeasurement(context);
    if (!measurement || (context.end && endsWithPregnancy)) return [];
    const isAnswered = episode.manualRisks.some(
      (record) => record.code === code && isAnsweredBy(record, measurement),
    );
    if (isAnswered) return [];
    const { measuredAt } = measurement;
    return [{ code, severity, isSensitive, trigger: toDisplayValue(measurement), measuredAt }];
  });
}
