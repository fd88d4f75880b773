import { buildClock, buildEpisode } from '../../../testing/recordBuilders';
import { findRegistrationErrors } from './registrationRules';

const clock = buildClock();

test('a next pregnancy is refused while the previous one is ongoing', () => {
  const errors = findRegistrationErrors({}, { ...clock, previousEpisode: buildEpisode() });

  expect(errors).toEqual([{ field: 'patientId', code: 'pregnancy_ongoing' }]);
});

test.each([
  ['2026-08-31', [{ field: 'lmp', code: 'before_previous_end' }]],
  ['2026-09-01', []],
])('after a miscarriage on 2026-09-01, lmp %s gives %j', (lmp, expectedErrors) => {
  const outcome = { type: 'miscarriage', date: '2026-09-01' };
  const previousEpisode = buildEpisode({ pregnancy: { outcome } });

  expect(findRegistrationErrors({ lmp }, { ...clock, previousEpisode })).toEqual(expectedErrors);
});
