import { Screen } from '../../components/Screen';
import { t } from '../../i18n';

export function HomeScreen() {
  return <Screen title={t('common.tabs.Home')} />;
}
