import {
  buildAncSessions,
  buildClock,
  buildEpisode,
  buildInstant,
  buildLabour,
  buildManualRisk,
  buildReferral,
  buildSession,
} from '../../../testing/recordBuilders';
import { setLanguage } from '../../i18n';
import { markup } from './markup';
import { buildPregnancyRecord } from './pregnancyRecord';
import { buildReferralLetter } from './referralLetter';

const OPTIONS = {
  account: {
    user: { name: 'Ayu Lestari', strNumber: 'AB1234567' },
    facility: { name: 'Puskesmas Melati' },
  },
  clock: buildClock(),
  includesSensitive: false,
};

function buildLetter(records, options) {
  const episode = buildEpisode({ referrals: [buildReferral()], ...records });
  return buildReferralLetter(episode, episode.referrals[0], { ...OPTIONS, ...options });
}

function buildRecord(records, options) {
  return buildPregnancyRecord(buildEpisode(records), { ...OPTIONS, ...options });
}

beforeEach(() => setLanguage('en'));

test('markup escapes a value in text and in an attribute', () => {
  const text = `<i a="1" b='2'>&`;
  const escaped = '&lt;i a=&quot;1&quot; b=&#39;2&#39;&gt;&amp;';

  expect(markup`<p title="${text}">${text}</p>`.source).toBe(
    `<p title="${escaped}">${escaped}</p>`,
  );
});

test('markup keeps nested markup and 0, and drops false and null', () => {
  expect(markup`<p>${[markup`<b>${'&'}</b>`, 0, false, null]}</p>`.source).toBe(
    '<p><b>&amp;</b>0</p>',
  );
});

describe.each([
  ['letter', buildLetter],
  ['record', buildRecord],
])('the %s', (_, buildDocument) => {
  const sensitiveRecords = {
    manualRisks: [buildManualRisk({ code: 'domestic_violence' })],
    sessions: [buildSession({ fields: { hivResult: 'reactive' } })],
  };

  test('escapes every text that a user typed', () => {
    const text = '<script>';
    const labour = buildLabour({ '04:00': { drugsGiven: text } });
    const { html } = buildDocument(
      {
        patient: { name: text, address: text, husbandName: text },
        sessions: [buildSession({ notes: text, fields: { complaints: text } }), labour],
        referrals: [buildReferral({ destination: text, reason: text, treatment: text })],
      },
      { account: { user: { name: text }, facility: { name: text, district: text } } },
    );

    expect(html).toContain('&lt;script&gt;');
    expect(html).not.toContain(text);
  });

  test('omits sensitive factors and screening results by default', () => {
    expect(buildDocument(sensitiveRecords).html).not.toMatch(/violence|HIV|reactive/i);
  });

  test('holds sensitive factors and screening results when she includes them', () => {
    expect(buildDocument(sensitiveRecords, { includesSensitive: true }).html).toMatch(
      /Domestic violence.*HIV: Reactive/s,
    );
  });

  test('omits a voided session', () => {
    const sessions = [buildSession({ voided: true, fields: { bpSys: 177, bpDia: 111 } })];

    expect(buildDocument({ sessions }).html).not.toContain('177/111');
  });

  test('loads no resource', () => {
    expect(buildDocument({ sessions: buildAncSessions({ 200: { bpSys: 120 } }) }).html).not.toMatch(
      /https?:|url\(|src=|href=|@import/,
    );
  });

  test('states that the gestational age of an undated pregnancy is unknown', () => {
    expect(buildDocument({ pregnancy: { lmp: null } }).html).toContain('GA unknown');
  });
});

test.each([
  '3201015005990001',
  'G2P1A0',
  '31w5d',
  'Hipertensi berat',
  '170/110 mmHg',
  'Anaemia: Hb 10 g/dL',
  'MgSO4',
  'RSUD Cibinong',
  'Ayu Lestari',
  'STR AB1234567',
])('the letter holds %s', (expected) => {
  const { html } = buildLetter({
    sessions: [buildSession({ fields: { bpSys: 170, bpDia: 110, hbGdl: 10 } })],
    referrals: [buildReferral({ treatment: 'MgSO4' })],
  });

  expect(html).toContain(expected);
});

test('the letter gives no earlier FHR once it is not heard', () => {
  const { html } = buildLetter({
    sessions: buildAncSessions({ 200: { fhrBpm: 144 }, 222: { isFhrNotHeard: true } }),
  });

  expect(html).toContain('FHR not heard');
  expect(html).not.toContain('144 bpm');
});

test.each([
  ['an open referral has the latest findings', {}, '120 mmHg'],
  [
    'a finished referral has the findings of its date',
    { returnedAt: buildInstant('08:00') },
    '170 mmHg',
  ],
])('the letter of %s', (_, content, expected) => {
  const { html } = buildLetter({
    sessions: buildAncSessions({ 214: { bpSys: 170 }, 222: { bpSys: 120 } }),
    referrals: [buildReferral({ referredAt: buildInstant('09:30', '2027-01-01'), ...content })],
  });

  expect(html).toContain(expected);
});

test.each([
  ["Siti Nur'aini", 'Referral-letter-Siti-Nuraini-2027-01-09.pdf'],
  ['../Désy / Ani', 'Referral-letter-Desy-Ani-2027-01-09.pdf'],
  ['美玲', 'Referral-letter-2027-01-09.pdf'],
])('the file name for %s is %s', (name, expected) => {
  expect(buildLetter({ patient: { name } }).fileName).toBe(expected);
});

test('the record draws the trends and the partograph', () => {
  const sessions = [
    ...buildAncSessions({ 196: { fundalCm: 28 } }),
    buildLabour({ '04:00': { dilationCm: 5 } }),
  ];

  expect(buildRecord({ sessions }).html).toMatch(
    /28 cm · in range.*<polygon.*Dilation \(cm\).*>Action<.*<circle/s,
  );
});

test.each([
  [null, false],
  ['Typing error', true],
])('a labour entry with the reason %j marks the record as amended: %s', (reason, expected) => {
  const sessions = [{ ...buildLabour(), amendments: [{ reason }] }];

  expect(buildRecord({ sessions }).html.includes('(amended)')).toBe(expected);
});

test('the letter gives the total blood loss, including that observed after the birth', () => {
  const delivery = { deliveredAt: buildInstant('08:00'), bloodLossMl: 150 };

  const { html } = buildLetter({
    sessions: [buildLabour({ '08:30': { bloodLossMl: 650 } }, delivery)],
  });

  expect(html.match(/\d+ ml/g)).toEqual(['650 ml', '650 ml']);
});
