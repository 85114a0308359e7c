export const today = {
  greeting: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  settings: 'Settings',
  cycleDay: 'Cycle day',
  phaseEstimate: '{{phase}} · estimate',
  expectedToday: 'Period expected today (estimate)',
  late_one: 'Period late by {{count}} day (estimate)',
  late_other: 'Period late by {{count}} days (estimate)',
  inFertileWindow: 'In your fertile window (estimate)',
  nextPeriod: 'Next period · estimate',
  wasExpected: 'Was due · estimate',
  likely: 'Likely {{range}}',
  fertileWindow: 'Fertile window · estimate',
  fertileShifts: 'Can shift by days',
  basis_zero: 'from your typical length',
  basis_one: 'from your last cycle',
  basis_other: 'from your last {{count}} cycles',
  explainHint: 'Shows how this was worked out',
  empty: {
    title: 'Welcome to Tidewren',
    message: 'Log your first period to start estimates.',
    addEarlier: 'Add an earlier period',
  },
  downloading: {
    title: 'Getting your history',
    message: 'Your estimates will show as soon as it arrives. You can log in the meantime.',
  },
  paused: {
    title: 'Estimates are paused',
    message: 'You can keep logging. Nothing is predicted until you resume.',
    resume: 'Resume estimates',
  },
  afterBreak: {
    title: 'A fresh start',
    message: 'Your estimates will return with your next period.',
  },
  periodStarted: 'Period started',
  periodEnded: 'Period ended',
  log: 'Log',
  logged: 'Logged today',
  nothingLogged: 'Nothing yet. Tap Log to add how you feel.',
  outOfDate: {
    title: 'Your history looks out of date',
    message:
      'Your last logged period started on {{day}}. If you have had one since, add it to get estimates again.',
  },
  autoClosed: {
    title: 'When did this period end?',
    message:
      'Your period from {{start}} was left open, so Tidewren guessed that it ended on {{end}}.',
    accept: "That's right",
    correct: 'Change date',
    stillBleeding: 'Still bleeding',
  },
  missed: {
    title: 'Did you miss logging a period?',
    message:
      'There are {{length}} days between {{start}} and {{next}}, which is long for you. A missing period makes estimates run late.',
    add: 'Add it',
    no: 'No, it was a long cycle',
  },
};
