import { countCompletedYears, findLatest, toCalendarDate } from './calendarDates';
import { getGaDays } from './gestation';
import { listReadings, listValidSessions } from './measurements';
import { findOpenLabour, getPregnancyEnd, getPregnancyStatus } from './pregnancyStatus';

/** A referred labour still counts until a later session shows that the pregnancy went on. */
function findOngoingLabour(sessions) {
  const lastSession = findLatest(
    sessions.filter((session) => !session.voided),
    'date',
  );
  const referredLabour = lastSession.fields.disposition === 'referred' ? lastSession : null;
  return findOpenLabour(sessions) ?? referredLabour;
}

/** Derives once what the risk, alert, KSPR and suggestion rules read from an episode. */
export function createRuleContext(episode, clock) {
  const { now, timeZone, today = toCalendarDate(now, timeZone) } = clock;
  const { patient, pregnancy, sessions } = episode;
  const labours = listValidSessions(sessions, 'INC');
  const end = getPregnancyEnd({ pregnancy, sessions: labours }, timeZone);
  const referenceDate = end?.endedOn ?? pregnancy.closedOn ?? today;
  const readings = listReadings(sessions);
  return {
    patient,
    pregnancy,
    manualRisks: episode.manualRisks,
    ctgConclusions: episode.ctgConclusions ?? [],
    now,
    today,
    timeZone,
    end,
    status: getPregnancyStatus({ pregnancy, sessions: labours }),
    gaDays: getGaDays(pregnancy, referenceDate),
    ageYears: countCompletedYears(patient.dob, referenceDate),
    readings,
    pncReadings: readings.filter((reading) => reading.session.type === 'PNC'),
    ongoingLabour: end || labours.length === 0 ? null : findOngoingLabour(sessions),
    deliverySession: labours.find(({ fields }) => fields.deliveredAt) ?? null,
  };
}
