// The states of a `query`, which is the result of useServerData or useServerList.
import { useIsOnline } from '../hooks/useServerData';
import { t } from '../i18n';
import { Banner } from './Banner';
import { Screen } from './Screen';
import { EmptyState, ErrorState, LoadingState } from './States';

/** Explains why `query` has no data. `feature` holds the texts for a resource without access. */
export function NoDataState({ query, feature = 'common' }) {
  const isOnline = useIsOnline();
  if (query.isLoading) return <LoadingState />;
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off"
        tone="neutral"
        title={t('common.storedData.missingTitle')}
        message={t('common.storedData.missingMessage')}
      />
    );
  }
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return (
    <EmptyState
      icon="lock-outline"
      tone="neutral"
      title={t(`${feature}.unavailable.title`)}
      message={t(`${feature}.unavailable.message`)}
    />
  );
}

export function NoDataScreen({ query, feature }) {
  return (
    <Screen title={t(`${feature}.title`)}>
      <NoDataState query={query} feature={feature} />
    </Screen>
  );
}

/** Says that the data of `query` may be out of date. It renders nothing while it is current. */
export function StaleDataBanner({ query }) {
  const isOnline = useIsOnline();
  if (!query.data || !query.error) return null;
  return isOnline ? (
    <Banner
      tone="amber"
      message={t('common.storedData.failed')}
      actions={[{ label: t('common.retry'), onPress: query.refetch }]}
    />
  ) : (
    <OfflineBanner message={t('common.storedData.offline')} />
  );
}

/** Shows `message` while the phone is offline. */
export function OfflineBanner({ message }) {
  return useIsOnline() ? null : <Banner tone="neutral" icon="cloud-off" message={message} />;
}
