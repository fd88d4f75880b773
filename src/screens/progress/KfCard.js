import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { formatShortDate } from '../../i18n/format';
import { formatKfWindow } from '../../i18n/progressText';
import { StatusChip } from './StatusChip';

function formatKfRecord({ session, visit }) {
  if (session) return t('progress.kf.doneOn', { date: formatShortDate(session.date) });
  return visit && t('progress.kf.plannedOn', { date: formatShortDate(visit.dueAt) });
}

export function KfCard({ kfItems, onOpenSession }) {
  return (
    <Card title={t('progress.kf.title')}>
      <DividedList>
        {kfItems.map((item) => (
          <ListRow
            key={item.code}
            leading={
              <AppText variant="heading" tone="accent">
                {item.code}
              </AppText>
            }
            title={formatKfWindow(item)}
            subtitle={formatKfRecord(item)}
            trailing={<StatusChip status={item.status} />}
            onPress={item.session ? () => onOpenSession(item.session.id) : undefined}
          />
        ))}
      </DividedList>
    </Card>
  );
}
