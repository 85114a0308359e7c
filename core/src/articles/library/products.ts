import type { Article } from '../article';
import { SOURCES } from '../sources';

export const PRODUCT_ARTICLES: Article[] = [
  {
    id: 'period-products',
    title: 'Choosing period products',
    summary:
      'Pads and period underwear catch blood outside your body, while tampons, cups and discs go inside the vagina. The best one is whatever feels comfortable, and pads are often the easiest start.',
    tips: [
      'Wash your hands before and after, and change pads every few hours.',
      'You can use tampons from your first period. Relax, follow the leaflet, and stop if it hurts.',
      'A tampon or cup cannot get lost inside you.',
    ],
    seekCare: 'See a doctor or nurse today if you cannot get a tampon or cup out.',
    askedAs: [
      'pads or tampons',
      'which period product is best',
      'how do I put in a tampon',
      'how to use a menstrual cup or disc',
      'period pants or Thinx',
      'sanitary towels',
      'do tampons hurt',
      'my tampon is stuck',
    ],
    symptomIds: [],
    phases: ['menstrual'],
    source: SOURCES.periods,
  },
  {
    id: 'product-wear-time',
    title: 'How long a tampon or cup can stay in',
    summary:
      "Follow the time limit in your product's instructions, as cups and discs differ by brand. Change a tampon every 4 to 8 hours, and never leave one in for longer. Going over the limit raises the risk of toxic shock syndrome, which is rare but serious.",
    tips: [
      'Use the lowest tampon absorbency that handles your flow.',
      'If you may sleep for more than 8 hours, use a pad or period underwear.',
    ],
    seekCare:
      'Take it out and get emergency help for signs of toxic shock: a high fever with a rash, vomiting, confusion, faintness or fast breathing.',
    askedAs: [
      'how long can a cup stay in',
      'how long can I wear a tampon',
      'can I sleep with a tampon in',
      'how often should I change my tampon',
      'when to empty a DivaCup or Mooncup',
      'can I wear a disc overnight',
    ],
    symptomIds: [],
    phases: ['menstrual'],
    verbatim: true,
    source: SOURCES.menstrualCycle,
  },
  {
    id: 'toxic-shock',
    title: 'Toxic shock syndrome',
    summary:
      'Toxic shock syndrome (TSS) is a rare but very serious illness that can be linked to tampons and cups. It comes on fast, with a high fever and signs such as a rash, vomiting, confusion, faintness or fast breathing.',
    tips: [
      'Change products on time, and wash your hands first.',
      'Left one in too long but feel well? Take it out now and watch for these signs.',
      'See a doctor or nurse today if it will not come out, or you notice a bad smell or pain.',
    ],
    seekCare: 'If you have these signs, take out the tampon or cup and get emergency help now.',
    askedAs: [
      'what is toxic shock syndrome',
      'TSS symptoms',
      'do I have TSS',
      'I left a tampon in too long',
      'I forgot my tampon',
      'are tampons dangerous',
    ],
    symptomIds: [],
    phases: [],
    verbatim: true,
    source: SOURCES.menstrualCycle,
  },
  {
    id: 'leaks',
    title: 'Leaks and stains',
    summary:
      'Leaks happen to almost everyone who has periods, and they are nothing to be ashamed of. A more absorbent product, or period underwear as a backup, usually helps.',
    tips: [
      'Use a longer night pad in bed, and keep spares in your bag.',
      'Caught without anything? Folded toilet paper works until you can ask a friend or school nurse.',
      'Rinse stains in cold water, as hot water sets them.',
    ],
    seekCare: 'See a doctor or nurse soon if you often bleed through clothes or bedding.',
    askedAs: [
      'how do I stop leaks',
      'I leaked at school',
      'leaking at night',
      'how to get blood stains out',
      'I bled through my pants',
      "I don't have a pad with me",
      'blood on my sheets',
    ],
    symptomIds: [],
    phases: ['menstrual'],
    source: SOURCES.periods,
  },
  {
    id: 'swimming',
    title: 'Swimming on your period',
    summary:
      'Yes, you can swim on your period, and baths and showers are fine too. Use a tampon, a cup or period swimwear, since pads soak up water and stop working.',
    tips: [
      'Change your product before and after you swim.',
      'Your period does not stop in water, though the flow may seem slower.',
      'Gentle swimming may even ease cramps.',
    ],
    askedAs: [
      'can I swim on my period',
      'going to the pool',
      'beach on my period',
      'swimming without a tampon',
      'does my period stop in water',
      'can I take a bath or shower',
      'period swimwear',
    ],
    symptomIds: [],
    phases: ['menstrual'],
    source: SOURCES.periods,
  },
];
