import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { RADII, TONES } from '../../constants/theme';
import { listTouchTargets } from '../../domain/chartGeometry';
import { t } from '../../i18n';
import { formatShortDate } from '../../i18n/format';
import {
  formatEntryTime,
  formatTrendEntry,
  formatTrendSummary,
  getTrendTitle,
} from '../../i18n/progressText';
import { layOutPlot } from '../../services/charts/plotLayout';
import { createTrendPlot, getVerdictTone } from '../../services/charts/trendPlot';
import { BottomSheet } from '../BottomSheet';
import { Column } from '../Layout';
import { ListRow } from '../ListRow';
import { Drawing } from './Drawing';
import { Legend } from './Legend';

function PointTarget({ trend, target: { left, width, items: entries }, onPress }) {
  const label = t(
    entries.length > 1 ? 'progress.trends.chooseSession' : 'progress.trends.openSession',
    {
      title: getTrendTitle(trend),
      time: formatEntryTime(trend, entries[0]),
      sessionCount: entries.length,
    },
  );
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress(entries)}
      style={({ pressed }) => [styles.target, { left, width }, pressed && styles.pressed]}
    />
  );
}

/** The chart of a trend with entries. A press on points that lie close together offers a choice. */
export function TrendChart({ trend, onOpenSession }) {
  const [offeredEntries, setOfferedEntries] = useState(null);
  const { plot, legend } = createTrendPlot(trend);
  const latestDate = t('progress.trends.latestDate', { date: formatShortDate(trend.latest.date) });

  function handlePress(entries) {
    setOfferedEntries(entries.length > 1 ? [...entries].reverse() : null);
    if (entries.length === 1) onOpenSession(entries[0].sessionId);
  }

  function renderTargets({ scaleX }) {
    return listTouchTargets(trend.entries, ({ day }) => scaleX(day)).map((target) => (
      <PointTarget
        key={target.items[0].sessionId}
        trend={trend}
        target={target}
        onPress={handlePress}
      />
    ));
  }

  return (
    <Column gap="xs">
      <Drawing
        summary={formatTrendSummary(trend)}
        layOut={(width) => layOutPlot(plot, width)}
        renderOverlay={renderTargets}
      />
      <Legend
        items={legend.length > 0 ? legend : [{ label: latestDate }]}
        axisTitle={t(`progress.trends.axes.${trend.axis}`)}
      />
      {offeredEntries && (
        <BottomSheet title={getTrendTitle(trend)} onClose={() => setOfferedEntries(null)}>
          {offeredEntries.map((entry) => (
            <ListRow
              key={entry.sessionId}
              icon="assignment"
              tone={getVerdictTone(entry)}
              title={formatTrendEntry(trend, entry)}
              subtitle={formatEntryTime(trend, entry)}
              onPress={() => handlePress([entry])}
            />
          ))}
        </BottomSheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', top: 0, bottom: 0, borderRadius: RADII.chip },
  pressed: { backgroundColor: TONES.primary.color, opacity: 0.12 },
});
