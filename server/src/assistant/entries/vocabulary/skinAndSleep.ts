import { BAD, CANNOT, COME, GET, GO, GOOD, KEEP } from './common';
import type { SymptomWordings } from './wording';

const SKIN = 'skin, =face, complexion, t zone, forehead, chin, cheeks, nose, jaw, jawline, pores';
const SKIN_ELSEWHERE = 'hands, lips, elbow, leg, arm, shin, scalp, knuckle';

export const SKIN_WORDINGS = {
  clear_skin: {
    names: `not single? spot|pimple|blemish|zit in sight, blemish|spot|pimple free, glass skin`,
    pairs: [
      {
        topic: 'skin, =face, complexion',
        detail: `${GOOD}, clear up?, clearer, clearest, glow, glowy, flawless, radiant, smooth,
          spotless, behaving, best behaviour|behavior, dewy, luminous, pristine, immaculate`,
      },
    ],
  },
  acne: {
    names: `acne, pimple, pimply, zit, breakout, break|broke|broken out, =spots, spotty, blemish,
      blackhead, whitehead, cystic, pizza face, new|huge|big|massive|giant|angry|painful =spot,
      another|fresh|giant =spot`,
    pairs: [{ topic: SKIN, detail: '=spot, bump, erupt, cyst, flare, volcano' }],
  },
  oily_skin: {
    names: 'oil slick, greaseball, grease ball',
    feelings: 'oily',
    pairs: [
      {
        topic: SKIN,
        detail: `oily, oilier, oil, greasy, greasier, grease, shiny, slick,
      chip|frying pan, gleam, glisten, fry egg, glazed, sebum, disco ball, shine`,
      },
    ],
  },
  dry_skin: {
    names: 'dry|flaky patch',
    pairs: [
      {
        topic: `${SKIN}, ${SKIN_ELSEWHERE}`,
        detail: `dry, drier, dryness, dried out, flaky, flake, peel, crack, chapped, scaly, parched,
          ashy, sandpaper, dehydrated, desert, sahara, lizard, snake, crocodile, papery, parchment,
          leather, crusty, thirsty, crying out for moisturiser|moisturizer|moisture`,
      },
      { topic: 'skin', detail: 'tight, rough' },
    ],
  },
  itchy_skin: {
    names: `itch, itchy, =scratching, =hives, skin is? crawling|prickling,
    clawing at skin`,
  },
  hair_loss: {
    names: 'alopecia, hairfall, bald patch|spot?',
    feelings: '=shedding, moulting, molting',
    pairs: [
      {
        topic: 'hair, hairline, ponytail, hairbrush',
        detail: `loss, lose, lost, fall|fell|fallen out?, ${COME} out, shed, thin, thinner, clump,
          =handful|=handfuls, drain, plughole, brush, pillow, comb, receding, chunk, everywhere`,
      },
    ],
  },
} satisfies SymptomWordings;

const SLEEP = 'sleep, slept, night sleep|rest, kip, shut eye';
const FALL_ASLEEP = `fall|fell|fallen asleep, ${GET}|${GO} off? to sleep,
  drift|drop|nod|doze off`;
const WAKE = 'wake|woke|woken';
const LATE = 'noon|midday|lunchtime|lunch|afternoon|11|12|1|2';
const SWEAT = `sweat, sweated, sweaty, drenched, soaked, soaking, dripping, clammy,
  in pool|puddle sweat, wringing, sopping`;

