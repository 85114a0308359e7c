export const health = {
  title: 'Apple Health',
  notConnected: 'Not connected',
  intro: {
    title: 'It stays on this phone',
    message:
      'Tidewren only reads what you choose. None of it goes to your account or to the assistant.',
  },
  connect: 'Connect Apple Health',
  types: { sleep: 'Sleep', steps: 'Steps', workouts: 'Workouts', flow: 'Period flow' },
  uses: {
    sleep: 'Averaged by phase in Insights',
    steps: 'Averaged by phase in Insights',
    workouts: 'Shown on their day',
    flow: 'Adds periods that you have not logged',
  },
  notAllowed: 'Not allowed',
  maybeNotAllowed: 'Not allowed, or no data yet',
  openSettings: 'Open system settings',
  access: {
    title: 'Check what Tidewren may read',
    message: 'To allow access, go to Privacy & Security, then Health, then Tidewren.',
  },
  turningOff: 'Turning one off removes its data from Tidewren. Apple Health keeps its own copy.',
  lastSync: 'Last synced {{time}}',
  neverSynced: 'Not synced yet',
  howOften: 'Syncs when you open the app, at most once an hour',
  readFailed: {
    title: "Couldn't read Apple Health",
    message: 'What was synced before is still here.',
  },
  workout: 'Workout',
  workouts: 'Workouts from Apple Health',
  averages: {
    sleep: 'Sleep by phase',
    steps: 'Steps by phase',
    source: 'Daily average, from Apple Health',
    duration: '{{hours}} h {{minutes}} min',
    tooFew: 'Too few days',
    none: {
      title: 'No sleep or steps to compare yet',
      message: 'Averages show once Apple Health has a few days from your complete cycles.',
      action: 'Check the connection',
    },
    invitation: {
      title: 'Do you sleep or move differently by phase?',
      message: 'Connect Apple Health to see. Its data stays on this phone.',
      action: 'Set up Apple Health',
    },
  },
};
