import { Chip } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { t } from '../../i18n';
import { getShortFieldLabel } from '../../i18n/clinicalText';
import { formatTime } from '../../i18n/format';

function getCheckName(code) {
  if (code === 'fourthStage') return t('labour.due.fourthStage');
  return getShortFieldLabel(code === 'bpSys' ? 'bp' : code);
}

/** Each of the `checks` from `listDueObservations` that is due, or else the next one. */
export function DueChips({ checks }) {
  const visibleChecks = checks.filter(({ isDue }, index) => isDue || index === 0);
  return (
    <Row isWrapping>
      {visibleChecks.map(({ code, dueAt, isDue }) => (
        <Chip
          key={code}
          tone={isDue ? 'amber' : 'primary'}
          icon={isDue ? 'alarm' : 'schedule'}
          label={t(isDue ? 'labour.due.overdue' : 'labour.due.next', {
            name: getCheckName(code),
            time: formatTime(dueAt),
          })}
        />
      ))}
    </Row>
  );
}
