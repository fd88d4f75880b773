import { useNavigation } from '@react-navigation/native';

import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { EmptyState } from '../../components/States';
import { t } from '../../i18n';
import { useSyncStore } from '../../store/syncStore';
import { FirstDownloadState } from '../sync/FirstDownloadState';

export function FirstPatientState() {
  const navigation = useNavigation();
  const hasDownloaded = useSyncStore((state) => state.hasDownloaded);
  if (!hasDownloaded) return <FirstDownloadState />;
  return (
    <EmptyState
      illustration={
        <ProgressRing progress={0.18} size={112}>
          <Icon name="pregnant-woman" tone="primary" size={56} />
        </ProgressRing>
      }
      title={t('home.empty.title')}
      message={t('home.empty.message')}
      action={{
        icon: 'add',
        label: t('home.empty.action'),
        onPress: () => navigation.navigate('PatientForm', {}),
      }}
    />
  );
}
