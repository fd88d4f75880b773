import { StatGrid } from '../../components/StatGrid';
import { joinBloodPressure } from '../../domain/measurements';
import { t } from '../../i18n';
import { formatValueWithoutUnit } from '../../i18n/clinicalText';

/** Returns the value to show for `field`, where 'bp' stands for both pressures. */
export function getDisplayValue(values, field) {
  return (field === 'bp' ? joinBloodPressure(values) : values[field]) ?? null;
}

/** Returns the severity of the first of `findings` that involves `field`, or undefined. */
export function findFieldTone(findings, field) {
  const names = field === 'bp' ? ['bp', 'bpSys', 'bpDia'] : [field];
  return findings.find(({ fields }) => fields.some((name) => names.includes(name)))?.severity;
}

/** The `fields` of `values` side by side, in the tone of their `findings`. */
export function ReadingStats({ fields, values, findings }) {
  const stats = fields.map((field) => ({
    label: t(`sessions.stats.${field}`),
    value: formatValueWithoutUnit(field, getDisplayValue(values, field)),
    tone: findFieldTone(findings, field),
  }));
  return <StatGrid stats={stats} />;
}
