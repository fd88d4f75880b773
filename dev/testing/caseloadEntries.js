import { assessEpisode } from '../../src/domain/assessPregnancy';
import { addDays } from '../../src/domain/calendarDates';
import { buildClock, buildEpisode } from './recordBuilders';

const clock = buildClock();

/** Returns `{ episode, assessment }` at `gaDays` on the default clock; null `gaDays` is undated. */
export function buildEntry({ gaDays = 200, pregnancy, ...overrides } = {}) {
  const lmp = gaDays === null ? null : addDays(clock.today, -gaDays);
  const episode = buildEpisode({ ...overrides, pregnancy: { lmp, ...pregnancy } });
  return { episode, assessment: assessEpisode(episode, clock) };
}
