// What the labour screens derive from an INC session.
import { isUnderCare } from '../../domain/agenda';
import { getTotalBloodLossMl, listReadings } from '../../domain/measurements';
import { getLabourStage, getPartograph, isAfterBirth } from '../../domain/partograph';
import { getPregnancyStatus } from '../../domain/pregnancyStatus';

/** Fields that are measured together: a new value of one ends the earlier value of the other. */
const PAIRED_FIELDS = { bpSys: 'bpDia', isFhrNotHeard: 'fhrBpm', fhrBpm: 'isFhrNotHeard' };

export function findObservation(session, observationId) {
  return session.fields.observations?.find(({ id }) => id === observationId) ?? null;
}

/** Returns whether `session` is the labour that she is in now. */
export function isLabourOngoing({ fields }, episode) {
  const isOpen = !fields.deliveredAt && !fields.disposition;
  return isOpen && isUnderCare(episode) && getPregnancyStatus(episode) === 'intrapartum';
}

/** Returns whether `session` takes observations: during labour and after its delivery. */
export function acceptsObservations(session, episode) {
  const isDelivered = Boolean(session.fields.deliveredAt);
  return isLabourOngoing(session, episode) || (isDelivered && isUnderCare(episode));
}

/** Returns the latest value of each field. After the birth, earlier observations do not count. */
export function getLatestValues(session) {
  const { deliveredAt } = session.fields;
  const latestValues = {};
  for (const { measuredAt, values } of listReadings([session])) {
    if (deliveredAt && !isAfterBirth(session, measuredAt)) continue;
    for (const [field, pairedField] of Object.entries(PAIRED_FIELDS)) {
      if (values[field]) delete latestValues[pairedField];
    }
    Object.assign(latestValues, values);
  }
  return { ...latestValues, bloodLossMl: getTotalBloodLossMl(session) };
}

/** Returns the stage to display, or null while no dilation shows that she is in the latent phase. */
export function getKnownStage(session) {
  const { stage } = getLabourStage(session);
  return stage === 'latent' && getLatestValues(session).dilationCm == null ? null : stage;
}

/** Returns `getKnownStage`, or in the active phase the partograph's `delayStatus`. */
export function getProgressStatus(session) {
  const stage = getKnownStage(session);
  return stage === 'active' ? getPartograph(session).delayStatus : stage;
}
