import { CLAIMS_RESOURCE, QUEUE_RESOURCE } from '../../../api/resources';
import { Column } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { ServerList } from '../../../components/ServerList';
import { EmptyState } from '../../../components/States';
import { useServerData, useServerList } from '../../../hooks/useServerData';
import { t } from '../../../i18n';
import { SectionHeading } from '../../schedule/SectionHeading';
import { ConsultationCard } from '../ConsultationRow';
import { QueueCard } from './QueueCard';

/** No realtime event announces that a colleague's claim has become idle. */
const POLL_INTERVAL_MS = 60_000;

function InboxHeader({ claims, queueLength }) {
  const hasClaims = claims.length > 0;
  return (
    <Column gap="lg">
      {hasClaims && (
        <Column gap="sm">
          <SectionHeading title={t('consultations.inbox.claims')} />
          {claims.map((consultation) => (
            <ConsultationCard key={consultation.id} consultation={consultation} />
          ))}
        </Column>
      )}
      {queueLength > 0 && <SectionHeading title={t('consultations.inbox.queue')} />}
    </Column>
  );
}

export function InboxScreen() {
  const queueQuery = useServerData(QUEUE_RESOURCE, { refetchInterval: POLL_INTERVAL_MS });
  const claimsQuery = useServerList(CLAIMS_RESOURCE);
  const error = queueQuery.error ?? claimsQuery.error;
  const refetch = () => Promise.all([queueQuery.refetch(), claimsQuery.refetch()]);

  return (
    <Screen title={t('common.tabs.Inbox')} isScrollable={false}>
      <ServerList
        query={{ ...queueQuery, error, refetch }}
        header={
          <InboxHeader claims={claimsQuery.data ?? []} queueLength={queueQuery.data?.length} />
        }
        // Without the key, a recycled row would show another row's running claim.
        renderItem={({ item }) => <QueueCard key={item.id} item={item} />}
        emptyState={
          <EmptyState
            icon="inbox"
            title={t('consultations.inbox.emptyTitle')}
            message={t('consultations.inbox.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
