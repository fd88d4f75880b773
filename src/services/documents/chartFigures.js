import { t } from '../../i18n';
import { formatTrendEntry, getTrendTitle, listTrendNotes } from '../../i18n/progressText';
import { listPartographPanels } from '../charts/partographPanels';
import { layOutPlot } from '../charts/plotLayout';
import { createDot, createPolyline } from '../charts/shapes';
import { createTrendPlot, getVerdictTone } from '../charts/trendPlot';
import { markup } from './markup';

// Wider than the printed size, so that the labels scale down to the document's text size.
const HALF_PAGE_WIDTH = 400;
const FULL_PAGE_WIDTH = 820;

function renderShape({ tag, attributes, text }) {
  const pairs = Object.entries(attributes).map(
    ([name, value]) => markup` ${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`,
  );
  return markup`<${tag}${pairs}>${text}</${tag}>`;
}

function renderSvg({ width, height, shapes }) {
  return markup`<svg width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${shapes.map(renderShape)}</svg>`;
}

function renderLegendItem({ label, color, isHollow, isDashed }) {
  const marker = isDashed
    ? createPolyline(
        [
          { x: 0, y: 5 },
          { x: 10, y: 5 },
        ],
        color,
        { strokeWidth: 2, strokeDasharray: '4 2' },
      )
    : createDot({ x: 5, y: 4 }, { color, isHollow, radius: 3.5 });
  return markup`<span>${renderSvg({ width: 10, height: 8, shapes: [marker] })} ${label}</span>`;
}

function renderFigure({ caption, plot, legend, notes = [] }, width) {
  return markup`<figure>
    <figcaption>${caption}</figcaption>
    ${renderSvg(layOutPlot(plot, width))}
    <small class="legend">${legend.map(renderLegendItem)}</small>
    <small>${notes.join('. ')}</small>
  </figure>`;
}

function renderTrendFigure(trend) {
  const caption = markup`<span>${getTrendTitle(trend)}</span>
    <span class="${getVerdictTone(trend.latest)}">${formatTrendEntry(trend, trend.latest)}</span>`;
  const axisNote = t('documents.record.axis', { name: t(`progress.trends.axes.${trend.axis}`) });
  const notes = [axisNote, ...listTrendNotes(trend)];
  return renderFigure({ ...createTrendPlot(trend), caption, notes }, HALF_PAGE_WIDTH);
}

/** Returns a half-page figure for each of `trends` that has a value. */
export function renderTrendFigures(trends) {
  return trends.filter(({ entries }) => entries.length > 0).map(renderTrendFigure);
}

export function renderPartographFigures(session) {
  return listPartographPanels(session).map((panel) =>
    renderFigure({ ...panel, caption: panel.title }, FULL_PAGE_WIDTH),
  );
}
