import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { CheckboxField } from '../../../components/form/CheckboxField';
import { t } from '../../../i18n';
import { formatDate } from '../../../i18n/format';
import { readValidationClock } from '../../../store/sessionChanges';
import { useSyncStore } from '../../../store/syncStore';
import { ClinicalTimeField } from './ClinicalTimeField';

/** A session's `date`. That of a new one is confirmed when the phone's date is behind the server's. */
export function SessionDateCard({ label, isNew }) {
  const serverDate = useSyncStore(() => readValidationClock().serverDate);
  return (
    <>
      <ClinicalTimeField name="date" label={label} isCard />
      {isNew && serverDate && (
        <Card>
          <Banner
            tone="amber"
            icon="schedule"
            title={t('sessions.clock.title')}
            message={t('sessions.clock.message', { date: formatDate(serverDate) })}
          />
          <CheckboxField name="isDateConfirmed" label={t('sessions.clock.confirm')} />
        </Card>
      )}
    </>
  );
}
