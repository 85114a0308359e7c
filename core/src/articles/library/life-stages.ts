import type { Article } from '../article';
import { SOURCES } from '../sources';

export const LIFE_STAGE_ARTICLES: Article[] = [
  {
    id: 'first-period',
    title: 'Your first period',
    summary:
      'Most people get their first period at around 12 or 13, though a few years earlier or later is common too. It is often light, may look brown, and usually lasts 2 to 7 days.',
    tips: [
      'Keep a pad and spare underwear in your bag.',
      'The next one may take a while, as cycles need time to settle.',
      'A parent, school nurse or another adult you trust can help. No question is silly.',
    ],
    seekCare:
      'See a doctor or nurse if you have had no period by age 15, or within 3 years of your breasts starting to grow.',
    askedAs: [
      'when will I get my first period',
      'I just got my first ever period',
      "I haven't started my periods yet",
      'what age do periods start',
      'puberty',
      'how do I tell my mom, mum or dad',
      'menarche',
    ],
    symptomIds: [],
    phases: [],
    source: SOURCES.firstPeriod,
  },
  {
    id: 'teen-cycles',
    title: 'Periods in your teens',
    summary:
      'Uneven periods are common in the first few years, while your hormones settle. For teenagers, a cycle of 21 to 45 days is usual, with bleeding for up to 7 days.',
    tips: [
      'Log each period, and keep a pad with you in case it surprises you.',
      'If anything worries you, talk to an adult you trust, a school nurse or a doctor.',
    ],
    seekCare:
      'See a doctor or nurse soon if your cycles fall outside that range, you go 3 months without a period, or pain or bleeding keeps you home.',
    askedAs: [
      "I'm 14 and my periods are all over the place",
      'normal cycle for a teenager',
      'irregular periods as a teen',
      'when will my periods become regular',
      "I'm 13 and skipped a month",
      "I'm 15 or 16 and still not regular",
      "my second period hasn't come",
    ],
    symptomIds: [],
    phases: [],
    source: SOURCES.firstPeriod,
  },
  {
    id: 'after-birth',
    title: 'Periods after giving birth',
    summary:
      'Bleeding for up to about 6 weeks after birth is your womb healing, not a period. Periods can return from around 5 or 6 weeks, or many months later if you breastfeed. Pregnancy is possible from 3 weeks after birth, even while breastfeeding and before any period.',
    tips: [
      'Use pads, not tampons or a cup, until your check-up after the birth.',
      'Your first cycles may be uneven, so estimates will be less sure.',
      'Tell your midwife or doctor if you feel low, or want to talk about contraception.',
    ],
    seekCare:
      'See someone today for large clots, a fever or a bad smell, and get emergency help if you soak a pad in an hour or feel faint.',
    askedAs: [
      'when will my period come back after birth',
      'postpartum periods',
      'no period while breastfeeding',
      'lochia',
      'bleeding after a c-section',
      'can I get pregnant while nursing',
      'first period after having a baby',
    ],
    symptomIds: [],
    phases: [],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.afterBirth,
  },
  {
    id: 'perimenopause',
    title: 'Perimenopause',
    summary:
      'Perimenopause is the years before periods stop for good, and it most often starts in your 40s. Cycles may change, and hot flashes, poor sleep and mood changes are common. Tidewren cannot tell whether it has begun for you, as other things can feel the same.',
    tips: [
      'Bring your period dates and symptoms to a doctor or nurse. There are treatments that help.',
      'Menopause is reached after 12 months with no period.',
      'Pregnancy is still possible during perimenopause.',
    ],
    seekCare:
      'See a doctor or nurse soon if these changes start before 45, bleeding gets heavier, or you bleed at all after 12 months without a period.',
    askedAs: [
      'am I starting perimenopause',
      'is this menopause',
      'signs of peri',
      'periods changing in my 40s',
      'going through the change',
      'early menopause',
      'should I take HRT',
      'what age do periods stop',
      'menopause',
      'am I perimenopausal',
      'HRT',
    ],
    symptomIds: ['hot_flashes', 'night_sweats'],
    phases: [],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.menopause,
  },
];
