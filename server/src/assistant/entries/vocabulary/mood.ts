import { BAD, CANNOT, FEEL, GET, GOOD, HIGH, KEEP, LOW } from './common';
import type { SymptomWordings } from './wording';

const MOOD = 'mood, =spirits, =emotions, =feelings, headspace, emotionally';

const ANY_MOOD = 'happy|fine|laugh|sad|miserable|cry|sob|angry|furious|rage|snap';
const MOMENT = 'minutes|2th|sec|moment';

export const MOOD_WORDINGS = {
  happy: {
    names: `happy, happier, happiest, =cheerful, cheery, =joyful, full joy, joyous, elated,
      ecstatic, overjoyed, upbeat, chipper, chirpy, euphoric, over moon, on cloud 9, on top world,
      smiley, =smiling, all smiles, grinning, =beaming, loving life, walking on air, chuffed,
      blissful, high spirits, good vibes, jolly, in good place`,
    feelings: '=content, =contented, =positive, =delighted, thrilled, =bubbly, optimistic, stoked',
    pairs: [{ topic: MOOD, detail: `${GOOD}, =positive, sunny, bright, high` }],
  },
  calm: {
    names: `=calm, calmer, =calmness, =relaxed, =peaceful, at peace|ease, serene, zen, tranquil,
      mellow, =chilled out, laid back, unbothered, level headed, even keel, unruffled,
      not care in world`,
    feelings: '=chill, =chilled, =grounded, =centered, =centred, =balanced, =settled, steady',
    pairs: [{ topic: `${MOOD}, mind`, detail: '=chill, =chilled, steady, stable, quiet' }],
  },
  confident: {
    names: `=confident, self assured, sure myself, =empowered, unstoppable, invincible, fearless,
      ${FEEL} good|great|amazing about|in myself|body, ${FEEL} good|great in own? skin,
      ${FEEL} boss|queen|goddess, ${FEEL} million bucks|dollars, ${FEEL} i can|could do anything,
      take on world, conquer world, believe in myself, badass, comfortable in own? skin,
      =feeling myself`,
    feelings: 'bold, =powerful, assertive, capable, fierce, sexy, =confidence',
    pairs: [
      { topic: '=confidence, self esteem', detail: `${HIGH}, ${GOOD}, full, boost, brimming` },
    ],
  },
  sensitive: {
    names: `=emotional, oversensitive, hypersensitive, thin skinned, fragile, vulnerable,
      easily hurt|upset|offended, emotionally raw|fragile|sensitive|tender, in feels|feelings,
      take|took everything|things|it|stuff all? too? personally, hurt =feelings,
      take|took everything|things|it to heart, everything|thing|comment is? getting|gets to me`,
    feelings: 'sensitive, touchy, raw, delicate',
    pairs: [{ topic: '=feelings', detail: 'hurt, bruised' }],
  },
  tearful: {
    names: `=tearful, =tearfulness, =tears, teary, weepy, weep, wept, cry, cried, sob, bawl, blub,
      blubbering, =welling|=welled|=tearing|=teared|choked up, waterworks, misty eyed,
      want|going|about|need|ready to cry|sob, want|going|about to burst into tears`,
  },
  sad: {
    names: `sad, sadder, unhappy, =depressed, =depression, =miserable, gloomy, glum, heartbroken,
      melancholy, down in dumps, bummed out?, the =blues, downhearted, despondent, dejected, mopey,
      moping, heavy heart, in funk, sorrow, low spirits, hopeless, dark|black cloud`,
    feelings: 'down, low, blue, upset, =gutted, empty, lonely, flat, =deflated',
    pairs: [{ topic: MOOD, detail: `${LOW}, dark, bleak` }],
  },
  anxious: {
    names: `anxious, anxiety, nervous, nervy, panicky, panic, panicking, on edge, uneasy, jittery,
      jitters, jumpy, =worrying, overthinking, apprehensive, angsty, fretting, =dread, antsy,
      freaking out, bag|bundle nerves, spiralling, spiraling, worried sick, keyed up,
      knot|pit|butterflies in stomach|tummy, worried about everything|nothing`,
    feelings: '=worried, edgy, paranoid, =nerves',
    pairs: [
      { topic: 'mind, =thoughts, brain', detail: 'racing' },
      { topic: 'stomach, tummy', detail: 'in knots' },
      { topic: '=nerves', detail: `${BAD}, ${HIGH}, shot, frayed, jangling` },
    ],
  },
  irritable: {
    names: `irritable, cranky, grumpy, grouchy, snappy, snippy, snappish, crabby, ratty, tetchy,
      testy, narky, stroppy, mardy, bitchy, pissy, =annoyed, =agitated, short tempered|fuse,
      snap at, ${KEEP} snapping, =snapping, on last? nerve, short with, impatient, prickly, grump,
      bite|bit|biting everyone|someone|people|his|her|their|husband|partner|mum|mom? head off,
      peeved, irked, arsey, everything|everyone|everybody|thing is? annoying|annoys|bugging,
      annoying|annoys|bugging me, winding me up, driving me mad|crazy|nuts|insane,
      driving me up wall, doing head in, rubbing me up? wrong, wrong side bed,
      setting|sets me off`,
    feelings: '=frustrated, short, salty',
    lackOf: 'patience, =tolerance',
    pairs: [
      { topic: MOOD, detail: `${BAD}, foul, stinking, vile` },
      { topic: 'patience, fuse, temper', detail: `${LOW}, thin, short` },
    ],
  },
  angry: {
    names: `angry, angrier, anger, furious, fury, livid, =fuming, =rage, ragey, rageful, enraged,
      seething, irate, pissed off?, pissing me off, see|saw red, lost|lose temper, =infuriated,
      blood is|was? boiling, want to scream|punch|smash|hit, could scream|punch, mad at|with,
      blew up at, blew top, flew off handle, =outraged, flew into rage`,
    feelings: 'mad, =cross, =raging',
  },
  mood_swings: {
    names: `mood swing, moody, emotional rollercoaster|whiplash, emotional roller coaster,
      highs and lows, =ups and =downs, jekyll and hyde, temperamental, ${ANY_MOOD} 1 ${MOMENT},
      1 ${MOMENT} i? am|was? ${ANY_MOOD}, ${ANY_MOOD} the next ${MOMENT}?,
      next ${MOMENT}? i am|was ${ANY_MOOD}, from ${ANY_MOOD} to ${ANY_MOOD}`,
    feelings: 'up and down',
    pairs: [
      {
        topic: MOOD,
        detail: `swing, up and down, all over place|shop|map, all over, rollercoaster, everywhere,
          roller coaster, flip, change, shift, switch, unstable, erratic, unpredictable, yo yo,
          yoyo, seesaw, bouncing, haywire, fluctuate, volatile, ping pong, whiplash`,
      },
    ],
  },
} satisfies SymptomWordings;

