import { NumberField } from '../../../components/form/NumberField';
import { t } from '../../../i18n';
import { formatValueWithoutUnit, getFieldUnit } from '../../../i18n/clinicalText';
import { useReading, useReadingField } from './ReadingProvider';

/** "Sebelumnya 128", or null without a `measurement`. */
export function formatPrevious(measurement) {
  if (!measurement) return null;
  const value = formatValueWithoutUnit(measurement.field, measurement.value);
  return t('sessions.hints.previous', { value });
}

/** A number of the reading. Unless `hint` is given, it shows `reference` and the previous value. */
export function MeasurementField({ field, reference, hint, ...fieldProps }) {
  const { setFocusedField } = useReading();
  const { name, label, schema, tone, previous } = useReadingField(field);
  return (
    <NumberField
      name={name}
      label={label}
      unit={getFieldUnit(field)}
      isInteger={schema.isInt}
      tone={tone}
      hint={hint ?? [reference, formatPrevious(previous)].filter(Boolean).join('\n')}
      onFocusChange={(isFocused) => setFocusedField(isFocused ? field : null)}
      {...fieldProps}
    />
  );
}
