import { Chip } from '../../components/Chip';
import { t } from '../../i18n';

const CHIP_PROPS_BY_STATUS = {
  open: { tone: 'amber', icon: 'schedule' },
  refused: { tone: 'red', icon: 'block' },
  returned: { tone: 'green', icon: 'check' },
};

export function ReferralStatusChip({ status }) {
  return (
    <Chip label={t(`progress.referral.statuses.${status}`)} {...CHIP_PROPS_BY_STATUS[status]} />
  );
}
