import { isEqual } from './recordContent';
import { sortByKeys } from './sortByKeys';

const BLOOD_PRESSURE_FIELDS = ['fields.bpSys', 'fields.bpDia'];

/** Returns the fields that change and conflict together with `field`, itself included. */
export function getFieldGroup(field) {
  return BLOOD_PRESSURE_FIELDS.includes(field) ? BLOOD_PRESSURE_FIELDS : [field];
}

/** Returns the values of `content` by the field paths of the sync protocol. */
export function flattenContent({ fields = {}, ...values }) {
  const { observations, ...measurements } = fields;
  for (const [name, value] of Object.entries(measurements)) values[`fields.${name}`] = value;
  for (const value of observations ?? []) values[`fields.observations.${value.id}`] = value;
  return values;
}

/** Removes the changes whose whole field group keeps its value. */
export function omitUnchangedFields(changes) {
  const changedFields = changes
    .filter(({ previous, value }) => !isEqual(previous, value))
    .flatMap(({ field }) => getFieldGroup(field));
  return changes.filter(({ field }) => changedFields.includes(field));
}

/** Returns the `{ field, previous, value }` changes that turn `oldContent` into `newContent`. */
export function diffContent(oldContent, newContent) {
  const oldValues = flattenContent(oldContent);
  const newValues = flattenContent(newContent);
  const fields = new Set(Object.keys({ ...oldValues, ...newValues }).flatMap(getFieldGroup));
  return omitUnchangedFields(
    Array.from(fields, (field) => ({
      field,
      previous: oldValues[field] ?? null,
      value: newValues[field] ?? null,
    })),
  );
}

/** Combines consecutive changes into one per field, from its first `previous` to its last `value`. */
export function combineChanges(changes) {
  const changesByField = new Map();
  for (const change of changes) {
    const { previous } = changesByField.get(change.field) ?? change;
    changesByField.set(change.field, { ...change, previous });
  }
  return omitUnchangedFields(Array.from(changesByField.values()));
}

export const sortObservations = (observations) => sortByKeys(observations, ['observedAt', 'id']);

function setValue(object, key, value) {
  const result = { ...object, [key]: value };
  if (value === null) delete result[key];
  return result;
}

function setObservation(observations = [], id, observation) {
  const result = observations.filter((other) => other.id !== id).concat(observation ?? []);
  return result.length > 0 ? sortObservations(result) : null;
}

function applyChange(record, { field, value }) {
  const [key, name, observationId] = field.split('.');
  if (!name) return setValue(record, key, value);
  const fieldValue = observationId
    ? setObservation(record.fields.observations, observationId, value)
    : value;
  return { ...record, fields: setValue(record.fields, name, fieldValue) };
}

export const applyChanges = (record, changes) => changes.reduce(applyChange, record);
