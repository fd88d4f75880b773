import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../components/Button';
import { t } from '../../i18n';

export function FullScreenButton({ ctgId }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="fullscreen"
      label={t('ctg.chart.fullScreen')}
      onPress={() => navigation.navigate('CtgFullScreen', { ctgId })}
    />
  );
}
