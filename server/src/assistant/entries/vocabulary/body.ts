import { CANNOT, FEEL, GO, HAVE, HIGH, KEEP, LOW, OFTEN } from './common';
import type { SymptomWordings } from './wording';

const DISCHARGE = `discharge, cervical? mucus|mucous|fluid, cm, =secretions,
  stuff|fluid in|on underwear|knickers|pants|panties, stuff|fluid when i wipe`;
const VULVA = `vagina, vaginal, vaginally, vulva, vulval, vulvar, labia, down there|below,
  downstairs, =privates, private|lady|girl parts|bits|area, =bits, crotch, genital, vag, fanny,
  hoo ha, coochie, nether regions, intimate area?, between legs, vajayjay`;

const dischargeThatIs = (detail: string) => ({ topic: DISCHARGE, detail });

export const DISCHARGE_WORDINGS = {
  discharge_dry: {
    names: `dry day, log dryness`,
    lackOf: DISCHARGE,
    pairs: [
      { topic: `${DISCHARGE}, ${VULVA}`, detail: 'dry, dryness, dried up, drier' },
      {
        topic: 'mucus|cm|discharge check, check mucus|cm|discharge',
        detail: 'dry, nothing there',
        isOutcome: true,
      },
    ],
  },
  discharge_sticky: {
    pairs: [dischargeThatIs('sticky, tacky, pasty, =paste, gluey, glue, gummy, crumbly, gloopy')],
  },
  discharge_creamy: {
    pairs: [
      dischargeThatIs(`creamy, cream, lotion, lotiony, milky, yogurt, yoghurt, moisturiser,
        moisturizer, mayo`),
    ],
  },
  discharge_watery: {
    pairs: [dischargeThatIs(`watery, water, runny, thin, wet, liquid, liquidy, like water`)],
  },
  discharge_egg_white: {
    names: 'ewcm, fertile mucus|cm|discharge, spinnbarkeit',
    pairs: [
      dischargeThatIs(`raw? egg white, eggwhite, raw egg, eggy, stretchy, stretch, slippery,
        stringy, slimy, jelly, elastic, stretch between fingers, snotty, snot, gel`),
      { topic: 'stretchy, slippery', detail: 'raw? egg white, =clear' },
    ],
  },
  discharge_unusual: {
    pairs: [
      dischargeThatIs(`unusual, weird, odd, strange, funny, funky, abnormal, different, =off, smell,
        smelly, stinky, stink, fishy, foul, odour, odor, green, greenish, yellow, yellowish,
        yellowy, grey, gray, greyish, grayish, cottage cheese, clumpy, chunky, lumpy, curd, frothy,
        foamy, not look|smell? normal|right, whiffy, pongy, rank, sour, discoloured, discolored`),
      { topic: VULVA, detail: 'fishy, smell, smelly, odour, odor' },
    ],
  },
} satisfies SymptomWordings;

