import { act, screen } from '@testing-library/react-native';

import { buildInstant, buildLabour, buildObservation } from '../../../testing/recordBuilders';
import { pressButton, typeText } from '../../../testing/renderScreen';
import { getStoredLabour, renderLabour } from '../../../testing/renderSessionRoute';
import { signInOffline } from '../../../testing/testSignIn';
import { updateClock } from '../../store/clockStore';
import { saveChanges } from '../../store/recordsStore';

/** Sets the phone's clock to `secondCount` seconds after `time` ('HH:mm'). */
function setClock(time, secondCount = 30) {
  jest.setSystemTime(Date.parse(buildInstant(time)) + 1000 * secondCount);
  return act(async () => updateClock());
}

async function recordFhr(text) {
  await pressButton('Observation');
  await typeText('FHR', text);
  await pressButton('Save observation');
}

function appendObservation(values) {
  const record = getStoredLabour();
  const observations = [...(record.fields.observations ?? []), buildObservation(values)];
  const content = { fields: { ...record.fields, observations } };
  return act(() => saveChanges([{ record, content }]));
}

function listStoredValues(field) {
  return (getStoredLabour().fields.observations ?? []).map((observation) => observation[field]);
}

beforeEach(async () => {
  await signInOffline();
  await setClock('10:00');
});

test('a birth is stored without seconds, like a picked time', async () => {
  await renderLabour(buildLabour());

  await pressButton('Record birth');
  await pressButton('Save birth');

  expect(getStoredLabour().fields.deliveredAt).toBe(buildInstant('10:00'));
});

test('an observation in the minute of the birth is a fourth-stage check', async () => {
  await renderLabour(buildLabour({}, { deliveredAt: buildInstant('10:00') }));

  await pressButton('Observation');

  expect(screen.getByLabelText('Blood loss')).toBeOnTheScreen();
});

test('the observations of one minute keep their order of entry', async () => {
  const expectedValues = [140, 96, 138, 92];
  await renderLabour(buildLabour());

  for (const [index, value] of expectedValues.entries()) {
    await setClock('10:00', 30 + index);
    await recordFhr(String(value));
  }

  expect(listStoredValues('fhrBpm')).toEqual(expectedValues);
});

test('a one-tap placenta does not precede a birth from a phone whose clock is ahead', async () => {
  await renderLabour(buildLabour({}, { deliveredAt: buildInstant('10:03') }));

  await pressButton('Delivered now');

  expect(getStoredLabour().fields.placentaDeliveredAt).toBe(buildInstant('10:03'));
});

describe('an observation draft of 10:00 that is reopened at 10:30', () => {
  beforeEach(async () => {
    await renderLabour(buildLabour());
    await pressButton('Observation');
    await typeText('FHR', '150');
    await pressButton('Back');
    await appendObservation({ observedAt: buildInstant('10:15'), fhrBpm: 140 });
    await setClock('10:30');
    await pressButton('Observation');
  });

  test('is not saved until its time is confirmed', async () => {
    await pressButton('Save observation');

    expect(screen.getByText(/Keep or change the time/)).toBeOnTheScreen();
    expect(listStoredValues('fhrBpm')).toEqual([140]);
  });

  test.each([
    ['Keep it', ['10:00', '10:15']],
    ['Change to now', ['10:15', '10:30']],
  ])('after "%s" leaves observations at %j', async (action, expectedTimes) => {
    await pressButton(action);
    await pressButton('Save observation');

    expect(listStoredValues('observedAt')).toEqual(expectedTimes.map((time) => buildInstant(time)));
  });
});

test('a restored birth draft keeps an observation that was appended meanwhile', async () => {
  await renderLabour(buildLabour({ '09:00': { fhrBpm: 130 } }));
  await pressButton('Record birth');
  await typeText('Birth weight', '3200');
  await pressButton('Back');
  await appendObservation({ observedAt: buildInstant('09:30'), fhrBpm: 140 });

  await pressButton('Record birth');
  await pressButton('Save birth');

  expect(getStoredLabour().fields).toMatchObject({
    newborns: [{ weightG: 3200 }],
    observations: [{ fhrBpm: 130 }, { fhrBpm: 140 }],
  });
});

test('a referred labour on the date of its outcome shows the gestational age', async () => {
  const pregnancy = { lmp: '2026-04-06', outcome: { type: 'live_birth', date: '2027-01-09' } };

  await renderLabour(buildLabour({}, { disposition: 'referred' }), { pregnancy });

  expect(screen.getByText('Siti Rahmawati · 39w5d')).toBeOnTheScreen();
});
