import { bySpelling } from '@tidewren/core';
import { wordSet } from './wording';

/** What is short for something else in a diary, beyond the slang that core writes out. */
// prettier-ignore
export const DIARY_SHORTHAND = bySpelling({
  monday: 'mon', tuesday: 'tue tues', wednesday: 'wed weds', thursday: 'thu thur thurs',
  friday: 'fri', january: 'jan', february: 'feb', march: 'mar', april: 'apr', june: 'jun',
  july: 'jul', august: 'aug', september: 'sep sept', october: 'oct', november: 'nov',
  december: 'dec', morning: 'morn', week: 'wk', weekend: 'wknd', '2 weeks': 'fortnight',
  minutes: 'minute', hours: 'h hour', now: 'rn atm', 'can not': 'cannot', 'let us': 'lets',
  are: 'r', why: 'y', my: 'mi ma', um: 'em', ',': 'comma', chocolate: 'choc choccy choco',
  breakfast: 'brekkie brekky bfast', pregnancy: 'preg preggo preggers', temperature: 'temp',
  head: 'hed', pill: 'pil', cramps: 'craps crams', light: 'lite', sad: 'sda', sore: 'soar',
  headache: 'hedake headake', pain: 'pane', bloated: 'boated', bloating: 'boating', achy: 'achey',
  aches: 'akes',
  // Kept as they are: "took my bc", "a bout of nausea".
  bc: 'bc', bout: 'bout',
});

/** A capitalised word beside one of these is no typo: "to Rome", "Maya has". */
export const BEFORE_NAME = wordSet('to, in, from');
export const AFTER_NAME = wordSet('has, had, got, gets, feels, said, says, took, ran, threw');

/** "On the left side" is a place, where "on the heavy side" is a hedge. */
export const REAL_SIDES = wordSet('left, right, other, same, one, safe, bright, plus');

export const HESITATIONS = wordSet('um, umm, uh, uhh, uhm, er, erm, em, ehm, och, hmm, mm, ah, eh');

/** Fillers only when a comma follows. */
export const SPOKEN_ASIDES = wordSet(`like, you know, kind of, sort of, basically, literally,
  honestly, really, very, just, i guess, i suppose`);

/** May stand inside any phrase without changing it. */
export const PADDING = `a, an, the, my, some, any, this, that, these, those, so, very, really, real,
  super, quite, pretty, rather, bit, little, kind, sort, of, just, totally, completely, absolutely,
  literally, actually, honestly, seriously, extremely, incredibly, slightly, properly, proper,
  fairly, such, even, still, also, finally, already, definitely, officially, basically, constantly,
  suddenly, mega, hella, like, fucking, freaking, damn, way, extra, weirdly, unusually,
  surprisingly, ridiculously, ever, kindly, please, maybe, quickly, bloody, fierce, lowkey, awfully,
  tad, right`;
