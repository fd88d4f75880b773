import { CONSULTATION_LIST_RESOURCE } from '../api/resources';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useUnreadThreadCount } from '../hooks/useUnreadThreadCount';
import { ConsultationsScreen } from '../screens/consultations/ConsultationsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PatientListScreen } from '../screens/patients/PatientListScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { Tabs } from './Tabs';

export function MidwifeTabs() {
  useLiveUpdates();
  const badgeCount = useUnreadThreadCount(CONSULTATION_LIST_RESOURCE);
  return (
    <Tabs
      tabs={[
        { name: 'Home', icon: 'home', component: HomeScreen },
        { name: 'Patients', icon: 'pregnant-woman', component: PatientListScreen },
        { name: 'Schedule', icon: 'event', component: ScheduleScreen },
        { name: 'Consultations', icon: 'forum', component: ConsultationsScreen, badgeCount },
        { name: 'Profile', icon: 'person', component: ProfileScreen },
      ]}
    />
  );
}
