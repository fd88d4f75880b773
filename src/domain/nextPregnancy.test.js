import {
  buildClock,
  buildEpisode,
  buildInstant,
  buildManualRisk,
  buildSession,
} from '../../testing/recordBuilders';
import { assessPregnancy } from './assessPregnancy';
import { prefillNextPregnancy } from './nextPregnancy';

function prefillAfter(outcome, records) {
  const pregnancy = {
    lmp: '2025-04-10',
    outcome: { type: 'live_birth', date: '2026-01-15', ...outcome },
  };
  return prefillNextPregnancy(buildEpisode({ pregnancy, ...records }), buildClock());
}

test.each([
  [
    {},
    { gravida: 3, para: 2, abortus: 0, lastBirthDate: '2026-01-15', hasPreviousCaesarean: false },
  ],
  [{ type: 'miscarriage' }, { gravida: 3, para: 1, abortus: 1, lastBirthDate: null }],
  [{ deliveryMode: 'caesarean' }, { hasPreviousCaesarean: true }],
])('G2P1A0 with the outcome %j prefills %j', (outcome, expected) => {
  expect(prefillAfter(outcome).pregnancy).toMatchObject(expected);
});

test.each([
  [{ type: 'stillbirth' }, ['previous_pregnancy_loss']],
  [{ deliveryMode: 'vacuum' }, ['previous_assisted_delivery']],
  [{ bloodLossMl: 500 }, ['previous_postpartum_haemorrhage']],
  [{ date: '2025-12-24' }, ['previous_preterm_or_low_birth_weight']],
  [{ newborns: [{ status: 'live', weightG: 2499 }] }, ['previous_preterm_or_low_birth_weight']],
  [{ date: '2025-12-25', bloodLossMl: 499, newborns: [{ status: 'live', weightG: 2500 }] }, []],
])('the outcome %j adds the history %j', (outcome, expected) => {
  expect(prefillAfter(outcome).manualRiskCodes).toEqual(expected);
});

test('chronic factors carry over and those of one pregnancy do not', () => {
  const manualRisks = ['heart_disease', 'malaria', 'preeclampsia'].map((code) =>
    buildManualRisk({ code }),
  );

  expect(prefillAfter({}, { manualRisks }).manualRiskCodes).toEqual([
    'heart_disease',
    'previous_preeclampsia',
  ]);
});

test('a second pregnancy has the interval risk and not the earlier anaemia', () => {
  const sessions = [
    buildSession({ date: buildInstant('09:00', '2025-12-01'), fields: { hbGdl: 9 } }),
  ];
  const pregnancy = { ...prefillAfter({}, { sessions }).pregnancy, lmp: '2026-11-01' };

  const { risks } = assessPregnancy({ ...buildEpisode({ pregnancy }), ...buildClock() });

  expect(risks.map(({ code }) => code)).toEqual(['short_birth_interval']);
});
