import { CodeScreen } from '../screens/auth/CodeScreen';
import { PasswordResetScreen } from '../screens/auth/PasswordResetScreen';
import { RegistrationScreen } from '../screens/auth/RegistrationScreen';
import { RegistrationStartScreen } from '../screens/auth/RegistrationStartScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { Stack } from './Stack';

const ROUTES = {
  SignIn: SignInScreen,
  RegistrationStart: RegistrationStartScreen,
  Registration: RegistrationScreen,
  PasswordReset: PasswordResetScreen,
  Code: CodeScreen,
};

export function AuthNavigator() {
  return <Stack routes={ROUTES} />;
}
