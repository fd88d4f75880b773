import { StyleSheet } from 'react-native';

import { Column } from '../../components/Layout';
import { SwitchRow } from '../../components/SwitchRow';
import { SPACING } from '../../constants/theme';
import { t } from '../../i18n';
import { showSnackbar } from '../../store/feedbackStore';
import { setRemindersEnabled, useRemindersStore } from '../../store/remindersStore';
import { ReminderBanner } from './ReminderBanner';

function handleChange(isEnabled) {
  setRemindersEnabled(isEnabled).catch(() => showSnackbar(t('errors.save_failed')));
}

export function ReminderSettings() {
  const { isEnabled, permission } = useRemindersStore();
  return (
    <Column gap="xs">
      <SwitchRow
        icon="notifications"
        title={t('schedule.reminders.title')}
        subtitle={t(
          `schedule.reminders.${permission === 'denied' ? 'awaitingPermission' : 'timing'}`,
        )}
        value={isEnabled}
        onChange={handleChange}
      />
      <ReminderBanner style={styles.banner} />
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: SPACING.md },
});
