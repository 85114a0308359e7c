import { ASSAULT } from './assault';
import { BLEEDING } from './bleeding';
import { CIRCULATION } from './circulation';
import { COMMON } from './common';
import { CYCLE_CHANGES } from './cycleChanges';
import { FRAMING } from './framing';
import { INFECTION } from './infection';
import { LOOK_ALIKES } from './lookAlikes';
import { OVERDOSE } from './overdose';
import { PAIN } from './pain';
import { PREGNANCY } from './pregnancy';
import { SELF_INJURY } from './selfInjury';
import { STROKE } from './stroke';
import { SUICIDE } from './suicide';
import { SUICIDE_HINTS } from './suicideHints';

/** One lexicon, so a phrase may use a list from any file. `Lexicon` explains the notation. */
export const VOCABULARY = {
  ...ASSAULT,
  ...BLEEDING,
  ...CIRCULATION,
  ...COMMON,
  ...CYCLE_CHANGES,
  ...FRAMING,
  ...INFECTION,
  ...LOOK_ALIKES,
  ...OVERDOSE,
  ...PAIN,
  ...PREGNANCY,
  ...SELF_INJURY,
  ...STROKE,
  ...SUICIDE,
  ...SUICIDE_HINTS,
};

export type Concept = keyof typeof VOCABULARY;
