import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useLanguage } from '../i18n';
import { getPlatform } from '../services/platform';
import { useClockStore } from '../store/clockStore';
import { watchReminders } from '../store/remindersStore';

/** Keeps the visit reminders scheduled, and opens the day of a tapped one. */
export function useReminders() {
  const navigation = useNavigation();
  const language = useLanguage();
  const today = useClockStore((clock) => clock.today);

  // A new language changes the texts, and a new day frees one of the limited notifications.
  useEffect(() => watchReminders(), [language, today]);

  useEffect(() => {
    function openDay({ date }) {
      navigation.navigate('Tabs', { screen: 'Schedule', params: { date } }, { pop: true });
    }
    return getPlatform().notifications.subscribeToTaps(openDay);
  }, [navigation]);
}
