import { signInOffline } from '../../testing/testSignIn';
import { signOut } from './authStore';
import {
  appendMessageText,
  getMessageText,
  prepareMessage,
  removeDeliveredText,
  saveMessageText,
} from './messageDrafts';

const THREAD_ID = 'consultation-1';

beforeEach(async () => {
  await signInOffline();
  saveMessageText(THREAD_ID, ' DJJ 100 ');
});
afterAll(signOut);

test('a retry of unchanged text repeats the message with its id', () => {
  const message = prepareMessage(THREAD_ID);

  expect(prepareMessage(THREAD_ID)).toEqual({ id: message.id, text: 'DJJ 100' });
});

test('edited text gets a new id', () => {
  const message = prepareMessage(THREAD_ID);

  saveMessageText(THREAD_ID, 'DJJ 90');

  expect(prepareMessage(THREAD_ID).id).not.toBe(message.id);
});

test('the text stays until the thread has the message', () => {
  prepareMessage(THREAD_ID);

  removeDeliveredText(THREAD_ID, [{ id: 'another-message' }]);

  expect(getMessageText(THREAD_ID)).toBe(' DJJ 100 ');
});

test.each([
  [' DJJ 100 ', ''],
  ['DJJ 100 ketuban pecah', 'ketuban pecah'],
  ['DJJ 90', 'DJJ 90'],
  ['DJJ 100-110', 'DJJ 100-110'],
])('delivery of "DJJ 100" turns the draft "%s" into "%s"', (typedText, expected) => {
  const message = prepareMessage(THREAD_ID);
  saveMessageText(THREAD_ID, typedText);

  removeDeliveredText(THREAD_ID, [message]);

  expect(getMessageText(THREAD_ID)).toBe(expected);
});

test('appended text keeps the existing draft', () => {
  appendMessageText(THREAD_ID, 'Mohon saran');

  expect(getMessageText(THREAD_ID)).toBe('DJJ 100 \nMohon saran');
});
