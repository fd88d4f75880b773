import { COLORS, TONES } from '../../constants/theme';
import { addMinutes, HOUR_MS, toTimestamp } from '../../domain/calendarDates';
import { createAxis, createBandPolygon } from '../../domain/chartGeometry';
import { getMonitoringPoints, getPartograph } from '../../domain/partograph';
import { compareWithThresholds, listThresholdValues } from '../../domain/thresholds';
import { t } from '../../i18n';
import { formatFieldValue, getFieldLabel, getFieldUnit } from '../../i18n/clinicalText';
import { formatTime } from '../../i18n/format';
import { SERIES_STYLES } from './plotLayout';

/** The three shadings of the paper partograph, by `contractionDurationSec`. */
const DURATION_CLASSES = [
  { code: 'short', maxSeconds: 19, color: COLORS.lightSeries },
  { code: 'medium', maxSeconds: 40, color: COLORS.ring },
  { code: 'long', maxSeconds: Infinity, color: COLORS.text },
];
const UNTIMED_CLASS = { code: 'untimed', color: COLORS.inputBorder };
/** The lines are named above their upper ends, where no dilation can cover the names. */
const LINE_LABEL_CM = 10.8;

const toPlotPoint = ({ hours, value }) => ({ x: hours, y: value });

function createPanel(field, points, { plot, legend = [] }) {
  const latest = points[points.length - 1];
  const summary = t('progress.partograph.summary', {
    label: getFieldLabel(field),
    count: points.length,
    value: formatFieldValue(field, latest.value),
    time: formatTime(latest.observation.observedAt),
  });
  return {
    field,
    title: `${getFieldLabel(field)} (${getFieldUnit(field)})`,
    summary,
    plot,
    legend,
  };
}

function createFhrSeries(field, points, style) {
  return {
    ...style,
    label: getFieldLabel(field),
    points: points.map((point) => ({
      ...toPlotPoint(point),
      color: TONES[compareWithThresholds(field, point.value).severity]?.color,
    })),
  };
}

function createFhrPanel({ fhrPoints, secondFhrPoints }, xAxis) {
  const points = [...secondFhrPoints, ...fhrPoints];
  if (points.length === 0) return null;
  const [low, high] = listThresholdValues('fhrBpm');
  const values = points.map(({ value }) => value);
  const band = createBandPolygon([xAxis.min, xAxis.max].map((x) => ({ x, low, high })));
  const series = [
    createFhrSeries('fhrBpm', fhrPoints, SERIES_STYLES[0]),
    createFhrSeries('secondFetusFhrBpm', secondFhrPoints, SERIES_STYLES[1]),
  ];
  const plot = {
    height: 96,
    yAxis: { ...createAxis(values, { min: 100, max: 170, step: 10 }), ticks: [low, high] },
    bands: [{ color: COLORS.referenceBand, points: band }],
    series,
  };
  return createPanel('fhrBpm', points, { plot, legend: secondFhrPoints.length > 0 ? series : [] });
}

/** Returns the bands, guides and labels of the two lines. A start at 10 cm has none. */
function describeDelayLines(partograph) {
  const alertPoints = partograph.alertLine.map(toPlotPoint);
  const actionPoints = partograph.actionLine.map(toPlotPoint);
  if (alertPoints[1].x === 0) return { guides: [] };
  const guides = [
    {
      text: t('progress.partograph.alertLine'),
      anchor: 'middle',
      color: TONES.amber.color,
      points: alertPoints,
    },
    {
      text: t('progress.partograph.actionLine'),
      anchor: 'end',
      color: TONES.red.color,
      points: actionPoints,
    },
  ];
  const area = [...alertPoints, actionPoints[1], actionPoints[0]];
  return {
    bands: [{ color: TONES.amber.background, points: area }],
    guides,
    labels: guides.map((guide) => ({ ...guide, x: guide.points[1].x, y: LINE_LABEL_CM })),
  };
}

function createDilationPanel(partograph, birth) {
  const { dilationPoints, descentPoints } = partograph;
  const hasDescent = descentPoints.length > 0;
  const axis = createAxis([], { min: hasDescent ? 0 : 2, max: 10, step: 2 });
  const { bands, guides, labels } = describeDelayLines(partograph);
  const birthGuide = birth && {
    label: t('progress.partograph.birth', { time: formatTime(birth.deliveredAt) }),
    color: TONES.green.color,
    isDashed: true,
    points: [axis.min, axis.max].map((y) => ({ x: birth.hours, y })),
  };
  const descent = {
    label: t('progress.partograph.descent'),
    ...SERIES_STYLES[1],
    points: descentPoints.map(toPlotPoint),
  };
  const dilation = { ...SERIES_STYLES[0], points: dilationPoints.map(toPlotPoint) };
  return createPanel('dilationCm', dilationPoints, {
    plot: {
      height: 196,
      yAxis: { ...axis, max: LINE_LABEL_CM },
      bands,
      guides: [...guides, birthGuide].filter(Boolean),
      labels,
      series: [descent, dilation],
    },
    legend: [hasDescent && descent, birthGuide].filter(Boolean),
  });
}

function getDurationClass({ observation: { contractionDurationSec } }) {
  if (contractionDurationSec == null) return UNTIMED_CLASS;
  return DURATION_CLASSES.find(({ maxSeconds }) => contractionDurationSec <= maxSeconds);
}

function createContractionPanel({ contractionPoints: points }) {
  if (points.length === 0) return null;
  const yAxis = createAxis(
    points.map(({ value }) => value),
    { min: 0, max: 6, step: 2, maxTickCount: 4 },
  );
  const bars = points.map((point) => ({
    ...toPlotPoint(point),
    color: getDurationClass(point).color,
  }));
  const legend = [...DURATION_CLASSES, UNTIMED_CLASS]
    .filter((durationClass) => points.map(getDurationClass).includes(durationClass))
    .map(({ code, color }) => ({ color, label: t(`progress.partograph.durations.${code}`) }));
  return createPanel('contractionCount', points, { plot: { height: 96, yAxis, bars }, legend });
}

function createTimeAxis({ startedAt }, points) {
  const hours = points.map((point) => point.hours);
  return {
    ...createAxis(hours, { min: 0, max: 10, step: 2, maxTickCount: 6 }),
    formatTick: (tick) => formatTime(addMinutes(startedAt, tick * 60)),
  };
}

/**
 * Returns the charts of the INC `session` that have values, as `[{ field, title, summary, plot,
 * legend }]` on one time axis. It starts with the active phase, or before that at the admission.
 */
export function listPartographPanels(session) {
  const partograph = getPartograph(session);
  const monitoring = partograph ?? getMonitoringPoints(session, session.date);
  const { deliveredAt } = session.fields;
  const birth = partograph &&
    deliveredAt && {
      deliveredAt,
      hours: (toTimestamp(deliveredAt) - toTimestamp(partograph.startedAt)) / HOUR_MS,
    };
  const { fhrPoints, secondFhrPoints, contractionPoints, dilationPoints } = monitoring;
  const points = [fhrPoints, secondFhrPoints, contractionPoints, dilationPoints, birth].flat();
  const xAxis = createTimeAxis(monitoring, points.filter(Boolean));
  return [
    createFhrPanel(monitoring, xAxis),
    partograph && createDilationPanel(partograph, birth),
    createContractionPanel(monitoring),
  ]
    .filter(Boolean)
    .map((panel) => ({ ...panel, plot: { ...panel.plot, xAxis } }));
}
