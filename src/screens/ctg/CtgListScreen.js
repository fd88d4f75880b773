import { useIsFocused } from '@react-navigation/native';

import { CTG_LIST_RESOURCE } from '../../api/resources';
import { Screen } from '../../components/Screen';
import { ServerList } from '../../components/ServerList';
import { EmptyState } from '../../components/States';
import { useServerList } from '../../hooks/useServerData';
import { t } from '../../i18n';
import { CtgCard } from './CtgCard';

/** An upload has no realtime event. */
const POLL_INTERVAL_MS = 20_000;

function renderCtg({ item }) {
  return <CtgCard ctg={item} title={item.patientName ?? t('ctg.noPatient')} />;
}

export function CtgListScreen() {
  const isFocused = useIsFocused();
  const query = useServerList(CTG_LIST_RESOURCE, {
    refetchInterval: isFocused && POLL_INTERVAL_MS,
  });
  return (
    <Screen title={t('ctg.listTitle')} subtitle={t('ctg.listSubtitle')} isScrollable={false}>
      <ServerList
        query={query}
        renderItem={renderCtg}
        emptyState={
          <EmptyState
            icon="monitor-heart"
            tone="accent"
            title={t('ctg.empty.title')}
            message={t('ctg.empty.message')}
            action={{ icon: 'refresh', label: t('ctg.empty.refresh'), onPress: query.refetch }}
          />
        }
      />
    </Screen>
  );
}
