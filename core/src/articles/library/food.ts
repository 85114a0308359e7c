import type { Article } from '../article';
import { SOURCES } from '../sources';

export const FOOD_ARTICLES: Article[] = [
  {
    id: 'eating-well',
    title: 'What to eat',
    summary:
      'No phase of your cycle needs a special diet. Regular meals with vegetables or fruit, whole grains and some protein serve you well all month.',
    tips: [
      'During a period, include foods with iron, such as beans, lentils, greens or meat.',
      'Before a period you may be a little hungrier, and it is fine to eat more.',
      'Drink water through the day.',
    ],
    seekCare: 'Talk to a doctor, a nurse or someone you trust if food or weight worries you a lot.',
    askedAs: [
      'what should I eat right now',
      'best foods for my period',
      'foods to avoid',
      'cycle syncing diet',
      'what to eat in this phase',
      'does seed cycling work',
      'meal and snack ideas',
      'should I fast or count calories',
    ],
    symptomIds: [],
    phases: ['menstrual', 'follicular', 'ovulatory', 'luteal'],
    source: SOURCES.nutrition,
  },
  {
    id: 'cravings',
    title: 'Cravings and hunger',
    summary:
      'Cravings and extra hunger are common before a period, and studies find that people eat a little more then. Hormone changes probably play a part. It is not a lack of willpower.',
    tips: [
      'Regular meals and filling snacks keep your energy steadier.',
      'It is fine to enjoy what you crave. You do not have to earn it or make up for it.',
    ],
    seekCare: 'Talk to a doctor or nurse if eating feels out of control or upsets you.',
    askedAs: [
      'why do I crave sugar before my period',
      'chocolate cravings',
      'why am I so hungry',
      'craving salty snacks',
      'I want carbs and junk food',
      "I can't stop eating",
      'period munchies',
    ],
    symptomIds: [
      'craving_sweet',
      'craving_chocolate',
      'craving_salty',
      'craving_carbs',
      'craving_fried',
      'very_hungry',
    ],
    phases: ['luteal'],
    source: SOURCES.appetiteStudy,
  },
  {
    id: 'iron',
    title: 'Iron',
    summary:
      'Periods use up some iron, and food is the best first way to replace it. Ask for a blood test before taking iron supplements, because only a test shows whether you are low and too much iron is harmful.',
    tips: [
      'Beans, lentils, tofu, leafy greens, meat, fish and cereals with added iron are good sources.',
      'Fruit or vegetables with a meal help your body take iron in. Tea and coffee make it harder.',
    ],
    seekCare:
      'See a doctor or nurse if your periods are heavy or you are often tired or paler than usual.',
    askedAs: [
      'should I take iron',
      'iron rich foods',
      'am I anemic',
      'anaemia',
      'low ferritin',
      'how much iron do I need',
      'iron tablets',
    ],
    symptomIds: [],
    phases: ['menstrual'],
    verbatim: true,
    source: SOURCES.iron,
  },
  {
    id: 'supplements',
    title: 'Vitamins and herbal remedies',
    summary:
      'The evidence that vitamins or herbs ease period symptoms is limited and mixed. Tidewren cannot say which to take or how much, so ask a pharmacist or doctor first.',
    tips: [
      "Natural does not mean harmless. St John's wort, for one, can stop hormonal contraception from working.",
      'Never take more than the label says.',
    ],
    askedAs: [
      'should I take magnesium',
      'vitamins for PMS',
      'evening primrose oil',
      'vitex or chasteberry',
      'how much vitamin B6 or vitamin D',
      'supplements to balance hormones',
      'herbal remedies',
    ],
    symptomIds: [],
    phases: [],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.supplements,
  },
  {
    id: 'caffeine',
    title: 'Caffeine',
    summary:
      'You do not have to give up caffeine around your period. It can make sleep, jitters and headaches worse, so having less may help if those bother you.',
    tips: [
      'It is in coffee, tea, cola, energy drinks, chocolate and some pain relievers.',
      'Cut down slowly, as stopping all at once can cause headaches.',
      'If you are a teenager, it is best to skip energy drinks.',
    ],
    askedAs: [
      'can I drink coffee on my period',
      'does caffeine make cramps worse',
      'energy drinks',
      'Red Bull or Monster',
      'is tea or matcha ok',
      'should I cut out coffee',
    ],
    symptomIds: [],
    phases: [],
    source: SOURCES.caffeine,
  },
];
