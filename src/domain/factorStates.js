import { toTimestamp } from './calendarDates';
import { toDisplayValue } from './measurements';
import { RISK_FACTORS } from './riskCatalogue';
import { readFact } from './riskFacts';
import { detectAutoRisk, listActiveRisks } from './risks';
import { createRuleContext } from './ruleContext';

/** Returns the rule context before any reading and after each one, ignoring the pregnancy's end. */
function listSnapshots(context) {
  return Array.from({ length: context.readings.length + 1 }, (_, readingCount) => {
    const readings = context.readings.slice(0, readingCount);
    const pncReadings = context.pncReadings.filter((reading) => readings.includes(reading));
    const now = readings[readingCount - 1]?.measuredAt;
    return { ...context, readings, pncReadings, now, end: null };
  });
}

function listAutoPeriods(factor, snapshots) {
  const periods = [];
  let openPeriod = null;
  snapshots.forEach((snapshot) => {
    const risk = detectAutoRisk(factor, snapshot);
    if (risk && !openPeriod) {
      openPeriod = { trigger: risk.trigger, detectedAt: risk.detectedAt, clearedAt: null };
      periods.push(openPeriod);
    } else if (!risk && openPeriod) {
      openPeriod.clearedAt = snapshot.now;
      openPeriod = null;
    }
  });
  return periods;
}

function toManualPeriod({ active, detectedAt, createdBy, updatedAt, updatedBy }) {
  return active
    ? { detectedAt, createdBy, clearedAt: null }
    : { detectedAt, createdBy, clearedAt: updatedAt, clearedBy: updatedBy };
}

/** A period that is still open although the factor is inactive ended with the pregnancy. */
function listClearedPeriods(periods, { risk, end }) {
  const endedAt = risk ? null : end?.endedAt;
  return periods
    .map((period) => ({ ...period, clearedAt: period.clearedAt ?? endedAt }))
    .filter(({ clearedAt }) => clearedAt)
    .sort((first, second) => toTimestamp(second.clearedAt) - toTimestamp(first.clearedAt));
}

function findLatestValue(factor, context) {
  // A fetal value stays visible after the birth, although no rule reads it any more.
  const fact =
    readFact(context, factor.rule[0].fact) ??
    readFact({ ...context, end: null }, factor.rule[0].fact);
  return fact && { ...toDisplayValue(fact), measuredAt: fact.measuredAt };
}

function getStateName({ factor, risk, latest, clearedPeriods }) {
  if (risk) return 'active';
  if (clearedPeriods.length > 0) return 'cleared';
  if (!factor.auto) return 'not_set';
  return latest ? 'not_detected' : 'not_assessed';
}

/**
 * Returns all 48 factors as `{ factor, state, risk, latest, clearedPeriods, activeRecords }`.
 * - `state`: 'active', 'cleared', 'not_detected', 'not_assessed' or, if manual, 'not_set'.
 * - `risk`: as in `assessPregnancy` while active, else null.
 * - `latest`: `{ field, value, measuredAt }` of an assessed auto factor, else null.
 * - `clearedPeriods`: `{ detectedAt, clearedAt }`, latest first, with `trigger` if auto, and with
 *   `createdBy` and `clearedBy` if manual.
 * - `activeRecords`: the manual risk records to deactivate in order to clear the factor.
 */
export function listFactorStates(episode, clock) {
  const context = createRuleContext(episode, clock);
  const risks = listActiveRisks(context);
  const snapshots = listSnapshots(context);
  return RISK_FACTORS.map((factor) => {
    const risk = risks.find(({ code }) => code === factor.code) ?? null;
    const records = episode.manualRisks.filter(
      ({ code, isDismissed }) => code === factor.code && !isDismissed,
    );
    const periods = factor.auto ? listAutoPeriods(factor, snapshots) : records.map(toManualPeriod);
    const details = {
      factor,
      risk,
      latest: factor.auto ? findLatestValue(factor, context) : null,
      clearedPeriods: listClearedPeriods(periods, { risk, end: context.end }),
      activeRecords: records.filter(({ active }) => active),
    };
    return { ...details, state: getStateName(details) };
  });
}
