import { StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { zPasswordResetConfirmation } from '../../api/generated/schemas';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { IconCircle } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { t } from '../../i18n';
import { formatPhoneNumber } from '../../i18n/format';
import { signInWithCode } from '../../store/signInStore';
import { NewPasswordField } from './AccountFields';
import { CODE_LENGTH, CodeField } from './CodeField';
import { DESTINATION_ICONS, getDestinationType } from './destinations';
import { PromptLink } from './PromptLink';
import { ResendButton } from './ResendButton';
import { SubmitButton } from './SubmitButton';

const REFUSED_CODE_ERRORS = ['code_incorrect', 'code_expired', 'code_exhausted'];

// An incomplete code is not sent, because it would use up one of the five attempts.
const zCodeForm = z.object({
  code: z.string().refine((code) => code.length === CODE_LENGTH, 'code_incomplete'),
});
const zResetForm = zCodeForm.extend({ newPassword: zPasswordResetConfirmation.shape.newPassword });

function Recipient({ destination }) {
  return (
    <Column gap="xs">
      <Column style={styles.icon}>
        <IconCircle name={DESTINATION_ICONS[getDestinationType(destination)]} size={56} />
      </Column>
      <AppText variant="secondary" isCentered>
        {t('accounts.code.sentTo')}
      </AppText>
      <AppText variant="heading" isCentered>
        {formatPhoneNumber(destination)}
      </AppText>
    </Column>
  );
}

/** The server sends a notice in place of a code when the account is missing, or already exists. */
function AlternativeLink({ purpose, navigation }) {
  return purpose === 'registration' ? (
    <PromptLink
      question={t('accounts.hasAccountQuestion')}
      label={t('accounts.signIn')}
      onPress={() => navigation.popToTop()}
    />
  ) : (
    <PromptLink
      question={t('accounts.noAccountQuestion')}
      label={t('accounts.register')}
      onPress={() => navigation.replace('RegistrationStart')}
    />
  );
}

export function CodeScreen({ navigation, route }) {
  const { purpose, destination } = route.params;
  const isReset = purpose === 'passwordReset';
  const form = useValidatedForm({
    schema: isReset ? zResetForm : zCodeForm,
    onSubmit: submitCode,
  });

  async function submitCode(fields) {
    try {
      await signInWithCode(fields);
    } catch (error) {
      // A full field would ignore the next typed, pasted or autofilled code.
      if (REFUSED_CODE_ERRORS.includes(error.code)) form.setValue('code', null);
      throw error;
    }
  }

  function handleComplete() {
    if (isReset) {
      KeyboardController.setFocusTo('next');
    } else {
      KeyboardController.dismiss();
      form.submitForm();
    }
  }

  return (
    <FormScreen form={form} title={t('accounts.code.title')}>
      <Card>
        <Recipient destination={destination} />
        <CodeField onComplete={handleComplete} />
        {isReset && <NewPasswordField />}
        <SubmitButton form={form} label={t(`accounts.code.submitLabels.${purpose}`)} />
        <ResendButton form={form} />
      </Card>
      <Banner
        title={t('accounts.code.helpTitle')}
        message={t(`accounts.code.help.${getDestinationType(destination)}`)}
      />
      <AlternativeLink purpose={purpose} navigation={navigation} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center' },
});
