import type { Article } from '../article';
import { SOURCES } from '../sources';

export const CYCLE_ARTICLES: Article[] = [
  {
    id: 'cycle-phases',
    title: 'The phases of a cycle',
    summary:
      'A cycle runs from the first day of one period to the day before the next. Rising and falling hormones take it through four phases.',
    tips: [
      'Your period comes first. In the follicular phase after it, an egg ripens and the lining of your womb builds up.',
      'The egg is released in the ovulatory phase. The luteal phase follows, and lasts until your next period.',
    ],
    askedAs: [
      'what are the four phases',
      'what are the phases',
      'how does the menstrual cycle work',
      'what is a cycle',
      'stages of the cycle',
      'what do my hormones do through the month',
    ],
    symptomIds: [],
    phases: [],
    needsReminder: true,
    source: SOURCES.menstrualCycle,
  },
  {
    id: 'phase-menstrual',
    title: 'The menstrual phase',
    summary:
      'This is your period: the lining of your womb leaves your body, usually over 2 to 7 days. Cramps, tiredness and an achy back are common, most of all in the first couple of days.',
    tips: [
      'Warmth on your belly or back can ease cramps.',
      'Rest if you need to, and move if it feels good.',
      'Beans, lentils, leafy greens and meat help replace the iron you lose.',
    ],
    seekCare:
      'See a doctor or nurse if you bleed for more than 7 days, or if pain or flow keeps you from your usual day.',
    askedAs: [
      'what is the menstrual phase',
      'what happens during a period',
      'why do we get periods',
      'what to expect on my period',
      'time of the month',
      'what is menstruation',
      'shark week',
    ],
    symptomIds: [],
    phases: ['menstrual'],
    source: SOURCES.menstrualCycle,
  },
  {
    id: 'phase-follicular',
    title: 'The follicular phase',
    summary:
      'After your period, the hormone estrogen rises, an egg ripens and the lining of your womb builds up again. Some people feel brighter or have more energy now, and others notice no change.',
    tips: [
      'This phase varies most in length, which is often why a period comes early or late.',
      'There is no special way to eat or train now. Go by how you feel.',
      'Log good days too, as they are part of your pattern.',
    ],
    askedAs: [
      'what is the follicular phase',
      'what happens after my period ends',
      'week after my period',
      'first half of my cycle',
      'why do I feel great after my period',
      'what does estrogen do',
      'oestrogen rising',
    ],
    symptomIds: [],
    phases: ['follicular'],
    source: SOURCES.menstrualCycle,
  },
  {
    id: 'phase-ovulatory',
    title: 'The ovulatory phase',
    summary:
      'Ovulation is when an ovary releases an egg. Around then you may notice clear, slippery discharge, a twinge on one side, or nothing at all. The day moves from cycle to cycle, and dates alone cannot show when or whether it happens.',
    tips: [
      'It is not always day 14, even in a regular cycle.',
      'Some cycles have no ovulation, especially in the first years of periods and near menopause.',
    ],
    seekCare:
      'See a doctor or nurse if you bleed between periods or mid-cycle pain keeps coming back.',
    askedAs: [
      'what is the ovulatory phase',
      'what is ovulation',
      'signs of ovulation',
      'how do I know if I am ovulating',
      'what happens mid cycle',
      'when is the egg released',
      'ovulation test',
    ],
    symptomIds: [],
    phases: ['ovulatory'],
    needsReminder: true,
    source: SOURCES.menstrualCycle,
  },
  {
    id: 'phase-luteal',
    title: 'The luteal phase',
    summary:
      'This is the stretch before your period, usually 7 to 17 days long. The hormone progesterone rises and then falls, and you may feel more tired, hungry, bloated or emotional.',
    tips: [
      'Feeling a little hungrier is common. Regular meals and snacks help.',
      'Steady sleep and some movement can make these days easier.',
      'Keep a pad or another period product with you.',
    ],
    seekCare:
      'See a doctor or nurse if these days often get in the way of school, work or relationships.',
    askedAs: [
      'what is the luteal phase',
      'what happens before my period',
      'second half of my cycle',
      'how long is the luteal phase',
      'what does progesterone do',
      'signs my period is coming',
    ],
    symptomIds: [],
    phases: ['luteal'],
    source: SOURCES.cycleLengthStudy,
  },
  {
    id: 'usual-cycle',
    title: 'What a usual cycle is',
    summary:
      'For adults, a cycle usually lasts 21 to 35 days, and for teenagers 21 to 45. A period usually lasts up to 7 days. A few days of difference from one cycle to the next is common.',
    tips: [
      'Count from the first day of one period to the day before the next.',
      'Most cycles are not exactly 28 days long.',
      'Flow can be lighter one month and heavier the next.',
    ],
    seekCare:
      'See a doctor or nurse soon if your cycles fall outside the range for your age or vary by more than 7 to 9 days.',
    askedAs: [
      'is my cycle normal',
      'how long should a cycle be',
      'average cycle length',
      'how many days does a period usually last',
      'how do I count my cycle',
      'is my cycle too short',
      'is my cycle too long',
      'my period was lighter or shorter than usual',
      'why is my period so light',
      'why was my period so short',
      'how long does a period last',
      'how long is a usual cycle',
    ],
    symptomIds: [],
    phases: [],
    source: SOURCES.abnormalBleeding,
  },
  {
    id: 'late-period',
    title: 'A late period',
    summary:
      'Periods can be late for many reasons, such as stress, illness, travel, weight change, hard training or a change of contraception. If pregnancy is possible for you, only a test can tell. You can take one from the first day of a missed period.',
    tips: [
      'Not sure when it was due? Test at least 21 days after the last unprotected sex.',
      'If the test is negative and no period comes, test again in a few days.',
      'Dates and symptoms cannot rule pregnancy in or out.',
    ],
    seekCare:
      'See a doctor or nurse today if you could be pregnant and have pain or bleeding, and soon if you have had no period for 3 months.',
    askedAs: [
      'my period is late',
      "I'm days late, am I pregnant",
      "why hasn't my period come",
      'I missed my period',
      'period is overdue',
      'where is my period',
      "I haven't come on yet",
      'a week late',
    ],
    symptomIds: [],
    phases: [],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.latePeriods,
  },
  {
    id: 'missed-periods',
    title: 'When periods stop',
    summary:
      'Periods can stop with pregnancy, stress, eating too little, hard training, some contraception, breastfeeding or a hormone condition. After 3 months without one, it is time to find out why.',
    tips: [
      'If pregnancy is possible, take a test now.',
      'Note your last period, any medicines, and changes in food, exercise or stress.',
      'If eating feels hard or stressful, tell someone you trust.',
    ],
    seekCare:
      'See a doctor or nurse soon if you have had no period for 3 months, whatever your age.',
    askedAs: [
      'no period for 3 months',
      'my periods have stopped',
      "I haven't had a period in months",
      'I lost my period',
      'amenorrhea',
      'can dieting or too much exercise stop periods',
    ],
    symptomIds: [],
    phases: [],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.absentPeriods,
  },
  {
    id: 'irregular-periods',
    title: 'Irregular periods',
    summary:
      'Periods are called irregular when the length of your cycle changes by more than 7 to 9 days. It is common in the first years of periods and before menopause. Stress, weight change, contraception and hormone conditions can cause it too.',
    tips: [
      'Log each start date, so you have a record to show.',
      'Estimates are less sure when cycles vary, so keep a period product with you.',
    ],
    seekCare:
      'See a doctor or nurse soon if your cycles vary this much or fall outside 21 to 35 days (21 to 45 for teenagers).',
    askedAs: [
      'why are my periods irregular',
      'my cycle keeps changing',
      'my period came early',
      'two periods in one month',
      'my periods are unpredictable',
      'different length every month',
    ],
    symptomIds: [],
    phases: [],
    needsReminder: true,
    source: SOURCES.abnormalBleeding,
  },
  {
    id: 'stress-and-travel',
    title: 'Stress, travel and your cycle',
    summary:
      'Yes, stress, travel, illness and broken sleep can all shift a period, because they affect the hormones that time your cycle. It often settles once life does. If pregnancy is possible, take a test before putting a late period down to stress.',
    tips: [
      'Keep sleep and meals as regular as you can.',
      'A walk, slow breathing or talking to someone can ease stress.',
      'Pack period products for a trip, even if you are not due.',
    ],
    seekCare:
      'See a doctor or nurse if you have had no period for 3 months or stress feels like too much.',
    askedAs: [
      'can stress delay my period',
      'can travel delay my period',
      'jet lag and my cycle',
      'can exams make my period late',
      'does flying affect periods',
      'can being ill shift my cycle',
      'night shifts and periods',
      "I'm so stressed",
      'can exams make me skip a period',
    ],
    symptomIds: [],
    phases: [],
    needsReminder: true,
    source: SOURCES.latePeriods,
  },
];
