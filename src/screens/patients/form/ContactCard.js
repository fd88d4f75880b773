import { Card } from '../../../components/Card';
import { TextField } from '../../../components/form/TextField';
import { t } from '../../../i18n';
import { getFieldProps } from './fieldProps';

export function ContactCard() {
  return (
    <Card title={t('patients.form.contact')}>
      <TextField {...getFieldProps('phone')} kind="phone" />
      <TextField {...getFieldProps('husbandName')} kind="name" />
      <TextField {...getFieldProps('address')} multiline />
    </Card>
  );
}
