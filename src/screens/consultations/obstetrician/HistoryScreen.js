import { HISTORY_RESOURCE } from '../../../api/resources';
import { Screen } from '../../../components/Screen';
import { ServerList } from '../../../components/ServerList';
import { EmptyState } from '../../../components/States';
import { useServerList } from '../../../hooks/useServerData';
import { t } from '../../../i18n';
import { ConsultationCard } from '../ConsultationRow';

export function HistoryScreen({ navigation }) {
  const query = useServerList(HISTORY_RESOURCE);
  return (
    <Screen title={t('common.tabs.History')} isScrollable={false}>
      <ServerList
        query={query}
        renderItem={({ item }) => <ConsultationCard consultation={item} />}
        emptyState={
          <EmptyState
            icon="history"
            title={t('consultations.history.emptyTitle')}
            message={t('consultations.history.emptyMessage')}
            action={{
              label: t('consultations.history.action'),
              onPress: () => navigation.navigate('Inbox'),
            }}
          />
        }
      />
    </Screen>
  );
}
