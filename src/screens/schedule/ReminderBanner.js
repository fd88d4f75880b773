import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { t } from '../../i18n';
import { getPlatform } from '../../services/platform';
import { updateReminders, useRemindersStore } from '../../store/remindersStore';

/** Explains why enabled reminders will not arrive. It renders nothing when they will. */
export function ReminderBanner({ style }) {
  const { isEnabled, permission, hasFailed } = useRemindersStore();
  const isDenied = permission === 'denied';
  if (!isEnabled || !(isDenied || hasFailed)) return null;

  const settingsAction = {
    label: t('schedule.reminders.openSettings'),
    onPress: () => getPlatform().notifications.openSystemSettings(),
  };
  const retryAction = { label: t('common.retry'), onPress: updateReminders };
  return (
    <View style={style}>
      <Banner
        tone="amber"
        icon="notifications-off"
        title={t('schedule.reminders.offTitle')}
        message={t(isDenied ? 'schedule.reminders.denied' : 'schedule.reminders.failed')}
        actions={[isDenied ? settingsAction : retryAction]}
      />
    </View>
  );
}
