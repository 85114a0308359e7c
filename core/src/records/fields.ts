import { z } from 'zod';

export const idSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/, 'must be 1 to 64 letters, digits or dashes');

export const timestampSchema = z.iso.datetime({ offset: true });

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
// No u flag: React Native's Babel preset rewrites that form to eat the character before, too.
const WHOLE_PAIR_OR_UNSTORABLE = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;

/** Drops what `textSchema` refuses, such as the half of an emoji that a length limit cut off. */
export const toStorableText = (text: string): string =>
  text.replace(WHOLE_PAIR_OR_UNSTORABLE, '$1');

export const textSchema = (maxLength: number) =>
  z
    .string()
    // zod's own `max` counts an emoji once, where a text field and `length` count it twice.
    .refine(text => text.length <= maxLength, `must be at most ${maxLength} characters`)
    .refine(text => text === toStorableText(text), 'must not hold a NUL or a broken character');
