import type { Facts } from '../facts';
import { readConcepts, type Concept } from '../questions/vocabulary';

const LENGTH = { min: 20, max: 1200 };

const FORBIDDEN = {
  linkOrMarkup: /[[\]<>`]|:\/\/|\bwww\.|\w\.(com|org|net|gov|io|uk)\b/i,
  // A model that opens a quotation can close its JSON string by accident.
  unfinished: /[^.!?)*_"”]$/,
  gendered: /\b(wom[ae]n|girls?|ladies)\b/i,
  emoji: /\p{Extended_Pictographic}/u,
  dose: /\d\s*(mg|mcg|µg|g|ml|iu)\b|gram|calorie|tablets|capsules|\bdos(e|es|age)\b|every \S+( to \S+)? hours/i,
  reassurance:
    /\bsafe(r|st|ly)?\b|nothing to worry|no need to (worry|see)|(don't|do not) (worry|need to see)/i,
  diagnosis:
    /\b(you('re)? (\w+ ){0,2}(have|suffer from|suffering from|experiencing)|sounds like|you've got) (an? )?(pms|depression|anxiety|migraine|\w+(itis|osis|emia))|diagnos(is is|ed with)/i,
};

/** Questions on these subjects never reach a model, so it has no cause to raise them. */
// prettier-ignore
const FORBIDDEN_SUBJECTS: Concept[] = [
  'pregnancy', 'safeDay', 'unprotected', 'contraception', 'condition', 'namedMedicine', 'supplement',
];

const numbersIn = (text: string): string[] => text.match(/\d+ of \d+|\d+/g) ?? [];

/** Every number, and every count such as "31 of 68", has to be one that the model was given. */
function inventsNumbers(text: string, grounding: string): boolean {
  const given = new Set(numbersIn(grounding).flatMap(found => [found, ...found.split(' of ')]));
  return numbersIn(text.replaceAll('*', '')).some(found => !given.has(found));
}

/** Whether a model's text may be shown. It errs on the side of no: a composed reply stands ready. */
export function isUsable(text: string, grounding: string, facts: Facts): boolean {
  if (text.length < LENGTH.min || text.length > LENGTH.max) {
    return false;
  }
  const says = readConcepts(text);
  const predicts = says('late') || says('nextPeriod') || says('phaseName');
  return !(
    Object.values(FORBIDDEN).some(pattern => pattern.test(text)) ||
    FORBIDDEN_SUBJECTS.some(says) ||
    inventsNumbers(text, grounding) ||
    (facts.pauseReason && predicts) ||
    (says('fertility') && (facts.hideFertileWindow || !readConcepts(grounding)('fertility')))
  );
}
