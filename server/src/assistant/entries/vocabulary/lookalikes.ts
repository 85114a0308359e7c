import { BE, COME, GET, GO } from './common';
import { EXERCISE_WORDINGS } from './lifestyle';
import { HURTS, PAINKILLER } from './pain';
import type { Wording } from './wording';

const EXERCISES = Object.values(EXERCISE_WORDINGS)
  .map(({ names }) => names)
  .join();

/** Wording that holds a word of some entry and means none. Being longer or nearer, it wins. */
export const LOOKALIKES: Wording = {
  names: `=tired|sick of, sick and tired of?, sick day|leave|note, off|in|=am sick,
    happy birthday|anniversary|holidays|christmas|easter|hours|meal|to|with|for|ending,
    happy new year, happy monday|tuesday|wednesday|thursday|friday|saturday|sunday|weekend,
    calm down, =sleep tight, keep|stay calm, sad to|that|film|movie|song|news|story|book|ending, that is sad,
    confident that|in, time|case sensitive, sensitive skin|teeth|topic|subject|data|information,
    sensitive to, light|sound|noise sensitivity, for crying out loud, so much for, over #? day|week|month,  day|days =left, hunger games,
    before|until period =started|=came|=ended|began|arrived, stopped|quit =taking pill,
    flight|trip got|was|is? cancelled|canceled, anxious to,
    cry|cried laughing,
    cry|cried with laughter, pain in the neck|ass|arse|butt|bum|backside, what a pain|headache,
    is|was such a pain|headache, cramp style, =gas station|bill|price|tank|stove|cooker|leak|money,
    out of =gas, cabin|baby|hay|spring|football|cricket|cup|election|wedding fever,
    fever dream|pitch, hungry for, itch to, dream job|house|come,
    ${BE}|${COME}|${GO} =back, ${GET} =back from|home|to|in|into, =back again|home|from|to|at,
    =head out|home|off|to|over, =heads up, parking|blind|sweet|soft|hot|good spot,
    run|ran late|errand|into|behind|low|around|bath|meeting, run|ran # minutes|hours late|behind,
    # minutes|hours late|early|later|away, in long run, school run, nose is? running, walk in|into|out,
    work out why|how|what|when|if|whether|well|fine, it|that|things|everything worked out,
    trial|free|grace|notice|exam|waiting|class|lunch|study|#th|probation|cooling period, period drama|piece,
    period of, period pants|underwear|tracker|app|product|cup|supplies, next period, cash|work|traffic flow,
    time flew, flew|flying|flown by|through, =be happy|calm|confident, travel mug|size|agent|insurance, stress ball|test|fracture,
    slept in bed|car|tent|hotel|room|spare, iron|vitamin|sleeping|allergy|magnesium pill|tablet,
    covid|blood|driving|maths|math|strep|flu|sti|std|ovulation|lh|opk|urine|smear|drug|eye test,
    test =positive|negative for,  a cold,
    
    =spotted a|an|the|my|him|her|them|it, the #th time|thing|1|half|week, love|hate|enjoy|miss =travelling|=traveling|=flying`,
  pairs: [
    {
      topic: 'meet, met, late, ready, time, break, stop, home',
      detail: 'for breakfast|lunch|dinner',
    },
    {
      topic:
        'buy, bought, need, want, out of, pack, find, stock up, pick up, allergic, order, price',
      detail: PAINKILLER,
    },
    {
      topic: `watch, love, hate, =enjoy, =miss, book, buy, bought, ticket, tv, shoes, =bag, kit, mat, clothes, membership, =leggings, pants, stolen`,
      detail: EXERCISES,
    },
    {
      topic: 'throat, tooth, teeth, ear, eye, foot, feet, toe, chest, heart, gums, thumb, hand',
      detail: HURTS,
    },
    { topic: 'throat, eye, nose, ear, jumper, sweater', detail: 'itch, itchy' },
  ],
};
