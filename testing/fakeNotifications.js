/**
 * An in-memory `notifications` adapter. Tests read and set `state`, where `dialogAnswer` is the
 * user's answer to the permission dialog, and call `tapNotification(index)`.
 */
export function createFakeNotifications(initialState) {
  const state = {
    permission: 'undetermined',
    dialogAnswer: 'granted',
    dialogCount: 0,
    openSettingsCount: 0,
    scheduled: [],
    ...initialState,
  };
  const tapListeners = new Set();

  // Like Android 13, it allows another request after a denial.
  const getPermission = async () => ({
    isGranted: state.permission === 'granted',
    canAskAgain: true,
  });

  return {
    state,
    getPermission,
    requestPermission() {
      state.dialogCount += 1;
      state.permission = state.dialogAnswer;
      return getPermission();
    },
    async openSystemSettings() {
      state.openSettingsCount += 1;
    },
    async registerChannel() {},
    async scheduleNotification(notification) {
      state.scheduled.push(notification);
    },
    async cancelScheduledNotifications() {
      state.scheduled = [];
    },
    async dismissShownNotifications() {},
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    tapNotification(index) {
      tapListeners.forEach((listener) => listener(state.scheduled[index].data));
    },
  };
}
