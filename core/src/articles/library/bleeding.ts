import type { Article } from '../article';
import { SOURCES } from '../sources';

export const BLEEDING_ARTICLES: Article[] = [
  {
    id: 'heavy-periods',
    title: 'Heavy periods',
    summary:
      'A period is heavy if you change a pad or tampon every 1 to 2 hours, need two products at once, or bleed through clothes or bedding. It is common and can be treated, so see a doctor or nurse soon.',
    tips: [
      'Note how often you change products and whether you pass clots.',
      'Heavy periods can leave you low on iron, so ask about a blood test.',
    ],
    seekCare:
      'Get emergency help if you soak a pad or tampon every hour, or bleed heavily and feel faint, dizzy or breathless or have chest pain.',
    askedAs: [
      'why is my period so heavy',
      'how much bleeding is too much',
      'heavy flow',
      'flooding',
      'am I losing too much blood',
      'going through pads fast',
      'menorrhagia',
      'how much blood do you lose',
    ],
    symptomIds: [],
    phases: ['menstrual'],
    verbatim: true,
    source: SOURCES.heavyPeriods,
  },
  {
    id: 'long-periods',
    title: 'Bleeding for more than 7 days',
    summary:
      'Bleeding for more than 7 days is longer than usual, so see a doctor or nurse soon. There are many possible causes, and most can be treated.',
    tips: [
      'Tell them when it began, how heavy it is, and any medicines or contraception you use.',
      'If you could be pregnant, see someone today.',
    ],
    seekCare:
      'Get emergency help if you soak a pad or tampon every hour, feel faint, dizzy or breathless, or have chest pain or sudden severe pain.',
    askedAs: [
      "I've been bleeding for 12 days",
      "my period won't stop",
      'period lasting two weeks',
      'still bleeding after a week',
      'why is my period so long',
      'prolonged bleeding',
      'never ending period',
    ],
    symptomIds: [],
    phases: ['menstrual'],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.abnormalBleeding,
  },
  {
    id: 'spotting',
    title: 'Spotting between periods',
    summary:
      'Spotting is a little blood outside your period. Hormone changes, contraception, an infection and pregnancy are among the causes. It is often nothing serious, but it is worth getting checked.',
    tips: [
      'Log the days it happens, so you can show the pattern.',
      'Use a liner or period underwear, not a tampon.',
    ],
    seekCare:
      'See a doctor or nurse soon for bleeding between periods, after sex or after menopause, and today if you could be pregnant.',
    askedAs: [
      'why am I spotting',
      'bleeding between periods',
      'blood when I wipe',
      'bleeding after sex',
      'mid cycle bleeding',
      'pink spots in my underwear',
      'is it spotting or a period',
      'bleeding after menopause',
      'bleeding in the middle of my cycle',
    ],
    symptomIds: [],
    phases: [],
    needsReminder: true,
    source: SOURCES.spotting,
  },
  {
    id: 'brown-blood',
    title: 'Brown or dark period blood',
    summary:
      'Period blood can be bright red, pink, brown or nearly black. Brown or black is usually older blood that darkened because it took longer to leave your body. It is common at the start and end of a period, when the flow is slow.',
    tips: [
      'Red is fresh blood, which is common on heavier days.',
      'Color alone says very little about your health.',
    ],
    seekCare:
      'See a doctor or nurse if blood comes between periods or with a bad smell, itching or pain.',
    askedAs: [
      'why is the blood brown',
      'brown discharge',
      'black period blood',
      'dark blood',
      'why is my period black',
      'bright red blood',
      'what does period blood color mean',
      'period blood colour',
      'pink or rusty blood',
      'brown',
    ],
    symptomIds: [],
    phases: ['menstrual'],
    source: SOURCES.periods,
  },
  {
    id: 'clots',
    title: 'Blood clots in a period',
    summary:
      'Small, jelly-like clots are common, especially on heavier days or after lying down. Clots bigger than 2.5 cm (about an inch) across need checking.',
    tips: [
      'Note their size and how often you see them.',
      'Note how often you change products too, as big clots can go with heavy periods.',
    ],
    seekCare:
      'See a doctor or nurse soon for clots over 2.5 cm, and get emergency help if you soak a pad or tampon every hour or feel faint.',
    askedAs: [
      'are clots normal',
      'lumps in my period blood',
      'jelly like blobs',
      'chunks in my period',
      'passing chunks',
      'big clots',
      'thick clumpy blood',
    ],
    symptomIds: ['clots'],
    phases: ['menstrual'],
    source: SOURCES.heavyPeriods,
  },
];
