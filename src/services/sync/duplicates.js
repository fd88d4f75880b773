import { countDays } from '../../domain/calendarDates';
import { getEdd } from '../../domain/gestation';
import { getAction, replaceOperation } from '../records/operations';
import { listChanges } from './resolutions';

/** One menstrual cycle. The due dates of two pregnancies of one woman cannot be closer. */
const SAME_PREGNANCY_DAYS = 28;

/** Returns whether `item` is a create that the server refused because the record exists already. */
export const isDuplicate = ({ operation, failure }) =>
  Boolean(failure?.existingId) && getAction(operation) === 'create';

function isSameOpenPregnancy(first, second) {
  if ([first, second].some((pregnancy) => pregnancy.closedOn || !getEdd(pregnancy))) return false;
  return Math.abs(countDays(getEdd(first), getEdd(second))) <= SAME_PREGNANCY_DAYS;
}

/** Returns the merges that follow from "the same woman", so that she is not asked twice. */
function listPregnancyMerges({ operation, failure }, replica) {
  const existingPregnancies = replica.index
    .getPatientEpisodes(failure.existingId)
    .flatMap(({ pregnancy }) => replica.getServerRecord(pregnancy.id) ?? []);
  return replica
    .getItems()
    .filter((item) => item.patientId === operation.recordId)
    .filter((item) => item.operation.type === 'pregnancy.create')
    .flatMap((item) =>
      existingPregnancies
        .filter((pregnancy) => isSameOpenPregnancy(pregnancy, item.operation.payload))
        .map((pregnancy) => ({ item, targetId: pregnancy.id })),
    );
}

/** The update fills the target's empty fields, and its differing fields come back as conflicts. */
const buildMergeItems = ({ item, targetId }) => [
  { ...replaceOperation(item, 'merge', { targetId }), index: item.index - 0.5 },
  replaceOperation(item, 'update', { changes: listChanges(item.operation) }),
];

/** Returns the queue entry that replaces a duplicate create with a merge and an update. */
export function planMerge(item, replica) {
  if (!isDuplicate(item)) throw new Error(`operation ${item.operation.id} is not a duplicate`);
  const merges = [
    { item, targetId: item.failure.existingId },
    ...listPregnancyMerges(item, replica),
  ];
  return {
    items: merges.flatMap(buildMergeItems),
    removedIds: merges.map((merge) => merge.item.operation.id),
  };
}
