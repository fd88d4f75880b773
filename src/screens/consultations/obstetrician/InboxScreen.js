import { CLAIMS_RESOURCE, QUEUE_RESOURCE } from '../../../api/resources';
import { AppText } from '../../../components/AppText';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { useServerData, useServerList } from '../../../hooks/useServerData';
import { t } from '../../../i18n';
import { ServerList } from '../../ctg/ServerList';
import { ConsultationCard } from '../ConsultationRow';
import { QueueCard } from './QueueCard';

/** No realtime event announces that a colleague's claim has become idle. */
const POLL_INTERVAL_MS = 60_000;

function SectionHeading({ children }) {
  return (
    <AppText variant="heading" role="heading" aria-level={2}>
      {children}
    </AppText>
  );
}

export function InboxScreen() {
  const queueQuery = useServerData(QUEUE_RESOURCE, { refetchInterval: POLL_INTERVAL_MS });
  const claimsQuery = useServerList(CLAIMS_RESOURCE);
  const claims = claimsQuery.data ?? [];
  const refetch = () => Promise.all([queueQuery.refetch(), claimsQuery.refetch()]);

  return (
    <Screen title={t('common.tabs.Inbox')} isScrollable={false}>
      <ServerList
        query={{ ...queueQuery, refetch }}
        header={
          <>
            {claims.length > 0 && (
              <SectionHeading>{t('consultations.inbox.claims')}</SectionHeading>
            )}
            {claims.map((consultation) => (
              <ConsultationCard key={consultation.id} consultation={consultation} />
            ))}
            <SectionHeading>{t('consultations.inbox.queue')}</SectionHeading>
          </>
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
