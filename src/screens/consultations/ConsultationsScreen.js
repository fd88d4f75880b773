import { Screen } from '../../components/Screen';
import { t } from '../../i18n';

export function ConsultationsScreen() {
  return <Screen title={t('common.tabs.Consultations')} />;
}
