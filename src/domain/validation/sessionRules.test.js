import {
  buildClock,
  buildEpisode,
  buildInstant,
  buildLabour,
  buildObservation,
  buildSession,
} from '../../../testing/recordBuilders';
import { findObservationErrors, findSessionErrors, findVoidingErrors } from './sessionRules';

const clock = buildClock();
const delivery = buildLabour({}, { deliveredAt: buildInstant('08:00') });
const pncSession = buildSession({ type: 'PNC' });

function formatErrors(errors) {
  return errors.map(({ field, code }) => `${field} ${code}`);
}

function listErrors(session, sessions = []) {
  return formatErrors(
    findSessionErrors(session, { episode: buildEpisode({ sessions }), ...clock }),
  );
}

test.each([
  [{ bpSys: 80, bpDia: 120 }, ['fields.bpSys bp_order']],
  [{ bpSys: 80, bpDia: 80 }, ['fields.bpSys bp_order']],
  [{ bpSys: 81, bpDia: 80 }, []],
  [{ bpDia: 80 }, ['fields.bpSys systolic_required']],
  [{ fhrBpm: 140, isFhrNotHeard: true }, ['fields.fhrBpm fhr_contradiction']],
  [{ hbGdl: null, isFhrNotHeard: false }, ['fields finding_required']],
  [{ ironTabletCount: 0 }, []],
  [{ oedema: false }, []],
  [{ dangerSigns: [] }, []],
])('the ANC fields %j give %j', (fields, expected) => {
  expect(listErrors(buildSession({ fields }))).toEqual(expected);
});

test.each([
  ['ANC', buildInstant('10:01'), ['date future_date']],
  ['ANC', buildInstant('00:00', '2026-06-01'), []],
  ['ANC', buildInstant('23:59', '2026-05-31'), ['date before_pregnancy']],
  ['PNC', buildInstant('09:00'), ['date delivery_required']],
])('while pregnant, %s at %s gives %j', (type, date, expected) => {
  expect(listErrors(buildSession({ type, date, fields: { bpSys: 120 } }))).toEqual(expected);
});

test.each([
  ['ANC', '08:00', []],
  ['ANC', '08:01', ['date after_delivery']],
  ['INC', '08:01', ['date after_delivery', 'type duplicate']],
  ['PNC', '07:59', ['date before_delivery']],
  ['PNC', '08:00', []],
])('after a delivery at 08:00, %s at %s gives %j', (type, time, expected) => {
  const session = buildSession({ type, date: buildInstant(time), fields: { bpSys: 120 } });

  expect(listErrors(session, [delivery])).toEqual(expected);
});

test.each([
  [{}, []],
  [{ deliveredAt: buildInstant('02:59') }, ['fields.deliveredAt before_admission']],
  [{ deliveredAt: buildInstant('10:01') }, ['fields.deliveredAt future_date']],
  [{ newborns: [{ status: 'live' }] }, ['fields.deliveredAt delivery_required']],
  [
    { ...delivery.fields, placentaDeliveredAt: buildInstant('07:59') },
    ['fields.placentaDeliveredAt before_delivery'],
  ],
])('the INC fields %j give %j', (fields, expected) => {
  expect(listErrors(buildLabour({}, fields))).toEqual(expected);
});

test('a second open labour is a duplicate', () => {
  expect(listErrors(buildLabour(), [buildLabour()])).toEqual(['type duplicate']);
});

test('a delivery cannot precede an ANC session', () => {
  expect(listErrors(delivery, [buildSession()])).toEqual(['fields.deliveredAt before_last_anc']);
});

test.each([null, buildInstant('09:30')])(
  'with a PNC at 09:00 deliveredAt cannot become %s',
  (deliveredAt) => {
    expect(listErrors({ ...delivery, fields: { deliveredAt } }, [delivery, pncSession])).toEqual([
      'fields.deliveredAt pnc_exists',
    ]);
  },
);

test('a decreasing dilation is reported on the later observation', () => {
  const session = buildLabour({ '06:00': { dilationCm: 4 }, '04:00': { dilationCm: 5 } });
  const { id } = session.fields.observations[0];

  expect(listErrors(session)).toEqual([`fields.observations.${id}.dilationCm dilation_decreased`]);
});

test.each([
  ['07:00', { dilationCm: 5 }, []],
  ['07:00', { dilationCm: 4 }, ['dilationCm dilation_decreased']],
  ['05:00', { dilationCm: 4 }, []],
  ['05:00', { dilationCm: 6 }, ['dilationCm dilation_decreased']],
  ['02:59', { fhrBpm: 140 }, ['observedAt before_admission']],
  ['10:01', { fhrBpm: 140 }, ['observedAt future_date']],
  ['07:00', {}, ['fields finding_required']],
])('beside 5 cm at 06:00, an observation at %s of %j gives %j', (time, values, expected) => {
  const session = buildLabour({ '06:00': { dilationCm: 5 } });
  const observation = buildObservation({ observedAt: buildInstant(time), ...values });

  expect(formatErrors(findObservationErrors(observation, { session, ...clock }))).toEqual(expected);
});

test.each([
  ['without', [], []],
  ['with', [pncSession], ['voided pnc_exists']],
])('voiding a delivery is checked %s a PNC session', (_, sessions, expected) => {
  const episode = buildEpisode({ sessions: [delivery, ...sessions] });

  expect(formatErrors(findVoidingErrors(delivery, { episode, ...clock }))).toEqual(expected);
});

test.each([
  ['another field', { fields: { bpSys: 125 } }, []],
  ['the date', { date: buildInstant('09:00', '2026-05-02') }, ['date before_pregnancy']],
])('a date that redating invalidated is refused only when edited: %s', (_, change, expected) => {
  const stored = buildSession({
    date: buildInstant('09:00', '2026-05-01'),
    fields: { bpSys: 120 },
  });

  expect(listErrors({ ...stored, ...change }, [stored])).toEqual(expected);
});
