import { joinBloodPressure } from './measurements';

/** Replaces both pressures with the field 'bp' and removes an observation's id. */
function toDisplayFields(values) {
  const { id, bpSys, bpDia, ...otherValues } = values ?? {};
  return { bp: joinBloodPressure({ bpSys, bpDia }), ...otherValues };
}

function listDifferences(previousValues, newValues) {
  const previousFields = toDisplayFields(previousValues);
  const newFields = toDisplayFields(newValues);
  return Object.keys({ ...previousFields, ...newFields })
    .map((field) => ({
      field,
      previous: previousFields[field] ?? null,
      value: newFields[field] ?? null,
    }))
    .filter(({ previous, value }) => JSON.stringify(previous) !== JSON.stringify(value));
}

function listNewbornGroups(previousNewborns, newborns) {
  const length = Math.max(previousNewborns.length, newborns.length);
  return Array.from({ length }, (_, index) => ({
    newbornNumber: index + 1,
    changes: listDifferences(previousNewborns[index], newborns[index]),
  }));
}

function isObservationChange({ field }) {
  return field.startsWith('fields.observations.');
}

function collectValues(changes, side) {
  return Object.fromEntries(changes.map((change) => [change.field.split('.').pop(), change[side]]));
}

/**
 * Splits an amendment's `changes` into single values. Returns groups `{ changes }` of
 * `{ field, previous, value }`: one for the session, one with `observedAt` for each observation,
 * and one with `newbornNumber` for each newborn.
 */
export function groupAmendmentChanges(changes) {
  const sessionChanges = changes.filter((change) => !isObservationChange(change));
  const { newborns: previousNewborns, ...previousValues } = collectValues(
    sessionChanges,
    'previous',
  );
  const { newborns, ...values } = collectValues(sessionChanges, 'value');
  return [
    { changes: listDifferences(previousValues, values) },
    ...changes.filter(isObservationChange).map(({ previous, value }) => ({
      observedAt: (value ?? previous).observedAt,
      changes: listDifferences(previous, value).filter(
        ({ field }) => field !== 'observedAt' || (previous && value),
      ),
    })),
    ...listNewbornGroups(previousNewborns ?? [], newborns ?? []),
  ].filter((group) => group.changes.length > 0);
}
