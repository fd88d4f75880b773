import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../components/States';
import { t } from '../../i18n';
import { useSyncStore } from '../../store/syncStore';
import { FirstDownloadState } from '../sync/FirstDownloadState';

export function NoPatientsState({ isFacilityEmpty }) {
  const navigation = useNavigation();
  const hasDownloaded = useSyncStore((state) => state.hasDownloaded);
  if (!hasDownloaded) return <FirstDownloadState />;
  const textKey = isFacilityEmpty ? 'patients.empty.facility' : 'patients.empty.active';
  return (
    <EmptyState
      icon="pregnant-woman"
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      action={{
        icon: 'add',
        label: t(`${textKey}.action`),
        onPress: () => navigation.navigate('PatientForm', {}),
      }}
    />
  );
}
