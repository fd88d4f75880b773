import { Screen } from '../../components/Screen';
import { t } from '../../i18n';

export function PatientListScreen() {
  return <Screen title={t('common.tabs.Patients')} />;
}
