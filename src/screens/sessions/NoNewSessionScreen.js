import { useNavigation } from '@react-navigation/native';

import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { t } from '../../i18n';

/** Replaces the form of a new session for an archived patient or a closed pregnancy. */
export function NoNewSessionScreen({ title, episode: { patient, pregnancy } }) {
  const navigation = useNavigation();
  const cause = patient.archived ? 'archived' : 'closed';
  return (
    <Screen title={title} subtitle={patient.name}>
      <EmptyState
        icon="lock-outline"
        tone="neutral"
        title={t(`sessions.${cause}.title`)}
        message={t(`sessions.${cause}.message`)}
        action={{
          label: t('sessions.openPatient'),
          onPress: () => navigation.popTo('PatientDetail', { pregnancyId: pregnancy.id }),
        }}
      />
    </Screen>
  );
}
