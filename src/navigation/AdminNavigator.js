import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { MembersScreen } from '../screens/facility/MembersScreen';
import { PatientDirectoryScreen } from '../screens/facility/PatientDirectoryScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { PROFILE_ROUTES } from '../screens/profile/routes';
import { Stack } from './Stack';
import { Tabs } from './Tabs';

const TABS = [
  { name: 'Patients', icon: 'pregnant-woman', component: PatientDirectoryScreen },
  { name: 'Members', icon: 'groups', component: MembersScreen },
  { name: 'Profile', icon: 'person', component: ProfileScreen },
];

function AdminTabs() {
  return <Tabs tabs={TABS} />;
}

const ROUTES = { Tabs: AdminTabs, ...PROFILE_ROUTES };

export function AdminNavigator() {
  useLiveUpdates();
  return <Stack routes={ROUTES} />;
}
