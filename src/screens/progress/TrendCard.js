import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChartNotice } from '../../components/charts/ChartNotice';
import { TrendChart } from '../../components/charts/TrendChart';
import { Chip } from '../../components/Chip';
import { Column } from '../../components/Layout';
import { TONE_ICONS } from '../../constants/theme';
import { t } from '../../i18n';
import { formatTrendEntry, getTrendTitle, listTrendNotes } from '../../i18n/progressText';
import { getVerdictTone } from '../../services/charts/trendPlot';

function VerdictChip({ trend }) {
  const tone = getVerdictTone(trend.latest);
  const icon = tone === 'neutral' ? undefined : TONE_ICONS[tone];
  return <Chip tone={tone} icon={icon} label={formatTrendEntry(trend, trend.latest)} />;
}

export function TrendCard({ trend, onOpenSession }) {
  return (
    <Card title={getTrendTitle(trend)} trailing={trend.latest && <VerdictChip trend={trend} />}>
      {trend.entries.length === 0 ? (
        <ChartNotice message={t('progress.trends.empty')} />
      ) : (
        <Column gap="xs">
          <TrendChart trend={trend} onOpenSession={onOpenSession} />
          {listTrendNotes(trend).map((note) => (
            <AppText key={note} variant="caption">
              {note}
            </AppText>
          ))}
        </Column>
      )}
    </Card>
  );
}
