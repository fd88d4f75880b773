import { CountBadge } from '../../components/CountBadge';
import { useSyncStore } from '../../store/syncStore';
import { joinParts } from '../../i18n/format';
import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../components/Button';
import { t } from '../../i18n';
import { useSyncStatus } from './useSyncStatus';

export function SyncIndicator() {
  const navigation = useNavigation();
  const { status, label, icon, tone } = useSyncStatus();
  const pendingCount = useSyncStore((state) => state.pendingCount);
  // With a connection the count would only flash after each save.
  const hasCount = pendingCount > 0 && ['offline', 'failed'].includes(status);
  return (
    <View>
      <IconButton
        icon={icon}
        tone={tone}
        label={joinParts(
          `${t('sync.title')}: ${label}`,
          hasCount && `${t('sync.pending')}: ${pendingCount}`,
        )}
        onPress={() => navigation.navigate('Sync')}
      />
      {hasCount && <CountBadge count={pendingCount} tone={tone} />}
    </View>
  );
}
