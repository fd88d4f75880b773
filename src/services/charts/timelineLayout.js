import { COLORS, TONES } from '../../constants/theme';
import { createScale } from '../../domain/chartGeometry';
import { t } from '../../i18n';
import { createDot, createLabel, createPolyline, createRectangle } from './shapes';

const HEIGHT = 76;
const MARGIN = 5;
const TODAY_LABEL_Y = 7;
const TODAY_LABEL_HALF_WIDTH = 22;
const EVENT_Y = 32;
const TRACK = { y: 44, height: 24, gap: 2 };
/** The width from which a period has room for its full name. */
const FULL_LABEL_WIDTH = 70;

export const SESSION_STYLE = { color: TONES.primary.color, radius: 5.5 };
export const VISIT_STYLE = { ...SESSION_STYLE, radius: 5, isHollow: true };

function getPeriodLabel(trimester, width) {
  if (!trimester) return t('progress.timeline.postnatal');
  return t(width < FULL_LABEL_WIDTH ? 'progress.timeline.shortTrimester' : 'clinical.trimester', {
    trimester,
  });
}

function listPeriodShapes({ trimester, startDay, endDay }, scaleX) {
  const x = scaleX(startDay);
  const width = Math.max(1, scaleX(endDay) - x - TRACK.gap);
  const { color, background } = trimester ? TONES.primary : TONES.accent;
  const track = createRectangle({
    x,
    y: TRACK.y,
    width,
    height: TRACK.height,
    rx: 6,
    fill: background,
  });
  if (width < TRACK.height) return [track];
  const center = { x: x + width / 2, y: TRACK.y + TRACK.height / 2 };
  return [track, createLabel(getPeriodLabel(trimester, width), center, { color })];
}

function createMilestoneTick(x) {
  return createPolyline(
    [TRACK.y, HEIGHT].map((y) => ({ x, y })),
    COLORS.inputBorder,
  );
}

function listTodayShapes(x, width) {
  const { color } = TONES.accent;
  const labelX = Math.min(Math.max(x, TODAY_LABEL_HALF_WIDTH), width - TODAY_LABEL_HALF_WIDTH);
  return [
    createPolyline(
      [
        { x: MARGIN, y: EVENT_Y },
        { x, y: EVENT_Y },
      ],
      COLORS.ring,
      { strokeWidth: 2 },
    ),
    createPolyline(
      [
        { x, y: TODAY_LABEL_Y + 10 },
        { x, y: TRACK.y },
      ],
      color,
      { strokeWidth: 2 },
    ),
    createLabel(t('common.today'), { x: labelX, y: TODAY_LABEL_Y }, { color }),
  ];
}

/** Returns `{ width, height, shapes }` of the `timeline` of `computeProgress`. */
export function layOutTimeline(timeline, width) {
  const { periods, endDay, lastDay, todayDay, sessionDays, visitDays } = timeline;
  const scaleX = createScale({ min: 0, max: lastDay }, MARGIN, width - MARGIN);
  const toPosition = (day) => ({ x: scaleX(day), y: EVENT_Y });
  const shapes = [
    ...periods.flatMap((period) => listPeriodShapes(period, scaleX)),
    ...[0, endDay, lastDay].map((day) => createMilestoneTick(scaleX(day) - TRACK.gap / 2)),
    createPolyline([0, lastDay].map(toPosition), COLORS.divider, { strokeWidth: 2 }),
    ...(todayDay === null ? [] : listTodayShapes(scaleX(todayDay), width)),
    ...visitDays.map((day) => createDot(toPosition(day), VISIT_STYLE)),
    ...sessionDays.map((day) => createDot(toPosition(day), SESSION_STYLE)),
  ];
  return { width, height: HEIGHT, shapes };
}
