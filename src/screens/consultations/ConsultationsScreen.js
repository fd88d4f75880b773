import { CONSULTATION_LIST_RESOURCE } from '../../api/resources';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ServerList } from '../../components/ServerList';
import { EmptyState } from '../../components/States';
import { useServerList } from '../../hooks/useServerData';
import { t } from '../../i18n';
import { CtgListLink } from '../ctg/CtgListLink';
import { ConsultationCard } from './ConsultationRow';

export function ConsultationsScreen({ navigation }) {
  const query = useServerList(CONSULTATION_LIST_RESOURCE);
  return (
    <Screen title={t('consultations.listTitle')} isScrollable={false}>
      <ServerList
        query={query}
        header={
          <Card isCompact>
            <CtgListLink />
          </Card>
        }
        renderItem={({ item }) => <ConsultationCard consultation={item} />}
        emptyState={
          <EmptyState
            icon="forum"
            title={t('consultations.empty.title')}
            message={t('consultations.empty.message')}
            action={{
              label: t('consultations.empty.action'),
              onPress: () => navigation.navigate('CtgList'),
            }}
          />
        }
      />
    </Screen>
  );
}
