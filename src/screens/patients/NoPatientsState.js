import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../components/States';
import { t } from '../../i18n';
import { FirstPatientState } from '../home/FirstPatientState';

export function NoPatientsState({ isFacilityEmpty }) {
  const navigation = useNavigation();
  if (isFacilityEmpty) return <FirstPatientState />;
  return (
    <EmptyState
      icon="pregnant-woman"
      title={t('patients.empty.active.title')}
      message={t('patients.empty.active.message')}
      action={{
        icon: 'add',
        label: t('patients.empty.active.action'),
        onPress: () => navigation.navigate('PatientForm', {}),
      }}
    />
  );
}
