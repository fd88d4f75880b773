import { zPasswordResetRequest } from '../../api/generated/schemas';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { t } from '../../i18n';
import { requestCode } from '../../store/signInStore';
import { DestinationField } from './AccountFields';
import { getSubmitKeyProps, SubmitButton } from './SubmitButton';

export function PasswordResetScreen({ navigation, route }) {
  const form = useValidatedForm({
    schema: zPasswordResetRequest,
    defaultValues: { email: route.params.email },
    async onSubmit(body) {
      await requestCode('passwordReset', body);
      navigation.navigate('Code', { purpose: 'passwordReset', destination: body.email });
    },
  });
  return (
    <FormScreen form={form} title={t('accounts.passwordReset.title')}>
      <Card>
        <AppText>{t('accounts.passwordReset.explanation')}</AppText>
        <DestinationField type="email" {...getSubmitKeyProps(form)} />
        <SubmitButton form={form} label={t('accounts.sendCode')} />
      </Card>
      <Banner message={t('accounts.passwordReset.phoneNote')} />
    </FormScreen>
  );
}
