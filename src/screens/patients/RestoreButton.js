import { Button } from '../../components/Button';
import { t } from '../../i18n';
import { restorePatient } from './patientActions';

export function RestoreButton({ patient, ...buttonProps }) {
  return (
    <Button
      icon="unarchive"
      label={t('patients.actions.restore')}
      onPress={() => restorePatient(patient)}
      {...buttonProps}
    />
  );
}
