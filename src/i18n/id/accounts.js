export const accounts = { signIn: 'Masuk', email: 'E-mail', password: 'Kata sandi' };
