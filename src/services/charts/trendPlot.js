import { COLORS, TONES } from '../../constants/theme';
import { addDays } from '../../domain/calendarDates';
import { createAxis, createBandPolygon } from '../../domain/chartGeometry';
import { LAST_POSTNATAL_DAY } from '../../domain/postnatal';
import { listThresholdValues } from '../../domain/thresholds';
import { getFieldLabel } from '../../i18n/clinicalText';
import { formatShortDate } from '../../i18n/format';
import { SERIES_STYLES } from './plotLayout';

const WEIGHT_STEP_KG = 5;

/** The default value axis, first week and tone of the threshold lines of each trend. */
const PLOT_OPTIONS = {
  bp: { yRange: { min: 60, max: 160, step: 20 }, guideTone: 'red' },
  fundalCm: { yRange: { min: 10, max: 40, step: 10 }, firstWeek: 16 },
  weightGainKg: { yRange: { min: 0, max: 12, step: 4 }, firstWeek: 0 },
  weightKg: {},
  fhrBpm: { yRange: { min: 100, max: 180, step: 20 } },
  hbGdl: { yRange: { min: 7, max: 15, step: 2 }, guideTone: 'amber' },
  muacCm: { yRange: { min: 20, max: 32, step: 4 }, guideTone: 'amber' },
  temperatureC: { yRange: { min: 35, max: 39, step: 1 }, guideTone: 'red' },
};

/** Returns the tone of an entry's verdict. */
export function getVerdictTone({ verdict, severity }) {
  return severity ?? (verdict === 'normal' || verdict === 'within' ? 'green' : 'neutral');
}

/** Every time axis counts days. */
function createTimeAxis({ axis, entries }, firstWeek = 8) {
  const days = entries.map(({ day }) => day);
  if (axis === 'gestation') {
    const range = { min: firstWeek * 7, max: 40 * 7, step: 4 * 7, maxTickCount: 12 };
    return { ...createAxis(days, range), formatTick: (day) => String(day / 7) };
  }
  if (axis === 'postnatal') {
    const range = { min: 0, max: LAST_POSTNATAL_DAY, step: 7, maxTickCount: 10 };
    return { ...createAxis(days, range), formatTick: String };
  }
  const [first] = entries;
  const dateAxis = createAxis(days, {
    min: first.day,
    max: first.day + 28,
    step: 14,
    maxTickCount: 4,
  });
  return {
    ...dateAxis,
    // A date is wider than the right margin, so the axis continues past its last tick.
    max: dateAxis.max + (dateAxis.max - dateAxis.min) / 20,
    formatTick: (day) => formatShortDate(addDays(first.date, day - first.day)),
  };
}

function getWeightRange(values) {
  const min = WEIGHT_STEP_KG * (Math.floor(Math.min(...values) / WEIGHT_STEP_KG) - 1);
  return { min, max: min + 3 * WEIGHT_STEP_KG, step: WEIGHT_STEP_KG };
}

/** The axis labels each of `limits`, and omits the regular ticks that would crowd them. */
function createValueAxis(values, { yRange = getWeightRange(values), limits, bandSamples }) {
  const axis = createAxis([...values, ...bandSamples.map(({ high }) => Math.floor(high))], yRange);
  const minDistance = (axis.max - axis.min) / 7;
  const ticks = axis.ticks.filter((tick) =>
    limits.every((limit) => Math.abs(tick - limit) > minDistance),
  );
  const max = Math.max(axis.max, ...bandSamples.map(({ high }) => high));
  return { ...axis, max, ticks: [...ticks, ...limits] };
}

function listBandSamples({ code, band }, xAxis, limits) {
  if (code === 'fhrBpm')
    return [xAxis.min, xAxis.max].map((x) => ({ x, low: limits[0], high: limits[1] }));
  return (band ?? [])
    .filter(({ day }) => day >= xAxis.min && day <= xAxis.max)
    .map(({ day, low, high }) => ({ x: day, low, high }));
}

function listPoints({ entries }, field) {
  return entries.flatMap(({ day, values }) =>
    values
      .filter((value) => value.field === field)
      .map(({ value, severity }) => ({ x: day, y: value, color: TONES[severity]?.color })),
  );
}

/** Returns the `{ plot, legend }` of a trend that has at least one entry. */
export function createTrendPlot(trend) {
  const { yRange, firstWeek, guideTone } = PLOT_OPTIONS[trend.code];
  const xAxis = createTimeAxis(trend, firstWeek);
  const limits = [...new Set(trend.fields.flatMap(listThresholdValues))];
  const bandSamples = listBandSamples(trend, xAxis, limits);
  const series = trend.fields
    .map((field, index) => ({ field, ...SERIES_STYLES[index], points: listPoints(trend, field) }))
    .filter(({ points }) => points.length > 0);
  const values = series.flatMap(({ points }) => points.map(({ y }) => y));
  const plot = {
    height: 152,
    xAxis,
    yAxis: createValueAxis(values, { yRange, limits, bandSamples }),
    bands:
      bandSamples.length > 0
        ? [{ color: COLORS.referenceBand, points: createBandPolygon(bandSamples) }]
        : [],
    guides: (guideTone ? limits : []).map((y) => ({
      color: TONES[guideTone].color,
      points: [xAxis.min, xAxis.max].map((x) => ({ x, y })),
    })),
    series,
  };
  const legend =
    series.length > 1 ? series.map((item) => ({ ...item, label: getFieldLabel(item.field) })) : [];
  return { plot, legend };
}
