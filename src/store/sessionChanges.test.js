import { createTestPlatform } from '../../testing/createTestPlatform';
import {
  buildEpisode,
  buildInstant,
  buildLabour,
  buildObservation,
  buildSession,
  buildVisit,
} from '../../testing/recordBuilders';
import { t } from '../i18n';
import { setPlatform } from '../services/platform';
import {
  buildClosure,
  buildOutcomeUpdate,
  buildSessionCreation,
  buildSessionUpdate,
  findReasonErrors,
} from './sessionChanges';

const todaysVisit = buildVisit();
const laterVisit = buildVisit({ dueAt: buildInstant('09:00', '2027-01-20') });
const pncVisit = buildVisit({ kind: 'PNC' });
const episode = buildEpisode({ visits: [todaysVisit, laterVisit, pncVisit] });
const { pregnancy } = episode;
const anc = buildSession({ fields: { hbGdl: 11 } });
const labour = buildLabour({ '08:00': { fhrBpm: 140 } });
const outcome = { type: 'live_birth', date: '2027-01-09' };

function buildCancellations(...visits) {
  return visits.map((record) => ({ record, content: { status: 'cancelled' } }));
}

beforeAll(() => setPlatform(createTestPlatform()));

describe('visits', () => {
  const completion = { status: 'done', sessionId: anc.id };

  test("a new session completes that day's planned visit", () => {
    const [, ...visitChanges] = buildSessionCreation(episode, { id: anc.id, content: anc });

    expect(visitChanges).toEqual([{ record: todaysVisit, content: completion }]);
  });

  test('a new session completes visitId, whatever its date', () => {
    const creation = { id: anc.id, content: anc, visitId: laterVisit.id };

    const [, ...visitChanges] = buildSessionCreation(episode, creation);

    expect(visitChanges).toEqual([{ record: laterVisit, content: completion }]);
  });

  test('a delivery cancels the planned ANC visits', () => {
    const content = { fields: { deliveredAt: buildInstant('09:30') } };

    const [, ...visitChanges] = buildSessionUpdate(episode, { session: labour, content });

    expect(visitChanges).toEqual(buildCancellations(todaysVisit, laterVisit));
  });

  test('an outcome cancels the planned ANC visits', () => {
    const [, ...visitChanges] = buildOutcomeUpdate(episode, { pregnancy, outcome });

    expect(visitChanges).toEqual(buildCancellations(todaysVisit, laterVisit));
  });

  test('a closure cancels every planned visit', () => {
    const closure = { closedOn: '2027-01-09', closureReason: 'maternal_death' };

    const [, ...visitChanges] = buildClosure(episode, { pregnancy, closure });

    expect(visitChanges).toEqual(buildCancellations(todaysVisit, laterVisit, pncVisit));
  });

  test.each([
    ['while she is pregnant', {}, 'planned'],
    ['after the birth', { outcome }, 'cancelled'],
    ['after the closure', { closedOn: '2027-01-09' }, 'cancelled'],
  ])('voiding an ANC session %s unlinks its visit', (condition, overrides, status) => {
    const visit = buildVisit(completion);
    const visitedEpisode = buildEpisode({ pregnancy: overrides, visits: [visit] });

    const [, visitChange] = buildSessionUpdate(visitedEpisode, {
      session: anc,
      content: { voided: true },
    });

    expect(visitChange).toEqual({ record: visit, content: { status, sessionId: null } });
  });
});

describe('amendment reason', () => {
  const [observation] = labour.fields.observations;
  const rejectedAnc = { ...anc, syncErrors: [{ field: 'fields.hbGdl', code: 'out_of_range' }] };

  test.each([
    [
      'resending an update that the server rejected without a reason',
      { ...anc, syncErrors: [{ field: 'reason', code: 'reason_required' }] },
      anc.fields,
    ],
    ['changing an ANC value', anc, { hbGdl: 12 }],
    ['adding an ANC value', anc, { hbGdl: 11, muacCm: 25 }],
    ['correcting an observation', labour, { observations: [{ ...observation, fhrBpm: 104 }] }],
    ['removing an observation', labour, { observations: [] }],
  ])('%s requires one', (action, session, fields) => {
    expect(findReasonErrors({ session, content: { fields } })).toEqual([
      { field: 'reason', code: 'reason_required' },
    ]);
  });

  test.each([
    ['saving an unchanged session', anc, { hbGdl: 11, muacCm: null }],
    ['correcting a rejected session', rejectedAnc, { hbGdl: 12 }],
    ['appending an observation', labour, { observations: [observation, buildObservation()] }],
    ['recording the birth', labour, { ...labour.fields, deliveredAt: buildInstant('09:30') }],
  ])('%s requires none', (action, session, fields) => {
    expect(findReasonErrors({ session, content: { fields } })).toEqual([]);
  });

  test('the correction of a rejected session is sent with the default reason', () => {
    const update = { session: rejectedAnc, content: { fields: { hbGdl: 12 } } };

    const [{ reason }] = buildSessionUpdate(episode, update);

    expect(reason).toBe(t('sessions.reason.rejected'));
  });
});
