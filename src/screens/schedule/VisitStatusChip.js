import { Chip } from '../../components/Chip';
import { getDisplayStatus } from '../../domain/agenda';
import { t } from '../../i18n';
import { useClockStore } from '../../store/clockStore';

const CHIP_PROPS_BY_STATUS = {
  planned: { tone: 'primary' },
  overdue: { tone: 'amber', icon: 'schedule' },
  missed: { tone: 'amber', icon: 'event-busy' },
  done: { tone: 'green', icon: 'check' },
  cancelled: { tone: 'neutral', icon: 'block' },
};

export function VisitStatusChip({ visit }) {
  const status = useClockStore((clock) => getDisplayStatus(visit, clock.now));
  return <Chip label={t(`clinical.options.status.${status}`)} {...CHIP_PROPS_BY_STATUS[status]} />;
}
