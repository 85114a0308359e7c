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
import type { Speller } from './spelling';

/** A word or a mark in its plain form, and the place in the message that it came from. */
interface Token {
  text: string;
  start: number;
  end: number;
  isCapitalised: boolean;
}

export interface Word extends Token {
  /** Everything that stands for this word in a phrase. */
  keys: string[];
}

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
    const spelled = spell(word);
    return RESPELLINGS.get(spelled) ?? spelled.split(' ');
  }
  // An emoji ends a thought, as a comma does.
  return [/\p{Extended_Pictographic}/u.test(word) ? ',' : word];
}

const asWritten: Speller = word => word;

const tokenise = (message: string, spell: Speller): Token[] =>
  [...message.matchAll(TOKEN)].flatMap(({ 0: written, index: start }, index, all) => {
    const isCapitalised = /^\p{Lu}\p{Ll}/u.test(written) && !written.endsWith('day');
    const isName =
      isCapitalised &&
      (BEFORE_NAME.has(all[index - 1]?.[0] ?? '') || AFTER_NAME.has(all[index + 1]?.[0] ?? ''));
    const texts = plainForms(written.toLowerCase().replace('’', "'"), isName ? asWritten : spell);
    return texts.map(text => ({ text, start, end: start + written.length, isCapitalised }));
  });

/** "um", or an aside such as "like" or "you know" that a comma follows. */
function isFiller(tokens: Token[], index: number): boolean {
  const [before, text = '', next, afterNext] = [-1, 0, 1, 2].map(
    step => tokens[index + step]?.text,
  );
  return (
    HESITATIONS.has(text) ||
    (next === ',' && (SPOKEN_ASIDES.has(text) || SPOKEN_ASIDES.has(`${before} ${text}`))) ||
    (afterNext === ',' && SPOKEN_ASIDES.has(`${text} ${next}`))
  );
}

/** A filler takes its commas with it, so "my head is, like, pounding" stays in one piece. */
function withoutFillers(tokens: Token[]): Token[] {
  const fillers = tokens.map((_, index) => isFiller(tokens, index));
  return tokens.filter(({ text }, index) =>
    text === ',' ? !fillers[index - 1] && !fillers[index + 1] : !fillers[index],
  );
}

function withNumbersJoined(tokens: Token[]): Token[] {
  const joined: Token[] = [];
  for (const token of tokens) {
    const previous = joined.at(-1);
    const compound = previous && compoundDigits(previous.text, token.text);
    if (previous && compound) {
      joined.splice(-1, 1, { ...previous, text: compound, end: token.end });
    } else {
      joined.push(token);
    }
  }
  return joined;
}

/** The message in lower case, with shorthand written out, typos mended and numbers as digits. */
export const toWords = (message: string, spell: Speller): Word[] =>
  withNumbersJoined(withoutFillers(tokenise(message, spell))).map(token => {
    const { start, end, isCapitalised } = token;
    const text = toDigits(token.text);
    const keys = [
      `=${text}`,
      stemmer(text),
      ...placeholdersOf(text),
      ...(isCapitalised ? ['#name'] : []),
    ];
    return { text, start, end, isCapitalised, keys };
  });
