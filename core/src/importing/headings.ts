import { entriesNamed, plainName } from './vocabulary';

export type ColumnRole =
  | 'date'
  | 'start'
  | 'end'
  | 'length'
  | 'cycleLength'
  /** Its cells say what happened: "Period started", "Ovulation". */
  | 'event'
  | 'value'
  | 'flow'
  | 'notes'
  /** Its cells name symptoms: "cramps, tired". */
  | 'symptomList'
  /** Its heading names a symptom, and its cells say yes or no. */
  | 'symptom';

/** Headings without their filler words, so that "Date period started" is "started". */
const HEADINGS: [ColumnRole, RegExp][] = [
  ['date', /^(day|time|timestamp|when|log(ged)?|entry|calendar)$/],
  [
    'start',
    /^(cycle|last|actual)?(start(s|ed|edon|day)?|beg[ia]n|beginning|from|(first|1st)(day)?|day1|onset|lmp)(cycle|last)?$/,
  ],
  ['end', /^(actual)?(end(s|ed|edon|day)?|finish(ed)?|stop(ped)?|to|until|lastday)$/],
  ['length', /^(length|duration|days|(length|duration|number)(in)?days)$/],
  ['cycleLength', /^(cycle(length|duration)(in)?(days)?|days(sincelast|between))$/],
  ['event', /^(event|type|subject)$/],
  ['value', /^value$/],
  ['flow', /^(flow|(flow)?(level|amount|intensity|heaviness)|on|is)$/],
  ['notes', /^(notes?|comments?|remarks?|memo|diary|journal|description)$/],
  ['symptomList', /^(symptoms?|moods?|feelings?|pain|skin|cravings?|discharge|contraception)$/],
];

const IN_BRACKETS = /[([].*/;
const FILLER_WORDS = /(date|period)(s$)?|menstrua(l|tion)|menses|bleeding|of|the|my/g;
const PERIOD_ALONE = /^(my)?(periods?|menstruation|menses|bleeding)(day)?$/;
const PERIOD_DATES = /^((my)?perioddates?|dates?of(my)?(last)?periods?|lastperiod(date)?)$/;

/** "Cramps (0-3)" is "cramps". */
export const headingName = (heading: string): string => plainName(heading.replace(IN_BRACKETS, ''));

export function roleOf(heading: string): ColumnRole | undefined {
  const name = headingName(heading);
  const gist = name.replace(FILLER_WORDS, '');
  if (PERIOD_DATES.test(name)) {
    return 'start';
  }
  if (gist === '' && name.includes('date')) {
    return 'date';
  }
  if (PERIOD_ALONE.test(name)) {
    return 'flow';
  }
  if (entriesNamed('', name)) {
    return 'symptom';
  }
  return HEADINGS.find(([, pattern]) => pattern.test(gist))?.[0];
}
