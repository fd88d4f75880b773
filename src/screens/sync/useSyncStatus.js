import { t } from '../../i18n';
import { useSyncStore } from '../../store/syncStore';

const APPEARANCES = {
  attention: { icon: 'sync-problem', tone: 'amber' },
  offline: { icon: 'cloud-off', tone: 'neutral' },
  syncing: { icon: 'sync', tone: 'primary' },
  failed: { icon: 'cloud-off', tone: 'amber' },
  pending: { icon: 'cloud-upload', tone: 'neutral' },
  synced: { icon: 'cloud-done', tone: 'green' },
};

function selectStatus(state) {
  const hasWork = state.pendingCount > 0 || !state.hasDownloaded;
  if (state.attentionItems.length > 0 || state.unreadableCount > 0) return 'attention';
  if (!state.isOnline) return 'offline';
  if (state.isSyncing && hasWork) return 'syncing';
  if (state.lastError) return 'failed';
  return hasWork ? 'pending' : 'synced';
}

/** Returns `{ status, label, icon, tone }`. The status is `synced` only when the queue is empty. */
export function useSyncStatus() {
  const status = useSyncStore(selectStatus);
  return { status, label: t(`sync.statuses.${status}`), ...APPEARANCES[status] };
}
