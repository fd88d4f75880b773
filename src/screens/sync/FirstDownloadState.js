import { EmptyState, ErrorState, LoadingState } from '../../components/States';
import { t } from '../../i18n';
import { syncNow, useSyncStore } from '../../store/syncStore';
import { formatSyncError } from './syncText';

/** Replaces a list's empty state until the first download ends, as records may still exist. */
export function FirstDownloadState() {
  const isOnline = useSyncStore((state) => state.isOnline);
  const error = useSyncStore((state) => (state.isSyncing ? null : state.lastError));
  const title = t('sync.download.incomplete');

  if (!isOnline)
    return (
      <EmptyState
        icon="cloud-off"
        tone="neutral"
        title={title}
        message={t('sync.download.offline')}
      />
    );
  if (error)
    return (
      <ErrorState error={error} title={title} message={formatSyncError(error)} onRetry={syncNow} />
    );
  return <LoadingState />;
}
