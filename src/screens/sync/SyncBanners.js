import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../components/Banner';
import { t } from '../../i18n';
import { formatDateTime } from '../../i18n/format';
import { useClockStore } from '../../store/clockStore';
import { useSyncStore } from '../../store/syncStore';
import { DownloadProgress } from './DownloadProgress';

const MAX_CLOCK_SKEW_MS = 10 * 60_000;

export function ClockBanner() {
  const now = useClockStore((state) => state.now);
  const clockOffsetMs = useSyncStore((state) => state.clockOffsetMs);
  const lastServerTime = useSyncStore((state) => state.lastServerTime);
  // Offline there is no offset, but a clock before the last server time is certainly wrong.
  const isBehindServer = Date.parse(lastServerTime) - now > MAX_CLOCK_SKEW_MS;
  if (!isBehindServer && Math.abs(clockOffsetMs) <= MAX_CLOCK_SKEW_MS) return null;
  return (
    <Banner
      tone="amber"
      icon="schedule"
      title={t('sync.clock.title')}
      message={t('sync.clock.message', { time: formatDateTime(now) })}
    />
  );
}

export function SyncBanners() {
  const navigation = useNavigation();
  const attentionCount = useSyncStore((state) => state.attentionItems.length);
  return (
    <>
      <ClockBanner />
      {attentionCount > 0 && (
        <Banner
          tone="amber"
          icon="sync-problem"
          message={t('sync.attentionCount', { count: attentionCount })}
          actions={[{ label: t('sync.review'), onPress: () => navigation.navigate('Sync') }]}
        />
      )}
      <DownloadProgress />
    </>
  );
}
