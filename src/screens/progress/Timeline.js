import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Drawing } from '../../components/charts/Drawing';
import { Legend } from '../../components/charts/Legend';
import { Column, Row } from '../../components/Layout';
import { t } from '../../i18n';
import { getShortFieldLabel } from '../../i18n/clinicalText';
import { formatShortDate } from '../../i18n/format';
import { layOutTimeline, SESSION_STYLE, VISIT_STYLE } from '../../services/charts/timelineLayout';

function getEndLabel(pregnancy, end) {
  if (end) return t(end.isLoss ? 'progress.timeline.ended' : 'progress.timeline.delivered');
  return getShortFieldLabel(pregnancy.eddOverride ? 'eddOverride' : 'edd');
}

function Milestone({ label, date, style }) {
  return (
    <Column accessible style={style}>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="label">{formatShortDate(date)}</AppText>
    </Column>
  );
}

export function Timeline({ progress: { timeline, nextVisit, postnatal }, pregnancy }) {
  const sessionCount = timeline.sessionDays.length;
  const legend = [
    sessionCount > 0 && { ...SESSION_STYLE, label: t('progress.timeline.session') },
    nextVisit && {
      ...VISIT_STYLE,
      label: t('progress.timeline.nextVisit', { date: formatShortDate(nextVisit.dueAt) }),
    },
  ];
  // After redating, day 0 is no longer her LMP.
  const startLabel =
    timeline.startDate === pregnancy.lmp ? getShortFieldLabel('lmp') : t('progress.timeline.start');
  // This puts the end date under its tick, and leaves it room after a very early loss.
  const lastCellPercentage = Math.min(45, 100 * (1 - timeline.endDay / timeline.lastDay));
  return (
    <Column gap="xs">
      <Drawing
        summary={t('progress.timeline.summary', {
          sessionCount,
          visitCount: timeline.visitDays.length,
        })}
        layOut={(width) => layOutTimeline(timeline, width)}
      />
      <Row gap="md">
        <Milestone label={startLabel} date={timeline.startDate} style={styles.start} />
        <Milestone
          label={getEndLabel(pregnancy, postnatal?.end)}
          date={timeline.endDate}
          style={styles.end}
        />
        <Milestone
          label={t('progress.timeline.lastDay')}
          date={timeline.lastDate}
          style={[styles.end, { minWidth: `${lastCellPercentage}%` }]}
        />
      </Row>
      <Legend items={legend.filter(Boolean)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  start: { flexGrow: 1 },
  end: { alignItems: 'flex-end' },
});
