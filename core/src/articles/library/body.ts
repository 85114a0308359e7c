import type { Article } from '../article';
import { SOURCES } from '../sources';

export const BODY_ARTICLES: Article[] = [
  {
    id: 'discharge',
    title: 'Everyday discharge',
    summary:
      'Discharge is how the vagina keeps itself clean, and clear or white with no strong smell is usual. It changes through your cycle, from dry or sticky to creamy, and is often wet and stretchy near ovulation.',
    tips: [
      'Wash the outside gently with water. The inside needs no cleaning.',
      'An unscented liner can help on wetter days.',
      'Discharge cannot tell you whether you are pregnant.',
    ],
    seekCare: 'See a doctor or nurse if its smell or color changes, or you feel itchy or sore.',
    askedAs: [
      'is discharge normal',
      'white stuff in my underwear',
      'egg white discharge',
      'cervical mucus',
      'creamy or sticky discharge',
      'watery discharge',
      'clear stretchy goo',
      'I feel dry down there',
      'dryness',
      'white stuff in my pants',
    ],
    symptomIds: [
      'discharge_dry',
      'discharge_sticky',
      'discharge_creamy',
      'discharge_watery',
      'discharge_egg_white',
    ],
    phases: ['follicular', 'ovulatory'],
    needsReminder: true,
    source: SOURCES.discharge,
  },
  {
    id: 'unusual-discharge',
    title: 'Unusual discharge or itching',
    summary:
      'See a doctor or nurse if your discharge smells odd, turns green, yellow, gray or lumpy, or comes with itching or soreness. Several common things can cause this, and only a check can tell which. Most are simple to treat.',
    tips: [
      'Skip scented washes and wipes, and do not rinse inside.',
      'Check that no tampon has been left in.',
      'Loose cotton underwear may feel better while you wait.',
    ],
    seekCare: 'See someone today if you also have a fever or pain low in your belly.',
    askedAs: [
      'my discharge smells odd',
      'fishy smell',
      'itchy down there',
      'do I have a yeast infection',
      'is it thrush',
      'bacterial vaginosis or BV',
      'green or yellow discharge',
      'cottage cheese discharge',
      'my vagina or vulva itches',
      'BV',
      'why does my period smell',
      'smelly down there',
    ],
    symptomIds: ['discharge_unusual', 'vaginal_itching'],
    phases: [],
    verbatim: true,
    source: SOURCES.discharge,
  },
  {
    id: 'acne',
    title: 'Spots and oily skin',
    summary:
      'Hormone changes can make skin oilier and bring spots in the days before a period. It is very common, and it does not mean your skin is dirty.',
    tips: [
      'Wash gently, up to twice a day, with a mild cleanser.',
      'Try not to pick or squeeze, as that can leave scars.',
      'A pharmacist can suggest a cream or gel. These take some weeks to work.',
    ],
    seekCare: 'See a doctor or nurse if spots are painful, leave scars or get you down.',
    askedAs: [
      'why do I break out before my period',
      'hormonal acne',
      'pimples',
      'zits on my chin',
      'greasy skin',
      'what helps breakouts',
    ],
    symptomIds: ['acne', 'oily_skin'],
    phases: ['luteal'],
    source: SOURCES.acne,
  },
  {
    id: 'dry-skin',
    title: 'Dry or itchy skin',
    summary:
      'Some people find their skin drier or more easily irritated around a period. Weather, hot showers, eczema and scented products are common causes too.',
    tips: [
      'Use an unscented moisturizer, and keep showers warm, not hot.',
      'Press a cool cloth on an itch instead of scratching.',
    ],
    seekCare:
      'See a doctor or nurse if you itch all over, have a rash that spreads or lose sleep over it.',
    askedAs: [
      'why is my skin so dry',
      'itchy skin before my period',
      'flaky skin',
      'eczema flare',
      'sensitive skin',
      "I can't stop scratching",
    ],
    symptomIds: ['dry_skin', 'itchy_skin'],
    phases: [],
    source: SOURCES.itching,
  },
  {
    id: 'hair-loss',
    title: 'Hair shedding',
    summary:
      'Losing up to about 100 hairs a day is usual. More than that can follow stress, illness, low iron or hormone changes, and it often grows back once the cause is dealt with.',
    tips: [
      'Be gentle with brushing, heat and tight styles.',
      'Eat regular meals with some protein and iron.',
    ],
    seekCare:
      'See a doctor or nurse if hair comes out in clumps or patches, or thins while your periods are heavy or irregular.',
    askedAs: [
      'why is my hair falling out',
      'hair loss',
      'thinning hair',
      'shedding lots of hair',
      'bald patch',
      'hair coming out in the shower',
    ],
    symptomIds: ['hair_loss'],
    phases: [],
    source: SOURCES.hairLoss,
  },
  {
    id: 'dizziness',
    title: 'Feeling dizzy',
    summary:
      'Pain, heat, missed meals, too little water or low iron can all make you light-headed. Sit or lie down right away so you do not fall.',
    tips: [
      'Have a drink and a snack, then get up slowly.',
      'See a doctor or nurse if you fainted or it keeps happening.',
    ],
    seekCare:
      'Get emergency help if it comes with heavy bleeding, severe pain, chest pain, breathlessness or a high fever, or if you feel faint and could be pregnant.',
    askedAs: [
      'why am I dizzy on my period',
      'lightheaded',
      'woozy',
      'head rush when I stand up',
      'the room is spinning',
      'weak and shaky',
    ],
    symptomIds: ['dizziness'],
    phases: ['menstrual'],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.fainting,
  },
  {
    id: 'fever-and-chills',
    title: 'Fever and chills',
    summary:
      'Some people feel shivery or run down around a period, but a real fever (38 C or 100.4 F and up) is not part of a cycle. It usually means your body is fighting an infection.',
    tips: [
      'Take your temperature, rest and drink plenty.',
      'See a doctor or nurse today if you also have pain low in your belly or back.',
    ],
    seekCare:
      'If you use a tampon or cup and have a high fever with a rash, vomiting, confusion or fast breathing, take it out and get emergency help.',
    askedAs: [
      'can a period cause a fever',
      'period flu',
      'chills',
      'high temperature',
      'shivery and cold',
      'I feel feverish',
    ],
    symptomIds: ['fever', 'chills'],
    phases: [],
    verbatim: true,
    source: SOURCES.fever,
  },
  {
    id: 'hot-flashes',
    title: 'Hot flashes and night sweats',
    summary:
      'Your body runs slightly warmer before a period, and some people feel flushed or sweat at night. Hot flashes are also common in the years before menopause. A warm room, worry and some medicines can cause them at any age.',
    tips: [
      'Wear light layers and keep your bedroom cool.',
      'Notice whether hot drinks, caffeine or spicy food set them off.',
    ],
    seekCare:
      'See a doctor or nurse if they often wake you, or come with a fever or weight loss you cannot explain.',
    askedAs: [
      'hot flashes',
      'hot flushes',
      'night sweats before my period',
      'I wake up sweaty',
      'why am I so hot',
      'overheating',
    ],
    symptomIds: ['hot_flashes', 'night_sweats'],
    phases: ['luteal'],
    source: SOURCES.menopause,
  },
  {
    id: 'peeing-often',
    title: 'Peeing more often',
    summary:
      'You may pee more after extra drinks or caffeine, or as your body lets go of water around a period. A urine infection, pregnancy or diabetes can cause it too, and only a test can tell.',
    tips: [
      'Keep drinking water, and do not hold pee in.',
      'Stinging, or cloudy or smelly pee, needs a check by a pharmacist, doctor or nurse.',
    ],
    seekCare:
      'See someone today if there is blood in your pee, a fever or pain in your back or side, and soon if it carries on.',
    askedAs: [
      'why am I peeing so much',
      'frequent urination',
      'do I have a UTI',
      'it burns when I pee',
      'cystitis',
      'I always need a wee',
      'bladder infection',
    ],
    symptomIds: ['frequent_urination'],
    phases: [],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.urineInfections,
  },
  {
    id: 'sex-drive',
    title: 'Changes in sex drive',
    summary:
      'Interest in sex can rise and fall with your cycle, sleep, stress, mood and medicines. There is no right amount, and having none is fine too.',
    tips: [
      'You never owe anyone sex, and you can always change your mind.',
      'How you feel does not show whether you are ovulating.',
    ],
    seekCare:
      'See a doctor or nurse if a change bothers you or began with a new medicine or contraception.',
    askedAs: [
      'why is my sex drive so low',
      'high libido',
      'why am I so horny',
      'never in the mood for sex',
      'does my cycle change my libido',
      'more turned on than usual',
      'libido',
    ],
    symptomIds: ['high_libido', 'low_libido'],
    phases: [],
    needsReminder: true,
    source: SOURCES.sexDrive,
  },
];
