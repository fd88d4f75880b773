import { getRecord } from '../../store/recordsStore';
import { getFieldLabel, formatRiskChip, formatFieldValue } from '../../i18n/clinicalText';
import { t } from '../../i18n';
import {
  formatPhoneNumber,
  formatTime,
  formatShortDate,
  joinParts,
  formatError,
} from '../../i18n/format';

/** Returns the schema's name for a sync field path: "hbGdl" for "fields.hbGdl". */
export function getFieldName(fieldPath) {
  return fieldPath.split('.').findLast((segment) => /^[a-z]\w*$/.test(segment));
}

/** Returns what tells `record` apart from the patient's other records of its type. */
function formatRecordDetail({ code, date, dueAt, referredAt }) {
  if (code) return formatRiskChip({ code });
  const instant = date ?? dueAt ?? referredAt;
  return instant && formatShortDate(instant);
}

/** "Pemeriksaan ANC · 9 Jan" */
export function formatRecordName({ recordType, record }) {
  const name = t(`sync.recordTypes.${recordType}`, { type: record?.type ?? '' }).trim();
  return joinParts(name, record && formatRecordDetail(record));
}

/** "Observasi (3), Waktu lahir" */
export function formatChangedFields(fieldPaths) {
  const labels = fieldPaths.map((fieldPath) => getFieldLabel(getFieldName(fieldPath)));
  return Array.from(new Set(labels), (label) => {
    const count = labels.filter((other) => other === label).length;
    return count > 1 ? `${label} (${count})` : label;
  }).join(', ');
}

/** Formats one side of a conflict in the field `name`. */
export function formatConflictValue(name, value) {
  if (value === null) return t('sync.conflict.emptyValue');
  if (name === 'phone') return formatPhoneNumber(value);
  if (name !== 'sessionId') return formatFieldValue(name, value);
  const record = getRecord(value);
  const time = record && formatTime(record.date);
  return joinParts(formatRecordName({ recordType: 'session', record }), time);
}

/** A sync failure without a `status` or a network code comes from the phone's storage. */
export function formatSyncError(error) {
  if (error.code === 'server_error') return t('sync.serverError');
  return formatError(error, error.status ? 'sync.serverError' : 'errors.save_failed');
}

/** "Hb: Nilai ini di luar rentang yang diizinkan." */
export function formatFieldError(error) {
  const label = t(`clinical.fields.${getFieldName(error.field)}`, { defaultValue: '' });
  const message = formatError(error, 'errors.invalid');
  return label ? `${label}: ${message}` : message;
}
