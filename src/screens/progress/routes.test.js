import { getInstantHoursAgo } from '../../../testing/relativeDates';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCreate, buildRegistration, buildSessionCreate } from '../../../testing/recordChanges';
import { pressButton, renderScreen } from '../../../testing/renderScreen';
import { signInOffline } from '../../../testing/testSignIn';
import { saveChanges } from '../../store/recordsStore';
import { ProgressScreen } from './ProgressScreen';
import { ReferralDetailScreen } from '../referrals/ReferralDetailScreen';

async function renderWithReferral(component) {
  const documents = { sharePdf: jest.fn(), removeFiles: jest.fn() };
  await signInOffline({ platform: { documents } });
  const [patient, pregnancy] = buildRegistration();
  const pregnancyId = pregnancy.id;
  const session = buildSessionCreate(pregnancyId, { bpSys: 150, bpDia: 95, hivResult: 'reactive' });
  const referral = buildCreate('referral', {
    pregnancyId,
    referredAt: getInstantHoursAgo(1),
    destination: 'RSUD Cibinong',
    reason: 'Hipertensi',
  });
  await saveChanges([patient, pregnancy, session, referral]);
  await renderScreen(component, { params: { pregnancyId, referralId: referral.id } });
  return documents;
}

test('a chart gives a screen reader its values and verdicts', async () => {
  await renderWithReferral(ProgressScreen);

  expect(screen.getByLabelText(/^Blood pressure chart.*150\/95 mmHg · high/)).toBeOnTheScreen();
});

test.each([
  ['negative', 1],
  ['+2', 0],
])(
  'a normal BP with urine protein %s shows %i "in range" banners',
  async (proteinuria, expectedCount) => {
    await signInOffline({ platform: { documents: { removeFiles: jest.fn() } } });
    const [patient, pregnancy] = buildRegistration();
    const session = buildSessionCreate(pregnancy.id, { bpSys: 110, proteinuria });
    await saveChanges([patient, pregnancy, session]);

    await renderScreen(ProgressScreen, { params: { pregnancyId: pregnancy.id } });

    expect(screen.queryAllByText('Latest values in range.')).toHaveLength(expectedCount);
  },
);

test('a failure to make the letter shows a message', async () => {
  const documents = await renderWithReferral(ReferralDetailScreen);
  documents.sharePdf.mockRejectedValue(new Error('disk full'));

  await pressButton('Share referral letter');

  expect(screen.getByText(/The PDF could not be made/)).toBeOnTheScreen();
});

test('including confidential data applies to one letter only', async () => {
  const documents = await renderWithReferral(ReferralDetailScreen);
  await act(async () => fireEvent.press(screen.getByRole('switch')));

  await pressButton('Share referral letter');
  await pressButton('Share referral letter');

  expect(documents.sharePdf.mock.calls.map(([{ html }]) => html.includes('HIV'))).toEqual([
    true,
    false,
  ]);
});

test('leaving the screen removes the shared PDF', async () => {
  const documents = await renderWithReferral(ReferralDetailScreen);
  await pressButton('Share referral letter');

  await screen.unmountAsync();

  expect(documents.removeFiles).toHaveBeenCalledTimes(1);
});
