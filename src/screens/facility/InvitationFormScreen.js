import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { zInvitationRequest } from '../../api/generated/schemas';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { OptionField } from '../../components/form/OptionField';
import { useAccount } from '../../hooks/useAccount';
import { useAccountForm } from '../../hooks/useAccountForm';
import { t } from '../../i18n';
import { sendInvitation } from '../../store/facilityActions';
import { DestinationField, DestinationTypeControl } from '../auth/AccountFields';
import { requireDestination } from '../auth/destinations';

export function InvitationFormScreen() {
  const { facility } = useAccount();
  const [destinationType, setDestinationType] = useState('phone');
  const form = useAccountForm({
    schema: requireDestination(zInvitationRequest, destinationType),
    defaultValues: { role: 'midwife' },
    onSave: sendInvitation,
    savedMessage: t('facility.invitations.sent'),
  });
  const role = useWatch({ control: form.control, name: 'role' });
  const roleOptions = zInvitationRequest.shape.role.options.map((value) => ({
    value,
    label: t(`accounts.roles.${value}`),
  }));

  return (
    <FormScreen
      form={form}
      title={t('facility.invitations.invite')}
      subtitle={facility.name}
      submitLabel={t('facility.invitations.submit')}
    >
      <Card>
        <OptionField
          name="role"
          label={t('facility.role')}
          hint={t(`facility.roleHints.${role}`)}
          options={roleOptions}
          isRequired
        />
      </Card>
      <DestinationTypeControl value={destinationType} onChange={setDestinationType} />
      <Card>
        <DestinationField type={destinationType} autoComplete="off" />
      </Card>
      <Banner message={t('facility.invitations.explanation')} />
    </FormScreen>
  );
}
