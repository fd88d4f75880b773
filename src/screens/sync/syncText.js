import { t } from '../../i18n';
import { formatError } from '../../i18n/format';

/** Returns the schema's name for a sync field path: "hbGdl" for "fields.hbGdl". */
export function getFieldName(fieldPath) {
  return fieldPath.split('.').findLast((segment) => /^[a-z]\w*$/.test(segment));
}

/** "Pemeriksaan ANC" */
export function formatRecordName({ recordType, record }) {
  return t(`sync.recordTypes.${recordType}`, { type: record?.type ?? '' }).trim();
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
