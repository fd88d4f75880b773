import { assessEpisode } from '../domain/assessPregnancy';
import { toTimestamp } from '../domain/calendarDates';

const entryCache = new WeakMap();
const caseloadCache = new WeakMap();

/** An assessment holds for its local date, from the time it was made until `nextAlertAt`. */
function isCurrent(cached, { today, timeZone }, timestamp) {
  return (
    cached.today === today &&
    cached.timeZone === timeZone &&
    cached.validFrom <= timestamp &&
    timestamp < cached.validUntil
  );
}

function getEntry(episode, clock, timestamp) {
  const cached = entryCache.get(episode);
  if (cached && isCurrent(cached, clock, timestamp)) return cached.entry;
  const { today, timeZone } = clock;
  const assessment = assessEpisode(episode, clock);
  const entry = { episode, assessment };
  const validUntil = assessment.nextAlertAt ? toTimestamp(assessment.nextAlertAt) : Infinity;
  entryCache.set(episode, { entry, today, timeZone, validFrom: timestamp, validUntil });
  return entry;
}

/** Returns the cached assessment of `episode` at `clock` (`{ now, today, timeZone }`). */
export function getAssessment(episode, clock) {
  return getEntry(episode, clock, toTimestamp(clock.now)).assessment;
}

/**
 * Returns `[{ episode, assessment }]` in the order of `episodes`. An entry keeps its identity
 * until it is assessed again, and the array keeps its identity until an entry changes.
 */
export function getCaseload(episodes, clock) {
  const cached = caseloadCache.get(episodes);
  if (cached?.clock === clock) return cached.caseload;
  const timestamp = toTimestamp(clock.now);
  const entries = episodes.map((episode) => getEntry(episode, clock, timestamp));
  const isUnchanged = cached?.caseload.every((entry, index) => entry === entries[index]);
  const caseload = isUnchanged ? cached.caseload : entries;
  caseloadCache.set(episodes, { clock, caseload });
  return caseload;
}
