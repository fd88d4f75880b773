import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { OfflineBanner } from '../../components/ServerStates';
import { useIsOnline } from '../../hooks/useServerData';
import { t } from '../../i18n';
import { formatError } from '../../i18n/format';

/** The footer of a form that is sent to the server. `errorActions` go with its failure. */
export function SendFooter({ form, label, errorActions }) {
  const isOnline = useIsOnline();
  const error = form.failure?.formError;
  return (
    <>
      <OfflineBanner message={t('consultations.offline')} />
      {isOnline && error && (
        <Banner tone="red" message={formatError(error)} actions={errorActions} />
      )}
      <Button
        icon="send"
        label={label}
        isDisabled={!isOnline}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
