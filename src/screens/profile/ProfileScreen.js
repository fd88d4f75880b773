import { Screen } from '../../components/Screen';
import { t } from '../../i18n';

export function ProfileScreen() {
  return <Screen title={t('common.tabs.Profile')} />;
}
