export const progress = {
  partograph: {
    alertLine: 'Alert line',
    actionLine: 'Action line',
    birth: 'Birth %{time}',
    descent: 'Descent (fifths)',
    durations: { short: 'Under 20 s', medium: '20–40 s', long: 'Over 40 s', untimed: 'Not timed' },
    summary: {
      one: '%{label} chart: 1 value, %{value} at %{time}.',
      other: '%{label} chart: %{count} values, the latest %{value} at %{time}.',
    },
    notices: {
      empty: 'No observation yet. Add one to start the charts.',
      latent: 'The dilation chart starts with the active phase, at 4 cm.',
      ended: 'No dilation of 4 cm or more was recorded in this labour.',
    },
  },
};
