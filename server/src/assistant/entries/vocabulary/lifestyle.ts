import type { ContraceptionMethod, ExerciseType } from '@tidewren/core';
import { GET, HAVE, TAKE } from './common';
import { FOOD } from './food';
import { wordSet, type Wording } from './wording';

export const EXERCISE_WORDINGS: Record<ExerciseType, Wording> = {
  Walk: {
    names: `dog|power? walk, stroll, hike, ramble, trek, hillwalk, bushwalk, took dog out,
    =wandered, wander, amble, =marched, hoofed it, on foot, walkies, =tramping, =tramped, =rucking`,
  },
  Run: {
    names: `run, ran, jog, sprint, treadmill, parkrun, 5|10 k, marathon, pound pavement,
    trail run, couch to 5 k, =intervals`,
  },
  Yoga: {
    names: `yoga flow?, pilates, vinyasa flow?, stretch, barre, tai chi, =mobility, =reformer,
      sun salutation, surya namaskar`,
  },
  Strength: {
    names: `=weights, =lifted, =lifting, weightlifting, strength|weight|resistance training|session,
      strength, crossfit, squat, deadlift, kettlebell, dumbbell, leg|arm day, calisthenics,
      body pump, push|sit|press =ups, core, pump iron, bench press, =lunges, =planks, barbell,
      powerlifting, bodyweight, =pullups, =pushups`,
  },
  Cycling: {
    names: `=cycled, =cycling, bike, bicycle, spin|spinning class|session, =spin, peloton, rode,
      for|on a =cycle, pedal, =pedalled, =pedalling, mountain bike, in saddle, turbo trainer,
      zwift`,
  },
  Swim: {
    names: `swim, swam, swum, =laps, =lengths, aqua aerobics|fit, in pool, breaststroke,
    backstroke, front crawl, snorkel`,
  },
  Dance: { names: 'dance, zumba, ballet, salsa, hip hop' },
  Sport: {
    names: `sport, football, soccer, footy, netball, basketball, volleyball, tennis, badminton,
      squash, padel, pickleball, hockey, rugby, cricket, softball, baseball, lacrosse, golf, climb,
      =bouldering, =boxing, kickboxing, karate, judo, taekwondo, jiu jitsu, martial arts, muay thai,
      gymnastics, skate, ski, snowboard, surf, kayak, paddleboard, cheerleading, =athletics,
      frisbee, trampoline, horse|horseback riding, camogie, handball, dodgeball, rounders, =fencing,
      wrestling, canoe, rollerblade, skateboard, water polo, =sparring, mma, bjj, boxercise,
      track|cheer practice, cross country, shot|shoot hoops, kickabout, 5 side, table tennis,
      ping pong, archery, futsal, kabaddi, roller derby, capoeira`,
  },
  Workout: {
    names: `workout, work out, exercise, gym, gymmed, did =skipping, cardio, hiit, =circuits,
      circuit training, bootcamp, boot camp, aerobics, elliptical, cross trainer, stairmaster,
      =rowing, =rowed, rower, =training, =trained, jump|skipping rope, =fitness, pe, tabata,
      =burpees, jumping jacks, hula hoop, stair climber, step class, erg, hyrox, f 45, orangetheory,
      sweat session`,
  },
};

const PILL = `mini|combined|contraceptive? pill, birth control pill?, contraceptive, contraception,
  minipill, microgynon, rigevidon, yasmin, yaz, cerazette, cerelle, desogestrel`;
const RENEWED = `change, new, fresh, replace, swap, switch, put, apply, insert, =fitted, =placed,
  stuck, ${GET}, ${HAVE}, log, add`;

