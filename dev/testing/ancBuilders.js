import { getDateAtGaDays } from '../../src/domain/gestation';
import { buildInstant, buildPregnancy, buildSession } from './recordBuilders';

/** Returns ANC sessions of the default pregnancy from `{ [gaDays]: fields }`, oldest first. */
export function buildAncSessions(fieldsByGaDays) {
  return Object.entries(fieldsByGaDays).map(([gaDays, fields]) => {
    const date = getDateAtGaDays(buildPregnancy(), Number(gaDays));
    return buildSession({ date: buildInstant('09:00', date), fields });
  });
}
