import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StatGrid } from '../../components/StatGrid';
import { t } from '../../i18n';
import { formatNumber, joinParts } from '../../i18n/format';

/** The server's estimates. Only signal loss has a tone: any other would classify the trace. */
export function CtgFigureGrid({ ctg }) {
  const { variabilityBpm, signalLossPercent, warnings } = ctg;
  return (
    <StatGrid
      stats={[
        { label: t('ctg.figures.baseline'), value: ctg.baselineBpm },
        {
          label: t('ctg.figures.variability'),
          value: variabilityBpm === null ? null : formatNumber(variabilityBpm, 1),
        },
        { label: t('ctg.figures.decelerations'), value: ctg.decelerationCount },
        {
          label: t('ctg.figures.signalLoss'),
          value: `${formatNumber(signalLossPercent, 1)}%`,
          tone: warnings.some((code) => code !== 'short_trace') ? 'amber' : undefined,
        },
      ]}
    />
  );
}

export function CtgFiguresCard({ ctg, note }) {
  const prolongedCount = ctg.decelerations.filter(({ isProlonged }) => isProlonged).length;
  const eventCounts = joinParts(
    ctg.accelerationCount !== null &&
      t('ctg.figures.accelerations', { total: ctg.accelerationCount }),
    prolongedCount > 0 && t('ctg.figures.prolonged', { total: prolongedCount }),
  );
  return (
    <Card
      title={t('ctg.figures.title')}
      trailing={<AppText variant="secondary">{eventCounts}</AppText>}
    >
      <CtgFigureGrid ctg={ctg} />
      {note && <AppText variant="secondary">{note}</AppText>}
    </Card>
  );
}
