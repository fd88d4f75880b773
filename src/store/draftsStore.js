let drafts = null;

/** Called by the auth store with the signed-in user's drafts, and with null at sign-out. */
export function setDrafts(userDrafts) {
  drafts = userDrafts;
}

/** Returns the JSON value that was saved under `key`, or null. */
export const getDraft = (key) => drafts?.getDraft(key) ?? null;

/** Returns `[{ key, value }]`. */
export const listDrafts = () => drafts?.listDrafts() ?? [];

/** Takes effect at once. The result resolves after the write, and need not be awaited. */
export const saveDraft = async (key, value) => drafts?.saveDraft(key, value);

export const removeDraft = async (key) => drafts?.removeDraft(key);
