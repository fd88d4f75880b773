// A plot describes a chart in data units:
// - `height`, and `xAxis` and `yAxis` from `createAxis`, each with an optional `formatTick`
// - `bands`: `[{ color, points }]`, filled areas
// - `guides`: `[{ color, points }]`, dashed lines
// - `labels`: `[{ text, x, y, anchor, color }]`
// - `bars`: `[{ x, y, color }]`
// - `series`: `[{ color, isHollow, points }]`; a point with its own `color` is emphasised
import { COLORS, TONES } from '../../constants/theme';
import { createScale } from '../../domain/chartGeometry';
import { formatNumber } from '../../i18n/format';
import { createDot, createLabel, createPolygon, createPolyline, createRectangle } from './shapes';

const MARGINS = { top: 8, right: 16, bottom: 8, left: 32 };
const X_LABEL_HEIGHT = 16;
const BAR_WIDTH = 7;

export const SERIES_STYLES = [
  { color: TONES.primary.color },
  { color: COLORS.secondSeries, isHollow: true },
];

function listAxisShapes({ xAxis, yAxis }, toPosition) {
  const yShapes = yAxis.ticks.flatMap((y) => {
    const [start, end] = [xAxis.min, xAxis.max].map((x) => toPosition({ x, y }));
    return [
      createPolyline([start, end], COLORS.divider),
      createLabel(formatNumber(y), { x: start.x - 7, y: start.y }, { anchor: 'end' }),
    ];
  });
  const xShapes = (xAxis.formatTick ? xAxis.ticks : []).map((tick) => {
    const { x, y } = toPosition({ x: tick, y: yAxis.min });
    return createLabel(xAxis.formatTick(tick), { x, y: y + X_LABEL_HEIGHT });
  });
  return [...yShapes, ...xShapes];
}

function listSeriesShapes({ color, isHollow, points }, toPosition) {
  const dots = points.map((point) =>
    createDot(toPosition(point), {
      color: point.color ?? color,
      radius: point.color ? 6 : 4.5,
      isHollow,
    }),
  );
  if (points.length < 2) return dots;
  return [createPolyline(points.map(toPosition), color, { strokeWidth: 2 }), ...dots];
}

function createBar(bar, toPosition) {
  const { x, y } = toPosition(bar);
  // A count of 0 is a finding, so it keeps a visible height.
  const height = Math.max(2, toPosition({ x: bar.x, y: 0 }).y - y);
  return createRectangle({
    x: x - BAR_WIDTH / 2,
    y,
    width: BAR_WIDTH,
    height,
    rx: 1.5,
    fill: bar.color,
  });
}

/** Returns `{ width, height, shapes, scaleX }` of `plot` drawn at `width`. */
export function layOutPlot(plot, width) {
  const {
    height,
    xAxis,
    yAxis,
    bands = [],
    guides = [],
    labels = [],
    bars = [],
    series = [],
  } = plot;
  const bottom = height - MARGINS.bottom - (xAxis.formatTick ? X_LABEL_HEIGHT : 0);
  const scaleX = createScale(xAxis, MARGINS.left, width - MARGINS.right);
  const scaleY = createScale(yAxis, bottom, MARGINS.top);
  const toPosition = ({ x, y }) => ({ x: scaleX(x), y: scaleY(y) });
  const shapes = [
    ...bands.map(({ points, color }) => createPolygon(points.map(toPosition), color)),
    ...listAxisShapes(plot, toPosition),
    ...guides.map(({ points, color }) =>
      createPolyline(points.map(toPosition), color, { strokeWidth: 1.5, strokeDasharray: '5 4' }),
    ),
    ...labels.map((label) => createLabel(label.text, toPosition(label), label)),
    ...bars.map((bar) => createBar(bar, toPosition)),
    ...series.flatMap((oneSeries) => listSeriesShapes(oneSeries, toPosition)),
  ];
  return { width, height, shapes, scaleX };
}
