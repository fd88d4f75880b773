import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { NoDataScreen, OfflineBanner } from '../../components/ServerStates';
import { SPACING } from '../../constants/theme';
import { useServerAction } from '../../hooks/useServerAction';
import { useIsOnline } from '../../hooks/useServerData';
import { t } from '../../i18n';
import { formatFieldValue, formatGpa } from '../../i18n/clinicalText';
import { formatError, formatGestationalAge, joinParts } from '../../i18n/format';
import { getAssessment } from '../../store/caseload';
import { readClock } from '../../store/clockStore';
import { linkCtg } from '../../store/ctgActions';
import { requestConfirmation, showSnackbar } from '../../store/feedbackStore';
import { PatientPicker } from '../patients/PatientPicker';
import { formatInstant, formatRecording } from './ctgText';
import { useCachedCtg } from './useCachedCtg';

/** Shows what tells two patients of the same name apart. */
function confirmPatient(ctg, episode) {
  const { patient, pregnancy } = episode;
  const { ageYears, gaDays } = getAssessment(episode, readClock());
  const lines = [
    patient.name,
    joinParts(formatFieldValue('ageYears', ageYears), formatGpa(pregnancy)),
    formatGestationalAge(gaDays),
    patient.nik && t('ctg.link.nik', { nik: patient.nik }),
  ];
  const recording = t('ctg.link.recorded', { recording: formatInstant(ctg.startedAt) });
  return requestConfirmation({
    title: t('ctg.link.confirmTitle'),
    message: `${lines.filter(Boolean).join('\n')}\n\n${recording}`,
    confirmLabel: t('ctg.link.confirm'),
  });
}

function LinkBanner({ linking, isForRequest, onOpenSync }) {
  const isOnline = useIsOnline();
  const { error } = linking;
  if (!isOnline) return <OfflineBanner message={t('ctg.link.offline')} />;
  if (linking.isRunning) return <Banner icon="sync" message={t('ctg.link.linking')} />;
  if (error) {
    const syncAction = { label: t('ctg.link.openSync'), onPress: onOpenSync };
    const actions = error.code === 'pregnancy_not_synced' ? [syncAction] : [];
    return <Banner tone="red" message={formatError(error)} actions={actions} />;
  }
  return <Banner icon="link" message={t(isForRequest ? 'ctg.link.required' : 'ctg.link.choose')} />;
}

/** With `isForRequest`, it continues to the consultation request. */
export function CtgLinkScreen({ route, navigation }) {
  const { ctgId, isForRequest } = route.params;
  const query = useCachedCtg(ctgId);
  const linking = useServerAction(saveLink, { hasSnackbar: false });
  const ctg = query.data;
  if (!ctg) return <NoDataScreen feature="ctg" query={query} />;

  async function saveLink(episode) {
    const { pregnancyId } = await linkCtg(ctgId, episode);
    showSnackbar(t('ctg.link.saved'));
    if (!navigation.isFocused()) return;
    if (isForRequest) navigation.replace('ConsultationRequest', { ctgId, pregnancyId });
    else navigation.goBack();
  }

  async function handleSelect(episode) {
    if (!linking.isRunning && (await confirmPatient(ctg, episode))) linking.runAction(episode);
  }

  return (
    <Screen title={t('ctg.link.title')} subtitle={formatRecording(ctg)} isScrollable={false}>
      <Column style={styles.banner}>
        <LinkBanner
          linking={linking}
          isForRequest={isForRequest}
          onOpenSync={() => navigation.navigate('Sync')}
        />
      </Column>
      <PatientPicker onSelect={handleSelect} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
