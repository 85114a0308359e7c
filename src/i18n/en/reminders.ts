export const reminders = {
  title: 'Reminders',
  off: 'Off',
  notAllowed: 'Notifications are not allowed',
  beforePeriod: 'Before a period',
  beforePeriodHint: 'Ahead of the estimated day',
  daily: 'Daily check-in',
  dailyHint: 'A nudge to log how you feel',
  lead: 'Days before',
  leadDays_one: '1 day before',
  leadDays_other: '{{count}} days before',
  next: 'Next on {{day}} (estimate)',
  noneBecause: {
    paused: 'None while estimates are paused',
    noPeriods: 'Starts once you log a period',
    passed: 'The next is set when you log your period',
  },
  time: { presets: 'Quick picks', hour: 'Hour', minute: 'Minute' },
  timeOf: { beforePeriod: 'Heads-up time', daily: 'Check-in time' },
  /** Anyone near the phone can read these, so they say nothing about periods. */
  notification: {
    beforePeriod: { title: 'A quick heads-up', body: 'Open Tidewren when you have a moment.' },
    daily: { title: 'Time to check in', body: 'How is your day going?' },
  },
  preview: {
    title: 'What your lock screen shows',
    hint: 'Reminders never mention periods.',
  },
  denied: {
    message: 'Reminders cannot show until you allow notifications for Tidewren on this phone.',
    action: 'Open phone settings',
  },
  failed: "Couldn't update your reminders. Tidewren will try again the next time you open it.",
};
