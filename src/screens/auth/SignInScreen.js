import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { zLoginRequest } from '../../api/generated/schemas';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { PasswordField } from '../../components/form/TextField';
import { Column } from '../../components/Layout';
import { SPACING } from '../../constants/theme';
import { zPhoneNumber } from '../../hooks/formValidation';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { t, useLanguage } from '../../i18n';
import { useAuthStore } from '../../store/authStore';
import { requestCode, signInWithPassword, useSignInStore } from '../../store/signInStore';
import { DestinationField, DestinationTypeControl } from './AccountFields';
import { Brand } from './Brand';
import { LanguagePill } from './LanguagePill';
import { PromptLink } from './PromptLink';
import { getSubmitKeyProps, SubmitButton } from './SubmitButton';

const zPhoneSignIn = z.object({ phone: zPhoneNumber });

function SignOutNotice() {
  const reason = useAuthStore((state) => state.signOutReason);
  if (!reason) return null;
  return (
    <Banner
      tone="amber"
      title={t(`accounts.notices.${reason}.title`)}
      message={t(`accounts.notices.${reason}.message`)}
    />
  );
}

function PhoneCard({ form }) {
  return (
    <Card>
      <DestinationField
        type="phone"
        hint={t('accounts.codeHints.phone')}
        {...getSubmitKeyProps(form)}
      />
      <SubmitButton form={form} label={t('accounts.sendCode')} />
    </Card>
  );
}

function EmailCard({ form, onResetPassword }) {
  return (
    <Card>
      <DestinationField type="email" />
      <PasswordField
        name="password"
        label={t('accounts.password')}
        autoComplete="current-password"
        {...getSubmitKeyProps(form)}
      />
      <SubmitButton form={form} label={t('accounts.signIn')} />
      <Button
        variant="text"
        label={t('accounts.forgotPassword')}
        onPress={onResetPassword}
        style={styles.resetLink}
      />
    </Card>
  );
}

export function SignInScreen({ navigation }) {
  useLanguage();
  const previousDestination = useSignInStore((state) => state.previousDestination);
  const [destinationType, setDestinationType] = useState(
    previousDestination?.email ? 'email' : 'phone',
  );
  const isPhone = destinationType === 'phone';

  async function requestSignInCode(body) {
    await requestCode('signIn', body);
    navigation.navigate('Code', { purpose: 'signIn', destination: body.phone });
  }

  const form = useValidatedForm({
    schema: isPhone ? zPhoneSignIn : zLoginRequest,
    defaultValues: { ...previousDestination },
    onSubmit: isPhone ? requestSignInCode : signInWithPassword,
  });

  function handleTypeChange(type) {
    form.clearErrors();
    form.showErrors([]);
    setDestinationType(type);
  }

  const handleResetPassword = () =>
    navigation.navigate('PasswordReset', { email: form.getValues('email') });

  return (
    <FormScreen form={form}>
      <Brand title={t('common.appName')} message={t('accounts.tagline')} />
      <SignOutNotice />
      <DestinationTypeControl value={destinationType} onChange={handleTypeChange} />
      {isPhone ? (
        <PhoneCard form={form} />
      ) : (
        <EmailCard form={form} onResetPassword={handleResetPassword} />
      )}
      <Column style={styles.links}>
        <PromptLink
          question={t('accounts.noAccountQuestion')}
          label={t('accounts.register')}
          onPress={() => navigation.navigate('RegistrationStart')}
        />
        <Button
          variant="text"
          label={t('accounts.haveInvitation')}
          onPress={() => navigation.navigate('Registration', { hasInvitation: true })}
        />
      </Column>
      <LanguagePill />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  resetLink: { marginVertical: -SPACING.sm },
  links: { flexGrow: 1 },
});
