import type { Article } from '../article';
import { SOURCES } from '../sources';

export const DIGESTION_ARTICLES: Article[] = [
  {
    id: 'bloating',
    title: 'Bloating, gas and puffiness',
    summary:
      'Around a period, hormone changes can make your body hold more water and slow your gut. You may feel bloated, gassy or puffy, and it usually passes within a few days.',
    tips: [
      'Drink water, eat slowly, and go easy on fizzy drinks and very salty food.',
      'A walk can help move gas along.',
      'Wear something loose and comfy.',
    ],
    seekCare:
      'See a doctor or nurse if bloating lasts 3 weeks or keeps coming back, and get emergency help for one swollen, painful leg.',
    askedAs: [
      'why am I so bloated',
      'period bloat',
      'trapped wind',
      'gassy and farting a lot',
      'water retention',
      'puffy hands and swollen ankles',
      'weight gain before my period',
      'my clothes feel tight',
    ],
    symptomIds: ['bloating', 'gas', 'swelling'],
    phases: ['luteal', 'menstrual'],
    source: SOURCES.bloating,
  },
  {
    id: 'nausea',
    title: 'Feeling sick',
    summary:
      'The body chemicals behind cramps can also upset your stomach or put you off food. Strong pain, migraine and stomach bugs are some of the other causes.',
    tips: [
      'Take small sips of water often.',
      'Try small, plain snacks such as toast or crackers when you can.',
      'Vomiting with a high fever while using a tampon or cup is an emergency. Take it out and get help now.',
    ],
    seekCare:
      'See a doctor or nurse today if you cannot keep drinks down, vomit for more than a day, see blood in it or have bad belly pain.',
    askedAs: [
      'why do I feel sick on my period',
      'what helps nausea',
      'queasy',
      'throwing up on my period',
      'I feel like puking',
      'no appetite',
      'nauseous',
    ],
    symptomIds: ['nausea', 'vomiting', 'low_appetite'],
    phases: ['menstrual'],
    source: SOURCES.nausea,
  },
  {
    id: 'diarrhea',
    title: 'Loose poop around a period',
    summary:
      'The body chemicals that make your womb tighten can speed up your gut too. Looser or more frequent poop is common in the first days of a period.',
    tips: [
      'Drink extra water to replace what you lose.',
      'Go easy on coffee and greasy or spicy food until it settles.',
    ],
    seekCare:
      'See a doctor or nurse if it lasts more than a few days, and today if there is blood in it, a fever or strong pain.',
    askedAs: [
      'period poops',
      'why do I get diarrhea on my period',
      'diarrhoea',
      'runny poo',
      'loose stools',
      'why do I poo more on my period',
      'upset stomach',
    ],
    symptomIds: ['diarrhea'],
    phases: ['menstrual'],
    source: SOURCES.diarrhea,
  },
  {
    id: 'constipation',
    title: 'Constipation',
    summary:
      'Hormone changes before a period can slow your gut, so poop gets harder to pass. It often eases once bleeding starts.',
    tips: [
      'Eat fruit, vegetables, beans and whole grains, and drink plenty of water.',
      'Move a little each day.',
      'Go when you feel the need, and take your time.',
    ],
    seekCare:
      'See a doctor or nurse if it keeps happening, hurts a lot or you see blood in your poop.',
    askedAs: [
      'constipated before my period',
      "I can't poop",
      'hard stools',
      'backed up',
      'trouble doing a poo',
      'what helps constipation',
    ],
    symptomIds: ['constipation'],
    phases: ['luteal'],
    source: SOURCES.constipation,
  },
  {
    id: 'heartburn',
    title: 'Heartburn',
    summary:
      'Heartburn is a burning feeling when stomach acid rises toward your throat. Big or late meals, some foods and some pain relievers can bring it on.',
    tips: [
      'Try smaller meals, and stay upright for a few hours after eating.',
      'Tell a pharmacist if it starts after taking a medicine.',
    ],
    seekCare:
      'See a doctor or nurse if it happens more than twice a week, and get emergency help for chest pain or breathlessness.',
    askedAs: [
      'what helps heartburn',
      'acid reflux',
      'indigestion',
      'burning after eating',
      'sour taste in my throat',
      'acidity',
    ],
    symptomIds: ['heartburn'],
    phases: [],
    source: SOURCES.heartburn,
  },
];
