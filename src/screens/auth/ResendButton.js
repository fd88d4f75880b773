import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useCountdown } from '../../hooks/useCountdown';
import { t } from '../../i18n';
import { showSnackbar } from '../../store/feedbackStore';
import { resendCode, useSignInStore } from '../../store/signInStore';

/** Counts down to the next code, then offers it. A failure shows in `form`. */
export function ResendButton({ form }) {
  const seconds = useCountdown(useSignInStore((state) => state.resendAt));
  const [isSending, setIsSending] = useState(false);

  async function handlePress() {
    setIsSending(true);
    try {
      await resendCode();
      form.setValue('code', null);
      form.showErrors([]);
      showSnackbar(t('accounts.code.resent'));
    } catch (error) {
      form.showErrors(error.errors?.length > 0 ? error.errors : [error]);
    } finally {
      setIsSending(false);
    }
  }

  return seconds > 0 ? (
    <AppText variant="secondary" role="timer" isCentered>
      {t('accounts.code.resendCountdown', { seconds })}
    </AppText>
  ) : (
    <Button
      variant="outline"
      isPill
      icon="refresh"
      label={t('accounts.code.resend')}
      isLoading={isSending}
      onPress={handlePress}
    />
  );
}
