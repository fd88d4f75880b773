/** The browser's confirmation dialog replaces the system prompt: OK authenticates. */
export const localAuthentication = {
  checkHasScreenLock: async () => true,
  authenticateUser: async (promptMessage) => globalThis.confirm(promptMessage),
};
