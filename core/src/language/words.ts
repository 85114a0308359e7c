import { respell } from './respellings';

/** Stands in a list of words for the end of a sentence. */
export const STOP = '<stop>';
/** Stands in a list of words for a comma, a dash or a bracket. */
const PAUSE = '<pause>';

const NUMBER = /\d{1,3}(?:,\d{3})+|\d+(?:[.:/]\d+)*/;
// People star out or disguise letters in words that are hard to write.
const WORD = /w\/o|[a-zà-ÿ]+(?:(?:['*@]+|[0134])[a-z]+)*(?:[14]\b)?|[&+]/;
const STOP_MARK = /[.!?;\n]+/;
const PAUSE_MARK = /[,:()–—…]| - /;
const TOKEN = new RegExp(
  `(${NUMBER.source})|(${WORD.source})|(${STOP_MARK.source})|${PAUSE_MARK.source}`,
  'g',
);

/** Lower-case words and numbers, with contractions and slang written out. */
export function splitWords(text: string): string[] {
  const plain = text
    .toLowerCase()
    .replace(/[‘’`´]/g, "'")
    .replace(/n t\b/g, "n't");
  return [...plain.matchAll(TOKEN)].flatMap(([, number, word, stop]) => {
    if (number) {
      return number.replaceAll(',', '');
    }
    if (word) {
      return respell(word);
    }
    return stop ? STOP : PAUSE;
  });
}
