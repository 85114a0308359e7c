import { respell } from './respellings';

/** Stands in a list of words for the end of a sentence. */
export const STOP = '<stop>';
/** Stands in a list of words for a comma, a dash or a bracket. */
const PAUSE = '<pause>';

// Letters and emoji are plain ranges, so that nothing depends on the phone's Unicode tables.
const LETTER = '[a-z\u00c0-\u1fff\u3040-\ud7ff]';
const EMOJI = '[\u2600-\u27bf]|[\ud83c-\ud83e][\udc00-\udfff]';

const TEXTING = /\b(?:2day|2nite|2night|2moro|b4|w\/o|(?:no|any|some|sum|every|evry)1)\b|\bw\//;
// People star out or disguise letters in words that are hard to write: "k*ll", "su1c1de".
const INSIDE_A_WORD = /['‘’`´*@]+|[0134]/;
const SPACE_FOR_APOSTROPHE = /(?:ca|do|wo|did|does|is|was|have|could|would)n t\b/;
const WORD = [
  TEXTING.source,
  SPACE_FOR_APOSTROPHE.source,
  `${LETTER}+(?:(?:${INSIDE_A_WORD.source})${LETTER}+)*`,
  '[&+]',
].join('|');
const NUMBER = /\d{4}-\d\d-\d\d|\d{1,3}(?:,\d{3})+|\d+(?:[.:/]\d+)*(?:(?:st|nd|rd|th)\b)?/;
const MARK = /[.!?;\n]+|[,:/()–—…]|(?<= )-/;
const TOKEN = new RegExp(`(${WORD})|(${NUMBER.source})|${MARK.source}|${EMOJI}`, 'gi');

/** A word, a number, or a mark such as a comma or an emoji. */
export interface Token {
  kind: 'word' | 'number' | 'mark';
  /** In lower case, with straight apostrophes and no commas between digits. */
  text: string;
  /** Its place among the characters of the message. */
  start: number;
  end: number;
}

export const tokenise = (message: string): Token[] =>
  [...message.matchAll(TOKEN)].map(({ 0: written, 1: word, 2: number, index: start }) => {
    const place = { start, end: start + written.length };
    const text = written.toLowerCase();
    if (word) {
      return { kind: 'word', text: text.replace(/[‘’`´ ]/g, "'"), ...place };
    }
    return number
      ? { kind: 'number', text: text.replaceAll(',', ''), ...place }
      : { kind: 'mark', text, ...place };
  });

/** One form of each denial, so that a phrase need not list them all. */
const PLAIN_DENIALS = new Map([
  ['could not', 'cannot'],
  ['does not', 'do not'],
  ['are not', 'is not'],
  ['were not', 'was not'],
  ['has not', 'have not'],
  ['had not', 'have not'],
]);

function wordsOf({ kind, text }: Token): string[] {
  if (kind !== 'mark') {
    const plain = respell(text);
    return (PLAIN_DENIALS.get(plain) ?? plain).split(' ');
  }
  if (/[.!?;\n]/.test(text)) {
    return [STOP];
  }
  return /[,:()–—…-]/.test(text) ? [PAUSE] : [];
}

/** Lower-case words and numbers, with contractions and slang written out. */
export const splitWords = (message: string): string[] => tokenise(message).flatMap(wordsOf);
