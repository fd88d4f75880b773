import { useState } from 'react';

import { zRegistrationRequest } from '../../api/generated/schemas';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { t } from '../../i18n';
import { readClock } from '../../store/clockStore';
import { requestCode } from '../../store/signInStore';
import {
  DestinationField,
  DestinationTypeControl,
  DistrictField,
  FullNameField,
  InvitationCodeField,
  NewPasswordField,
  PracticeTypeField,
  StrNumberField,
} from './AccountFields';
import { requireDestination } from './destinations';
import { requireFields } from './requireFields';

/** Only the server knows an invitation's role, so it decides whether an invitee needs an STR. */
function buildSchema(hasInvitation, destinationType) {
  const schema = requireFields(
    requireDestination(zRegistrationRequest, destinationType),
    hasInvitation ? ['invitationCode'] : ['strNumber', 'practiceType', 'facilityName'],
  );
  return destinationType === 'email'
    ? requireFields(schema, ['password'])
    : schema.omit({ password: true });
}

function InvitationCard({ invitee }) {
  return (
    <Card>
      <InvitationCodeField />
      <Banner message={t(`accounts.registration.invitationHelp.${invitee}`)} />
    </Card>
  );
}

function FacilityCard() {
  return (
    <Card title={t('accounts.registration.workplace')}>
      <PracticeTypeField />
      <TextField name="facilityName" kind="name" label={t('facility.name')} />
      <DistrictField />
    </Card>
  );
}

export function RegistrationScreen({ navigation, route }) {
  const { hasInvitation, isObstetrician } = route.params;
  const [destinationType, setDestinationType] = useState('phone');
  const form = useValidatedForm({
    schema: buildSchema(hasInvitation, destinationType),
    buildContent: (values) => ({ ...values, timeZone: readClock().timeZone }),
    async onSubmit(body) {
      await requestCode('registration', body);
      navigation.navigate('Code', { purpose: 'registration', destination: body[destinationType] });
    },
  });
  useDiscardConfirmation(form);
  const invitee = isObstetrician ? 'obstetrician' : 'member';
  const hintKey = hasInvitation ? 'accounts.registration.invitedHints' : 'accounts.codeHints';

  return (
    <FormScreen
      form={form}
      title={t('accounts.register')}
      subtitle={t(`accounts.registration.${hasInvitation ? 'withInvitation' : 'withNewFacility'}`)}
      submitLabel={t('accounts.sendCode')}
    >
      {hasInvitation && <InvitationCard invitee={invitee} />}
      <Card title={t('accounts.registration.identity')}>
        <FullNameField />
        <StrNumberField
          hint={hasInvitation ? t(`accounts.registration.strHints.${invitee}`) : undefined}
        />
      </Card>
      {!hasInvitation && <FacilityCard />}
      <DestinationTypeControl value={destinationType} onChange={setDestinationType} />
      <Card>
        <DestinationField type={destinationType} hint={t(`${hintKey}.${destinationType}`)} />
        {destinationType === 'email' && <NewPasswordField name="password" />}
      </Card>
      {hasInvitation && !isObstetrician && (
        <Banner message={t('accounts.registration.existingAccountHelp')} />
      )}
    </FormScreen>
  );
}
