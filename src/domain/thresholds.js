// Applies the limits of the alerts and the automatic factors to single values, for the charts.
import { SEVERE_ANAEMIA_HB_GDL, SHOCK_SYSTOLIC_MMHG } from './alertRules';
import { AUTO_FACTORS } from './riskCatalogue';
import { OPERATORS } from './riskFacts';

const FACTOR_THRESHOLDS = AUTO_FACTORS.flatMap(({ rule, severity }) =>
  rule.map(({ fact, operator, value }) => {
    const field = fact === 'pncTemperatureC' ? 'temperatureC' : fact;
    return { field, operator, limit: value, severity };
  }),
);

/** The first match decides. Without the first two, Hb 5 would be amber and BP 70/40 normal. */
const THRESHOLDS = [
  { field: 'hbGdl', operator: '<', limit: SEVERE_ANAEMIA_HB_GDL, severity: 'red' },
  { field: 'bpSys', operator: '<', limit: SHOCK_SYSTOLIC_MMHG, severity: 'amber' },
  ...FACTOR_THRESHOLDS,
];

/** Returns the limits that the risk catalogue sets for `field`, in ascending order. */
export function listThresholdValues(field) {
  return FACTOR_THRESHOLDS.filter((threshold) => threshold.field === field)
    .map(({ limit }) => limit)
    .sort((first, second) => first - second);
}

/** Returns `{ verdict, severity }`: 'low' or 'high' with a severity, else 'normal' with null. */
export function compareWithThresholds(field, value) {
  const match = THRESHOLDS.find(
    (threshold) =>
      threshold.field === field && OPERATORS[threshold.operator](value, threshold.limit),
  );
  if (!match) return { verdict: 'normal', severity: null };
  return { verdict: match.operator === '<' ? 'low' : 'high', severity: match.severity };
}
