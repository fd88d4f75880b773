import { getRelativeDate } from '../../../testing/relativeDates';
import { buildRejection, failLastOperation } from '../../../testing/syncResults';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCreate, buildRegistration } from '../../../testing/recordChanges';
import { pressButton, renderScreen, typeText } from '../../../testing/renderScreen';
import { signInOffline } from '../../../testing/testSignIn';
import {
  getPatientEpisodes,
  getEpisode,
  saveChanges,
  useRecordsStore,
} from '../../store/recordsStore';
import { PatientFormScreen } from './PatientFormScreen';

const NIK = '3201015005990001';

async function openForm(params = {}) {
  const routes = { PatientForm: PatientFormScreen, PatientDetail: () => null };
  const { navigationRef } = await renderScreen(routes.PatientDetail, { routes });
  await act(async () => navigationRef.navigate('PatientForm', params));
}

async function registerPatient(patientContent) {
  const [patient, pregnancy] = buildRegistration(patientContent);
  await saveChanges([patient, pregnancy]);
  return pregnancy.id;
}

function markFactor(pregnancyId, code) {
  const content = { pregnancyId, code, active: true, detectedAt: new Date().toISOString() };
  return saveChanges([buildCreate('manualRisk', content)]);
}

async function typeRequiredFields(overrides) {
  const textByLabel = {
    'Full name': 'Aminah',
    NIK,
    Gravida: '2',
    Para: '1',
    Abortus: '0',
    ...overrides,
  };
  for (const [label, text] of Object.entries(textByLabel)) await typeText(label, text);
}

const toggleCheckbox = (name) =>
  act(async () => fireEvent.press(screen.getByRole('checkbox', { name })));

const listEpisodes = () => useRecordsStore.getState().currentEpisodes;

beforeEach(() => signInOffline());

test('a corrected NIK replaces the birth date that it prefilled', async () => {
  await openForm();
  await typeText('NIK', '3201 0150 0599 0001');

  await typeText('NIK', '3201 0151 0599 0001');

  expect(screen.getByText('11 May 1999')).toBeOnTheScreen();
});

test('a NIK does not replace a stored birth date', async () => {
  await openForm({ pregnancyId: await registerPatient({ dob: '1998-02-03' }) });

  await typeText('NIK', NIK);

  expect(screen.getByText('3 February 1998')).toBeOnTheScreen();
  expect(screen.getByText(/does not match the date of birth/)).toBeOnTheScreen();
});

test('a G-P-A mismatch warns without blocking the save', async () => {
  await openForm();
  await typeRequiredFields({ Gravida: '4' });
  expect(screen.getByText(/Gravida is usually/)).toBeOnTheScreen();

  await pressButton('Save patient');

  expect(listEpisodes()).toMatchObject([{ pregnancy: { gravida: 4, para: 1 } }]);
});

test("another patient's NIK blocks the save and names her", async () => {
  await registerPatient({ nik: NIK });
  await openForm();
  await typeRequiredFields();

  await pressButton('Save patient');

  expect(screen.getByText(/belongs to Siti Aminah/)).toBeOnTheScreen();
  expect(listEpisodes()).toHaveLength(1);
});

test('checked history is saved as manual factors', async () => {
  await openForm();
  await typeRequiredFields();
  await toggleCheckbox('Previous vacuum or forceps delivery');
  await toggleCheckbox('Heart disease');

  await pressButton('Save patient');

  const codes = listEpisodes()[0].manualRisks.map(({ code }) => code);
  expect(codes.sort()).toEqual(['heart_disease', 'previous_assisted_delivery']);
});

test('unchecking history clears only that factor, not one marked since the form opened', async () => {
  const pregnancyId = await registerPatient();
  await markFactor(pregnancyId, 'heart_disease');
  await openForm({ pregnancyId });
  await act(() => markFactor(pregnancyId, 'diabetes'));
  await toggleCheckbox('Heart disease');

  await pressButton('Save changes');

  const activeRisks = getEpisode(pregnancyId).manualRisks.filter(({ active }) => active);
  expect(activeRisks).toMatchObject([{ code: 'diabetes' }]);
});

test("a rejected pregnancy opens with the server's field error", async () => {
  const pregnancyId = await registerPatient();
  await failLastOperation(buildRejection('lmp', 'future_date'));

  await openForm({ pregnancyId });

  expect(screen.getByText(/cannot be in the future/)).toBeOnTheScreen();
});

describe('a known NIK with another name', () => {
  let patientId;

  beforeEach(async () => {
    const outcome = { type: 'live_birth', date: getRelativeDate(-10) };
    const changes = buildRegistration({ nik: NIK, dob: '1999-05-10' }, { outcome });
    patientId = changes[0].id;
    await saveChanges(changes);
    await openForm();
    await typeRequiredFields({ 'Full name': 'Dewi Lestari' });
    await pressButton('New pregnancy');
  });

  test('shows both identities before the next pregnancy starts', () => {
    expect(
      screen.getByText(/On record: Siti Aminah.*You entered: Dewi Lestari/s),
    ).toBeOnTheScreen();
  });

  test('keeps the typed patient when she corrects the NIK', async () => {
    await pressButton('Check NIK');
    await typeText('NIK', '3201015005990002');

    await pressButton('Save patient');

    const names = listEpisodes().map(({ patient }) => patient.name);
    expect(names).toEqual(['Siti Aminah', 'Dewi Lestari']);
  });

  test('adds the pregnancy to the stored patient once she confirms', async () => {
    await pressButton('Same woman');

    await pressButton('Save pregnancy');

    expect(getPatientEpisodes(patientId)).toHaveLength(2);
  });
});

describe('a patient without a pregnancy', () => {
  beforeEach(async () => {
    const [patient] = buildRegistration();
    await saveChanges([patient]);
    await failLastOperation(buildRejection('nik', 'duplicate'));
    await openForm({ patientId: patient.id });
  });

  test("opens with the server's field error", () => {
    expect(screen.getByText(/Another patient at your facility/)).toBeOnTheScreen();
  });

  test('gets her first pregnancy and a corrected NIK in one save', async () => {
    await typeRequiredFields();

    await pressButton('Save pregnancy');

    expect(listEpisodes()).toMatchObject([
      { patient: { nik: NIK }, pregnancy: { gravida: 2 }, needsAttention: false },
    ]);
  });
});
