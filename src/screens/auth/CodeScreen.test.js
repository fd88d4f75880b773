import { act, screen } from '@testing-library/react-native';
import axios from 'axios';

import { createTestPlatform } from '../../../testing/createTestPlatform';
import { pressButton, renderScreen, typeText } from '../../../testing/renderScreen';
import { throwHttpError } from '../../../testing/requestFaults';
import { setPlatform } from '../../services/platform';
import { requestCode, useSignInStore } from '../../store/signInStore';
import { CodeScreen } from './CodeScreen';

const PHONE = '+6281234567890';

let verifications;

const advanceTime = (durationMs) => act(async () => jest.advanceTimersByTime(durationMs));

beforeEach(async () => {
  let codeCount = 0;
  verifications = [];
  axios.defaults.adapter = async (config) => {
    if (config.url === '/auth/code') {
      return { data: { verificationId: `verification-${++codeCount}`, resendAfterSeconds: 60 } };
    }
    verifications.push(JSON.parse(config.data));
    return throwHttpError(config, 400, { code: 'code_incorrect' });
  };
  setPlatform(createTestPlatform());
  useSignInStore.setState(useSignInStore.getInitialState());
  await requestCode('signIn', { phone: PHONE });
  await renderScreen(CodeScreen, { params: { purpose: 'signIn', destination: PHONE } });
});

test.each(['012345', '012 345', 'Kode Purnama Anda: 012345. Berlaku 10 menit.'])(
  'the text "%s" submits its code without a press',
  async (text) => {
    await typeText('6-digit code', text);

    expect(verifications).toEqual([{ verificationId: 'verification-1', code: '012345' }]);
  },
);

test('a wrong code empties the field for the next one', async () => {
  await typeText('6-digit code', '012345');

  expect(screen.getByText(/The code is wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('an incomplete code uses no attempt', async () => {
  await typeText('6-digit code', '01234');
  await pressButton('Sign in');

  expect(screen.getByText('Enter all 6 digits.')).toBeOnTheScreen();
  expect(verifications).toEqual([]);
});

test('the countdown shows the seconds until a new code', async () => {
  await advanceTime(59_000);

  expect(screen.getByText('Send a new code in 1 s')).toBeOnTheScreen();
});

test('a resent code is checked against the new verification', async () => {
  await advanceTime(60_000);
  await pressButton('Send a new code');

  await typeText('6-digit code', '012345');

  expect(verifications).toMatchObject([{ verificationId: 'verification-2' }]);
});
