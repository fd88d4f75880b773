import {
  buildEpisode,
  buildInstant,
  buildLabour,
  buildObservation,
  buildSession,
} from '../../testing/recordBuilders';
import { listObservationFindings, listSessionFindings } from './liveFindings';

const timeZone = 'Asia/Jakarta';

function listDraftFindings(fields, earlierFields = {}) {
  const episode = buildEpisode({ sessions: [buildSession({ fields: earlierFields })] });
  return listSessionFindings(buildSession({ fields }), { episode, timeZone });
}

test('a finding names only the abnormal fields', () => {
  expect(listDraftFindings({ bpSys: 150, bpDia: 85, hbGdl: 10, muacCm: 26 })).toEqual([
    { kind: 'risk', code: 'hypertension', severity: 'red', fields: ['bpSys'] },
    { kind: 'risk', code: 'anaemia', severity: 'amber', fields: ['hbGdl'] },
  ]);
});

test('an alert replaces the risk on the same field', () => {
  expect(listDraftFindings({ hbGdl: 5 })).toEqual([
    { kind: 'alert', code: 'severe_anaemia', severity: 'red', fields: ['hbGdl'] },
  ]);
});

test('severe systolic with raised diastolic pressure is one finding on both fields', () => {
  expect(listDraftFindings({ bpSys: 170, bpDia: 95 })).toMatchObject([
    { code: 'severe_hypertension', fields: ['bpSys', 'bpDia'] },
  ]);
});

test('an earlier abnormal value is not a finding of the draft', () => {
  expect(listDraftFindings({ weightKg: 60 }, { hbGdl: 5 })).toEqual([]);
});

test('an entered value combines with an earlier one', () => {
  expect(listDraftFindings({ proteinuria: '+1' }, { bpSys: 150 })).toMatchObject([
    { code: 'hypertension_with_proteinuria', fields: ['proteinuria'] },
  ]);
});

test('a saved session keeps its fetal finding after the pregnancy has ended', () => {
  const session = buildSession({ fields: { fhrBpm: 170 } });
  const episode = buildEpisode({
    pregnancy: { outcome: { type: 'live_birth', date: '2027-01-10' } },
    sessions: [session],
  });

  expect(listSessionFindings(session, { episode, timeZone })).toMatchObject([
    { code: 'abnormal_fetal_heart_rate' },
  ]);
});

test('a draft observation on the action line is an alert', () => {
  const session = buildLabour({ '04:00': { dilationCm: 4 } });
  const context = { session, episode: buildEpisode({ sessions: [session] }), timeZone };

  expect(listObservationFindings(buildObservation({ dilationCm: 5 }), context)).toMatchObject([
    { code: 'action_line', fields: ['dilationCm'] },
  ]);
});

test('the blood loss of a delivery is a finding although a later observation has its own', () => {
  const session = buildLabour(
    { '09:00': { bloodLossMl: 650 } },
    { deliveredAt: buildInstant('08:00'), bloodLossMl: 600 },
  );

  expect(listSessionFindings(session, { episode: buildEpisode(), timeZone })).toMatchObject([
    { code: 'haemorrhage' },
  ]);
});
