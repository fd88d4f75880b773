import catalogue from '../../server/src/purnama/risks/risk-catalogue.json';

/** The groups as `{ code, severity, label }`, red ones first. */
export const RISK_GROUPS = catalogue.groups;

/** The 48 catalogue factors in group order, each with `severity` and `isSensitive`. */
export const RISK_FACTORS = RISK_GROUPS.flatMap(({ code, severity }) =>
  catalogue.factors
    .filter((factor) => factor.group === code)
    .map((factor) => ({ ...factor, severity, isSensitive: factor.sensitive === true })),
);

export const AUTO_FACTORS = RISK_FACTORS.filter((factor) => factor.auto);

const FACTORS_BY_CODE = new Map(RISK_FACTORS.map((factor) => [factor.code, factor]));

/** Session fields whose value is masked until tapped. */
export const SENSITIVE_FIELDS = ['hivResult', 'syphilisResult', 'hbsagResult'];

/** Returns the factor of `code`, or undefined if this version's catalogue lacks it. */
export function getRiskFactor(code) {
  return FACTORS_BY_CODE.get(code);
}
