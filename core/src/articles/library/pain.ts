import type { Article } from '../article';
import { SOURCES } from '../sources';

export const PAIN_ARTICLES: Article[] = [
  {
    id: 'cramps',
    title: 'Period cramps',
    summary:
      'Cramps happen when your womb tightens to shed its lining. Heat, gentle movement and pharmacy pain relief, used as its label says, help many people.',
    tips: [
      'Try a warm bath, a heat pad or a wrapped hot water bottle.',
      'Walk or stretch if you can. Regular exercise may ease period pain over time.',
      'Pharmacy pain relief can help. Follow its label, and ask a pharmacist which kind suits you.',
    ],
    seekCare:
      'See a doctor or nurse today if pain is severe and pain relief does not ease it, and soon if it makes you miss school or work.',
    askedAs: [
      'what helps with cramps',
      'period pain',
      'why do I get cramps',
      'my tummy hurts on my period',
      'stomach ache',
      'how to stop cramping',
      'does a hot water bottle help',
      'dysmenorrhea',
      'stomach pain',
      'belly ache',
      'heating pad',
    ],
    symptomIds: ['cramps'],
    phases: ['menstrual'],
    source: SOURCES.periodPain,
  },
  {
    id: 'pain-relief',
    title: 'Using pain relief',
    summary:
      'Tidewren cannot tell you how much of a medicine to take. The right amount depends on the product, your age and your health, so follow the label or ask a pharmacist.',
    tips: [
      'Never take more than the label says. Ask before mixing medicines, as some share an ingredient.',
      'Ask a pharmacist first if you are under 16, could be pregnant, or have asthma or stomach, kidney, liver or heart problems.',
      'If severe pain does not ease, see a doctor or nurse today.',
    ],
    seekCare: 'If you may have taken too much, get emergency help now, even if you feel fine.',
    askedAs: [
      'how much ibuprofen can I take',
      'paracetamol or acetaminophen dose',
      'how many Advil or Tylenol',
      'can I mix painkillers',
      'how often can I take Midol',
      'naproxen or Aleve dosage',
      'can I take more Nurofen or Feminax',
      'is aspirin ok',
      'maximum mg of mefenamic acid',
    ],
    symptomIds: ['pain_relief'],
    phases: [],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.painRelievers,
  },
  {
    id: 'headaches',
    title: 'Headaches',
    summary:
      'Headaches are common just before and during a period, when the hormone estrogen drops. Missed meals, too little water, stress and poor sleep can add to them.',
    tips: [
      'Drink some water, eat something and take a break from screens.',
      'Use pain relief as its label says. Taking it very often can cause more headaches.',
    ],
    seekCare:
      'See a doctor or nurse if they keep coming back, and get emergency help for a sudden, very bad headache or one with a stiff neck, weakness, slurred speech or loss of sight.',
    askedAs: [
      'why do I get headaches before my period',
      'what helps a headache',
      'my head hurts',
      'hormone headache',
      'pounding head',
      'tension headache',
    ],
    symptomIds: ['headache'],
    phases: ['luteal', 'menstrual'],
    source: SOURCES.headaches,
  },
  {
    id: 'migraine',
    title: 'Migraine',
    summary:
      'A migraine is a strong, throbbing headache, often with feeling sick or being bothered by light and sound. For some people, hormone changes around a period set one off.',
    tips: [
      'Rest somewhere dark and quiet, and sip water.',
      'Log each one, to see whether they follow your cycle.',
      'Tell whoever prescribes your contraception, especially if you see zigzags or flashes. Some types may not suit you.',
    ],
    seekCare:
      'See a doctor or nurse if they keep coming back, and get emergency help for a sudden, very bad headache, face droop, weakness, slurred speech or loss of sight.',
    askedAs: [
      'menstrual migraine',
      'what helps a migraine',
      'migraine with aura',
      'light hurts my eyes',
      'throbbing on one side of my head',
      'migraines every month',
    ],
    symptomIds: ['migraine'],
    phases: ['luteal', 'menstrual'],
    needsReminder: true,
    source: SOURCES.migraine,
  },
  {
    id: 'back-and-body-aches',
    title: 'Back pain and body aches',
    summary:
      'Period pain can spread to your lower back and thighs. Some people also get achy joints or muscles in the days before a period.',
    tips: [
      'Try a heat pad, a warm shower or a gentle massage.',
      'Easy movement often helps more than staying still.',
      'Pharmacy pain relief can help. Follow its label.',
    ],
    seekCare:
      'See a doctor or nurse if aches last beyond your period or come with a fever, and get emergency help for one swollen, painful leg.',
    askedAs: [
      'why does my back hurt on my period',
      'lower back pain',
      'backache',
      'my legs and thighs ache',
      'sore joints',
      'achy muscles',
      'my whole body aches',
    ],
    symptomIds: ['back_pain', 'joint_pain', 'muscle_aches'],
    phases: ['luteal', 'menstrual'],
    source: SOURCES.periodPain,
  },
  {
    id: 'tender-breasts',
    title: 'Tender breasts',
    summary:
      'Hormone changes can make your breasts feel sore, heavy or swollen for up to two weeks before a period. It usually affects both sides and eases once the period comes.',
    tips: [
      'A soft, well-fitting bra or support top can help.',
      'Try a warm or cool cloth, or pain relief used as its label says.',
    ],
    seekCare:
      'See a doctor or nurse soon for a lump, skin or nipple changes or pain that stays, and today if a breast is hot and swollen or you have a fever.',
    askedAs: [
      'why are my breasts sore',
      'my boobs hurt',
      'sore nipples',
      'breast tenderness before my period',
      'swollen heavy breasts',
      'lumpy breasts',
      'breasts',
      'boobs',
      'a lump in my breast',
    ],
    symptomIds: ['tender_breasts'],
    phases: ['luteal'],
    source: SOURCES.breastPain,
  },
  {
    id: 'ovulation-pain',
    title: 'Ovulation pain',
    summary:
      'Some people feel a twinge or dull ache low on one side around ovulation, lasting from minutes to a day or two. Other things can hurt in the same place, so the date alone cannot tell you the cause.',
    tips: [
      'A warm bath or pain relief used as its label says may help a mild ache.',
      'Note which side it is on and how long it lasts.',
    ],
    seekCare:
      'Get emergency help for sudden severe pain, and see someone today if you also have a fever or could be pregnant.',
    askedAs: [
      'does ovulation hurt',
      'mid cycle pain',
      'twinge on one side',
      'my ovary aches',
      'mittelschmerz',
      'cramps two weeks before my period',
    ],
    symptomIds: ['ovulation_pain'],
    phases: ['ovulatory'],
    needsReminder: true,
    source: SOURCES.ovulationPain,
  },
  {
    id: 'pelvic-pain',
    title: 'Pelvic pain and severe pain',
    summary:
      'Pain low in your belly has many causes, and it takes a check-up to tell them apart. See a doctor or nurse today if it comes with a fever, if you could be pregnant, or if it is severe and pain relief does not ease it.',
    tips: [
      'Note where it hurts, when it began and what makes it better or worse.',
      'Book a visit for milder pain that keeps coming back, or pain during sex.',
    ],
    seekCare:
      'Get emergency help for sudden severe or one-sided pain, or pain with faintness or heavy bleeding.',
    askedAs: [
      'pelvic pain',
      'pelvic pain and a fever',
      'lower belly pain but no period',
      "painkillers aren't working",
      'the pain is unbearable',
      'sharp stabbing pain',
      'it hurts during sex',
      'how much pain is too much',
      'how much pain is normal',
      'my vagina hurts',
    ],
    symptomIds: ['pelvic_pain', 'severe_pain'],
    phases: [],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.pelvicPain,
  },
];
