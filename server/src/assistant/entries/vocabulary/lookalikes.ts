import { BE, COME, GET, GO } from './common';
import { EXERCISE_WORDINGS } from './lifestyle';
import { HURTS, PAINKILLER } from './pain';
import { wordSet, type Wording } from './wording';

const EXERCISES = Object.values(EXERCISE_WORDINGS)
  .map(({ names }) => names)
  .join();

const NOT_A_PERIOD = `so much for, over #? day|week|month late|overdue, day|days =left,
  before|until period =started|=came|=ended|began|arrived,
  trial|free|grace|notice|exam|waiting|class|lunch|study|#th|probation|cooling period,
  period drama|piece, period of, period pants|underwear|tracker|app|product|cup|supplies,
  next period, cash|work|traffic flow, flew|flying|flown by|through,
  =spotted a|an|the|my|him|her|them|it, the #th time|thing|1|half|week,
  the #th to know|say|admit|arrive|hear|leave|go`;

const NOT_A_MOOD = `happy birthday|anniversary|holidays|christmas|easter,
  happy hours|meal|to|with|ending, happy for you|her|him|them, happy new year,
  happy monday|tuesday|wednesday|thursday|friday|saturday|sunday|weekend, calm down, keep|stay calm,
  sad to|film|movie|song|news|story|book|ending, that is sad, confident that, time|case sensitive,
  sensitive skin|teeth|topic|subject|data|information, sensitive to, light|sound|noise sensitivity,
  for crying out loud, anxious to, cry|cried laughing, cry|cried with laughter,
  =be happy|calm|confident, sad but true, calm before storm, happy medium|accident|coincidence,
  crying shame, far cry, cry wolf, all the rage, road rage, bored to tears, tears of laughter,
  on the edge of, =sat|=sit|=sitting|=got|=get|=lay|=lie|=bent|=knelt =down, =tried to|it|on|out,
  to|not|never =drive, confident it|he|she|they|we, =dream is to`;

const NOT_AN_ACTIVITY = `stopped|quit =taking pill, flight|trip got|was|is? cancelled|canceled,
  run|ran late|errand|into|behind|low|bath|meeting, run|ran # minutes|hours late|behind,
  feel|felt|look pregnant, what now,
  # minutes|hours late|early|later|away, in long run, school run, nose is? running,
  =walked into|out, work out why|how|what|when|if|whether|well|fine,
  it|that|things|everything worked out, time flew, travel mug|size|agent|insurance,
  stress ball|test|fracture, iron|vitamin|sleeping|allergy|magnesium pill|tablet,
  covid|blood|driving|maths|math|strep|flu|sti|std|ovulation|lh|opk|urine|smear|drug|eye test,
  test =positive|negative for, love|hate|enjoy|miss =travelling|=traveling|=flying,
  it|meeting|nose|film|lecture|show|tap|engine =ran, gym|pool was|is closed|shut|full|busy,
  drove|drive|took|take|dropped|picked son|daughter|kids|him|her|them up|off? to|at|from football|soccer|swimming|ballet|dance|gymnastics|training,
  itching to go on holiday|vacation, =running|=ran around after, =walked in on,
  flight|flights stairs, spin|wash|washing|news|billing|sleep =cycle`;

const NOT_A_SYMPTOM = `=tired|sick of, sick and tired of?, sick day|leave|note, off|in|=am sick,
  =sleep tight, hunger games, pain in the neck|ass|arse|butt|bum|backside, what a pain|headache,
  is|was such a pain|headache, cramp style, =gas station|bill|price|tank|stove|cooker|leak|money,
  out of =gas, cabin|baby|hay|spring|football|cricket|cup|election|wedding fever, fever dream|pitch,
  hungry for success|knowledge|adventure, itch to, dream job|house|come, ${BE}|${COME}|${GO} =back,
  ${GET} =back from|home|to|in|into, =back home, =back to work|school|normal,
  =head out|home|off|to|over, =heads up, parking|blind|sweet|soft|hot|good spot,
  slept in bed|car|tent|hotel|room|spare, a cold, sleepover,
  hungry for change|more|power|win|answers|revenge|news,
  exam|festival|gold|final|playoff|saturday night? fever,
  train|plane|bird|celeb|celebrity|talent =spotting, knack|eye|talent for =spotting,
  good at =spotting, foggy morning|day? out|outside, verbal diarrhea|diarrhoea, itchy feet to,
  starved|starving of|for attention|affection, logistical|admin|paperwork headache|nightmare,
  on =gas, =gas hob|boiler|engineer|meter|fire|heating|oven,
  to loo|toilet|bathroom to check|look|cry|change|hide,
  =gas man|company|pump, energy bill|price|company|supplier, sore point|subject|loser,
  word vomit, sick burn, hard|bitter|tough pill to swallow`;

/** Wording that holds a word of some entry and means none. Being longer or nearer, it wins. */
export const LOOKALIKES: Wording = {
  names: [NOT_A_PERIOD, NOT_A_MOOD, NOT_AN_ACTIVITY, NOT_A_SYMPTOM].join(),
  pairs: [
    {
      topic: 'meet, met, late, ready, time, break, stop, home',
      detail: 'for breakfast|lunch|dinner',
    },
    {
      topic: `buy, bought, =need, =needs, want, out of, pack, find, stock up, pick up, allergic,
        order, price, =left, forgot, lost, lent, on offer|sale, expired`,
      detail: PAINKILLER,
    },
    {
      topic: `watch, love, hate, =enjoy, =miss, book, buy, bought, ticket, tv, shoes, =bag, kit,
        mat, clothes, membership, =leggings, pants, stolen`,
      detail: EXERCISES,
    },
    {
      topic: 'throat, tooth, teeth, ear, eye, foot, feet, toe, chest, heart, gums, thumb, hand',
      detail: HURTS,
    },
    { topic: 'throat, eye, nose, ear, jumper, sweater', detail: 'itch, itchy' },
  ],
};

/** A symptom straight before one of these describes it, and not the user. */
export const THINGS = wordSet(`software, code, laptop, computer, printer, wifi, website, budget,
  economy, market, prices, plot, script, ending, film, films, movie, movies, song, songs, music,
  playlist, novel, poem, story, joke, jokes, cliche, excuse, argument, weather, sky, sea, waters,
  road, roads, heights, typos, mistakes, errors, bargains, birds, talent, tag, button, icon, option,
  category, label, emoji, setting, settings, screen, tab, feature, clinic, specialist, awareness,
  sufferer, sufferers, cream, gel, wash, shampoo, products, brand, advert, adverts, ad, ads,
  wallpaper, decor, furniture, colours, colors, crowd, customer, customers, email, emails, letter,
  voicemail, mob`);

export const PRICE_WORDS = wordSet(
  'dollars, bucks, quid, euros, expensive, cheap, cheaper, pricey',
);

/** These tell how long or how far, so they are no thing: "cried the whole way", "ran a mile". */
export const EXTENTS = wordSet(`day, night, week, whole, entire, rest, moment, mile, kilometre,
  kilometer, few, couple, long, half, trail, race, route, loop, block, coast, hill, mountain`);
