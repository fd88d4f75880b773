import { useReminders } from '../hooks/useReminders';
import { CONSULTATION_ROUTES } from '../screens/consultations/routes';
import { PATIENT_ROUTES } from '../screens/patients/routes';
import { PROFILE_ROUTES } from '../screens/profile/routes';
import { PROGRESS_ROUTES } from '../screens/progress/routes';
import { SCHEDULE_ROUTES } from '../screens/schedule/routes';
import { SESSION_ROUTES } from '../screens/sessions/routes';
import { SYNC_ROUTES } from '../screens/sync/routes';
import { MidwifeTabs } from './MidwifeTabs';
import { Stack } from './Stack';

const ROUTES = {
  Tabs: MidwifeTabs,
  ...PATIENT_ROUTES,
  ...SESSION_ROUTES,
  ...PROGRESS_ROUTES,
  ...SCHEDULE_ROUTES,
  ...CONSULTATION_ROUTES,
  ...PROFILE_ROUTES,
  ...SYNC_ROUTES,
};

export function MidwifeNavigator() {
  useReminders();
  return <Stack routes={ROUTES} />;
}
