import { CLAIMS_RESOURCE, QUEUE_RESOURCE } from '../api/resources';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useServerData } from '../hooks/useServerData';
import { useUnreadThreadCount } from '../hooks/useUnreadThreadCount';
import { HistoryScreen } from '../screens/consultations/obstetrician/HistoryScreen';
import { InboxScreen } from '../screens/consultations/obstetrician/InboxScreen';
import { OBSTETRICIAN_ROUTES } from '../screens/consultations/routes';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { PROFILE_ROUTES } from '../screens/profile/routes';
import { Stack } from './Stack';
import { Tabs } from './Tabs';

function ObstetricianTabs() {
  useLiveUpdates();
  const queueLength = useServerData(QUEUE_RESOURCE).data?.length ?? 0;
  const badgeCount = queueLength + useUnreadThreadCount(CLAIMS_RESOURCE);
  return (
    <Tabs
      tabs={[
        { name: 'Inbox', icon: 'inbox', component: InboxScreen, badgeCount },
        { name: 'History', icon: 'history', component: HistoryScreen },
        { name: 'Profile', icon: 'person', component: ProfileScreen },
      ]}
    />
  );
}

const ROUTES = { Tabs: ObstetricianTabs, ...OBSTETRICIAN_ROUTES, ...PROFILE_ROUTES };

export function ObstetricianNavigator() {
  return <Stack routes={ROUTES} />;
}
