import {
  buildClock,
  buildEpisode,
  buildManualRisk,
  buildSession,
} from '../../testing/recordBuilders';
import { getKspr } from './kspr';

function scoreEpisode({ codes = [], fields = {}, ...overrides }) {
  const manualRisks = codes.map((code) => buildManualRisk({ code }));
  return getKspr(
    buildEpisode({ manualRisks, sessions: [buildSession({ fields })], ...overrides }),
    buildClock(),
  );
}

test.each([
  [{ patient: { dob: '2010-01-10' }, pregnancy: { gravida: 1 } }, 6],
  [{ patient: { dob: '2010-01-09' }, pregnancy: { gravida: 1 } }, 2],
  [{ patient: { dob: '1992-01-09' }, pregnancy: { gravida: 1 } }, 10],
  [{ patient: { dob: '1992-01-10' }, pregnancy: { gravida: 1 } }, 2],
  [{ patient: { heightCm: 145 } }, 6],
  [{ patient: { heightCm: 145.1 } }, 2],
  [{ codes: ['hiv', 'syphilis_or_other_sti'] }, 6],
  [{ fields: { bpSys: 140, oedema: true } }, 6],
  [{ fields: { bpSys: 139, oedema: true } }, 2],
  [{ fields: { bpSys: 140, oedema: true }, codes: ['preeclampsia'] }, 6],
])('%j scores %i', (overrides, expected) => {
  expect(scoreEpisode(overrides).score).toBe(expected);
});

test.each([
  [[], 'KRR'],
  [['malaria'], 'KRT'],
  [['transverse_lie'], 'KRT'],
  [['transverse_lie', 'malaria'], 'KRST'],
])('the factors %j give the band %s', (codes, expected) => {
  expect(scoreEpisode({ codes })).toMatchObject({ band: expected, advice: expected });
});

test('a red factor replaces the low-risk advice', () => {
  expect(scoreEpisode({ fields: { bpSys: 150 } })).toMatchObject({
    band: 'KRR',
    advice: 'red_factor',
  });
});
