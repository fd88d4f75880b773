import { assessEpisode } from '../domain/assessPregnancy';
import { toTimestamp } from '../domain/calendarDates';
import { joinChunks, reuseEqualArray, splitIntoChunks } from '../domain/memoizeChunks';

const entryCache = new WeakMap();
const chunkCache = new WeakMap();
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

function getChunkEntries(episodes, clock) {
  const cached = chunkCache.get(episodes);
  if (cached?.clock === clock) return cached.entries;
  const timestamp = toTimestamp(clock.now);
  const entries = reuseEqualArray(
    cached?.entries,
    episodes.map((episode) => getEntry(episode, clock, timestamp)),
  );
  chunkCache.set(episodes, { clock, entries });
  return entries;
}

/**
 * Returns `[{ episode, assessment }]` in the order of `episodes`. An entry keeps its identity
 * until it is assessed again, and the array keeps its identity until an entry changes.
 */
export function getCaseload(episodes, clock) {
  const cached = caseloadCache.get(episodes);
  if (cached?.clock === clock) return cached.caseload;
  const chunks = reuseEqualArray(
    cached?.chunks,
    splitIntoChunks(episodes).map((chunk) => getChunkEntries(chunk, clock)),
  );
  const caseload = chunks === cached?.chunks ? cached.caseload : joinChunks(chunks);
  caseloadCache.set(episodes, { clock, chunks, caseload });
  return caseload;
}
