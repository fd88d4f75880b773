import { getRelativeDate } from '../../../dev/testing/relativeDates';
import { screen } from '@testing-library/react-native';

import { PagerView } from '../../../dev/preview/fakes/PagerView';
import { buildRegistration, buildSessionCreate } from '../../../dev/testing/recordChanges';
import { pressButton, renderScreen } from '../../../dev/testing/renderScreen';
import { signInOffline } from '../../../dev/testing/testSignIn';
import { saveChanges } from '../../store/recordsStore';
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
