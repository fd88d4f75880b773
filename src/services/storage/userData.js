import { openDrafts } from './drafts';
import { openUserStorage } from './userStorage';

const MEMBERS_NAME = 'members';

/** Opens what every role stores: drafts, the facility's members and other features' caches. */
export async function openUserData(platform, user) {
  const storage = await openUserStorage(platform, user);
  const drafts = await openDrafts(storage.getNamespace('drafts'));
  const accountCache = storage.getNamespace('cache/account');

  return {
    storage,
    drafts,
    featureCache: storage.getNamespace('cache/features'),
    readMembers: async () => (await accountCache.readItem(MEMBERS_NAME)) ?? [],
    // Members are fetched again at each start, so a full store must not prevent a sign-in.
    storeMembers: (members) => accountCache.writeItem(MEMBERS_NAME, members).catch(() => {}),

    async close() {
      await drafts.flushWrites();
      await storage.close();
    },
  };
}
