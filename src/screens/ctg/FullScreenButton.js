import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../components/Button';
import { t } from '../../i18n';

export function FullScreenButton({ ctgId, tone }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="fullscreen"
      tone={tone}
      label={t('ctg.chart.fullScreen')}
      onPress={() => navigation.navigate('CtgFullScreen', { ctgId })}
    />
  );
}
