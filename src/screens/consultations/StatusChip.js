import { Chip } from '../../components/Chip';
import { t } from '../../i18n';

const STATUS_CHIPS = {
  open: { tone: 'amber', icon: 'schedule' },
  claimed: { tone: 'primary', icon: 'visibility' },
  answered: { tone: 'green', icon: 'check' },
  closed: { tone: 'neutral', icon: 'lock-outline' },
  withdrawn: { tone: 'neutral', icon: 'block' },
};

export function StatusChip({ status }) {
  return <Chip {...STATUS_CHIPS[status]} label={t(`consultations.status.${status}`)} />;
}
