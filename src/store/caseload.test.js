import {
  buildClock,
  buildEpisode,
  buildInstant,
  buildLabour,
  buildSession,
} from '../../testing/recordBuilders';
import { getAssessment, getCaseload } from './caseload';

test('a clock tick within the day keeps the caseload identity', () => {
  const episodes = [buildEpisode(), buildEpisode({ sessions: [buildLabour()] })];
  const caseload = getCaseload(episodes, buildClock());

  expect(getCaseload(episodes, buildClock(buildInstant('10:01')))).toBe(caseload);
});

test('only a changed episode is assessed again', () => {
  const unchangedEpisode = buildEpisode();
  const changedEpisode = buildEpisode({ sessions: [buildSession({ fields: { bpSys: 150 } })] });
  const [unchangedEntry] = getCaseload([unchangedEpisode, buildEpisode()], buildClock());

  const caseload = getCaseload([unchangedEpisode, changedEpisode], buildClock());

  expect(caseload[0]).toBe(unchangedEntry);
  expect(caseload[1].assessment.isHighRisk).toBe(true);
});

test('the gestational age advances at local midnight', () => {
  const episode = buildEpisode();
  const instants = [buildInstant('23:59'), buildInstant('00:00', '2027-01-10')];

  expect(instants.map((instant) => getAssessment(episode, buildClock(instant)).gaDays)).toEqual([
    222, 223,
  ]);
});

test('a stage-limit alert follows the clock in both directions', () => {
  const episode = buildEpisode({ pregnancy: { lmp: '2026-04-04' }, sessions: [buildLabour()] });
  const countAlerts = (time) =>
    getAssessment(episode, buildClock(buildInstant(time))).alerts.length;

  expect(['10:59', '11:00', '10:59'].map(countAlerts)).toEqual([0, 1, 0]);
});

test('a caseload of several chunks keeps its order after a save', () => {
  const clock = buildClock();
  const episodes = Array.from({ length: 250 }, () => buildEpisode({ sessions: [buildSession()] }));
  const savedEpisodes = episodes.with(150, buildEpisode());
  getCaseload(episodes, clock);

  expect(getCaseload(savedEpisodes, clock).map(({ episode }) => episode)).toEqual(savedEpisodes);
});
