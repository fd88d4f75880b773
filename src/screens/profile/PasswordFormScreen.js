import { zPasswordChangeRequest } from '../../api/generated/schemas';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { PasswordField } from '../../components/form/TextField';
import { useAccountForm } from '../../hooks/useAccountForm';
import { t } from '../../i18n';
import { changePassword } from '../../store/accountActions';
import { NewPasswordField } from '../auth/AccountFields';

export function PasswordFormScreen() {
  const form = useAccountForm({
    schema: zPasswordChangeRequest,
    onSave: changePassword,
    savedMessage: t('accounts.passwordChange.saved'),
  });
  return (
    <FormScreen
      form={form}
      title={t('accounts.passwordChange.title')}
      submitLabel={t('common.save')}
    >
      <Card>
        <PasswordField
          name="currentPassword"
          label={t('accounts.currentPassword')}
          autoComplete="current-password"
        />
        <NewPasswordField />
      </Card>
      <Banner message={t('accounts.passwordChange.otherPhones')} />
    </FormScreen>
  );
}
