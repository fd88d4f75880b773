import { isUnderCare } from '../agenda';
import { toCalendarDate } from '../calendarDates';
import { getPregnancyStatus } from '../pregnancyStatus';
import { collectErrors } from './ruleErrors';

/**
 * Returns the field errors of a planned `visit`. The server would cancel one that follows the end
 * of care. A missed visit may keep the `dueAt` of its `stored` record.
 */
export function findVisitErrors(visit, { episode, stored, today, timeZone }) {
  const isMoved = visit.dueAt !== stored?.dueAt;
  const hasEnded = getPregnancyStatus(episode) === 'postnatal';
  return collectErrors([
    ['dueAt', 'visit_in_past', isMoved && toCalendarDate(visit.dueAt, timeZone) < today],
    ['kind', 'anc_visit_after_delivery', hasEnded && visit.kind === 'ANC'],
    ['pregnancyId', 'care_ended', !isUnderCare(episode)],
  ]);
}
