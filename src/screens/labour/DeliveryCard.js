import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { t } from '../../i18n';
import { formatNewbornTitle } from '../../i18n/newbornText';
import { FieldRows } from '../sessions/FieldRows';
import { useSessionFindings } from '../sessions/useSessionFindings';
import { BirthSummary } from './BirthSummary';

const FIELDS = ['deliveredAt', 'deliveryMode', 'placentaDeliveredAt', 'bloodLossMl'];

/** The birth of the INC `session`. It is read-only without `onEdit`. */
export function DeliveryCard({ session, episode, onEdit }) {
  const findings = useSessionFindings(session, episode);
  const { newborns = [] } = session.fields;
  const editButton = onEdit && (
    <IconButton icon="edit" tone="primary" label={t('labour.delivery.amend')} onPress={onEdit} />
  );
  return (
    <Card title={t('labour.delivery.title')} trailing={editButton}>
      {newborns.map((newborn, index) => (
        <BirthSummary
          key={index}
          title={formatNewbornTitle(index, newborns.length)}
          newborns={[newborn]}
        />
      ))}
      <FieldRows fields={FIELDS} values={session.fields} findings={findings} />
    </Card>
  );
}
