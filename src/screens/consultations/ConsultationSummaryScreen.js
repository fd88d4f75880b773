import { getConsultationResource } from '../../api/resources';
import { Screen } from '../../components/Screen';
import { NoDataScreen } from '../../components/ServerStates';
import { useServerData } from '../../hooks/useServerData';
import { t } from '../../i18n';
import { PatientSummary } from './PatientSummary';
import { WithdrawnBanner } from './StatusCard';

export function ConsultationSummaryScreen({ route }) {
  const query = useServerData(getConsultationResource(route.params.consultationId));
  const consultation = query.data;
  if (!consultation) return <NoDataScreen feature="consultations" query={query} />;
  return (
    <Screen title={t('consultations.summary.title')} subtitle={t('consultations.summary.subtitle')}>
      {consultation.summary ? <PatientSummary consultation={consultation} /> : <WithdrawnBanner />}
    </Screen>
  );
}
