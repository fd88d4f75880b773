export const home = {
  greetings: {
    morning: 'Good morning, %{name}',
    midday: 'Good day, %{name}',
    afternoon: 'Good afternoon, %{name}',
    evening: 'Good evening, %{name}',
  },
  empty: {
    title: 'No patients yet',
    message: 'Enter her LMP to get the gestational age, EDD and risk factors. It works offline.',
    action: 'Add your first patient',
  },
  cohortReport: 'Cohort report — coming soon',
  all: 'All',
  allCount: 'All (%{total})',
  today: { title: "Today's visits", empty: 'No visits today' },
  late: {
    title: 'Needs follow-up',
    overdue: '%{kind} overdue since %{time} yesterday',
    missed: { one: '%{kind} missed yesterday', other: '%{kind} missed %{count} days ago' },
  },
  groups: {
    alert: 'Refer now',
    intrapartum: 'In labour',
    referred: 'Referred, awaiting news',
    pastEdd: 'Past the EDD',
    dueSoon: 'Due within 14 days',
  },
  nextObservation: 'Next observation at %{time}',
  observationDue: 'An observation is due',
  daysPastEdd: { one: '1 day over', other: '%{count} days over' },
  edd: 'EDD %{date}',
};
