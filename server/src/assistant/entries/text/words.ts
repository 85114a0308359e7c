import { stemmer } from 'stemmer';
import {
  AFTER_NAME,
  BEFORE_NAME,
  ENDINGS,
  HESITATIONS,
  RESPELLINGS,
  SPOKEN_ASIDES,
} from '../vocabulary/shorthand';
import { compoundDigits, placeholdersOf, toDigits } from './numbers';

/** A word or a mark in its plain form, and the place in the message that it came from. */
interface Token {
  text: string;
  start: number;
  end: number;
  isCapitalised?: boolean;
}

export interface Word extends Token {
  /** Everything that stands for this word in a phrase. */
  keys: string[];
}

type Speller = (word: string) => string[];

const ISO_DATE = String.raw`\d{4}-\d\d-\d\d`;
const TEXTING = String.raw`\b(?:2day|2nite|2night|2moro|b4)\b`;
const NUMBER = String.raw`\d+(?:[./]\d+)*(?:st|nd|rd|th)?`;
const WORD = String.raw`w/o?(?!\p{L})|\p{L}+(?:['’]\p{L}+)?`;
const MARK = String.raw`\.{2,3}|[.!?;\n,:&+/()…—–]|(?<= )-|\p{Extended_Pictographic}`;
const TOKEN = new RegExp([ISO_DATE, TEXTING, NUMBER, WORD, MARK].join('|'), 'giu');

function plainForms(written: string, spell: Speller): string[] {
  const respelled = RESPELLINGS.get(written);
  if (respelled) {
    return respelled;
  }
  const [word = '', ending] = written.split("'");
  if (ending) {
    return (
      RESPELLINGS.get(word + ending) ?? [...plainForms(word, spell), ...(ENDINGS.get(ending) ?? [])]
    );
  }
  if (/^\p{L}/u.test(word)) {
    return spell(word).flatMap(spelled => RESPELLINGS.get(spelled) ?? spelled);
  }
  // An emoji ends a thought, as a comma does.
  return [/\p{Extended_Pictographic}/u.test(word) ? ',' : word];
}

const asWritten: Speller = word => [word];

const tokenise = (message: string, spell: Speller): Token[] =>
  [...message.matchAll(TOKEN)].flatMap(({ 0: written, index: start }, index, all) => {
    const isCapitalised = /^\p{Lu}\p{Ll}/u.test(written) && !written.endsWith('day');
    const isName =
      isCapitalised &&
      (BEFORE_NAME.has(all[index - 1]?.[0] ?? '') || AFTER_NAME.has(all[index + 1]?.[0] ?? ''));
    const texts = plainForms(written.toLowerCase().replace('’', "'"), isName ? asWritten : spell);
    return texts.map(text => ({ text, start, end: start + written.length, isCapitalised }));
  });

/** How many tokens from `index` on are a filler: "um", or "you know" before a comma. */
function fillerLength(tokens: Token[], index: number): number {
  const [first = '', second, third] = tokens.slice(index, index + 3).map(token => token.text);
  if (HESITATIONS.has(first) || (SPOKEN_ASIDES.has(first) && second === ',')) {
    return 1;
  }
  return SPOKEN_ASIDES.has(`${first} ${second}`) && third === ',' ? 2 : 0;
}

/** A filler takes its commas with it, so "my head is, like, pounding" stays in one piece. */
function withoutFillers(tokens: Token[]): Token[] {
  const fillers = new Set<Token | undefined>(
    tokens.flatMap((_, index) => tokens.slice(index, index + fillerLength(tokens, index))),
  );
  const isBesideFiller = (index: number) =>
    fillers.has(tokens[index - 1]) || fillers.has(tokens[index + 1]);
  return tokens.filter(
    (token, index) => !fillers.has(token) && !(token.text === ',' && isBesideFiller(index)),
  );
}

function withDigits(tokens: Token[]): Token[] {
  const joined: Token[] = [];
  for (const token of tokens) {
    const previous = joined.at(-1);
    const compound = previous && compoundDigits(previous.text, token.text);
    if (previous && compound) {
      joined.splice(-1, 1, { text: compound, start: previous.start, end: token.end });
    } else {
      joined.push(token);
    }
  }
  return joined.map(token => ({ ...token, text: toDigits(token.text) }));
}

/** The message in lower case, with shorthand written out, typos mended and numbers as digits. */
export const toWords = (message: string, spell: Speller): Word[] =>
  withDigits(withoutFillers(tokenise(message, spell))).map(token => {
    const { text, isCapitalised } = token;
    const placeholders = [...placeholdersOf(text), ...(isCapitalised ? ['#name'] : [])];
    return { ...token, keys: [`=${text}`, stemmer(text), ...placeholders] };
  });
