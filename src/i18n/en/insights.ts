import { TYPICAL_PERCENT, VALID_CYCLE_DAYS } from '@tidewren/core';

const { min, max } = VALID_CYCLE_DAYS;

export const insights = {
  basis: 'From your last {{count}} cycles',
  basisWithGaps: 'Patterns from {{count}} of your recent cycles',
  midCycle: 'Mid-cycle',
  downloading: {
    title: 'Getting your history',
    message: 'This will fill in as soon as it arrives.',
  },
  waiting: {
    title_one: '1 more cycle to go',
    title_other: '{{count}} more cycles to go',
    message:
      'Your patterns show after two complete cycles. A cycle runs from the start of one period to the next.',
    skipped: `Patterns need two cycles of ${min} to ${max} days that you have not left out. Every cycle still counts in your summary.`,
    progress: '{{done}} of {{total}} cycles',
    addEarlier: 'Add an earlier period',
    coming: 'What you will see here',
    chart: 'How long your cycles and periods are',
    heatmap: 'When in your cycle each one tends to show up',
    tips: 'Chosen for what you usually feel',
  },
  paused: {
    title: 'Estimates are paused',
    message:
      'This looks back at the cycles you logged. Tips for each phase return when you resume.',
  },
  figures: {
    average: 'Average cycle',
    averagePeriod: 'Average period',
    spread: 'Cycle variation',
    unknown: 'Unknown',
  },
  chart: {
    title: 'Cycle length',
    unit: 'In days',
    average: 'Recent average: {{count}} days',
    periodDays: 'Period days',
    guessed: 'Period end guessed',
    outlier: `Not in the average: under ${min} or over ${max} days`,
    leftOut: 'Not in the average: you left it out',
    older: 'Older cycles',
    newer: 'Newer cycles',
    spoken: 'Chart of cycle lengths, {{range}}',
    spokenCycle: '{{start}}: {{length}}-day cycle, {{periodLength}}-day period',
  },
  heatmap: {
    title: 'Symptoms by phase',
    unit: '% of days',
    key: `Bold means typical for you: ${TYPICAL_PERCENT}% of days or more. Tap a number for the counts.`,
    spoken: 'Table of your most logged symptoms, by estimated phase.',
    spokenTypical: '{{phase}}: typically {{symptoms}}.',
    spokenNothing: '{{phase}}: nothing typical.',
    cell: {
      share: '{{name}}, {{phase}}: {{percent}}% of days',
      typical: '{{name}}, {{phase}}: {{percent}}% of days, typical',
      noDays: '{{name}}, {{phase}}: no days in this phase',
      hint: 'Shows the counts',
    },
    empty: {
      title: 'No symptoms in these cycles',
      message:
        'Log how you feel, on good days too. Each time a cycle ends, what you logged in it shows here by phase.',
      log: 'Log today',
    },
  },
  symptom: {
    count_zero: 'No days in this phase',
    count_one: '{{days}} of 1 day',
    count_other: '{{days}} of {{count}} days',
    typical: 'Typical',
    basis:
      'Days that you logged it, over {{count}} cycles. Phases are estimated, and a day with no log counts as a day without it.',
  },
  beforePeriod: {
    title: 'Before your period',
    intro: 'These tend to come in the five days before it starts. Tap one to ask about it.',
    hint: 'Opens Chat with a question about it',
    each: 'Before each of your last {{cycleCount}} periods',
    some: 'Before {{periodsPreceded}} of your last {{cycleCount}} periods',
    nothing: 'Nothing stands out in the days before your periods so far.',
  },
  tips: {
    title: 'Tips for each phase',
    phase: 'Phase',
    reason: 'Because you often log {{symptom}}',
    hint: 'Opens the article',
  },
  care: {
    title: 'Worth mentioning to someone',
    message:
      'Your logs show {{signs}}. There can be many reasons, so it is a good idea to tell a doctor or nurse soon.',
    teen: 'Uneven cycles are common in the first few years, and an adult you trust can help you ask.',
    signs: {
      noPeriod: 'no period for {{days}} days',
      longPeriod: 'a period of {{days}} days',
      shortCycle: 'a cycle as short as {{days}} days',
      longCycle: 'a cycle as long as {{days}} days',
      varyingCycles: 'cycles that differ by {{days}} days',
    },
    summary: 'Get a summary to show them',
  },
};
