import { Screen } from '../../components/Screen';
import { t } from '../../i18n';

export function ScheduleScreen() {
  return <Screen title={t('common.tabs.Schedule')} />;
}
