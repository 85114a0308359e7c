import type { Article } from '../article';
import { SOURCES } from '../sources';

export const CONDITION_ARTICLES: Article[] = [
  {
    id: 'do-i-have-a-condition',
    title: 'Wondering if something is wrong',
    summary:
      'Tidewren cannot diagnose a condition or rule one out. If something feels wrong or has changed, that is reason enough to see a doctor or nurse.',
    tips: [
      'Tell them what you notice, when it began and what it stops you doing.',
      'Bring your period dates, your logs and a list of any medicines.',
      'You can bring someone with you, and ask for a second opinion if you do not feel heard.',
    ],
    seekCare:
      'See someone today for severe pain or pain with a fever, and get emergency help for sudden severe pain, or heavy bleeding with faintness.',
    askedAs: [
      'do I have a condition',
      'is something wrong with me',
      'can you diagnose me',
      'could it be cancer',
      'is it my thyroid',
      'do I have a hormone imbalance',
      'could it be an ovarian cyst',
      'should I see a doctor',
      'what do I tell my GP or gynecologist',
    ],
    symptomIds: [],
    phases: [],
    verbatim: true,
    source: SOURCES.talkingWithYourDoctor,
  },
  {
    id: 'endometriosis',
    title: 'Endometriosis',
    summary:
      'Tidewren cannot tell whether you have endometriosis, but a doctor can look into it. It is when tissue like the lining of the womb grows in other places. It can cause very painful or heavy periods, and so can other things.',
    tips: [
      'Tell the doctor where it hurts, on which days, and what it makes you miss.',
      'Mention any pain when you pee, poop or have sex, and whether pain relief helps.',
      'Bring your logs, and ask again if you do not feel heard.',
    ],
    seekCare:
      'See a doctor soon if pain affects your daily life, and today if it is severe and pain relief does not ease it.',
    askedAs: [
      'do I have endometriosis',
      'what is endometriosis',
      'could it be endo',
      'endo symptoms',
      'adenomyosis',
      'it hurts to poop on my period',
      'how is endometriosis diagnosed',
      'endo',
    ],
    symptomIds: [],
    phases: [],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.endometriosis,
  },
  {
    id: 'pcos',
    title: 'PCOS',
    summary:
      'Tidewren cannot tell whether you have PCOS (polycystic ovary syndrome), but a doctor can check. It is a common hormone condition that can cause irregular periods, acne and extra face or body hair. Each of those has other causes too.',
    tips: [
      'Tell the doctor your cycle lengths and any changes in your skin, hair or weight.',
      'Mention if PCOS or diabetes runs in your family.',
      'They may suggest blood tests or a scan, and there are treatments that help.',
    ],
    seekCare: 'See a doctor soon if you notice these signs or have had no period for 3 months.',
    askedAs: [
      'could this be PCOS',
      'do I have PCOS',
      'polycystic ovaries',
      'PCOD or PMOS',
      'PCOS symptoms',
      'extra hair on my face and chin',
      'how is PCOS diagnosed',
      'polycystic',
    ],
    symptomIds: [],
    phases: [],
    verbatim: true,
    source: SOURCES.pcos,
  },
  {
    id: 'fibroids',
    title: 'Fibroids',
    summary:
      'Fibroids are common growths in the wall of the womb, and they are not cancer. Many cause no trouble, while some bring heavy periods, pain or a full feeling low in the belly. Tidewren cannot tell whether you have them, as that takes an exam or a scan.',
    tips: [
      'Tell the doctor how long you bleed, how often you change products and about any clots.',
      'Mention pressure, back pain or needing to pee often.',
    ],
    seekCare:
      'See a doctor soon if your periods are heavy or last more than 7 days, or you bleed between them.',
    askedAs: [
      'do I have fibroids',
      'what are fibroids',
      'fibroid symptoms',
      'growth in my uterus',
      'myoma',
      'could it be polyps',
    ],
    symptomIds: [],
    phases: [],
    verbatim: true,
    source: SOURCES.fibroids,
  },
  {
    id: 'stis',
    title: 'Sexually transmitted infections',
    summary:
      'Only a test can tell whether you have a sexually transmitted infection (STI), and many cause no symptoms. They are common and nothing to be ashamed of. All can be treated, and many can be cured.',
    tips: [
      'Get tested at a clinic after unprotected sex, or for sores, unusual discharge, stinging pee or bleeding after sex.',
      'Wait to have sex until you have been checked. Condoms help protect you in future.',
    ],
    seekCare:
      'See someone today for pelvic pain with a fever, or if you may have been exposed to HIV, as medicine to prevent it must start within 72 hours.',
    askedAs: [
      'do I have an STI',
      'STD symptoms',
      'could it be chlamydia',
      'gonorrhea or syphilis',
      'herpes or warts',
      'bumps or sores down there',
      'where can I get an STI test',
      'worried about HIV',
      'STD',
      'herpes',
      'HIV',
      'HPV',
      'gonorrhea',
      'syphilis',
    ],
    symptomIds: [],
    phases: [],
    verbatim: true,
    needsReminder: true,
    source: SOURCES.stis,
  },
];
