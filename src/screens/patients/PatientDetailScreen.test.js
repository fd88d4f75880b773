import { storeServerEpisode } from '../../../testing/syncResults';
import {
  PREGNANCY_ID,
  buildManualRisk,
  buildEpisode,
  buildVisit,
} from '../../../testing/recordBuilders';
import { getRelativeInstant, getRelativeDate } from '../../../testing/relativeDates';
import { fireEvent, act, screen } from '@testing-library/react-native';

import { PagerView } from '../../../testing/PagerView';
import { buildRegistration, buildSessionCreate } from '../../../testing/recordChanges';
import { pressButton, renderScreen } from '../../../testing/renderScreen';
import { signInOffline } from '../../../testing/testSignIn';
import { getEpisode, saveChanges } from '../../store/recordsStore';
import { PatientListScreen } from './PatientListScreen';
import { PATIENT_ROUTES } from './routes';

const SUGGESTION_PATTERN = /Mark as a risk factor/;

async function openPatient({ pregnancyContent, fields }) {
  const [patient, pregnancy] = buildRegistration({}, pregnancyContent);
  await saveChanges([patient, pregnancy, buildSessionCreate(pregnancy.id, fields)]);
  const routes = { ...PATIENT_ROUTES, ReferralForm: () => null, OutcomeForm: () => null };
  const { navigationRef } = await renderScreen(PatientListScreen, { routes });
  await pressButton(/Siti Aminah/);
  return navigationRef;
}

beforeEach(() => signInOffline({ platform: { PagerView } }));

test('an alert leads to the referral form', async () => {
  const navigationRef = await openPatient({ fields: { hbGdl: 6 } });

  await pressButton('Record referral');

  expect(navigationRef.getCurrentRoute().name).toBe('ReferralForm');
});

test('after day 308 a prompt leads to the outcome form', async () => {
  const navigationRef = await openPatient({ pregnancyContent: { lmp: getRelativeDate(-310) } });

  await pressButton('Record outcome');

  expect(navigationRef.getCurrentRoute().name).toBe('OutcomeForm');
});

test('an accepted suggestion becomes an active factor', async () => {
  await openPatient({ fields: { presentation: 'breech' } });

  await pressButton('Mark');

  expect(screen.getByText('High risk')).toBeOnTheScreen();
  expect(screen.queryByText(SUGGESTION_PATTERN)).toBeNull();
});

test('a dismissed suggestion sets no factor', async () => {
  await openPatient({ fields: { presentation: 'breech' } });

  await pressButton('Dismiss');

  expect(screen.getByText('No risk factor detected yet')).toBeOnTheScreen();
  expect(screen.queryByText(SUGGESTION_PATTERN)).toBeNull();
});

test('a sensitive suggestion is named only on Risk Factors', async () => {
  await openPatient({ fields: { hbsagResult: 'reactive' } });
  expect(screen.queryByText(/Hepatitis|Reactive/)).toBeNull();

  await pressButton('Review');

  expect(screen.getByText('Hepatitis B. Mark as a risk factor?')).toBeOnTheScreen();
});

describe('a stored episode', () => {
  const closedPregnancy = { closedOn: '2026-12-01', closureReason: 'maternal_death' };
  const plannedVisit = buildVisit({ dueAt: getRelativeInstant(1) });

  async function openRoute(routeName, content) {
    await storeServerEpisode(buildEpisode(content));
    await renderScreen(PATIENT_ROUTES[routeName], { params: { pregnancyId: PREGNANCY_ID } });
  }

  const getDiabetesSwitch = () => screen.getByRole('switch', { name: /diabetes/i });
  const toggleDiabetes = () => act(async () => fireEvent.press(getDiabetesSwitch()));

  test('shows the date of her next visit', async () => {
    await openRoute('PatientDetail', { visits: [plannedVisit] });

    expect(screen.getByRole('button', { name: /^Tomorrow, .* 09:00$/ })).toBeOnTheScreen();
  });

  test('takes sessions again after it is reopened', async () => {
    await openRoute('PatientDetail', { pregnancy: closedPregnancy });
    expect(screen.queryByRole('button', { name: 'New session' })).toBeNull();

    await pressButton('More actions');
    await pressButton('Reopen pregnancy');

    expect(screen.getByRole('button', { name: 'New session' })).toBeOnTheScreen();
  });

  test('keeps no period of a factor whose marking is undone', async () => {
    await openRoute('RiskFactors');
    await toggleDiabetes();

    await pressButton('Undo');

    expect(getDiabetesSwitch()).not.toBeChecked();
    expect(screen.queryByText(/cleared by/)).toBeNull();
  });

  test('keeps the first date of a factor whose clearing is undone', async () => {
    const manualRisk = buildManualRisk({ code: 'diabetes' });
    await openRoute('RiskFactors', { manualRisks: [manualRisk] });
    await toggleDiabetes();

    await pressButton('Undo');

    expect(getEpisode(PREGNANCY_ID).manualRisks).toMatchObject([
      { active: true, detectedAt: manualRisk.detectedAt },
    ]);
  });
});
