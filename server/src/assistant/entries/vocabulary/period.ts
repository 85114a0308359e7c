import type { Flow } from '@tidewren/core';
import { COME, GET, GO } from './common';
import type { Wording } from './wording';

const PERIOD = `period, menses, menstruation, aunt|auntie|aunty flo|flow, flo, af, shark week,
  monthlies, time month, totm, crimson|red tide|wave, monthly visitor, mother nature, the painters,
  code red, red sea|army|river|lady|baron, lady time|days, moon time, monthly bleed|friend|guest,
  bloody mary, chums, the rag`;
const GOT_PERIOD = `=got|=gotten 1th? period, after getting period, ${COME} on period`;
const BLEEDING = 'bleed, bled, menstruating, flow';

const flowThatIs = (detail: string) => [
  { topic: `${PERIOD}, ${BLEEDING}, ${GOT_PERIOD}, blood, ${COME} on, day #`, detail },
];

export const PERIOD_WORDINGS: Record<'started' | 'ended', Wording> = {
  started: {
    names: `${GOT_PERIOD}, cd 1, cycle day 1, new cycle, painters are in, woke up? to|with period,
      it is time month, guess who got her period`,
    feelings: '=came|=come on, day 1',
    pairs: [
      {
        topic: PERIOD,
        detail: `=came|=come on?, arrived, here, show|turn|rock up, =showed, hit, landed,
          kicked in|off, is|came back, returned, in town, visiting, made appearance|entrance,
          appeared, struck, upon me|us, hello, welcome, surprised me, paid visit,
          roll|breeze|barge|waltz|swan|check|clock|move|crept|snuck|sneaked in,
          snuck|sneaked|crept|popped|pitched|pulled up,
          decided to show|come|arrive|start|appear|visit, made it is appearance|entrance|debut,
          made her|grand appearance|entrance|debut, made it is grand appearance|entrance,
          =dropped in|by?, crashed party, gatecrashed, reared, come|came knocking, commenced,
          underway, ambushed|got|caught me, announced itself, graced me, reported for duty,
          has entered, in building|house, touched down,
          let herself|itself in, invited herself|itself`,
      },
      {
        topic: `${PERIOD}, ${BLEEDING}, =cycle`,
        detail: `=started, =start, =starting, began, begun, =begins, =beginning, day 1,
          the? 1th day, onset`,
      },
    ],
  },
  ended: {
    names: `${COME}|am off period`,
    pairs: [
      {
        topic: `${PERIOD}, ${BLEEDING}`,
        detail: `=ended, =end, =finished, =stopped, =got? over, done, gone, went away, wrapped up,
          no more, last|=final day, =left, ceased, packed up|bags, goodbye, bye, dried up,
          bow|peter|fizzle|check|clock|move out, sign|clear|bugger|clock off, =wrapped,
          packed it? in, called it day|quits, =departed, concluded, run|ran it is course,
          took it is leave, come|came|drew|drawn to end|close|stop, left town|building, behind me,
          finito, =quit, that|it is a =wrap on|for, packed her bags`,
      },
    ],
  },
};

export const FLOW_WORDINGS: Record<Flow, Wording> = {
  spotting: {
    names: `light|lightly? =spotting, =spotted, spot|drop|speck|trace|streak|smear|tiny|dot blood,
      spot|drop|speck|trace|streak|smear|tiny brown|pink|red blood, brown|pink|bloody discharge`,
    pairs: [
      {
        topic: 'wipe, toilet paper, tissue, underwear, knickers, liner',
        detail: 'blood, pink, brown',
      },
    ],
  },
  light: {
    feelings: 'light|lighter day',
    names: `barely|hardly bleeding, only need panty? liner, flow is? barely there,
      barely|hardly anything on|in pad|tampon|cup|liner`,
    pairs:
      flowThatIs(`light, lighter, lightly, lightest, lightened, slight, scant, minimal, trickle,
        taper|tail|ease off, slow down?, low, weak, lightish, dribble, sparse, faint,
        next to nothing`),
  },
  medium: {
    pairs: flowThatIs(`medium, moderate, moderately, normal, average, regular, =middling, steady,
      med, is normal, =middle of the road, neither heavy nor light, neither light nor heavy,
      in between, mid, standard, mediumish, manageable`),
  },
  heavy: {
    names: `soak|bleed|bled|leak|flood through super|#? pad|tampon|cup,
      soak|flood through jeans|pants|trousers|underwear, bleed|bled|leak through,
      ${GO}|${GET} through pads|tampons`,
    feelings: '=flooding, heavy|heavier|heaviest day',
    pairs:
      flowThatIs(`heavy, heavier, heaviest, heavily, gush, flood, pour, a lot, loads, lots, tons,
        so much, like crazy|mad, waterfall, niagara, crime|murder scene, bloodbath, buckets,
        profusely, stuck pig, torrential, river, deluge, tsunami, massacre, carnage,
        like tap|faucet, heavyish, full force|blast, relentless`),
  },
};
