import type { Article } from '../article';
import { SOURCES } from '../sources';

export const CONTRACEPTION_ARTICLES: Article[] = [
  {
    id: 'emergency-contraception',
    title: 'Emergency contraception',
    summary:
      'If you had unprotected sex or a condom failed and you do not want to be pregnant, see a pharmacist or sexual health clinic today, whatever day of your cycle it is. Emergency contraception is time-limited: it must be used within 72 or 120 hours (3 or 5 days), by type, and sooner is better.',
    tips: [
      'There are pills and the copper IUD, which works best. Tell them about any medicines you take.',
      'Ask about testing for infections too.',
      'Take a pregnancy test 21 days after the sex, or sooner if your period is late.',
    ],
    seekCare:
      'Talk to a clinic today even if more than 5 days have passed, as they can still help.',
    askedAs: [
      'the condom broke last night',
      'I had unprotected sex',
      'morning after pill',
      'where can I get Plan B',
      'ellaOne or Levonelle',
      'the condom split or slipped off',
      "we didn't use protection",
      'came inside me',
      'is it too late for emergency contraception',
    ],
    symptomIds: ['sex_unprotected'],
    phases: [],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.emergencyContraception,
  },
  {
    id: 'period-after-emergency-contraception',
    title: 'Your period after the morning-after pill',
    summary:
      'The morning-after pill can make your next period earlier or later, but it does not always work. Take a pregnancy test if your period is 7 days late or is lighter or shorter than usual, or 21 days after the sex.',
    tips: [
      'Spotting can happen, and it does not prove that the pill worked.',
      'It does not cover sex you have afterward, so use condoms or other contraception.',
      'If you vomit within 3 hours of taking it, ask a pharmacist right away.',
    ],
    seekCare:
      'See a doctor or nurse today if you could be pregnant and have pain or unusual bleeding, and get emergency help for sudden severe pain.',
    askedAs: [
      'my period is late after the morning-after pill',
      'can Plan B delay my period',
      'bleeding after Plan B',
      'did the emergency pill work',
      'no period since taking ellaOne',
      'i-pill or Postinor side effects',
    ],
    symptomIds: [],
    phases: [],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.emergencyContraception,
  },
  {
    id: 'missed-pills',
    title: 'Missed pills',
    summary:
      'Missing pills can leave you unprotected, and what to do depends on your pill and where you are in the pack. Check the leaflet or ask a pharmacist today. Use backup contraception, such as condoms, until you know you are protected again.',
    tips: [
      'Have the name of your pill ready, with how many you missed and when.',
      'Vomiting, bad diarrhea, or a late patch, ring or injection needs the same check.',
    ],
    seekCare:
      'If you had sex without a condom since missing a pill or in the week before, ask a pharmacist about emergency contraception today.',
    askedAs: [
      'I missed two pills',
      'I forgot my birth control',
      'I took my pill late',
      'should I double up on pills',
      'skipped the mini pill',
      'I threw up after my pill',
      'my patch fell off',
      'late for my Depo shot',
      'forgot to put my ring in',
    ],
    symptomIds: [],
    phases: [],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.missedPill,
  },
  {
    id: 'iud-bleeding',
    title: 'Bleeding with an IUD',
    summary:
      'Spotting and irregular bleeding are common in the first 3 to 6 months with an IUD. A copper IUD can make periods heavier, while a hormonal one often makes them lighter or stops them.',
    tips: [
      'Log the bleeding, so you can show how it is changing.',
      'If you cannot feel the threads or they feel different, use condoms and get it checked right away.',
    ],
    seekCare:
      'Get it checked soon if bleeding is heavy, new, follows sex or does not settle, and today if you have bad pain, a fever or smelly discharge or could be pregnant.',
    askedAs: [
      'is spotting normal with an IUD',
      'bleeding with the coil',
      'no period with Mirena or Kyleena',
      'heavy periods with a copper IUD',
      'Paragard cramps',
      "I can't feel my IUD strings",
      'IUS side effects',
    ],
    symptomIds: [],
    phases: [],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.iud,
  },
  {
    id: 'hormonal-contraception',
    title: 'Hormonal contraception and bleeding',
    summary:
      'The pill, patch, ring, implant and injection can make bleeding lighter, irregular or stop, and spotting is common in the first months. Many of them pause ovulation, so cycle phases may not apply to you.',
    tips: [
      'Ask a pharmacist or your prescriber before you stop, switch, skip a break or add another medicine.',
      'After stopping, periods can take months to settle, but pregnancy is possible right away.',
      'No method works every time, so take a pregnancy test if a bleed that you expected does not come.',
    ],
    seekCare:
      'See a doctor or nurse if side effects bother you, and get emergency help for chest pain, breathlessness or one swollen, painful leg.',
    askedAs: [
      'how does the pill affect my period',
      'breakthrough bleeding on the pill',
      'spotting on the implant or Nexplanon',
      'no period on Depo',
      'coming off birth control',
      'can I skip or delay my period with the pill',
      'birth control side effects',
      'withdrawal bleed',
      'do antibiotics affect the pill',
      'does the pill cause weight gain',
      'does the pill affect mood',
      'is the pill making me moody',
    ],
    symptomIds: [],
    phases: [],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.birthControl,
  },
  {
    id: 'moving-a-period',
    title: 'Delaying or skipping a period',
    summary:
      'There is no sure way to move a period. Some hormonal contraception or a prescribed medicine may delay one, so ask a doctor or pharmacist well ahead of the date.',
    tips: [
      'Do not change how you take a pill without asking, as the rules differ by type.',
      'Do not take herbs or medicines to bring a period on. If it is late and pregnancy is possible, take a test.',
    ],
    askedAs: [
      'how can I delay my period',
      'postpone my period for a holiday',
      'how do I make my period come sooner',
      'can I make my period end faster',
      'norethisterone',
      'taking pill packs back to back',
    ],
    symptomIds: [],
    phases: [],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.delayingAPeriod,
  },
  {
    id: 'choosing-contraception',
    title: 'Choosing contraception',
    summary:
      'There are many kinds of contraception, including condoms, pills, the implant and IUDs, and none works every single time. A doctor, nurse or sexual health clinic can help you find one that suits your health and your life.',
    tips: [
      'Condoms also help protect against infections, which other methods do not.',
      'Many clinics see teenagers. You can ask what stays private before you share anything.',
    ],
    seekCare:
      'If you think your method failed, ask a pharmacist about emergency contraception today.',
    askedAs: [
      'which birth control is best',
      'types of contraception',
      'how well do condoms work',
      'should I go on the pill',
      'how do I get birth control',
      'how do I avoid pregnancy',
      'can I get pregnant from protected sex',
      'how effective is it',
    ],
    symptomIds: ['sex_protected'],
    phases: [],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.birthControl,
  },
];
