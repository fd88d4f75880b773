import { zFacilityDetails } from '../../api/generated/schemas';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { OptionField } from '../../components/form/OptionField';
import { TextField } from '../../components/form/TextField';
import { useAccount } from '../../hooks/useAccount';
import { useAccountForm } from '../../hooks/useAccountForm';
import { t } from '../../i18n';
import { updateFacility } from '../../store/facilityActions';
import { DistrictField, PracticeTypeField } from '../auth/AccountFields';
import { listTimeZoneOptions } from './timeZones';

export function FacilityFormScreen() {
  const { facility } = useAccount();
  const form = useAccountForm({
    schema: zFacilityDetails,
    defaultValues: facility,
    onSave: updateFacility,
    savedMessage: t('facility.saved'),
  });
  return (
    <FormScreen form={form} title={t('facility.edit')} submitLabel={t('common.save')}>
      <Card>
        <TextField name="name" kind="name" label={t('facility.name')} />
        <DistrictField />
        <PracticeTypeField name="type" />
        <OptionField
          name="timeZone"
          label={t('facility.timeZone')}
          options={listTimeZoneOptions(facility.timeZone)}
          isRequired
        />
      </Card>
    </FormScreen>
  );
}
