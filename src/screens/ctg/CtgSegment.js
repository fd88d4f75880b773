import { useNavigation } from '@react-navigation/native';

import { getPregnancyCtgsResource } from '../../api/resources';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { NoDataState, StaleDataBanner } from '../../components/ServerStates';
import { EmptyState } from '../../components/States';
import { useServerList } from '../../hooks/useServerData';
import { t } from '../../i18n';
import { CtgCard } from './CtgCard';

function findConclusion({ ctgConclusions }, ctg) {
  return ctgConclusions.find((record) => record.ctgId === ctg.id && !record.isWithdrawn)
    ?.conclusion;
}

/** The traces that are linked to the pregnancy of `episode`. */
export function CtgSegment({ episode }) {
  const navigation = useNavigation();
  const query = useServerList(getPregnancyCtgsResource(episode.pregnancy.id));
  return (
    <Column gap="sm">
      <StaleDataBanner query={query} />
      {!query.data && <NoDataState query={query} />}
      {query.data?.length === 0 && (
        <EmptyState
          icon="monitor-heart"
          tone="accent"
          title={t('ctg.empty.title')}
          message={t('ctg.empty.patientMessage')}
        />
      )}
      {query.data?.map((ctg) => (
        <CtgCard
          key={ctg.id}
          ctg={ctg}
          title={t('ctg.title')}
          conclusion={findConclusion(episode, ctg)}
        />
      ))}
      <Button
        variant="outline"
        icon="list"
        label={t('ctg.allTraces')}
        onPress={() => navigation.navigate('CtgList')}
      />
    </Column>
  );
}
