/** A phone with a screen lock. A test may change `hasScreenLock` and `isPromptAccepted`. */
export function createFakeLocalAuthentication() {
  const localAuthentication = {
    hasScreenLock: true,
    isPromptAccepted: true,
    checkHasScreenLock: async () => localAuthentication.hasScreenLock,
    authenticateUser: async () =>
      localAuthentication.hasScreenLock && localAuthentication.isPromptAccepted,
  };
  return localAuthentication;
}
