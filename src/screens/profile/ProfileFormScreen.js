import { zProfileUpdate } from '../../api/generated/schemas';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { ListRow } from '../../components/ListRow';
import { useAccount } from '../../hooks/useAccount';
import { useAccountForm } from '../../hooks/useAccountForm';
import { t } from '../../i18n';
import { updateProfile } from '../../store/accountActions';
import { FullNameField, PracticeTypeField, StrNumberField } from '../auth/AccountFields';
import { formatDestination } from '../auth/destinations';
import { requireFields } from '../auth/requireFields';

export function ProfileFormScreen() {
  const { user } = useAccount();
  const { name, strNumber, practiceType, role } = user;
  const form = useAccountForm({
    // The server keeps the stored value of a null field, so an STR cannot be cleared.
    schema: requireFields(zProfileUpdate, strNumber ? ['name', 'strNumber'] : ['name']),
    defaultValues: { name, strNumber, practiceType },
    onSave: updateProfile,
    savedMessage: t('accounts.profile.saved'),
  });
  return (
    <FormScreen form={form} title={t('accounts.profile.edit')} submitLabel={t('common.save')}>
      <Card>
        <FullNameField />
        {role !== 'admin' && <StrNumberField />}
        {role === 'midwife' && <PracticeTypeField />}
      </Card>
      <Card isCompact>
        <ListRow
          icon="lock-outline"
          tone="neutral"
          title={formatDestination(user)}
          subtitle={t('accounts.profile.fixedDestination')}
        />
      </Card>
    </FormScreen>
  );
}
