// Applies the catalogue's automatic rules to single values, for the charts.
import { AUTO_FACTORS } from './riskCatalogue';
import { OPERATORS } from './riskFacts';

const THRESHOLDS = AUTO_FACTORS.flatMap(({ rule, severity }) =>
  rule.map((condition) => ({ ...condition, severity })),
);

/** Returns the limits that the catalogue sets for `fact`, in ascending order. */
export function listThresholdValues(fact) {
  return THRESHOLDS.filter((threshold) => threshold.fact === fact)
    .map(({ value }) => value)
    .sort((first, second) => first - second);
}

/** Returns `{ verdict, severity }`: 'low' or 'high' with the factor's severity, else 'normal'. */
export function compareWithThresholds(fact, value) {
  const match = THRESHOLDS.find(
    (threshold) => threshold.fact === fact && OPERATORS[threshold.operator](value, threshold.value),
  );
  if (!match) return { verdict: 'normal', severity: null };
  return { verdict: match.operator === '<' ? 'low' : 'high', severity: match.severity };
}