export const SLEEP_WORDINGS = {
  slept_well: {
    names: `well rested, slept fine, slept straight|right through, out light,
      ${WAKE} up? feeling? refreshed|rested, =restful night, ${GET} solid|full|good 8|9 hours,
      could not have slept better, slept treat, dead to world, never slept better,
      ${WAKE} up? fresh as daisy`,
    feelings: '=rested',
    pairs: [
      {
        topic: SLEEP,
        detail: `${GOOD}, well, soundly, sound, solid, solidly, deep, deeply, decent, =restful,
          peaceful, like baby|log|rock|dream|dead|stone|top, =proper, through night, uninterrupted,
          unbroken, refreshing, better, full 8|9 hours?`,
      },
    ],
    opposite: 'restless_sleep',
  },
  insomnia: {
    names: `insomnia, sleepless, lay|lie|lying|laid there? awake, lay|lying|laid in bed awake,
      wide awake, awake until|all|half|for|most, still awake, staring|stared at ceiling,
      counting sheep, not sleep wink, sleep would not come, up all|half night, ${KEEP} me awake|up,
      not|barely|hardly ${GET} wink, sleep eluded|evaded|escaped me,
      watched|watching clock all night, saw every hours, sleep was not happening,
      lay|lying|laid there for #? hours|ages, hours before sleep came,
      hours before i fell|dropped|nodded asleep|off,
      =took me? until # am? to drift|drop|nod|doze off`,
    lackOf: `${SLEEP}, ${FALL_ASLEEP}, able to sleep, switch off`,
    pairs: [
      { topic: FALL_ASLEEP, detail: '=took|=taking me? #|an? hours|ages|forever|until|long|=over' },
    ],
  },
  restless_sleep: {
    names: `toss and turn, =tossing, =tossed about|around,
      ${KEEP} on? waking me? up?, ${CANNOT} stay asleep,
      restless|broken|disturbed night, ${WAKE} up? a lot, up and down all night, in and out sleep,
      trouble staying asleep, ${CANNOT} get|go|fall back to? sleep|asleep,
      slept in fits|snatches|bits|patches|chunks|bursts, =thrashed|=thrashing about|around,
      fidgeted all night`,
    pairs: [
      {
        topic: SLEEP,
        detail: `${BAD}, restless, broken, fitful, fitfully, disturbed, interrupted, disrupted,
          choppy, patchy, light, lightly, on and off, fragmented, unsettled, all over place, bitty,
          shallow, stop start, scrappy, in pieces`,
      },
      {
        topic: `${WAKE} me? up?, awake, was|been up`,
        detail: `#|few|several|many|multiple|million|dozen|couple|bunch|loads|lots times, twice,
          every #|few|couple|half? hours, repeatedly, constantly, on and off, over and over,
          again and again, at # am? and at? #, all night, throughout night, umpteen|countless times,
          hourly`,
      },
    ],
  },
  overslept: {
    names: `overslept, oversleep, =slept|=sleeping in, lie in,
      slept|straight|right through|past #? alarm, slept day|morning away,
      not ${GET}|wake up until ${LATE}, not ${GET} out bed until ${LATE}, hypersomnia,
      not surface|stir|emerge until ${LATE}, slept round|around clock, snoozed through alarm,
      missed alarm, snoozed until ${LATE}, not wake until ${LATE}`,
    pairs: [
      {
        topic: SLEEP,
        detail: `10|11|12|13|14|15|16 hours, a lot, loads, too much|long, so much|long,
          all day|morning, until|past ${LATE}, half|most day, =late, forever, for ages, longer`,
      },
    ],
  },
  vivid_dreams: {
    names: '=nightmares, had|having horrible|awful|terrible|bad? nightmare, night terror',
    pairs: [
      {
        topic: 'dream, dreamt, nightmare',
        detail: `${BAD}, vivid, vividly, weird, weirdest, strange, strangest, crazy, craziest, wild,
          wildest, intense, bizarre, lucid, realistic, real, trippy, mad, maddest, insane, odd,
          scary, detailed, lifelike, surreal, freaky, cinematic, movie, film, technicolour, bonkers,
          hd, 4 k, high definition, graphic, epic, elaborate, colourful, colorful, technicolor,
          unhinged, wacky`,
      },
    ],
  },
  night_sweats: {
    names: 'night sweat',
    pairs: [
      {
        topic: `${WAKE} up?, night, all|last night, overnight, sheets, pyjamas, pajamas, pjs, bed,
          bedding, nightie, pillow, in sleep`,
        detail: SWEAT,
      },
    ],
  },
} satisfies SymptomWordings;
