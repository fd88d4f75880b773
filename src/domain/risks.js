import { toInstant } from './calendarDates';
import { getDateAtGaDays, SEROTINUS_GA_DAYS } from './gestation';
import { toDisplayValue } from './measurements';
import { AUTO_FACTORS, getRiskFactor, RISK_FACTORS } from './riskCatalogue';
import { matchConditions } from './riskFacts';

const FACTOR_INDEXES = new Map(RISK_FACTORS.map(({ code }, index) => [code, index]));

function createRisk({ code, auto, severity, isSensitive }, { trigger, detectedAt, createdBy }) {
  const source = auto ? 'auto' : 'manual';
  const triggerValue = trigger && String(trigger.value);
  return { code, source, severity, isSensitive, trigger, triggerValue, detectedAt, createdBy };
}

function getDetectionTime({ field, measuredAt }, { pregnancy, timeZone }) {
  if (measuredAt) return measuredAt;
  const date =
    field === 'gaDays' ? getDateAtGaDays(pregnancy, SEROTINUS_GA_DAYS) : pregnancy.registeredOn;
  return toInstant(date, '00:00', timeZone);
}

/** Returns the risk of the auto `factor` if its rule holds, else null. */
export function detectAutoRisk(factor, context) {
  const matches = matchConditions(context, factor.rule);
  if (matches.length === 0) return null;
  return createRisk(factor, {
    trigger: toDisplayValue(matches[0]),
    detectedAt: getDetectionTime(matches[0], context),
    createdBy: null,
  });
}

/** Returns the active auto and manual factors in catalogue order, red ones first. */
export function listActiveRisks(context) {
  const risks = AUTO_FACTORS.map((factor) => detectAutoRisk(factor, context)).filter(Boolean);
  context.manualRisks.forEach(({ code, active, isDismissed, detectedAt, createdBy }) => {
    const factor = getRiskFactor(code);
    if (!active || isDismissed || !factor || factor.auto) return;
    if (context.end && factor.endsWithPregnancy) return;
    // Two offline phones can each set the same factor.
    if (risks.some((risk) => risk.code === code)) return;
    risks.push(createRisk(factor, { trigger: null, detectedAt, createdBy }));
  });
  return risks.sort(
    (first, second) => FACTOR_INDEXES.get(first.code) - FACTOR_INDEXES.get(second.code),
  );
}

/** Returns whether one of `risks` is in a red group. */
export function hasRedRisk(risks) {
  return risks.some(({ severity }) => severity === 'red');
}
