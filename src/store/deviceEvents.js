import { getPlatform } from '../services/platform';
import { active } from './activeReplica';
import { useSyncStore } from './syncStore';

let unsubscribeFunctions = [];

/** Keeps `isOnline` current. On reconnect and on foreground, syncs and calls `onResume`. */
export async function watchDeviceEvents(onResume) {
  const { network, appState } = getPlatform();

  function resumeWork() {
    if (!useSyncStore.getState().isOnline) return;
    onResume();
    active.scheduler?.requestSync();
  }

  function handleNetworkChange(isOnline) {
    if (isOnline === useSyncStore.getState().isOnline) return;
    useSyncStore.setState({ isOnline });
    resumeWork();
  }

  /** An unknown state counts as online, so that requests are still attempted. */
  async function readNetworkState() {
    useSyncStore.setState({ isOnline: await network.checkIsOnline().catch(() => true) });
  }

  async function handleAppStateChange(isForeground) {
    if (!isForeground) return;
    // A suspended app receives no network events.
    await readNetworkState();
    resumeWork();
  }

  unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  unsubscribeFunctions = [
    network.subscribe(handleNetworkChange),
    appState.subscribe(handleAppStateChange),
  ];
  await readNetworkState();
}
