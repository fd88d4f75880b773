const COLLAPSED_ITEM_COUNT = 2;

function buildLateRows(status, items, isExpanded) {
  if (items.length === 0) return [];
  const shownItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);
  const isExpandable = items.length > COLLAPSED_ITEM_COUNT;
  return [
    { type: 'lateHeading', key: status, status, count: items.length, isExpandable, isExpanded },
    ...shownItems.map((item) => ({ type: 'lateVisit', key: `late:${item.visit.id}`, item })),
  ];
}

function buildDayRows(date, items) {
  const visitRows = items.map((item, index) => ({
    type: 'visit',
    key: item.visit.id,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return [{ type: 'dayHeading', key: date, date }, ...visitRows];
}

const buildEmptyRow = (period) => ({ type: 'empty', key: 'empty', period });

/** A visit in `pinnedItems` is not repeated under its date. */
function buildWeekRows(days, pinnedItems) {
  const rows = days.flatMap(({ date, items }) => {
    const otherItems = items.filter((item) => !pinnedItems.has(item));
    return otherItems.length > 0 ? buildDayRows(date, otherItems) : [];
  });
  if (rows.length > 0) return rows;
  return [buildEmptyRow(days.length > 0 ? 'restOfWeek' : 'week')];
}

/**
 * Returns the Schedule's flat list: the pinned `lateItems`, then `date` or, in the 'week' `view`,
 * all `days`. Only the pinned section of `expandedStatus` shows every visit.
 */
export function buildAgendaRows({ lateItems, days, view, date, expandedStatus }) {
  const lateRows = ['overdue', 'missed'].flatMap((status) =>
    buildLateRows(status, lateItems[status], status === expandedStatus),
  );
  if (view === 'week') {
    return lateRows.concat(buildWeekRows(days, new Set(lateRows.map(({ item }) => item))));
  }
  const items = days.find((day) => day.date === date)?.items ?? [];
  return lateRows.concat(buildDayRows(date, items), items.length > 0 ? [] : buildEmptyRow('day'));
}
