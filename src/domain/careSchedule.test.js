import {
  buildAncSessions,
  buildClock,
  buildEpisode,
  buildInstant,
  buildSession,
} from '../../testing/recordBuilders';
import { computeProgress } from './progress';

const getProgress = (records) => computeProgress(buildEpisode(records), buildClock());

function getContacts(gaDaysList, pregnancy) {
  const sessions = gaDaysList.flatMap((gaDays) => buildAncSessions({ [gaDays]: { bpSys: 120 } }));
  return getProgress({ sessions, pregnancy }).contacts;
}

/** The clock is at day 222. */
function getCareItem(code, fieldsByGaDays, pregnancy) {
  const sessions = buildAncSessions(fieldsByGaDays);
  return getProgress({ sessions, pregnancy }).careItems.find((item) => item.code === code);
}

const listStatuses = (items) => items.map(({ status }) => status);

test('1, 2 and 3 contacts by trimester make K6', () => {
  expect(getContacts([90, 91, 174, 175, 200, 220]).creditedCount).toBe(6);
});

test('six contacts in the third trimester count as three', () => {
  const contacts = getContacts([180, 187, 194, 201, 208, 215]);

  expect(contacts.creditedCount).toBe(3);
  expect(listStatuses(contacts.trimesters)).toEqual(['missed', 'missed', 'done']);
});

test('two sessions on one date are one contact', () => {
  expect(getContacts([200, 200]).creditedCount).toBe(1);
});

test('the contacts of an undated pregnancy have no trimester', () => {
  expect(getContacts([100, 200], { lmp: null })).toMatchObject({
    recordedCount: 2,
    trimesters: [],
  });
});

test('after a miscarriage, the later trimesters are not missed', () => {
  const { trimesters } = getContacts([50], {
    outcome: { type: 'miscarriage', date: '2026-08-01' },
  });

  expect(listStatuses(trimesters)).toEqual(['done', 'not_reached', 'not_reached']);
});

test.each([
  ['doctor', { 60: { isSeenByDoctor: true } }, 'due'],
  ['doctor', { 200: { isSeenByDoctor: true } }, 'missed'],
  ['doctor', { 60: { isSeenByDoctor: true }, 200: { isSeenByDoctor: true } }, 'done'],
  ['hb', { 60: { hbGdl: 12 }, 150: { hbGdl: 12 } }, 'due'],
  ['hb', { 60: { hbGdl: 12 }, 200: { hbGdl: 12 } }, 'done'],
  ['hb', { 120: { hbGdl: 12 }, 200: { hbGdl: 12 } }, 'done'],
  ['tetanus', {}, 'due'],
  ['tetanus', { 60: { ttStatus: 'T1' } }, 'due'],
  ['tetanus', { 60: { ttStatus: 'T1' }, 100: { ttStatus: 'T2' } }, 'ongoing'],
  ['tetanus', { 60: { ttStatus: 'T5' } }, 'done'],
  ['iron', {}, 'due'],
  ['iron', { 192: { ironTabletCount: 30 } }, 'due'],
  ['iron', { 193: { ironTabletCount: 30 } }, 'ongoing'],
  ['iron', { 110: { ironTabletCount: 90 }, 120: { ironTabletCount: 30 } }, 'ongoing'],
  ['iron', { 20: { ironTabletCount: 90 }, 110: { ironTabletCount: 90 } }, 'done'],
])('%s with the sessions %j is %s', (code, fieldsByGaDays, status) => {
  expect(getCareItem(code, fieldsByGaDays).status).toBe(status);
});

test('a woman in trimester 2 who never had an Hb test is due one', () => {
  expect(getCareItem('hb', {}, { lmp: '2026-09-01' }).status).toBe('due');
});

test('screening names the missing tests and holds no result', () => {
  expect(getCareItem('screening', { 60: { hivResult: 'reactive' } })).toEqual({
    code: 'screening',
    status: 'due',
    missingFields: ['syphilisResult', 'hbsagResult'],
  });
});

test('on postnatal day 10, each KF window has its dates and status', () => {
  const { postnatal } = getProgress({
    pregnancy: { outcome: { type: 'live_birth', date: '2026-12-30' } },
    sessions: [buildSession({ type: 'PNC', date: buildInstant('09:00', '2026-12-31') })],
  });

  expect(postnatal.kfItems).toMatchObject([
    { startsOn: '2026-12-30', endsOn: '2027-01-01', status: 'done' },
    { startsOn: '2027-01-02', endsOn: '2027-01-06', status: 'missed' },
    { startsOn: '2027-01-07', endsOn: '2027-01-27', status: 'due' },
    { startsOn: '2027-01-28', endsOn: '2027-02-10', status: 'upcoming' },
  ]);
});

test('no KF is due after the closure', () => {
  const pregnancy = { outcome: { type: 'live_birth', date: '2026-12-30' }, closedOn: '2027-01-03' };

  expect(listStatuses(getProgress({ pregnancy }).postnatal.kfItems)).toEqual([
    'missed',
    'not_reached',
    'not_reached',
    'not_reached',
  ]);
});
