import { signInOffline } from '../../testing/testSignIn';
import { getLanguage, setLanguage } from '../i18n';
import { getApiClient, signOut } from './authStore';
import { restoreLanguage, saveLanguage, uploadLanguage } from './languageSetting';

let account;

beforeEach(async () => {
  ({ account } = await signInOffline({ user: { language: 'en' } }));
  await saveLanguage('id');
});
afterAll(signOut);

test("the saved language replaces the phone's language at the next start", async () => {
  setLanguage('en');

  await restoreLanguage();

  expect(getLanguage()).toBe('id');
});

test("a language that differs from the account's is uploaded once", async () => {
  const data = { ...account, user: { ...account.user, language: 'id' } };
  const request = jest.spyOn(getApiClient(), 'request').mockResolvedValue({ data });

  await Promise.all([uploadLanguage(), uploadLanguage()]);

  expect(request.mock.calls).toEqual([[{ method: 'patch', url: '/me', data: { language: 'id' } }]]);
});
