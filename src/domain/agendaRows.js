const COLLAPSED_ITEM_COUNT = 2;

function buildVisitRows(items, isPinned) {
  return items.map((item, index) => ({
    type: 'visit',
    key: isPinned ? `pinned:${item.visit.id}` : item.visit.id,
    item,
    isPinned,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
}

/** Several collapsed visits get compact rows, which keeps the selected date on the screen. */
function buildLateRows({ overdue, missed }, isExpanded) {
  const items = overdue.concat(missed);
  if (items.length === 0) return [];
  const heading = {
    type: 'lateHeading',
    key: 'lateHeading',
    counts: { missed: missed.length, overdue: overdue.length },
    isExpandable: items.length > COLLAPSED_ITEM_COUNT,
    isExpanded,
  };
  const isCompact = items.length > 1 && !(heading.isExpandable && isExpanded);
  const visitRows = isCompact
    ? buildVisitRows(items.slice(0, COLLAPSED_ITEM_COUNT), true)
    : items.map((item) => ({ type: 'lateVisit', key: `late:${item.visit.id}`, item }));
  return [heading, ...visitRows];
}

function buildDayRows(date, items) {
  return [{ type: 'dayHeading', key: date, date }, ...buildVisitRows(items, false)];
}

const buildEmptyRow = (period) => ({ type: 'empty', key: 'empty', period });

/** A visit in `pinnedVisitIds` is not repeated under its date. */
function buildWeekRows(days, pinnedVisitIds) {
  const rows = days.flatMap(({ date, items }) => {
    const otherItems = items.filter((item) => !pinnedVisitIds.has(item.visit.id));
    return otherItems.length > 0 ? buildDayRows(date, otherItems) : [];
  });
  if (rows.length > 0) return rows;
  return [buildEmptyRow(days.length > 0 ? 'restOfWeek' : 'week')];
}

/** Returns the Schedule's flat list: the pinned `lateItems`, then `date` or the week's `days`. */
export function buildAgendaRows({ lateItems, days, view, date, isLateExpanded }) {
  const lateRows = buildLateRows(lateItems, isLateExpanded);
  if (view === 'week') {
    return lateRows.concat(
      buildWeekRows(days, new Set(lateRows.map(({ item }) => item?.visit.id))),
    );
  }
  const items = days.find((day) => day.date === date)?.items ?? [];
  return lateRows.concat(buildDayRows(date, items), items.length > 0 ? [] : buildEmptyRow('day'));
}
