import { zFacilityDetails, zPasswordChangeRequest } from '../../api/generated/schemas';
import { OptionField } from '../../components/form/OptionField';
import { PasswordField, TextField } from '../../components/form/TextField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { t } from '../../i18n';
import { DESTINATION_ICONS } from './destinations';

export function DestinationTypeControl({ value, onChange }) {
  const options = Object.entries(DESTINATION_ICONS).map(([type, icon]) => ({
    value: type,
    icon,
    label: t(`accounts.${type}`),
  }));
  return <SegmentedControl options={options} value={value} onChange={onChange} />;
}

export function DestinationField({ type, ...fieldProps }) {
  return (
    <TextField
      key={type}
      name={type}
      kind={type}
      label={t(`accounts.${type}`)}
      placeholder={t(`accounts.placeholders.${type}`)}
      autoComplete={type === 'phone' ? 'tel' : 'email'}
      // The server reports an address that it refuses, such as a reserved domain, as `value_error`.
      errorMessages={{ value_error: t('errors.invalid_email') }}
      {...fieldProps}
    />
  );
}

export function NewPasswordField({ name = 'newPassword' }) {
  const { minLength } = zPasswordChangeRequest.shape.newPassword;
  return (
    <PasswordField
      name={name}
      label={t(`accounts.${name}`)}
      hint={t('accounts.passwordHint', { minLength })}
      autoComplete="new-password"
    />
  );
}

export function FullNameField() {
  return <TextField name="name" kind="name" label={t('accounts.name')} autoComplete="name" />;
}

export function StrNumberField({ hint = t('accounts.strNumberHint') }) {
  return (
    <TextField name="strNumber" kind="identifier" label={t('accounts.strNumber')} hint={hint} />
  );
}

export function InvitationCodeField() {
  return (
    <TextField
      name="invitationCode"
      kind="identifier"
      label={t('accounts.invitationCode')}
      hint={t('accounts.invitationCodeHint')}
      autoComplete="off"
    />
  );
}

export function PracticeTypeField({ name = 'practiceType' }) {
  const options = zFacilityDetails.shape.type.options.map((value) => ({
    value,
    label: t(`accounts.practiceTypes.${value}`),
  }));
  return (
    <OptionField name={name} label={t('accounts.practiceType')} options={options} isRequired />
  );
}

export function DistrictField() {
  return (
    <TextField
      name="district"
      kind="name"
      label={t('facility.district')}
      hint={t('accounts.optional')}
    />
  );
}
