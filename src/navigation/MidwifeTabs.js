import { ConsultationsScreen } from '../screens/consultations/ConsultationsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PatientListScreen } from '../screens/patients/PatientListScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { Tabs } from './Tabs';

export function MidwifeTabs() {
  return (
    <Tabs
      tabs={[
        { name: 'Home', icon: 'home', component: HomeScreen },
        { name: 'Patients', icon: 'pregnant-woman', component: PatientListScreen },
        { name: 'Schedule', icon: 'event', component: ScheduleScreen },
        { name: 'Consultations', icon: 'forum', component: ConsultationsScreen },
        { name: 'Profile', icon: 'person', component: ProfileScreen },
      ]}
    />
  );
}
