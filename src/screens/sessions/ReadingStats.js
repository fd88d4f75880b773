import { StatGrid } from '../../components/StatGrid';
import { joinBloodPressure } from '../../domain/measurements';
import { t } from '../../i18n';
import { formatValueWithoutUnit } from '../../i18n/clinicalText';

const STAT_SUFFIXES = { dilationCm: ' cm', contractionCount: '×' };

/** Returns the value to show for `field`, where 'bp' stands for both pressures. */
export function getDisplayValue(values, field) {
  return (field === 'bp' ? joinBloodPressure(values) : values[field]) ?? null;
}

/** Returns the stored fields behind the displayed `field`. */
export function listSourceFields(field) {
  return field === 'bp' ? ['bpSys', 'bpDia'] : [field];
}

/** Returns the severity of the first of `findings` that involves `field`, or undefined. */
export function findFieldTone(findings, field) {
  const names = listSourceFields(field);
  return findings.find(({ fields }) => fields.some((name) => names.includes(name)))?.severity;
}

function formatStat(field, value) {
  const text = formatValueWithoutUnit(field, value);
  return value === null ? text : text + (STAT_SUFFIXES[field] ?? '');
}

/** The `fields` of `values` side by side, in the tone of their `findings`. */
export function ReadingStats({ fields, values, findings }) {
  const stats = fields.map((field) => ({
    label: t(`sessions.stats.${field}`),
    value: formatStat(field, getDisplayValue(values, field)),
    tone: findFieldTone(findings, field),
  }));
  return <StatGrid stats={stats} />;
}
