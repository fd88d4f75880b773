import {
  buildClock,
  buildEpisode,
  buildInstant,
  buildLabour,
  buildManualRisk,
  buildSession,
} from '../../testing/recordBuilders';
import { assessEpisode } from '../domain/assessPregnancy';
import { setLanguage } from './index';
import { formatRecentDrugs, formatReferralReason } from './referralText';

function getReason(fields, factorCodes = [], pregnancy = {}) {
  setLanguage('en');
  const manualRisks = factorCodes.map((code) => buildManualRisk({ code }));
  const episode = buildEpisode({ pregnancy, sessions: [buildSession({ fields })], manualRisks });
  return formatReferralReason(assessEpisode(episode, buildClock()));
}

test('the reason lists the alerts, then the red factors that they do not cover', () => {
  expect(getReason({ bpSys: 170, bpDia: 110 }, ['diabetes'])).toBe(
    'Severe hypertension: BP 170/110 mmHg\nDiabetes',
  );
});

test('the reason omits a sensitive factor', () => {
  expect(getReason({ bpSys: 150, bpDia: 95 }, ['hiv'])).toBe('Hypertension: BP 150/95 mmHg');
});

test('the reason omits an amber factor', () => {
  expect(getReason({ hbGdl: 10 })).toBe('');
});

test('the reason states the days past the EDD', () => {
  expect(getReason({}, [], { eddOverride: '2027-01-01' })).toBe('8 days past the EDD');
});

test.each([
  ['08:59', /^Oxytocin 10 IU \(\d\d.00\)$/],
  ['09:00', /^$/],
])('at %s the treatment for a drug of 09:00 yesterday matches %s', (time, expected) => {
  const sessions = [buildLabour({ '09:00': { drugsGiven: 'Oxytocin 10 IU' } })];

  expect(formatRecentDrugs({ sessions }, buildInstant(time, '2027-01-10'))).toMatch(expected);
});
