import { OptionField } from '../../../components/form/OptionField';
import { formatValueWithoutUnit } from '../../../i18n/clinicalText';
import { joinParts } from '../../../i18n/format';
import { formatPrevious } from './MeasurementField';
import { useReadingField } from './ReadingProvider';

/** An enum or yes/no field of the reading. `optionValues` defaults to all values of its schema. */
export function ChoiceField({ field, optionValues, reference, ...fieldProps }) {
  const { name, label, schema, tone, previous } = useReadingField(field);
  const options = (optionValues ?? schema.options ?? [false, true]).map((value) => ({
    value,
    label: formatValueWithoutUnit(field, value),
    tone,
  }));
  return (
    <OptionField
      name={name}
      label={label}
      options={options}
      hint={joinParts(reference, formatPrevious(previous))}
      {...fieldProps}
    />
  );
}
