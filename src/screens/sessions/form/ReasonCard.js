import { Card } from '../../../components/Card';
import { TextField } from '../../../components/form/TextField';
import { t } from '../../../i18n';
import { TextChoices } from './TextChoices';

const AMENDMENT_REASON_CODES = ['typingError', 'addedLater'];

/** The reason of an amendment. Each of `reasonCodes` is a button that fills in a common one. */
export function ReasonCard({
  reasonCodes = AMENDMENT_REASON_CODES,
  hint = t('sessions.reason.hint'),
}) {
  const reasons = reasonCodes.map((code) => t(`sessions.reason.${code}`));
  return (
    <Card>
      <TextField name="reason" label={t('sessions.reason.label')} hint={hint} />
      <TextChoices name="reason" label={t('sessions.reason.common')} texts={reasons} />
    </Card>
  );
}
