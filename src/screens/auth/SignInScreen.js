import { z } from 'zod';

import { createPublicClient } from '../../api';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { PasswordField, TextField } from '../../components/form/TextField';
import { Logo } from '../../components/Logo';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { t } from '../../i18n';
import { getPlatform } from '../../services/platform';
import { completeSignIn } from '../../store/authStore';

export function SignInScreen() {
  const form = useValidatedForm({
    schema: z.object({ email: z.email(), password: z.string() }),
    async onSubmit(credentials) {
      const { data } = await createPublicClient(getPlatform().apiUrl).post(
        '/auth/login',
        credentials,
      );
      await completeSignIn(data);
    },
  });
  return (
    <FormScreen form={form} submitLabel={t('accounts.signIn')}>
      <Logo />
      <Card>
        <TextField name="email" kind="email" label={t('accounts.email')} />
        <PasswordField name="password" label={t('accounts.password')} />
      </Card>
    </FormScreen>
  );
}
