// Values that are abnormal although they raise no risk factor or alert, such as a fever at ANC.
import { compareWithThresholds } from './thresholds';

function createVerdictTest(field, verdict) {
  return (value) => compareWithThresholds(field, value).verdict === verdict;
}

const ABNORMAL_VALUE_TESTS = {
  bpSys: createVerdictTest('bpSys', 'low'),
  temperatureC: createVerdictTest('temperatureC', 'high'),
  bloodLossMl: createVerdictTest('bloodLossMl', 'high'),
  oedema: (value) => value,
  uterineTone: (value) => value === 'soft',
  lochia: (value) => value === 'purulenta',
  involution: (value) => value === 'subinvolution',
};

/**
 * Returns the live `findings` of `values`, then one of the kind 'value' for each abnormal value that
 * they do not cover. Its `code` is the field's name.
 */
export function appendAbnormalValues(findings, values) {
  const coveredFields = findings.flatMap(({ fields }) => fields);
  const valueFindings = Object.entries(ABNORMAL_VALUE_TESTS)
    .filter(([field]) => values[field] != null && !coveredFields.includes(field))
    .filter(([field, isAbnormal]) => isAbnormal(values[field]))
    .map(([field]) => ({ kind: 'value', code: field, severity: 'amber', fields: [field] }));
  return [...findings, ...valueFindings];
}