export const BODY_WORDINGS = {
  dizziness: {
    names: `dizzy, lightheaded, lightheadedness, light headed|headedness, woozy, vertigo, head rush,
      ${FEEL} faint, nearly|almost fainted, nearly|almost passed|blacked out, off balance,
      going|about to faint, going|about to pass out, see|saw stars, unsteady, swimmy, spinny,
      swimmy headed, sea legs, funny turn`,
    feelings: 'giddy, wobbly, =faint',
    pairs: [
      {
        topic: 'room, =head, world, everything, floor',
        detail: 'spin, spun, swim, tilt, sway, whirl, swirl, reel, =turning, going round|around',
      },
    ],
  },
  hot_flashes: {
    names: `hot flash|flush|spell, =flushes, =flushing, wave|surge|rush|burst|flash|flush heat,
      sudden heat, heat surge|rush, overheating, ${KEEP} going|getting all? hot, came over all? hot,
      suddenly ${GO}|got|get|${FEEL}? all? boiling|hot|roasting, power surge,
      internal|inner furnace|thermostat|inferno, personal summer, tropical moment,
      spontaneously combust`,
    feelings: '=flushed',
  },
  chills: {
    names: `=chills, shiver, shivery, ${CANNOT} get|stay|keep warm, ${CANNOT} warm up, goosebumps,
      teeth are|were? chattering, cold sweat|flash, =chilled|cold|frozen to bone,
      shaking with cold`,
    feelings: '=freezing, =chilly, cold',
  },
  fever: {
    names: `fever, feverish, febrile, burning up, run|ran|got|spiked|${HAVE} slight? temperature,
      =running hot`,
    pairs: [
      { topic: 'temperature', detail: HIGH },
      { topic: 'temperature, thermometer', detail: '#fever', isOutcome: true },
    ],
  },
  swelling: {
    names: `swollen, =swelling, =swelled, puffy, puffed up, water|fluid retention, edema, oedema,
      retain|hold water|fluid, holding onto water|fluid, cankles, sausage finger, water weight`,
    pairs: [
      { topic: '=rings, shoes', detail: 'tight, stuck, will|do not fit, will not come off' },
      { topic: 'ankle, feet, finger, hands', detail: 'sausage, balloon, huge, twice size' },
    ],
  },
  clots: {
    names: 'blood? clot, clotty',
    pairs: [
      { topic: 'blood, period, flow, pad, cup', detail: 'clump, chunk, lump, jelly, glob, blob' },
    ],
  },
  frequent_urination: {
    names: `urinary frequency, overactive|tiny|weak bladder, back and forth to toilet|loo|bathroom,
      bladder size pea|walnut|thimble|peanut,
      on? 6th|7th|8th|9th|10th|11th|12th|umpteenth|millionth pee|wee`,
    pairs: [
      {
        topic: `pee, =peed, wee, =weed, urinate, bladder, need|${HAVE} to pee|wee|urinate,
          need toilet|loo|bathroom, for|need|${HAVE} a pee|wee, piss, tinkle,
          run|trip|${GO}|been to toilet|loo|bathroom|restroom, toilet|loo|bathroom trip|break,
          need|${HAVE} to go|use to? toilet|loo|bathroom`,
        detail: OFTEN,
      },
    ],
  },
  vaginal_itching: {
    names: 'thrush, yeast infection',
    pairs: [{ topic: VULVA, detail: 'itch, itchy, irritated, scratch' }],
  },
  high_libido: {
    names: `horny, hornier, frisky, randy, aroused, =turned on, ${CANNOT} keep hands off, lustful,
      ${CANNOT} stop thinking about sex, want|crave sex, want to jump, in the mood for sex, amorous,
      lusty, libido has? woken|woke up, libido is back,
      climb partner|husband|boyfriend|girlfriend|wife`,
    feelings: 'in the mood',
    pairs: [{ topic: 'libido, sex|sexual drive|desire|appetite', detail: HIGH }],
  },
  low_libido: {
    names: `sex is last thing, i do? not want to be touched, not want to have sex, off sex,
      not ${FEEL} having? sex, sex does|has|holds not|no|zero appeal|interest,
      could not care less about sex, rather sleep|nap|read than have? sex, not fancy sex`,
    lackOf: `libido, sex|sexual drive|desire|appetite, want sex, in the mood, in the mood for sex,
      interest in sex|intimacy, desire for sex|intimacy`,
    pairs: [{ topic: 'libido, sex|sexual drive|desire|appetite, interest in sex', detail: LOW }],
  },
} satisfies SymptomWordings;

const SEX = `sex, intercourse, slept with|together, hook up, made love, did deed, we did it, shag,
  =were|=got|=was intimate, got laid|busy, bd, baby dance, quickie, got it on, slept with, bonk,
  did the nasty, sexy time, lovemaking`;
const BARRIER = 'condom|protection|contraception|rubber';
const BROKEN_CONDOM = 'condom broke|split|ripped|tore|burst|slipped, condom came|fell off';
const TEST = 'pregnancy? test, hpt, pee|=peed on stick, clearblue, clear blue, 1th response';

export const EVENT_WORDINGS = {
  sex_protected: {
    names: 'safe|safer sex',
    pairs: [
      {
        topic: SEX,
        detail: `=used|wore? ${BARRIER}, diaphragm, were safe|careful`,
        isOutcome: true,
      },
    ],
  },
  sex_unprotected: {
    names: `unsafe sex, bareback, raw dog, ${BROKEN_CONDOM}, =did it without ${BARRIER},
      =did it raw|unprotected`,
    pairs: [
      {
        topic: SEX,
        detail: `unprotected, no|without|forgot|skipped using? ${BARRIER}, pull out, withdrawal,
          raw, not|never use|wear|have ${BARRIER}|anything|1, no|without birth control,
          without anything|1, ${BROKEN_CONDOM}, not bother with ${BARRIER}`,
        isOutcome: true,
      },
    ],
  },
  pregnancy_test_negative: {
    names: 'bfn, big fat negative',
    pairs: [
      {
        topic: TEST,
        detail: 'negative, neg, not pregnant, 1|single pink|blue? line',
        isOutcome: true,
      },
    ],
  },
  pregnancy_test_positive: {
    names: 'bfp, big fat positive',
    pairs: [
      {
        topic: TEST,
        detail: '=positive, pregnant, 2|2th|double pink|blue? line, plus sign',
        isOutcome: true,
      },
    ],
  },
} satisfies SymptomWordings;
