import { Chip } from '../../components/Chip';
import { t } from '../../i18n';

const CHIP_PROPS_BY_STATUS = {
  done: { tone: 'green', icon: 'check' },
  ongoing: { tone: 'green' },
  due: { tone: 'primary', icon: 'schedule' },
  missed: { tone: 'amber', icon: 'error-outline' },
};

/** `status` is one of those in `domain/careSchedule.js`. */
export function StatusChip({ status }) {
  return <Chip label={t(`progress.statuses.${status}`)} {...CHIP_PROPS_BY_STATUS[status]} />;
}
