export const accounts = { signIn: 'Sign in', email: 'E-mail', password: 'Password' };