const MIND = 'brain, mind, head, =thinking, =thoughts, memory, =mentally';
const FOCUS = '=focus, =concentration, attention span?';

export const ENERGY_WORDINGS = {
  energetic: {
    names: `energetic, =energized, =energised, full beans|life, bouncing off walls, raring to go,
      peppy, invigorated, sprightly, spring in step, could run marathon, firing on all cylinders`,
    feelings: '=lively, perky, hyper, =pumped, buzzing, bouncy, zippy',
    pairs: [
      {
        topic: 'energy level?, stamina',
        detail: `${HIGH}, ${GOOD}, full, lots, a lot, loads, tons, tonnes, bags, heaps, plenty,
          so much, more, burst, buzzing, brimming, boundless, endless, boost, is|came back`,
      },
    ],
  },
  focused: {
    names: `=focused, =focussed, =productive, in zone, locked|dialed|dialled in, laser focus,
      clear headed|minded, on ball|roll, flow state, mental clarity, switched on, hyperfocus,
      ${GET} much|loads|lots|lot|tons done, concentrating well`,
    feelings: 'sharp, alert',
    pairs: [
      { topic: MIND, detail: 'sharp, sharper, =clear, clearer, =clearly' },
      { topic: FOCUS, detail: `${GOOD}, ${HIGH}, sharp, on point, =is =spot on, easy` },
    ],
  },
  tired: {
    names: `=tired, tiredness, =exhausted, =exhaustion, fatigue, sleepy, drowsy, knackered, weary,
      lethargic, lethargy, sluggish, =drained, wiped|worn|tuckered out, =shattered, zonked, groggy,
      running on empty|fumes, dead on feet, zombie, run down, rundown, yawning, nodding|dozing off,
      need|want nap, could sleep for, ${KEEP} falling asleep,
      =falling asleep at|in|on desk|class|meeting|lecture|feet, listless, hit by truck|bus|train,
      cream crackered, dragging myself, out spoons, sleep deprived, half asleep, want to sleep|nap,
      all i want to do is sleep`,
    feelings: '=beat, =spent, =wiped, =pooped, dead, =tried, =wrecked, =dragging, weak, done in',
    lackOf: `energy, much energy, ${KEEP} eyes open, stay awake`,
    pairs: [{ topic: 'energy level?, stamina', detail: `${LOW}, ${BAD}, empty, sapped, zapped` }],
  },
  brain_fog: {
    names: `brain fog, foggy, in fog|daze|haze, mental fog, =forgetful, scatterbrained, scatty,
      spacey, space|zone out, fuzzy|woolly|muddle headed, ${KEEP} forgetting,
      forgetting everything|things, lose|lost train thought,
      read|reread same paragraph|sentence|page|line|email, brain dead, unfocused, muddled, ditzy`,
    feelings: 'fuzzy, hazy, =scattered, =distracted, out of it, dazed, fog',
    lackOf: `focus, concentrate, think straight|clearly|properly, remember anything|thing|words,
      pay attention, stay focused, find words`,
    pairs: [
      {
        topic: MIND,
        detail: `fog, fuzzy, hazy, cloudy, mush, mushy, cotton wool?, woolly, soup, =fried, slow,
          scrambled, blank, sieve, not work|function|cooperate, treacle, porridge, mud, offline,
          molasses, =scattered, muzzy`,
      },
      { topic: FOCUS, detail: `${LOW}, ${BAD}, all over place` },
    ],
  },
  unmotivated: {
    names: `unmotivated, demotivated, lazy, apathetic, apathy, procrastinate, cba, =uninspired,
      ${CANNOT} be bothered|arsed|asked|fucked, ${CANNOT} get going|started,
      ${CANNOT} make|bring|get|force|motivate myself, ${CANNOT} face doing? anything,
      not want to do anything|thing, not ${FEEL} doing anything|much|thing,
      no|zero desire|will|drive|urge to do, not want to get off|out couch|sofa|bed,
      ${CANNOT} get off couch|sofa, couch potato, bed rot`,
    lackOf: 'motivation, =drive, get up and go, willpower',
    pairs: [{ topic: '=motivation', detail: `${LOW}, ${BAD}` }],
  },
} satisfies SymptomWordings;