export const CONTRACEPTION_WORDINGS: Record<ContraceptionMethod, Wording> = {
  Pill: {
    names: `${TAKE} bc, bc =taken, =started new? pill pack, =started new? pack pills`,
    feelings: '=pill',
    pairs: [
      {
        topic: PILL,
        detail: `${TAKE}, =had, popped, swallowed, remembered, done, log, add, mark, record, tick,
          check, down hatch, downed, necked, knocked back, gulped, sorted, ticked|checked off,
          in system`,
      },
    ],
  },
  'Missed pill': {
    pairs: [
      { topic: PILL, detail: '=missed, forgot|forgotten, forgot|forgotten to take, =skipped' },
    ],
  },
  Condom: { names: '=used|wore condom' },
  Patch: {
    pairs: [{ topic: 'contraceptive? =patch, birth control patch, evra, xulane', detail: RENEWED }],
  },
  Ring: {
    pairs: [
      {
        topic: 'vaginal|contraceptive|nuva =ring, birth control ring, nuvaring, annovera',
        detail: RENEWED,
      },
      { topic: '=ring', detail: 'change, replace, swap, insert, put|went in' },
    ],
    names: 'new|fresh =ring in',
  },
  Injection: {
    pairs: [
      {
        topic: `depo shot|injection|jab?, contraceptive shot|jab|injection,
          birth control shot|injection, injection, sayana`,
        detail: `${RENEWED}, done`,
      },
    ],
  },
  IUD: {
    pairs: [
      {
        topic: 'iud, ius, coil, mirena, kyleena, paragard',
        detail: '=fitted, insert, put|went in, =placed, replace, new, change, =got',
      },
    ],
  },
  Implant: {
    pairs: [
      {
        topic: '=implant, nexplanon, implanon',
        detail: '=fitted, insert, put|went in, =placed, replace, new, change, =got',
      },
    ],
  },
  'Emergency pill': {
    pairs: [
      {
        topic: `morning after pill, plan b, emergency pill|contraception|contraceptive, ellaone,
          levonelle`,
        detail: '=took, =taken, =had, =used, =got, log, add',
      },
    ],
  },
};

const MEAL = 'breakfast|brunch|lunch|dinner|supper|snack|meal';

export const MEAL_WORDING: Wording = {
  names: `=ate, =eaten, for ${MEAL}|tea|dessert|pudding, ${MEAL} =was, as snack, snack|munch on`,
  pairs: [
    { topic: MEAL, detail: `${FOOD}, :` },
    { topic: '=made, =cooked, =ordered', detail: FOOD },
    {
      topic: `=had, =having, =eating, grabbed, finished, devoured, demolished, scoffed, log, add,
        =polished off, =wolfed down?, =tucked into, =nibbled, =treated myself to, =smashed,
        =inhaled, =gobbled, =scarfed down?, =munched, =feasted|=dined on, =enjoyed, =shared,
        =whipped|=rustled up, =chowed down on?`,
      detail: `${FOOD}, ${MEAL}`,
    },
  ],
};

export const TRAVEL_WORDING: Wording = {
  names: `travel, flew, flown, =flying, flight, jet lag, jetlag, road|work|business|day|school trip,
    on trip|plane|holiday|vacation|vacay|road|ferry, =trip to, long haul|drive|journey, abroad,
    overseas, time zone, timezone, =landed in|at, red eye, layover, in transit, out town,
    away for work, airport, train|coach|ferry|eurostar|plane up|down|back? to|from|journey|ride,
    drove|=driving up|down|across, drove|=driving for? # hours,
    # hours drive|train|bus|coach|journey, drove|=driving to #name, arrived in #name,
    in #name for work|weekend|week|conference,
    ${GET}|came? back|home from #name|holiday|vacation|trip, =touched down in|at,
    =jetted|=jetting off?, =boarded plane|flight|train|ferry, =got into|to #name, =sailed to,
    on sleeper|cruise, crossed border, living out suitcase, checked into hotel, made it to #name`,
};

export const STRESS_WORDING: Wording = {
  names: `stress, stressy, =overwhelmed, =overwhelming me, frazzled,
    under lot|much|loads|huge? pressure, so much pressure, =swamped, burnt|burned out, burnout,
    at wits end, end tether|rope, stretched thin, overworked, tearing|pulling hair out, =pressured,
    drowning in work|deadlines|homework,
    under ton|tons|heap|heaps|pile|load|massive|serious|immense|crazy|enormous|intense pressure,
    up to eyeballs|eyes|neck|ears, piling on pressure, snowed under, breaking point,
    much|lot|loads on plate, pressure is? getting to me, pressure is on|mounting|building,
    feeling pressure|strain, under cosh|gun|strain, run|rushed off feet, spread thin,
    spinning plates, at limit, head is? above water`,
};

export const HIGH_STRESS_WORDS = wordSet(`high, roof, max, extreme, major, huge, lot, loads, much,
  overwhelmed`);
