import axios from 'axios';

import { requestFaults, throwHttpError } from '../../testing/requestFaults';
import { buildSignInResponse, signInOffline } from '../../testing/testSignIn';
import { setLanguage } from '../i18n';
import { formatError } from '../i18n/format';
import { signOut } from './authStore';
import { requestCode, signInWithCode, useSignInStore } from './signInStore';

const REGISTRATION = { email: 'ayu@example.com', password: 'bulan purnama' };

const handleRequest = jest.fn();
axios.defaults.adapter = async (config) => handleRequest(config);

async function getFailureMessage(handleFailure) {
  handleRequest.mockImplementationOnce(handleFailure);
  return signInWithCode({ code: '123456' }).catch(formatError);
}

beforeEach(async () => {
  handleRequest.mockReturnValue({ data: { verificationId: 'first', resendAfterSeconds: 60 } });
  setLanguage('en');
  await signInOffline();
  await signOut();
  await requestCode('registration', REGISTRATION);
  handleRequest.mockClear();
});

afterEach(() => signOut());

test('an identical request during the countdown keeps the sent code', async () => {
  await requestCode('registration', { ...REGISTRATION });

  expect(handleRequest).not.toHaveBeenCalled();
});

test('a corrected request during the countdown is sent', async () => {
  await requestCode('registration', { ...REGISTRATION, email: 'ayu@example.org' });

  expect(handleRequest).toHaveBeenCalledTimes(1);
});

test('a sign-in removes the registration password from memory', async () => {
  handleRequest.mockReturnValueOnce({ data: buildSignInResponse() });

  await signInWithCode({ code: '123456' });

  expect(JSON.stringify(useSignInStore.getState())).not.toContain(REGISTRATION.password);
});

test.each([
  ['resend_too_soon', 42, 'in 42 seconds.'],
  ['too_many_attempts', 841, 'in 15 minutes.'],
  ['too_many_codes', 3600, 'in 1 hour.'],
])('%s with a Retry-After of %i s says "%s"', async (code, seconds, expectedText) => {
  const message = await getFailureMessage((config) =>
    throwHttpError(config, 429, { code }, { 'retry-after': String(seconds) }),
  );

  expect(message).toContain(expectedText);
});

test.each([
  ['a dropped request', requestFaults.dropRequest, 'cannot be reached'],
  ['a captive portal', () => ({ status: 200, data: '<html>' }), 'cannot be reached'],
  ['a 500', requestFaults.returnServerError, 'The server has a problem'],
  [
    'a database outage',
    (config) => throwHttpError(config, 503, { code: 'service_unavailable' }),
    'The server has a problem',
  ],
  [
    'an expired code',
    (config) => throwHttpError(config, 400, { code: 'code_expired' }),
    'The code has expired. Ask for a new code.',
  ],
  [
    'an exhausted code',
    (config) => throwHttpError(config, 400, { code: 'code_exhausted' }),
    'wrong 5 times',
  ],
])('the message for %s names the cause', async (description, handleFailure, expectedText) => {
  expect(await getFailureMessage(handleFailure)).toContain(expectedText);
});
