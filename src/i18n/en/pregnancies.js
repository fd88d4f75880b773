export const pregnancies = {
  outcome: {
    title: 'Pregnancy outcome',
    record: 'Record outcome',
    type: 'How did the pregnancy end?',
    date: 'Date it ended',
    details: 'Details',
    careLocation: 'Place of care',
    save: 'Save outcome',
    saved: 'Outcome saved',
    remove: 'Remove outcome',
    removeQuestion: 'Remove this outcome?',
    removeMessage: 'She will show as pregnant again. Cancelled visits stay cancelled.',
    removed: 'Outcome removed',
    inLabourRecord: {
      title: 'The birth is already recorded',
      message: 'Read or correct it in her labour record.',
    },
    openLabour: 'She is in labour. If she gave birth with you, record it in her labour record.',
  },
  closure: {
    title: 'Close pregnancy',
    submit: 'Close pregnancy',
    saved: 'Pregnancy closed',
    explanation: 'She leaves your active list. Her records stay, and you can reopen the pregnancy.',
    cancelledVisits: {
      one: '1 planned visit will be cancelled.',
      other: '%{count} planned visits will be cancelled.',
    },
    noOutcome: 'No outcome is recorded.',
    noOutcomeAdvice: 'If you know how the pregnancy ended, record that first.',
  },
  errors: {
    before_last_care: 'A session or the outcome is recorded after this date.',
    live_newborn_required: 'A live birth has at least one live newborn.',
  },
};
