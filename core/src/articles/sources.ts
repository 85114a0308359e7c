import type { Article } from './article';

type Source = Article['source'];

function nhs(title: string, path: string): Source {
  return { name: `NHS: ${title}`, url: `https://www.nhs.uk/${path}/` };
}

function acog(title: string, page: string): Source {
  return { name: `ACOG: ${title}`, url: `https://www.acog.org/womens-health/faqs/${page}` };
}

function medlinePlus(title: string, page: string): Source {
  return { name: `MedlinePlus: ${title}`, url: `https://medlineplus.gov/${page}.html` };
}

/** The pages and studies that the articles cite. */
export const SOURCES = {
  afterBirth: nhs(
    'Sex and contraception after birth',
    'conditions/baby/support-and-services/sex-and-contraception-after-birth',
  ),
  bleedingInPregnancy: nhs(
    'Vaginal bleeding in pregnancy',
    'pregnancy/related-conditions/common-symptoms/vaginal-bleeding',
  ),
  bloating: nhs('Bloating', 'symptoms/bloating'),
  breastPain: nhs('Breast pain', 'symptoms/breast-pain'),
  discharge: nhs('Vaginal discharge', 'symptoms/vaginal-discharge'),
  emergencyContraception: nhs('Emergency contraception', 'contraception/emergency-contraception'),
  fertility: nhs(
    'Fertility in the menstrual cycle',
    'conditions/periods/fertility-in-the-menstrual-cycle',
  ),
  headaches: nhs('Headaches', 'symptoms/headaches'),
  heavyPeriods: nhs('Heavy periods', 'conditions/heavy-periods'),
  iud: nhs(
    'Side effects and risks of the IUD',
    'contraception/methods-of-contraception/iud-coil/side-effects',
  ),
  latePeriods: nhs('Missed or late periods', 'symptoms/missed-or-late-periods'),
  missedPill: nhs(
    'Missed or extra combined pill',
    'contraception/methods-of-contraception/combined-pill/missed-or-extra-pill',
  ),
  ovulationPain: nhs('Ovulation pain', 'symptoms/ovulation-pain'),
  pelvicPain: nhs('Pelvic pain', 'symptoms/pelvic-pain'),
  periodPain: nhs('Period pain', 'symptoms/period-pain'),
  periods: nhs('Periods', 'conditions/periods'),
  pms: nhs('Premenstrual syndrome', 'conditions/pre-menstrual-syndrome'),
  pregnancyTest: nhs(
    'Doing a pregnancy test',
    'pregnancy/trying-for-a-baby/doing-a-pregnancy-test',
  ),
  sexDrive: nhs('Low sex drive', 'conditions/loss-of-libido'),
  spotting: nhs(
    'Bleeding between periods or after sex',
    'symptoms/vaginal-bleeding-between-periods-or-after-sex',
  ),

  abnormalBleeding: acog('Abnormal uterine bleeding', 'abnormal-uterine-bleeding'),
  absentPeriods: acog('Absence of periods', 'amenorrhea-absence-of-periods'),
  firstPeriod: acog('Your first period', 'your-first-period'),

  acne: medlinePlus('Acne', 'acne'),
  birthControl: medlinePlus('Birth control', 'birthcontrol'),
  caffeine: medlinePlus('Caffeine', 'caffeine'),
  constipation: medlinePlus('Constipation', 'constipation'),
  diarrhea: medlinePlus('Diarrhea', 'diarrhea'),
  ectopicPregnancy: medlinePlus('Ectopic pregnancy', 'ectopicpregnancy'),
  endometriosis: medlinePlus('Endometriosis', 'endometriosis'),
  fainting: medlinePlus('Fainting', 'fainting'),
  fatigue: medlinePlus('Fatigue', 'fatigue'),
  fever: medlinePlus('Fever', 'fever'),
  fibroids: medlinePlus('Uterine fibroids', 'uterinefibroids'),
  hairLoss: medlinePlus('Hair loss', 'hairloss'),
  heartburn: medlinePlus('Heartburn', 'heartburn'),
  iron: medlinePlus('Iron', 'iron'),
  itching: medlinePlus('Itching', 'itching'),
  menopause: medlinePlus('Menopause', 'menopause'),
  migraine: medlinePlus('Migraine', 'migraine'),
  nausea: medlinePlus('Nausea and vomiting', 'nauseaandvomiting'),
  nutrition: medlinePlus('Nutrition', 'nutrition'),
  painRelievers: medlinePlus('Pain relievers', 'painrelievers'),
  pcos: medlinePlus('Polycystic ovary syndrome', 'polycysticovarysyndrome'),
  sleep: medlinePlus('Sleep disorders', 'sleepdisorders'),
  stis: medlinePlus('Sexually transmitted diseases', 'sexuallytransmitteddiseases'),
  supplements: medlinePlus('Dietary supplements', 'dietarysupplements'),
  talkingWithYourDoctor: medlinePlus('Talking with your doctor', 'talkingwithyourdoctor'),
  urineInfections: medlinePlus('Urinary tract infections', 'urinarytractinfections'),

  menstrualCycle: {
    name: 'womenshealth.gov: Your menstrual cycle',
    url: 'https://womenshealth.gov/menstrual-cycle/your-menstrual-cycle',
  },

  delayingAPeriod: {
    name: 'Collingwood Surgery (NHS): How can I delay my period?',
    url: 'https://collingwoodsurgery.nhs.uk/collingwood/common-questions/travel-healthhow-can-i-delay-my-period',
  },
  appetiteStudy: {
    name: 'Nutrition Reviews: Eating across the menstrual cycle',
    url: 'https://doi.org/10.1093/nutrit/nuae093',
  },
  calendarAppStudy: {
    name: 'Johnson 2018: How well calendar apps predict ovulation',
    url: 'https://doi.org/10.1080/03007995.2018.1475348',
  },
  cycleLengthStudy: {
    name: 'Bull 2019: A study of more than 600,000 cycles',
    url: 'https://doi.org/10.1038/s41746-019-0152-7',
  },
  exerciseStudy: {
    name: 'McNulty 2020: Cycle phase and exercise performance',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC7497427/',
  },
} satisfies Record<string, Source>;
