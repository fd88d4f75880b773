import { createContext, useContext, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { FormContext } from '../../../components/form/Field';
import { findPreviousMeasurement } from '../../../domain/measurements';
import { findFieldSchema } from '../../../hooks/formValidation';
import { getFieldLabel } from '../../../i18n/clinicalText';
import { listCompleteFindings } from './completeFindings';

const ReadingContext = createContext(null);

/**
 * Provides the clinical fields of the form value at the path `name`, which `schema` describes.
 * `listFindings(values)` returns their live findings and `findErrors(values)` their rule errors.
 * `history` is `{ sessions, before, excludedId }`, the source of previous values.
 */
export function ReadingProvider({
  name,
  schema,
  history,
  listFindings = () => [],
  findErrors,
  children,
}) {
  const { control } = useContext(FormContext);
  const values = useWatch({ control, name }) ?? {};
  const [focusedField, setFocusedField] = useState(null);
  const findings = listCompleteFindings(values, { schema, focusedField, listFindings, findErrors });
  const reading = { name, schema, history, values, findings, setFocusedField };
  return <ReadingContext value={reading}>{children}</ReadingContext>;
}

export function useReading() {
  return useContext(ReadingContext);
}

/** Describes `field` of the reading. `previous` is its previous measurement, or null. */
export function useReadingField(field) {
  const { name, schema, history, values, findings } = useReading();
  return {
    name: `${name}.${field}`,
    label: getFieldLabel(field),
    schema: findFieldSchema(schema, [field]),
    value: values[field],
    tone: findings.find(({ fields }) => fields.includes(field))?.severity,
    previous: history ? findPreviousMeasurement(history.sessions, field, history) : null,
  };
}
