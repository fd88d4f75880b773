import { FACILITY_ROUTES } from '../facility/routes';
import { AboutScreen } from './AboutScreen';
import { PasswordFormScreen } from './PasswordFormScreen';
import { ProfileFormScreen } from './ProfileFormScreen';

export const PROFILE_ROUTES = {
  ProfileForm: ProfileFormScreen,
  PasswordForm: PasswordFormScreen,
  About: AboutScreen,
  ...FACILITY_ROUTES,
};
