import { z } from 'zod';

export const idSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/, 'must be 1 to 64 letters, digits or dashes');

export const timestampSchema = z.iso.datetime({ offset: true });

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/gu;

/** Drops what `textSchema` refuses, such as the half of an emoji that a length limit cut off. */
export const toStorableText = (text: string): string => text.replace(UNSTORABLE, '');

export const textSchema = (maxLength: number) =>
  z
    .string()
    // zod's own `max` counts an emoji once, where a text field and `length` count it twice.
    .refine(text => text.length <= maxLength, `must be at most ${maxLength} characters`)
    .refine(text => text === toStorableText(text), 'must not hold a NUL or a broken character');
