import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { DividedList } from '../../components/Layout';
import { DetailRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { formatFieldValue, getFieldLabel } from '../../i18n/clinicalText';
import { listBirthDetails } from '../../i18n/progressText';

export function BirthCard({ end, gaDays }) {
  return (
    <Card
      title={end.isLoss ? getFieldLabel('outcome') : t('progress.birth.title')}
      trailing={
        <Chip tone={end.isLoss ? 'neutral' : 'accent'} label={formatFieldValue('type', end.type)} />
      }
    >
      <DividedList>
        {listBirthDetails(end, gaDays).map(({ label, value }) => (
          <DetailRow key={label} label={label} value={value} />
        ))}
      </DividedList>
    </Card>
  );
}
