import { createPhraseFinder } from '@tidewren/core';
import { REAL_WORDS } from '../../entries/dictionary';
import { OWN_CYCLE } from './ownCycle';
import { SENSITIVE } from './sensitive';
import { WORDING } from './wording';

/** One lexicon, so a phrase may use a list from any file. Core's `Lexicon` explains the notation. */
const VOCABULARY = { ...OWN_CYCLE, ...SENSITIVE, ...WORDING };

export type Concept = keyof typeof VOCABULARY;

/** Whether the message holds a phrase of this list. */
export type Says = (concept: Concept) => boolean;

const findPhrases = createPhraseFinder<Concept>(VOCABULARY, REAL_WORDS);

export function readConcepts(message: string): Says {
  const spansOf = findPhrases(message);
  return concept => spansOf(concept).length > 0;
}
