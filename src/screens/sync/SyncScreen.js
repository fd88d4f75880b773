import { isSameDay } from 'date-fns';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { Column, DividedList } from '../../components/Layout';
import { DetailRow, ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { StatGrid } from '../../components/StatGrid';
import { SPACING } from '../../constants/theme';
import { t } from '../../i18n';
import { formatDateTime, formatShortDate, formatTime } from '../../i18n/format';
import { useClockStore } from '../../store/clockStore';
import { listPendingRecords, syncNow, useSyncStore } from '../../store/syncStore';
import { AttentionCard } from './AttentionCard';
import { DownloadProgress } from './DownloadProgress';
import { ClockBanner } from './SyncBanners';
import { formatRecordName, formatSyncError } from './syncText';
import { useSyncStatus } from './useSyncStatus';

function StatusCard() {
  const { label, icon, tone } = useSyncStatus();
  const { isOnline, lastError, lastSyncedAt, pendingCount, attentionItems, unreadableCount } =
    useSyncStore();
  const now = useClockStore((state) => state.now);
  const attentionCount = attentionItems.length;
  return (
    <Card>
      <ListRow
        icon={icon}
        tone={tone}
        title={label}
        subtitle={
          lastSyncedAt
            ? t('sync.lastSync', { time: formatDateTime(lastSyncedAt, now) })
            : t('sync.neverSynced')
        }
      />
      <StatGrid
        stats={[
          { label: t('sync.pending'), value: pendingCount },
          {
            label: t('common.needsAttention'),
            value: attentionCount,
            tone: attentionCount > 0 ? 'amber' : undefined,
          },
        ]}
      />
      {isOnline && lastError && <Banner tone="amber" message={formatSyncError(lastError)} />}
      {unreadableCount > 0 && (
        <Banner tone="amber" message={t('sync.unreadable', { count: unreadableCount })} />
      )}
      <AppText variant="secondary">{t('sync.explanation')}</AppText>
    </Card>
  );
}

function PendingCard({ group }) {
  const now = useClockStore((state) => state.now);
  const formatSavedAt = (savedAt) =>
    isSameDay(savedAt, now) ? formatTime(savedAt) : formatShortDate(savedAt);
  return (
    <Card title={group.patient?.name ?? t('sync.unknownPatient')}>
      <DividedList>
        {group.records.map((record) => (
          <DetailRow
            key={record.recordId}
            label={formatRecordName(record)}
            value={formatSavedAt(record.savedAt)}
          />
        ))}
      </DividedList>
    </Card>
  );
}

export function SyncScreen() {
  const { attentionItems, isSyncing } = useSyncStore();
  const pendingGroups = listPendingRecords();
  const header = (
    <Column gap="md" style={styles.header}>
      <ClockBanner />
      <StatusCard />
      <DownloadProgress />
      {attentionItems.map((item) => (
        <AttentionCard key={item.id} item={item} />
      ))}
      {pendingGroups.length > 0 && (
        <AppText variant="heading">{t('sync.pendingByPatient')}</AppText>
      )}
    </Column>
  );

  return (
    <Screen
      title={t('sync.title')}
      isScrollable={false}
      footer={
        <Button icon="sync" label={t('sync.syncNow')} isLoading={isSyncing} onPress={syncNow} />
      }
    >
      <CardList
        data={pendingGroups}
        keyExtractor={(group) => group.patientId}
        renderItem={({ item }) => <PendingCard group={item} />}
        ListHeaderComponent={header}
        onRefresh={syncNow}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
});
