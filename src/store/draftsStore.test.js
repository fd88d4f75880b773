import { setUpPhones } from '../../testing/TestPhone';
import { buildSignInResponse } from '../../testing/testSignIn';

const DRAFT = { notes: 'Suhu 38°C 🤒' };

const startPhone = setUpPhones();
const signInResponse = buildSignInResponse();
let phone;

beforeEach(async () => {
  phone = await startPhone(signInResponse);
  await phone.app.saveDraft('anc', DRAFT);
});

test('a draft survives a killed app', async () => {
  await phone.startApp();

  expect(phone.app.listDrafts()).toEqual([{ key: 'anc', value: DRAFT }]);
});

test('a removed draft is absent after a restart', async () => {
  await phone.app.removeDraft('anc');

  await phone.startApp();

  expect(phone.app.getDraft('anc')).toBeNull();
});

test('a stored draft is not readable without the key', () => {
  const [key] = phone.listStoredKeys(/drafts/);

  expect(atob(phone.storedValues.get(key))).not.toContain('Suhu');
});

test('another user sees no draft', async () => {
  await phone.signIn(buildSignInResponse());

  expect(phone.app.listDrafts()).toEqual([]);
});

test('a removal after sign-out keeps the draft', async () => {
  await phone.app.signOut();

  await phone.app.removeDraft('anc');

  await phone.signIn(signInResponse);
  expect(phone.app.getDraft('anc')).toEqual(DRAFT);
});

test('a burst of keystrokes is one write', async () => {
  const setItem = jest.spyOn(phone.platform.keyValueStore, 'setItem');

  await Promise.all(['1', '10', '10,9'].map((hbGdl) => phone.app.saveDraft('anc', { hbGdl })));

  expect(setItem).toHaveBeenCalledTimes(1);
});

test('a failed write is repeated at sign-out', async () => {
  jest.spyOn(phone.platform.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('full'));
  await phone.app.saveDraft('pnc', DRAFT);

  await phone.app.signOut();

  await phone.signIn(signInResponse);
  expect(phone.app.getDraft('pnc')).toEqual(DRAFT);
});
