import { getFieldLabel, getFieldUnit } from '../../../i18n/clinicalText';

export function getFieldProps(name) {
  return { name, label: getFieldLabel(name), unit: getFieldUnit(name) };
}
