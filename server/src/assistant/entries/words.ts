import { compoundDigits, respell, toDigits, tokenise, type Token } from '@tidewren/core';
import { stemmer } from 'stemmer';
import {
  AFTER_NAME,
  BEFORE_NAME,
  DIARY_SHORTHAND,
  HESITATIONS,
  REAL_SIDES,
  SPOKEN_ASIDES,
} from './vocabulary/shorthand';

/** A token in its plain form. */
export interface Word extends Token {
  isCapitalised: boolean;
  /** Whether it was written with the ending of "the sea's calm" or "Emma's cramps". */
  hasApostropheS: boolean;
  /** Everything that stands for this word in a phrase. */
  keys: string[];
}

type Speller = (typed: string) => string[];

/** Mending is the dearest step, so only this many words at the start of a message get it. */
const MOST_SPELL_CHECKED = 120;

function isCapitalisedIn(message: string, { start, end }: Token): boolean {
  const written = message.slice(start, end);
  return /^\p{Lu}\p{Ll}/u.test(written) && !written.endsWith('day');
}

/** Dots, a dash, a bracket or an emoji end a thought, as a comma does. */
function plainMark(mark: string): string {
  if (mark === ':' || mark === '/') {
    return mark;
  }
  if (mark.includes('?')) {
    return '?';
  }
  return mark === '.' || /[!;\n]/.test(mark) ? '.' : ',';
}

const writtenOut = (word: string) =>
  (DIARY_SHORTHAND.get(word) ?? respell(word))
    .split(' ')
    .flatMap(plain => (DIARY_SHORTHAND.get(plain) ?? plain).split(' '));

function plainTokens(message: string, correctionsOf: Speller): Token[] {
  const mended = (word: string) => correctionsOf(word)[0]?.split(' ').flatMap(writtenOut) ?? word;

  return tokenise(message).flatMap((token, index, all) => {
    if (token.kind === 'mark') {
      return { ...token, text: plainMark(token.text) };
    }
    if (token.kind === 'number') {
      // Of "11:30", only the hour matters.
      return { ...token, text: token.text.replace(/:.*/, '') };
    }
    const isName =
      isCapitalisedIn(message, token) &&
      (BEFORE_NAME.has(all[index - 1]?.text ?? '') || AFTER_NAME.has(all[index + 1]?.text ?? ''));
    const texts = writtenOut(token.text);
    const isLeftAsTyped = isName || index >= MOST_SPELL_CHECKED;
    return (isLeftAsTyped ? texts : texts.flatMap(mended)).map(text => ({ ...token, text }));
  });
}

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
  // In "my back is, like, it hurts" the speaker starts again, so that comma stays.
  const isRealPause = (index: number) =>
    tokens[index + 1]?.text === 'it' || (!fillers[index - 1] && !fillers[index + 1]);
  return tokens.filter(({ text }, index) => (text === ',' ? isRealPause(index) : !fillers[index]));
}

/** "on the heavy side" is "heavy". */
function withoutHedges(tokens: Token[]): Token[] {
  const isHedged = (index: number) =>
    tokens[index - 2]?.text === 'on' &&
    tokens[index - 1]?.text === 'the' &&
    ['side', 'end'].includes(tokens[index + 1]?.text ?? '') &&
    !REAL_SIDES.has(tokens[index]?.text ?? '');
  return tokens.filter((_, index) => ![index + 2, index + 1, index - 1].some(isHedged));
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

const isFeverish = (degrees: number) =>
  (degrees >= 37.8 && degrees < 43) || (degrees >= 100 && degrees < 109);

/** The placeholders that stand for a number in a phrase. */
function placeholdersOf(word: string): string[] {
  if (!/^\d/.test(word)) {
    return [];
  }
  if (/^\d+\/10$/.test(word)) {
    return ['#/10'];
  }
  if (Number.isNaN(Number(word))) {
    return [word.endsWith('th') ? '#th' : '#date'];
  }
  if (/^\d{4}$/.test(word)) {
    return ['#', '#year'];
  }
  return isFeverish(Number(word)) ? ['#', '#fever'] : ['#'];
}

/** The message in lower case, with shorthand written out, typos mended and numbers as digits. */
export const toWords = (message: string, correctionsOf: Speller): Word[] =>
  withNumbersJoined(withoutHedges(withoutFillers(plainTokens(message, correctionsOf)))).map(
    token => {
      const text = toDigits(token.text);
      const isCapitalised = isCapitalisedIn(message, token);
      const keys = [
        `=${text}`,
        stemmer(text),
        ...placeholdersOf(text),
        ...(isCapitalised ? ['#name'] : []),
      ];
      const hasApostropheS = /['’]s$/.test(message.slice(token.start, token.end));
      return { ...token, text, isCapitalised, hasApostropheS, keys };
    },
  );
