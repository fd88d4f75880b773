// A shape is an SVG element as data: `{ tag, attributes, text }`. The screen draws a list of them
// with react-native-svg and a PDF as markup, so both show the same geometry.
import { COLORS } from '../../constants/theme';

const LABEL_FONT_SIZE = 12;

export function createPolyline(positions, color, attributes) {
  const points = positions.map(({ x, y }) => `${x},${y}`).join(' ');
  return { tag: 'polyline', attributes: { points, fill: 'none', stroke: color, ...attributes } };
}

export function createPolygon(positions, color) {
  return { ...createPolyline(positions, 'none', { fill: color }), tag: 'polygon' };
}

export function createRectangle(attributes) {
  return { tag: 'rect', attributes };
}

export function createDot({ x, y }, { color, radius = 4.5, isHollow }) {
  const paint = isHollow
    ? { r: radius - 1, fill: COLORS.surface, stroke: color, strokeWidth: 2 }
    : { r: radius, fill: color, stroke: COLORS.surface, strokeWidth: 1 };
  return { tag: 'circle', attributes: { cx: x, cy: y, ...paint } };
}

/** `y` is the vertical centre of the text. */
export function createLabel(
  text,
  { x, y },
  { anchor = 'middle', color = COLORS.secondaryText } = {},
) {
  return {
    tag: 'text',
    attributes: {
      x,
      y: y + LABEL_FONT_SIZE / 3,
      fill: color,
      fontSize: LABEL_FONT_SIZE,
      textAnchor: anchor,
    },
    text,
  };
}
