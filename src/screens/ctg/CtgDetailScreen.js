import { useNavigation } from '@react-navigation/native';

import { getCtgResource } from '../../api/resources';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { NoDataScreen, StaleDataBanner } from '../../components/ServerStates';
import { useServerData } from '../../hooks/useServerData';
import { t } from '../../i18n';
import { joinParts } from '../../i18n/format';
import { TraceCard } from './chart/TraceCard';
import { CtgFiguresCard } from './CtgFigures';
import { CtgLinkCard } from './CtgLinkCard';
import { formatRecording } from './ctgText';
import { CtgWarningBanners } from './CtgWarnings';
import { FullScreenButton } from './FullScreenButton';

function ConsultationButton({ ctg: { id: ctgId, pregnancyId, consultationId } }) {
  const navigation = useNavigation();

  function handleRequest() {
    if (pregnancyId) navigation.navigate('ConsultationRequest', { ctgId, pregnancyId });
    else navigation.navigate('CtgLink', { ctgId, isForRequest: true });
  }

  return consultationId ? (
    <Button
      icon="forum"
      label={t('consultations.open')}
      onPress={() => navigation.navigate('Consultation', { consultationId }, { pop: true })}
    />
  ) : (
    <Button icon="send" label={t('consultations.request.title')} onPress={handleRequest} />
  );
}

export function CtgDetailScreen({ route }) {
  const query = useServerData(getCtgResource(route.params.ctgId));
  const ctg = query.data;
  if (!ctg) return <NoDataScreen feature="ctg" query={query} />;

  return (
    <Screen
      title={t('ctg.title')}
      subtitle={joinParts(formatRecording(ctg), ctg.patientName)}
      headerTrailing={<FullScreenButton ctgId={ctg.id} />}
      footer={<ConsultationButton ctg={ctg} />}
      onRefresh={query.refetch}
    >
      <StaleDataBanner query={query} />
      <CtgWarningBanners ctg={ctg} />
      <TraceCard trace={ctg} />
      <CtgFiguresCard ctg={ctg} note={t('ctg.figures.midwifeNote')} />
      <CtgLinkCard ctg={ctg} />
    </Screen>
  );
}
