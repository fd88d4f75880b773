import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../components/Button';
import { t } from '../../i18n';
import { useSyncStatus } from './useSyncStatus';

export function SyncIndicator() {
  const navigation = useNavigation();
  const { label, icon, tone } = useSyncStatus();
  return (
    <IconButton
      icon={icon}
      tone={tone}
      label={`${t('sync.title')}: ${label}`}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
