import { listAlerts } from './alerts';
import { listCareItems, listKfItems, summarizeContacts } from './careSchedule';
import {
  EDD_GA_DAYS,
  getDateAtGaDays,
  getGaDays,
  getGaDaysAt,
  TRIMESTER_START_DAYS,
} from './gestation';
import { LAST_POSTNATAL_DAY } from './postnatal';
import { isMultiplePregnancy } from './referenceBands';
import { createRuleContext } from './ruleContext';
import { listPostnatalTrends, listPregnancyTrends } from './trends';
import { getVisitStatus } from './visits';

/** Every `…Day` is a gestational age. `endDay` is the pregnancy's end, or until then the EDD. */
function computeTimeline({ pregnancy, sessions }, plannedVisits, { end, gaDays, today, timeZone }) {
  if (gaDays === null) return null;
  const endDay = end ? Math.max(0, gaDays) : EDD_GA_DAYS;
  // Past the EDD the third trimester goes on, and the postnatal period moves with it.
  const postnatalStartDay = Math.max(endDay, gaDays);
  const lastDay = postnatalStartDay + LAST_POSTNATAL_DAY;
  const isOnTimeline = (day) => day >= 0 && day <= lastDay;
  const listDays = (records, key) =>
    records.map((record) => getGaDaysAt(pregnancy, record[key], timeZone)).filter(isOnTimeline);
  const trimesters = TRIMESTER_START_DAYS.map((startDay, index) => ({
    trimester: index + 1,
    startDay,
    endDay: Math.min(TRIMESTER_START_DAYS[index + 1] ?? Infinity, postnatalStartDay),
  })).filter(({ startDay }) => startDay < postnatalStartDay);
  const todayDay = getGaDays(pregnancy, today);
  return {
    periods: [...trimesters, { trimester: null, startDay: postnatalStartDay, endDay: lastDay }],
    endDay,
    lastDay,
    todayDay: isOnTimeline(todayDay) && !pregnancy.closedOn ? todayDay : null,
    startDate: getDateAtGaDays(pregnancy, 0),
    endDate: getDateAtGaDays(pregnancy, endDay),
    lastDate: getDateAtGaDays(pregnancy, lastDay),
    sessionDays: listDays(
      sessions.filter(({ voided }) => !voided),
      'date',
    ),
    visitDays: listDays(plannedVisits, 'dueAt'),
  };
}

/**
 * Returns all that the Progress screen and the pregnancy record show of `episode` at `clock`.
 * `timeline` is null while the pregnancy is undated, and `postnatal` until it has ended.
 */
export function computeProgress(episode, clock) {
  const context = createRuleContext(episode, clock);
  const alerts = listAlerts(context, episode.referrals);
  const plannedVisits = episode.visits.filter(
    (visit) => getVisitStatus(visit, clock.now) === 'planned',
  );
  return {
    timeline: computeTimeline(episode, plannedVisits, context),
    nextVisit: plannedVisits[0] ?? null,
    contacts: summarizeContacts(episode, context),
    careItems: listCareItems(episode, context),
    trends: listPregnancyTrends(context, { alerts, isMultiple: isMultiplePregnancy(episode) }),
    postnatal: context.end && {
      end: context.end,
      kfItems: listKfItems(episode, context),
      trends: listPostnatalTrends(context),
    },
  };
}
