import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildInstant,
  buildLabour,
  buildSession,
  buildVisit,
} from '../../../testing/recordBuilders';
import { pressButton, typeText } from '../../../testing/renderScreen';
import {
  getStoredEpisode,
  getStoredLabour,
  pressOption,
  renderLabour,
} from '../../../testing/renderSessionRoute';
import { signInOffline } from '../../../testing/testSignIn';
import { getLatestValues } from './labourState';

const NOW = buildInstant('10:00');
const DELIVERY = { deliveredAt: buildInstant('09:50') };

async function chooseMenuAction(name) {
  await pressButton('More actions');
  await pressButton(name);
}

beforeEach(() => {
  jest.setSystemTime(new Date(NOW));
  return signInOffline();
});

test('the next FHR is due 30 minutes after the last', async () => {
  await renderLabour(
    buildLabour({ '09:45': { fhrBpm: 140, contractionCount: 3, dilationCm: 5, bpSys: 120 } }),
  );

  expect(screen.getByText('FHR next 10:15')).toBeOnTheScreen();
});

test('a labour without a dilation is not called latent', async () => {
  await renderLabour(buildLabour({ '09:45': { fhrBpm: 140 } }));

  expect(screen.queryByText(/latent/i)).toBeNull();
});

test('an FHR that is no longer heard is not a latest value', () => {
  const labour = buildLabour({ '09:00': { fhrBpm: 140 }, '09:30': { isFhrNotHeard: true } });

  expect(getLatestValues(labour)).not.toHaveProperty('fhrBpm');
});

test('correcting an observation without a reason is blocked', async () => {
  await renderLabour(buildLabour({ '09:00': { fhrBpm: 140 } }));

  await pressButton(/FHR 140/);
  await typeText('FHR', '150');
  await pressButton('Save observation');

  expect(screen.getByText('Give a reason for this change.')).toBeOnTheScreen();
});

test('a removed observation stays in the history with its reason', async () => {
  await renderLabour(buildLabour({ '09:00': { fhrBpm: 140 } }));

  await pressButton(/FHR 140/);
  await chooseMenuAction('Remove observation');
  await pressOption('radio', 'Entered twice');
  await pressButton('Remove observation');

  expect(getStoredLabour().fields).toEqual({});
  expect(getStoredLabour().amendments).toMatchObject([
    { reason: 'Entered twice', changes: [{ previous: { fhrBpm: 140 }, value: null }] },
  ]);
});

test('a birth weight of "3.200" is stored as 3200 g', async () => {
  await renderLabour(buildLabour());

  await pressButton('Record birth');
  await typeText('Birth weight', '3.200');
  await pressButton('Save birth');

  expect(getStoredLabour().fields.newborns).toEqual([{ status: 'live', weightG: 3200 }]);
});

test('a birth cancels the planned ANC visit', async () => {
  const visits = [buildVisit({ dueAt: buildInstant('09:00', '2027-01-20') })];
  await renderLabour(buildLabour(), { visits });

  await pressButton('Record birth');
  await pressButton('Save birth');

  expect(getStoredEpisode().visits).toMatchObject([{ status: 'cancelled' }]);
});

test("removing the first twin keeps the second one's values", async () => {
  await renderLabour(buildLabour());
  await pressButton('Record birth');
  await typeText('Birth weight', '2400');
  await pressButton('Add another newborn');
  await act(async () => fireEvent.changeText(screen.getAllByLabelText('Birth weight')[1], '2100'));

  await pressButton('Remove newborn 1');
  await pressButton('Remove newborn 1');
  expect(screen.getByLabelText('Birth weight')).toHaveDisplayValue('2100');
  await pressButton('Save birth');

  expect(getStoredLabour().fields.newborns).toEqual([{ status: 'live', weightG: 2100 }]);
});

test('one tap records the placenta and ends its prompt', async () => {
  await renderLabour(buildLabour({}, DELIVERY));

  await pressButton('Delivered now');

  expect(getStoredLabour().fields.placentaDeliveredAt).toBe(NOW);
  expect(screen.queryByText(/Placenta not recorded/)).toBeNull();
});

test('a delivery that a PNC session depends on cannot be voided', async () => {
  const pnc = buildSession({ type: 'PNC', date: NOW, fields: { pulseBpm: 80 } });
  await renderLabour(buildLabour({}, DELIVERY), { sessions: [pnc] });

  await chooseMenuAction('Entered in error');
  await pressOption('radio', 'Wrong patient');
  await pressButton('Mark as entered in error');

  expect(screen.getByText(/A PNC session depends on this delivery/)).toBeOnTheScreen();
  expect(getStoredLabour().voided).toBe(false);
});

test('a referred labour can be resumed with a reason', async () => {
  await renderLabour(buildLabour({}, { disposition: 'referred' }));

  await chooseMenuAction('Resume labour care');
  await pressOption('radio', 'Referral cancelled');
  await pressButton('Resume labour care');

  expect(getStoredLabour().fields).not.toHaveProperty('disposition');
});

test('a birth is recorded again after its removal from an edited form', async () => {
  await renderLabour(buildLabour({}, DELIVERY));
  await pressButton('Edit birth record');
  await typeText('Blood loss', '200');
  await chooseMenuAction('Remove birth record');
  await pressOption('radio', 'Wrong patient');
  await pressButton('Remove birth record');

  await pressButton('Record birth');
  await pressButton('Save birth');

  expect(getStoredLabour().fields.deliveredAt).toBe(NOW);
});

test('a restored draft of a birth removal also removes the placenta recorded meanwhile', async () => {
  await renderLabour(buildLabour({}, DELIVERY));
  await pressButton('Edit birth record');
  await chooseMenuAction('Remove birth record');
  await pressOption('radio', 'Wrong patient');
  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Delivered now');

  await pressButton('Edit birth record');
  await chooseMenuAction('Remove birth record');
  await pressButton('Remove birth record');

  expect(getStoredLabour().fields).toEqual(buildLabour().fields);
});

test('"Delivered now" pressed twice before a render stores one entry', async () => {
  await renderLabour(buildLabour({}, DELIVERY));
  const button = screen.getByRole('button', { name: 'Delivered now' });

  await act(async () => {
    fireEvent.press(button);
    jest.setSystemTime(Date.parse(NOW) + 100);
    fireEvent.press(button);
  });

  expect(getStoredLabour().amendments).toHaveLength(1);
});
