import { z } from 'zod';

/** Choices for the phone as a whole, whoever is signed in. */
export const preferencesSchema = z.object({ appearance: z.enum(['system', 'light', 'dark']) });
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = { appearance: 'system' };
