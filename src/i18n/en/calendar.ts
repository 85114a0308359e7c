export const calendar = {
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  backToToday: 'Back to today',
  legend: {
    period: 'Period',
    predicted: 'Predicted',
    fertile: 'Fertile (estimate)',
    logged: 'Logged',
  },
  spoken: {
    today: 'today',
    period: 'period',
    predicted: 'predicted period',
    fertile: 'estimated fertile window',
    logged: 'has a log',
  },
  periods: 'Your periods',
  noPeriods: {
    title: 'No periods yet',
    add: 'Add your first period',
    message: 'Add the ones you remember. Each one makes your estimates more your own.',
  },
  showOlder: 'Show older periods',
  since: 'Since {{day}}',
  cycleLength: '{{count}}-day cycle',
  currentCycle: 'Current cycle',
  notes: {
    autoClosed: 'End date guessed',
    health: 'From Apple Health',
    leftOut: 'Left out of estimates',
    outlier: 'Not used in estimates',
  },
};
