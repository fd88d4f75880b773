import {
  buildClock,
  buildEpisode,
  buildInstant,
  buildPregnancy,
  buildSession,
} from '../../../dev/testing/recordBuilders';
import { findOutcomeErrors, findPregnancyErrors, findPregnancyWarnings } from './pregnancyRules';

test.each([
  ['lmp', '2027-01-09', []],
  ['lmp', '2027-01-10', ['future_date']],
  ['eddOverride', '2027-10-16', []],
  ['eddOverride', '2027-10-17', ['edd_out_of_range']],
  ['lastBirthDate', '2026-05-31', []],
  ['lastBirthDate', '2026-06-01', ['birth_after_lmp']],
])('%s of %s gives %j', (field, date, codes) => {
  expect(findPregnancyErrors(buildPregnancy({ [field]: date }), buildClock())).toEqual(
    codes.map((code) => ({ field, code })),
  );
});

test.each([
  ['2027-01-10', [], ['future_date']],
  ['2026-05-31', [], ['before_pregnancy']],
  ['2027-01-04', ['ANC'], ['before_last_anc']],
  ['2027-01-05', ['ANC', 'PNC'], []],
  ['2027-01-06', ['PNC'], ['pnc_exists']],
  [null, ['PNC'], ['pnc_exists']],
])('an outcome date of %s with %j on 5 January gives %j', (date, types, codes) => {
  const sessions = types.map((type) =>
    buildSession({ type, date: buildInstant('09:00', '2027-01-05') }),
  );

  const errors = findOutcomeErrors(date && { type: 'live_birth', date }, {
    episode: buildEpisode({ sessions }),
    ...buildClock(),
  });

  expect(errors).toEqual(codes.map((code) => ({ field: 'outcome.date', code })));
});

test.each([
  [3, []],
  [null, []],
  [2, [{ field: 'gravida', code: 'gpa_mismatch' }]],
])('gravida %s with P1A1 warns %j', (gravida, expected) => {
  expect(findPregnancyWarnings({ gravida, para: 1, abortus: 1 })).toEqual(expected);
});
