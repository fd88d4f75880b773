import { getRiskFactor, RISK_GROUPS } from '../domain/riskCatalogue';
import {
  formatDate,
  formatDateTime,
  formatGestationalAge,
  formatNumber,
  joinParts,
} from './format';
import { getLanguage, t } from './index';

const EMPTY_VALUE = '–';
const CALENDAR_DATE_LENGTH = 'YYYY-MM-DD'.length;
const DATE_FIELD_PATTERN = /^(date|dob|lmp|edd|eddOverride|\w+(At|On|Date))$/;
/** Fields whose value says enough after an alert's name. */
const SELF_DESCRIBING_FIELDS = ['dangerSigns', 'presentation', 'membranes', 'bloodLossMl'];

/** "Berat badan" */
export function getFieldLabel(name) {
  return t(`clinical.fields.${name}`);
}

/** "BB" */
export function getShortFieldLabel(name) {
  return t(`clinical.shortFields.${name}`);
}

/** "kg", or '' for a field without a unit. */
export function getFieldUnit(name) {
  return t(`clinical.units.${name}`, { defaultValue: '' });
}

function formatObject(object) {
  const entries = Object.entries(object).filter(([name, value]) => name !== 'id' && value != null);
  return joinParts(...entries.map(([field, value]) => formatMeasurement({ field, value })));
}

/** Formats a value of the field `name` without its unit: "10,2", "Sungsang", "9 Jan 2027". */
export function formatValueWithoutUnit(name, value) {
  if (value == null) return EMPTY_VALUE;
  if (name === 'gaDays') return formatGestationalAge(value);
  if (name === 'code') return getRiskLabel(value);
  if (typeof value === 'number') return formatNumber(value, name === 'bmi' ? 1 : 2);
  if (Array.isArray(value)) {
    const items = value.map((item) => formatValueWithoutUnit(name, item));
    return items.join(typeof value[0] === 'object' ? '\n' : ', ') || t('clinical.noneFound');
  }
  if (typeof value === 'object') return formatObject(value);
  if (DATE_FIELD_PATTERN.test(name)) {
    return value.length === CALENDAR_DATE_LENGTH ? formatDate(value) : formatDateTime(value);
  }
  // Free text must not reach `t`, which would interpolate any placeholder in it.
  const options = t(`clinical.options.${name}`, { defaultValue: '' });
  if (options) return options[value] ?? value;
  return typeof value === 'boolean' ? t(`clinical.options.boolean.${value}`) : value;
}

/** Formats any value of the field `name` with its unit: "10,2 g/dL". It masks nothing. */
export function formatFieldValue(name, value) {
  const text = formatValueWithoutUnit(name, value);
  const unit = getFieldUnit(name);
  if (value == null || !unit) return text;
  return unit.startsWith('/') ? `${text}${unit}` : `${text} ${unit}`;
}

/** "Hb 10,2 g/dL" */
export function formatMeasurement({ field, value }) {
  if (field === 'hasPreviousCaesarean') return t('clinical.fromHistory');
  return `${getShortFieldLabel(field)} ${formatFieldValue(field, value)}`;
}

/** "G3P2A0" */
export function formatGpa({ gravida, para, abortus }) {
  return `G${gravida}P${para}A${abortus}`;
}

/** The catalogue's label, unmasked: "Hipertensi (TD ≥140/90)". */
export function getRiskLabel(code) {
  return getRiskFactor(code)?.label[getLanguage()] ?? code;
}

/** The short name, unmasked: "Hipertensi". */
export function getRiskName(code) {
  return t(`clinical.factors.${code}`);
}

/** "Gizi dan anemia" */
export function getRiskGroupLabel(groupCode) {
  return RISK_GROUPS.find(({ code }) => code === groupCode).label[getLanguage()];
}

/** "Hipertensi 150/95" or "Usia 38". A sensitive factor is masked. */
export function formatRiskChip({ code, trigger }) {
  if (getRiskFactor(code).isSensitive) return t('clinical.sensitiveFactor');
  if (!trigger) return getRiskName(code);
  const value = formatValueWithoutUnit(trigger.field, trigger.value);
  return t(`clinical.chips.${code}`, { value, defaultValue: getRiskName(code) });
}

/** "TD 150/95 mmHg", or '' for a manual factor. Also takes a suggestion or a cleared period. */
export function formatRiskTrigger({ trigger }) {
  return trigger ? formatMeasurement(trigger) : '';
}

/** "Hipertensi berat: TD 170/110 mmHg" */
function formatAlert({ code, field, value }) {
  const name = t(`clinical.alerts.${code}`);
  if (!field || value === true) return name;
  const detail = SELF_DESCRIBING_FIELDS.includes(field)
    ? formatFieldValue(field, value)
    : formatMeasurement({ field, value });
  return `${name}: ${detail}`;
}

/** Returns one line per alert. A reading that raises several alerts is shown with the first. */
export function formatAlerts(alerts) {
  return alerts.map((alert) => {
    const first = alerts.find(({ field, value }) => field === alert.field && value === alert.value);
    return formatAlert(alert === first ? alert : { code: alert.code });
  });
}

/** Returns a live finding's `{ title, advice }`: "Hipertensi" and "Periksa protein urine.". */
export function describeFinding({ kind, code }) {
  return kind === 'alert'
    ? { title: t(`clinical.alerts.${code}`), advice: t('clinical.findingAdvice.alert') }
    : { title: getRiskName(code), advice: t(`clinical.findingAdvice.${code}`) };
}

/** "Obesitas · IMT 31,2". A sensitive suggestion is masked. */
export function formatSuggestion({ code, isSensitive, trigger }) {
  if (isSensitive) return t('clinical.suggestions.sensitive');
  return joinParts(
    getRiskName(code),
    trigger.field !== 'presentation' && formatMeasurement(trigger),
  );
}

/** The text of a prompt from `getPregnancyPrompt`. */
export function formatPrompt({ code, dayCount }) {
  return t(`clinical.prompts.${code}`, { count: dayCount });
}

/** The unmasked label of an item from `getKspr`. */
export function getKsprItemLabel({ code }) {
  return getRiskFactor(code) ? getRiskLabel(code) : t(`clinical.kspr.items.${code}`);
}

/** Joins the recorded `fields` of `values`, without labels: "Spontan · Rumah sakit". */
export function joinFieldValues(fields, values) {
  const recordedFields = fields.filter((field) => values[field] != null);
  return joinParts(...recordedFields.map((field) => formatFieldValue(field, values[field])));
}
