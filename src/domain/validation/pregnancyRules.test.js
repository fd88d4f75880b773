import {
  buildClock,
  buildEpisode,
  buildInstant,
  buildPregnancy,
  buildSession,
} from '../../../testing/recordBuilders';
import {
  findClosureErrors,
  findOutcomeErrors,
  findPregnancyErrors,
  findPregnancyWarnings,
} from './pregnancyRules';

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
  ['2027-01-04', ['INC'], ['before_admission']],
  ['2027-01-05', ['ANC', 'INC', 'PNC'], []],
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

test.each([
  [['live', 'stillborn'], []],
  [['stillborn'], ['live_newborn_required']],
])('a live birth with the newborns %j has the errors %j', (statuses, expectedCodes) => {
  const newborns = statuses.map((status) => ({ status }));

  const errors = findOutcomeErrors(
    { type: 'live_birth', date: '2027-01-05', newborns },
    { episode: buildEpisode(), ...buildClock() },
  );

  expect(errors.map(({ code }) => code)).toEqual(expectedCodes);
});

test.each([
  ['2026-05-31', ['before_pregnancy', 'before_last_care']],
  ['2027-01-04', ['before_last_care']],
  ['2027-01-05', []],
  ['2027-01-10', ['future_date']],
])('closing on %s after a session on 2027-01-05 has the errors %j', (closedOn, expectedCodes) => {
  const sessions = [buildSession({ date: buildInstant('06:00', '2027-01-05') })];

  const errors = findClosureErrors(closedOn, {
    episode: buildEpisode({ sessions }),
    ...buildClock(),
  });

  expect(errors.map(({ code }) => code)).toEqual(expectedCodes);
});
