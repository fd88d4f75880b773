import { SignInScreen } from '../screens/auth/SignInScreen';
import { Stack } from './Stack';

const ROUTES = { SignIn: SignInScreen };

export function AuthNavigator() {
  return <Stack routes={ROUTES} />;
}
