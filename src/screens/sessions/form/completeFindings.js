import { appendAbnormalValues } from '../../../domain/abnormalValues';
import { findValueErrors } from '../../../domain/validation/sessionRules';
import { findFieldSchema } from '../../../hooks/formValidation';
import { getFieldGroup } from '../../../services/records/fieldChanges';

const LARGEST_TYPED_FRACTION = 0.9;

function filterValues(values, isKept) {
  return Object.fromEntries(
    Object.entries(values).filter(([field, value]) => isKept(field, value)),
  );
}

function selectValidValues(values, schema, findErrors) {
  const valuesInRange = filterValues(
    values,
    (field, value) => schema.shape[field]?.safeParse(value).success,
  );
  const invalidPaths = findErrors(valuesInRange).flatMap(({ field }) =>
    getFieldGroup(`fields.${field}`),
  );
  return filterValues(valuesInRange, (field) => !invalidPaths.includes(`fields.${field}`));
}

/**
 * Returns `listFindings` of the `values` that are valid and completely typed. A whole number in
 * `focusedField` counts only if no decimal can change its finding: MUAC 23 is low, 23.5 is not.
 */
export function listCompleteFindings(
  values,
  { schema, focusedField, listFindings, findErrors = findValueErrors },
) {
  const validValues = selectValidValues(values, schema, findErrors);
  const listAllFindings = (reading) => appendAbnormalValues(listFindings(reading), reading);
  const findings = listAllFindings(validValues);
  const focusedValue = validValues[focusedField];
  if (!Number.isInteger(focusedValue) || findFieldSchema(schema, [focusedField]).isInt) {
    return findings;
  }
  const extendedValues = { ...validValues, [focusedField]: focusedValue + LARGEST_TYPED_FRACTION };
  const stableCodes = listAllFindings(extendedValues).map(({ code }) => code);
  return findings.filter(({ code }) => stableCodes.includes(code));
}
