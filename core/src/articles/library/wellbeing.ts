import type { Article } from '../article';
import { SOURCES } from '../sources';

export const WELLBEING_ARTICLES: Article[] = [
  {
    id: 'low-mood',
    title: 'Feeling low before a period',
    summary:
      'Feeling low is hard, and you are not making it up. In the week or two before a period, hormone changes can bring sadness or tears as part of PMS (premenstrual syndrome). That usually lifts within a few days of bleeding.',
    tips: [
      'Tell someone you trust how you feel.',
      'Sleep, regular meals, daylight and a little movement can all help.',
      'Log your mood for two cycles to see whether it follows a pattern.',
    ],
    seekCare:
      'See a doctor or nurse if it affects daily life or lasts over two weeks, and call a crisis line or emergency number now if you think of hurting yourself.',
    askedAs: [
      'I get so low the week before my period',
      'why do I keep crying',
      'I feel sad for no reason',
      'depressed before my period',
      'so emotional',
      'feeling down',
      'period blues',
    ],
    symptomIds: ['sad', 'tearful', 'sensitive'],
    phases: ['luteal'],
    source: SOURCES.pms,
  },
  {
    id: 'mood-swings',
    title: 'Mood swings, worry and irritability',
    summary:
      'Many people feel more on edge, worried or quick to anger before a period, as hormone levels shift. Your feelings still count, and stress or poor sleep can make them stronger.',
    tips: [
      'Step away for a moment and breathe out slowly a few times.',
      'Eat regularly, and go easy on caffeine.',
      'A walk, music or a talk with someone kind can take the edge off.',
    ],
    seekCare:
      'See a doctor or nurse if these feelings last all month or make school, work or relationships hard.',
    askedAs: [
      'why am I so moody',
      'mood swings',
      'anxiety before my period',
      'everything annoys me',
      'period rage',
      'snappy and grumpy',
      'I feel panicky and on edge',
      'why am I so irritable',
    ],
    symptomIds: ['mood_swings', 'irritable', 'angry', 'anxious'],
    phases: ['luteal'],
    source: SOURCES.pms,
  },
  {
    id: 'pms',
    title: 'PMS',
    summary:
      'PMS (premenstrual syndrome) is the name for changes in body and mood in the week or two before a period. Mood swings, tiredness, bloating, sore breasts and spots are common. They usually fade once the period gets going.',
    tips: [
      'Regular movement, meals and sleep help many people.',
      'Keep a log for at least two cycles. It shows your pattern and helps at a check-up.',
    ],
    seekCare: 'See a doctor or nurse if it gets in the way of daily life, as there are treatments.',
    askedAs: [
      'what is PMS',
      'what helps PMS',
      'premenstrual syndrome',
      'PMT',
      "I'm PMSing",
      'when does PMS start',
      'how long does PMS last',
    ],
    symptomIds: ['mood_swings'],
    phases: ['luteal'],
    source: SOURCES.pms,
  },
  {
    id: 'pmdd',
    title: 'PMDD',
    summary:
      'PMDD (premenstrual dysphoric disorder) is a severe form of PMS, with depression, anxiety or anger that upsets daily life before each period. Tidewren cannot tell whether you have it, but a doctor can, and treatment helps.',
    tips: [
      'Log your mood every day for two cycles, good days too.',
      'Tell the doctor when the feelings start, when they lift and what they stop you doing.',
    ],
    seekCare:
      'See a doctor soon if this sounds like you, and call a crisis line or emergency number now if you think of suicide or hurting yourself.',
    askedAs: [
      'do I have PMDD',
      'what is PMDD',
      'premenstrual dysphoric disorder',
      'is it PMS or PMDD',
      'extreme PMS',
      'PMS is ruining my life',
    ],
    symptomIds: [],
    phases: ['luteal'],
    verbatim: true,
    source: SOURCES.pms,
  },
  {
    id: 'tiredness',
    title: 'Tiredness and brain fog',
    summary:
      'Many people feel tired or foggy before and during a period. Hormone changes, pain, poor sleep, stress and low iron can all play a part.',
    tips: [
      'Keep regular sleep times, and rest when you need to.',
      'Eat regular meals and drink enough water.',
      'Daylight and a short walk can lift your energy.',
    ],
    seekCare: 'See a doctor or nurse if it lasts for weeks or your periods are heavy.',
    askedAs: [
      'why am I so tired',
      'no energy',
      'exhausted',
      'period fatigue',
      'brain fog',
      "I can't focus or concentrate",
      'sleepy all day',
      'no motivation',
      'knackered and drained',
    ],
    symptomIds: ['tired', 'brain_fog', 'unmotivated', 'overslept'],
    phases: ['luteal', 'menstrual'],
    source: SOURCES.fatigue,
  },
  {
    id: 'sleep',
    title: 'Sleep and your cycle',
    summary:
      'Sleep can be lighter before and during a period, as hormones shift and your body runs a little warmer. Cramps or worry can wake you too, and waking more often makes dreams easier to remember.',
    tips: [
      'Go to bed and get up at about the same times each day.',
      'Keep your room cool and dark, and put screens away before bed.',
      'Skip caffeine from the afternoon on.',
    ],
    seekCare: 'See a doctor or nurse if poor sleep goes on for weeks or makes your days hard.',
    askedAs: [
      "why can't I sleep before my period",
      'insomnia',
      'I keep waking up at night',
      'tossing and turning',
      'weird vivid dreams',
      'nightmares',
      'how can I sleep better',
    ],
    symptomIds: ['insomnia', 'restless_sleep', 'vivid_dreams'],
    phases: ['luteal', 'menstrual'],
    source: SOURCES.sleep,
  },
  {
    id: 'workouts',
    title: 'Exercise through your cycle',
    summary:
      'The best workout is the one that suits how you feel today. Research finds that cycle phase makes very little difference to performance, so you do not need to plan training around it.',
    tips: [
      'If you feel good, do what you enjoy, on your period too.',
      'If you are tired or sore, try a walk or a stretch, or rest.',
      'Regular exercise may ease period pain.',
    ],
    seekCare: 'See a doctor or nurse if your periods become rare or stop while you train a lot.',
    askedAs: [
      'what workout is best today',
      'can I exercise on my period',
      'should I go to the gym',
      'cycle syncing workouts',
      'running on my period',
      'can I lift weights',
      'yoga or pilates',
      'should I skip sports or PE',
      'training in this phase',
    ],
    symptomIds: [],
    phases: ['menstrual', 'follicular', 'ovulatory', 'luteal'],
    source: SOURCES.exerciseStudy,
  },
];
