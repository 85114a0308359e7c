import { TYPICAL_PERCENT } from '@tidewren/core';

export const summary = {
  open: 'Summary for a doctor or nurse',
  openHint: 'Your recent cycles on one page, to show or print',
  eyebrow: 'For a doctor or nurse',
  title: 'Cycle summary',
  origin: 'Self-recorded in Tidewren, a wellness app. Not a medical record or a diagnosis.',
  privacy:
    'The file holds only what you see here. Your email, and your entries for sex and pregnancy tests, are never in it.',
  share: 'Share summary',
  shareFailed: "Couldn't share the summary. Try again.",
  empty: {
    title: 'Nothing to sum up yet',
    message: 'Add the periods you remember, and they will show here, ready to share.',
  },
  cycles: {
    title: 'Cycles',
    unit: 'In days',
    started: 'Period started',
    length: 'Cycle length',
    bleeding: 'Bleeding',
    heavy: 'Heavy flow',
    soFar: 'so far',
    guessed: 'guessed',
    notLogged: 'not logged',
    range:
      'Averages are of complete cycles. Shortest: {{shortest}} days. Longest: {{longest}} days.',
    guessedKey: 'Guessed: no end date was logged, so it is not in the average period.',
    otherBleeding_one: 'Bleeding or spotting was also logged on 1 day outside these periods.',
    otherBleeding_other:
      'Bleeding or spotting was also logged on {{count}} days outside these periods.',
  },
  symptoms: {
    title: 'Most frequent symptoms',
    unit: 'Days logged',
    symptom: 'Symptom',
    count: '{{days}} of {{phaseDays}}',
    key: `Over the complete cycles above. Bold is ${TYPICAL_PERCENT}% or more. Phases are estimated from dates alone, and days with no log count as days without the symptom.`,
    tooFewCycles: 'Symptoms by phase need two complete cycles.',
    none: 'No symptoms to show for these cycles.',
  },
  notes: {
    include: 'Include my notes',
    includeHint: 'Word for word, so read them before you share',
    title: 'Notes',
    latest: 'The latest {{included}} of {{count}} notes',
  },
};
