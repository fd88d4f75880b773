const METADATA_KEYS = new Set([
  'recordType',
  'id',
  'revision',
  'createdBy',
  'createdAt',
  'updatedBy',
  'updatedAt',
  'ownerId',
  'amendments',
  'isPending',
  'needsAttention',
  'syncErrors',
]);

/** The server's defaults, so that a pending record equals the record that the server will store. */
const DEFAULTS_BY_RECORD_TYPE = {
  patient: { archived: false },
  pregnancy: { hasPreviousCaesarean: false },
  session: { voided: false },
  manualRisk: { isDismissed: false },
  visit: { status: 'planned', reminder: true },
  referral: { isRefused: false },
};

const isObject = (value) => typeof value === 'object' && value !== null;

/** Compares JSON values. Null and absent are equal. */
export function isEqual(a, b) {
  if (a === b) return true;
  if (!isObject(a) || !isObject(b)) return (a ?? null) === (b ?? null);
  for (const key in a) if (!isEqual(a[key], b[key])) return false;
  for (const key in b) if (!(key in a) && b[key] != null) return false;
  return true;
}

const omitEmptyValue = (key, value) => (value === null || value === '' ? undefined : value);

/** Returns a copy of the content fields of `values`, without empty values and with the defaults. */
export function extractContent(recordType, values) {
  const entries = Object.entries(values).filter(([key]) =>
    key === 'patientId' ? recordType === 'pregnancy' : !METADATA_KEYS.has(key),
  );
  const content = JSON.parse(JSON.stringify(Object.fromEntries(entries), omitEmptyValue));
  return { ...DEFAULTS_BY_RECORD_TYPE[recordType], ...content };
}
