import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildInstant, buildSession, PREGNANCY_ID } from '../../../testing/recordBuilders';
import { pressButton, typeText } from '../../../testing/renderScreen';
import {
  getStoredEpisode,
  pressOption,
  renderSessionRoute,
} from '../../../testing/renderSessionRoute';
import { signInOffline } from '../../../testing/testSignIn';
import { useSyncStore } from '../../store/syncStore';

function renderNewSession(type, records) {
  return renderSessionRoute('SessionForm', { type }, records);
}

function renderStoredSession(routeName, fields) {
  const session = buildSession({ fields });
  return renderSessionRoute(routeName, { sessionId: session.id }, { sessions: [session] });
}

function listStoredFields() {
  return getStoredEpisode().sessions.map(({ fields }) => fields);
}

beforeEach(() => {
  jest.setSystemTime(new Date(buildInstant('10:00')));
  return signInOffline();
});

describe('input', () => {
  beforeEach(() => renderNewSession('ANC'));

  test('MUAC "23,5" is stored as 23.5 and shows no finding', async () => {
    await typeText('MUAC', '23,5');
    expect(screen.queryByText(/Undernutrition/)).toBeNull();

    await pressButton('Save session');

    expect(listStoredFields()).toEqual([{ muacCm: 23.5 }]);
  });

  test('MUAC "23" shows its finding only once the field is left', async () => {
    fireEvent(screen.getByLabelText('MUAC'), 'focus');
    await typeText('MUAC', '23');
    expect(screen.queryByText(/Undernutrition/)).toBeNull();

    await act(async () => fireEvent(screen.getByLabelText('MUAC'), 'blur'));

    expect(screen.getByText(/Undernutrition/)).toBeOnTheScreen();
  });

  test('BP 80/120 is blocked, naming the order, and raises no alert', async () => {
    await typeText('Systolic', '80');
    await typeText('Diastolic', '120');
    await pressButton('Save session');

    expect(screen.getByText('Systolic must be higher than diastolic.')).toBeOnTheScreen();
    expect(screen.queryByText(/Refer now/)).toBeNull();
    expect(listStoredFields()).toEqual([]);
  });

  test('Save pressed twice before a render stores one session', async () => {
    await typeText('Hb', '10,9');
    const saveButton = screen.getByRole('button', { name: 'Save session' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(listStoredFields()).toEqual([{ hbGdl: 10.9 }]);
  });

  test('a danger sign shows "Refer now"', async () => {
    await pressOption('checkbox', 'Convulsions');

    expect(screen.getByText(/Refer now/)).toBeOnTheScreen();
  });

  test('"No danger signs" replaces the selected signs with an empty list', async () => {
    await pressOption('checkbox', 'Convulsions');
    await pressOption('checkbox', 'No danger signs');
    await pressButton('Save session');

    expect(listStoredFields()).toEqual([{ dangerSigns: [] }]);
  });
});

describe('phone date 2020-01-01 with last server time 2027-01-09', () => {
  const phoneTime = buildInstant('10:00', '2020-01-01');

  beforeEach(async () => {
    jest.setSystemTime(new Date(phoneTime));
    useSyncStore.setState({ lastServerTime: buildInstant('10:00') });
    await renderNewSession('ANC', { pregnancy: { lmp: null } });
    await typeText('Weight', '60');
  });

  test('an unconfirmed date blocks the save', async () => {
    await pressButton('Save session');

    expect(screen.getByText('Check the date above, then confirm it.')).toBeOnTheScreen();
    expect(listStoredFields()).toEqual([]);
  });

  test("a confirmed session has the phone's date", async () => {
    await pressOption('checkbox', 'The date above is correct');
    await pressButton('Save session');

    expect(getStoredEpisode().sessions).toMatchObject([{ date: phoneTime }]);
  });
});

test('on postnatal day 5 the PNC form preselects KF2 and expects sanguinolenta', async () => {
  await renderNewSession('PNC', {
    pregnancy: { outcome: { type: 'live_birth', date: '2027-01-04' } },
  });

  expect(screen.getByRole('radio', { name: 'KF2' })).toBeChecked();
  expect(screen.getByText('Expected on day 5: Sanguinolenta')).toBeOnTheScreen();
});

test('after a loss the PNC form does not mention breastfeeding', async () => {
  await renderNewSession('PNC', {
    pregnancy: { outcome: { type: 'stillbirth', date: '2027-01-04' } },
  });

  expect(screen.getByText(/Recovery day 5/)).toBeOnTheScreen();
  expect(screen.queryByText(/breastfeeding|lactational/i)).toBeNull();
});

test('without a delivery the PNC form leads to the outcome form', async () => {
  const { navigationRef } = await renderNewSession('PNC');

  await pressButton('Record outcome');

  expect(navigationRef.getCurrentRoute().name).toBe('OutcomeForm');
});

test.each([
  ['This pregnancy is closed', { pregnancy: { closedOn: '2027-01-08' } }],
  ['This patient is archived', { patient: { archived: true } }],
])('"%s" replaces the form of a new session', async (expectedTitle, records) => {
  await renderNewSession('ANC', records);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByText('Save session')).toBeNull();
});

test('an amendment without a reason is blocked', async () => {
  await renderStoredSession('SessionForm', { hbGdl: 9 });

  await typeText('Hb', '12');
  await pressButton('Save amendment');

  expect(screen.getByText('Give a reason for this change.')).toBeOnTheScreen();
  expect(listStoredFields()).toEqual([{ hbGdl: 9 }]);
});

test('an amended screening result is masked in the detail and the history until tapped', async () => {
  const { navigationRef } = await renderStoredSession('SessionDetail', {
    hivResult: 'non_reactive',
  });
  await pressButton('Amend session');
  await pressOption('radio', 'Added later');
  await pressButton(/screening/);
  await pressOption('radio', 'Reactive');
  await pressButton('Save amendment');
  await act(async () => navigationRef.goBack());
  expect(screen.queryByText(/reactive/i)).toBeNull();

  await pressButton(/HBsAg/);

  expect(screen.getByText('Reactive (added)')).toBeOnTheScreen();
});

test('a recorded outcome can be changed', async () => {
  const outcome = {
    type: 'live_birth',
    date: '2027-01-04',
    newborns: [{ status: 'live', apgar1: 7 }],
  };
  const { navigationRef } = await renderNewSession('PNC', { pregnancy: { outcome } });
  await act(async () => navigationRef.navigate('OutcomeForm', { pregnancyId: PREGNANCY_ID }));

  await pressOption('radio', 'Stillbirth');
  await pressButton('Save outcome');

  expect(getStoredEpisode().pregnancy.outcome).toEqual({
    ...outcome,
    type: 'stillbirth',
    newborns: [{ status: 'stillborn' }],
  });
});

test('a session entered in error can be restored', async () => {
  const session = buildSession({ voided: true, fields: { hbGdl: 9 } });
  await renderSessionRoute('SessionDetail', { sessionId: session.id }, { sessions: [session] });

  await pressButton('More actions');
  await pressButton('Restore session');
  await pressOption('radio', 'Pressed by mistake');
  await pressButton('Restore session');

  expect(getStoredEpisode().sessions).toMatchObject([{ voided: false }]);
});
