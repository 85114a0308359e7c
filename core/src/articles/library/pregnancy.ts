import type { Article } from '../article';
import { SOURCES } from '../sources';

export const PREGNANCY_ARTICLES: Article[] = [
  {
    id: 'could-i-be-pregnant',
    title: 'Could I be pregnant?',
    summary:
      'Only a pregnancy test can tell, because dates and symptoms cannot rule it in or out. Pregnancy is possible whenever sperm gets in or near the vagina, even the first time or with pulling out.',
    tips: [
      'If it happened in the last 5 days and you do not want to be pregnant, ask a pharmacist about emergency contraception today.',
      'Test from the first day of a missed period, or 21 days after the sex if you are unsure of your dates.',
      'You do not have to wait alone. A nurse, a sexual health clinic or someone you trust can help.',
    ],
    seekCare: 'See a doctor or nurse today if you could be pregnant and have pain or bleeding.',
    askedAs: [
      'am I pregnant',
      'could I be pregnant',
      "what are the chances I'm pregnant",
      'can precum get you pregnant',
      'we used the pull out method',
      'is it PMS or early pregnancy symptoms',
      'pregnant from fingering, oral or dry humping',
      'am I knocked up',
    ],
    symptomIds: [],
    phases: [],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.pregnancyTest,
  },
  {
    id: 'pregnancy-tests',
    title: 'When to take a pregnancy test',
    summary:
      'Most tests work from the first day of a missed period. If you do not know when it is due, test at least 21 days after the last unprotected sex.',
    tips: [
      'Pharmacies and supermarkets sell tests, and many clinics offer them free.',
      'Follow the instructions, and read the result at the time they say.',
      'A positive result is almost always right. A negative one can be wrong, especially if you test early.',
    ],
    seekCare:
      'See a doctor or nurse soon after a positive or unclear result, and today if you have pain or bleeding.',
    askedAs: [
      'when should I take a pregnancy test',
      'is it too early to test',
      'how accurate are home tests',
      'Clearblue or First Response',
      'where can I get a pregnancy test',
      'how soon after sex can I test',
      'pee on a stick',
    ],
    symptomIds: [],
    phases: [],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.pregnancyTest,
  },
  {
    id: 'negative-test-no-period',
    title: 'A negative test and no period',
    summary:
      'A test can miss a pregnancy if it is taken early. Periods can also be held up by stress, illness, weight change, hard training, contraception or a hormone condition.',
    tips: [
      'Test again in a few days, and at least 21 days after the last unprotected sex.',
      'Note the dates of your last period and of each test.',
    ],
    seekCare:
      'See a doctor or nurse soon if a second test is negative and your period still has not come, and today if you have pain or unusual bleeding.',
    askedAs: [
      'two negative tests and still no period',
      'negative test but late',
      'can a negative test be wrong',
      'false negative',
      'not pregnant so why no period',
      'BFN and no period',
    ],
    symptomIds: ['pregnancy_test_negative'],
    phases: [],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.latePeriods,
  },
  {
    id: 'positive-test',
    title: 'A positive pregnancy test',
    summary:
      'A positive test is almost always right, and any feeling you have about it is okay. See a doctor, nurse or sexual health clinic soon to confirm it and talk through all your options.',
    tips: [
      'Bring the date your last period started, and ask about any medicines you take.',
      'If you can, tell someone you trust so you have support.',
    ],
    seekCare:
      'See someone today for bleeding or pain, and get emergency help for severe or one-sided pain, shoulder-tip pain or faintness.',
    askedAs: [
      'my test is positive',
      "I'm pregnant, what do I do",
      'faint line on the test',
      'two lines',
      "I don't want to be pregnant",
      'abortion and other options',
      "I just found out I'm pregnant",
    ],
    symptomIds: ['pregnancy_test_positive'],
    phases: [],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.pregnancyTest,
  },
  {
    id: 'bleeding-in-pregnancy',
    title: 'Bleeding or pain in pregnancy',
    summary:
      'If you are or could be pregnant and have any bleeding or pain, see a doctor, midwife or urgent care service today. Light bleeding does not always mean something is wrong, but only a check can tell.',
    tips: [
      'Use a pad, not a tampon or cup, and note how much you bleed.',
      'Take someone with you if you can.',
    ],
    seekCare:
      'Get emergency help for heavy bleeding, severe or one-sided pain, shoulder-tip pain, or feeling faint or dizzy.',
    askedAs: [
      "I'm pregnant and spotting",
      'bleeding after a positive test',
      'is this implantation bleeding',
      'am I having a miscarriage',
      'cramps in early pregnancy',
      'can you have a period while pregnant',
    ],
    symptomIds: [],
    phases: [],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.bleedingInPregnancy,
  },
  {
    id: 'ectopic-pregnancy',
    title: 'Ectopic pregnancy',
    summary:
      'An ectopic pregnancy grows outside the womb and can cause dangerous bleeding inside the body. Only medical tests can find it. If you could be pregnant and have pain or bleeding, see a doctor today.',
    tips: [
      'It can happen before you know you are pregnant, and even with contraception.',
      'Tell them when your last period was and the result of any test.',
    ],
    seekCare:
      'Get emergency help now for sudden severe or one-sided pain, pain at the tip of your shoulder, or feeling faint.',
    askedAs: [
      'what is an ectopic pregnancy',
      'could it be ectopic',
      'signs of an ectopic',
      'tubal pregnancy',
      'pregnancy outside the womb',
      'shoulder tip pain',
    ],
    symptomIds: [],
    phases: [],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.ectopicPregnancy,
  },
  {
    id: 'safe-days',
    title: 'Why no day is safe',
    summary:
      'No day is safe by this estimate. Ovulation moves from cycle to cycle and sperm can live inside the body for days, so sex without contraception can lead to pregnancy on any day.',
    tips: [
      'To avoid pregnancy, use contraception every time. Condoms also help protect against infections.',
      'A pharmacist, nurse or sexual health clinic can help you choose a method.',
    ],
    seekCare:
      'If you had unprotected sex in the last 5 days and do not want to be pregnant, ask a pharmacist about emergency contraception today.',
    askedAs: [
      'is today a safe day',
      'when are my safe days',
      'when can I have sex without a condom',
      "which days can't I get pregnant",
      'rhythm or calendar method',
      'can I use this app as birth control',
      'can I get pregnant outside my fertile window',
      'safe period',
    ],
    symptomIds: [],
    phases: [],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.calendarAppStudy,
  },
  {
    id: 'fertile-window',
    title: 'The fertile window',
    summary:
      'The fertile window is the days leading up to ovulation and just after it. Tidewren estimates it from your period dates alone, and the real days are often earlier or later. Pregnancy is possible outside the days shown.',
    tips: [
      'Sperm can live inside the body for up to 7 days.',
      'Stress, illness and travel can move ovulation, even in a regular cycle.',
    ],
    seekCare: 'Talk to a doctor or nurse if you want to avoid or plan a pregnancy.',
    askedAs: [
      'when am I fertile',
      'what is the fertile window',
      'am I fertile today',
      'most fertile days',
      'how accurate is the ovulation estimate',
      'how long does sperm live',
    ],
    symptomIds: [],
    phases: ['ovulatory'],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.fertility,
  },
  {
    id: 'trying-for-a-baby',
    title: 'Trying for a baby',
    summary:
      'Tidewren cannot pick days for you, because a calendar often gets ovulation wrong. A doctor, nurse or midwife can give advice that fits you, and it is worth seeing one before or as you start trying.',
    tips: [
      'Bring your period dates and cycle lengths.',
      'Ask about folic acid, vaccines and any medicines you take.',
    ],
    seekCare:
      'Ask for a fertility check after a year of trying, after 6 months if you are over 35, or sooner if you are over 40 or your periods are irregular.',
    askedAs: [
      'we are trying for a baby, which days are best',
      'best time to conceive',
      'TTC',
      'how do I get pregnant faster',
      'I want to get pregnant',
      'why am I not getting pregnant',
      'am I infertile',
      'planning a pregnancy',
    ],
    symptomIds: [],
    phases: [],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.fertility,
  },
  {
    id: 'sex-on-a-period',
    title: 'Sex and pregnancy during a period',
    summary:
      'Yes, you can get pregnant from sex during a period, or just before or after one. Sperm can live for up to 7 days, ovulation can come early or late, and not all bleeding is a period.',
    tips: [
      'Sex on a period is not harmful in itself, and it is always your choice.',
      'Condoms help protect against both pregnancy and infections.',
      'Take out a tampon or cup first.',
    ],
    seekCare:
      'If you had unprotected sex in the last 5 days and do not want to be pregnant, ask a pharmacist about emergency contraception today.',
    askedAs: [
      'can I get pregnant on my period',
      'is period sex ok',
      'sex while bleeding',
      'can I get pregnant right after my period',
      'can I get pregnant just before my period',
      'do we need a condom on my period',
    ],
    symptomIds: [],
    phases: [],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.fertility,
  },
];
