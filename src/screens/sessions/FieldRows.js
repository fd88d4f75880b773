import { DividedList } from '../../components/Layout';
import { DetailRow } from '../../components/ListRow';
import { formatFieldValue, getFieldLabel } from '../../i18n/clinicalText';
import { MaskedRow } from './MaskedRow';
import { findFieldTone, getDisplayValue } from './ReadingStats';

export function listRecordedFields(fields, values) {
  return fields.filter((field) => getDisplayValue(values, field) !== null);
}

/** A read-only row for each of `fields` that `values` has, in the tone of its `findings`. */
export function FieldRows({ fields, values, findings = [] }) {
  return (
    <DividedList>
      {listRecordedFields(fields, values).map((field) => (
        <MaskedRow key={field} field={field}>
          <DetailRow
            label={getFieldLabel(field)}
            value={formatFieldValue(field, getDisplayValue(values, field))}
            tone={findFieldTone(findings, field)}
          />
        </MaskedRow>
      ))}
    </DividedList>
  );
}
