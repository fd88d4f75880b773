export const risks = {
  title: 'Risk factors',
  severities: { red: 'Red', amber: 'Amber' },
  views: { active: 'Active %{count}', all: 'All %{count}' },
  markedBy: 'Marked by %{name}',
  clearedBy: 'cleared by %{name}',
  sensitive: 'Confidential',
  search: {
    placeholder: 'Search risk factors',
    close: 'Close search',
    noMatchTitle: 'No factor found',
    noMatchMessage: 'Try another word, or the name of a group.',
  },
  empty: {
    message: 'Automatic factors follow her measurements. Mark the others yourself.',
    action: 'Show all factors',
  },
  readOnly: {
    closed: 'This pregnancy is closed. Reopen it to change its factors.',
    archived: 'This patient is archived. Restore her to change her factors.',
  },
  kspr: {
    showItems: 'Score details',
    item: 'Item %{itemCode}',
    total: 'Total',
    legend: 'Poedji Rochjati score card: 2 is KRR, 6 to 10 is KRT, 12 or more is KRST.',
    ended: 'The KSPR score applies only during the pregnancy.',
  },
  feedback: {
    marked: 'Risk factor marked',
    cleared: 'Risk factor cleared',
    dismissed: 'Suggestion dismissed',
  },
};
