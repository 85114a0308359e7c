import { BAD, BE, CANNOT, HAVE, TAKE } from './common';
import type { SymptomWordings } from './wording';

/** Words that say pain with no body part beside them. */
const PAIN = 'pain, ache, achy, hurt, sore';

/** Hurts, and badly. */
const AGONY = 'killing me?, =kills, agony, murder, murdering me';

export const HURTS = `${PAIN}, ${AGONY}, tender, throb, twinge, stab, stabby, pang, discomfort,
  ouch, =ow, playing|acting up, giving me grief|trouble|hell|gyp|jip|bother, bothering|troubling me,
  in bits, screaming, niggle, on fire, grumble, complain, protest, gripe, nag, smarting, sting,
  crick, flaring up?, having go, not happy, giving out, shouting|yelling at me, gnaw, owie, ouchy,
  hurty, =wrecked, in pieces|tatters|ribbons`;

const HEADACHE = 'headache, headachy, headachey';
const MIGRAINE = `migraine headache|attack?, migrainey, migrainous`;
const CRAMPS = `=cramp, =cramps, =cramping, crampy, =got? period|menstrual|pms pain|ache|cramp,
  cramp|crampy pain, dysmenorrhea, dysmenorrhoea, stomachache, tummyache, bellyache`;
const BACKACHE = `backache, ${BE} =back pain|ache, lumbago, sciatica`;

export const BELLY = 'stomach, tummy, belly, abdomen, abdominal, tum, gut, insides';

const BREASTS = 'breast, boob, boobies, tits, titties, nipple, nips, bbs, bust, the =girls';

export const PAINKILLER = `painkiller,
  pain killer|relief|reliever|meds|medication|medicine|pill|tablet, ibuprofen, ibu, advil, motrin,
  nurofen, brufen, paracetamol, acetaminophen, tylenol, panadol, naproxen, aleve, naprogesic, midol,
  pamprin, feminax, aspirin, excedrin, anadin, codeine, codamol, cocodamol, solpadeine, mefenamic,
  ponstan, diclofenac, voltaren, voltarol, buscopan, nsaid, anti inflammatory, sumatriptan, triptan,
  migraleve, calpol, tramadol, meftal, dolo, crocin, combiflam, panado, myprodol, mybulen, felvin,
  disprin, ketorolac, rizatriptan, imitrex, analgesic`;

export const PAIN_WORDINGS = {
  cramps: {
    names: CRAMPS,
    feelings: '=cramped, =camps',
    pairs: [
      { topic: BELLY, detail: `${HURTS}, cramp, spasm` },
      {
        topic: 'uterus, womb, uterine',
        detail: `${HURTS}, spasm, squeeze, twist, clench, contract, wring, wrung, angry, attack,
          punch, kill, rip, riot, hate, revolt, war, tantrum, claw, knot, vice, escape, fist,
          throw|threw fit|strop|wobbly, somersault, backflip, gymnastics, rebel, mutiny, rampage,
          revenge, violence, torture, fight, kick, chew, eat itself, wrestle, rage, furious, grind,
          mangle`,
      },
    ],
  },
  headache: {
    names: HEADACHE,
    pairs: [
      {
        topic: `=head, temple, skull, forehead, behind left|right? eye, noggin, bonce, cranium`,
        detail: `${HURTS}, pound, split, bang, thump, pressure, explode, burst, hammer, pulse, vice,
          vise, squeeze, crush, tight band, tension, going|about to explode|burst|split, drill,
          jackhammer, clamp, drum, band round|around|across, thud, thunder, cracking open, axe,
          ice pick, marching band`,
      },
    ],
  },
  migraine: { names: MIGRAINE, feelings: '=migrate' },
  back_pain: {
    names: `${BACKACHE}, bad back, =back is|was bad|awful|terrible, put|threw|did back out|in,
      done|=thrown back in|out, =back has? gone|went out, dodgy|gammy back`,
    pairs: [
      {
        topic: 'lower|low|upper|mid? =back, spine, lumbar, tailbone, sacrum, =back muscle',
        detail: `${HURTS}, stiff, spasm, seize, tight, in knots, breaking, tweaked`,
      },
    ],
  },
  tender_breasts: {
    names: 'mastalgia',
    pairs: [
      {
        topic: `${BREASTS}, bra`,
        detail: `${HURTS}, sensitive, bruised, swollen, heavy, raw,
        bruise, ${CANNOT} bear|stand|take hug|touch|bra, like rocks|boulders`,
      },
      { topic: 'chest', detail: 'tender, sore, sensitive' },
    ],
  },
  pelvic_pain: {
    pairs: [
      {
        topic: `pelvis, pelvic, groin, pubic, lower|low abdomen|abdominal|belly|stomach|tummy,
          ovary, low down? in abdomen|belly|stomach|tummy, low down, between hip, cervix`,
        detail: `${HURTS}, pressure, heavy, dragging`,
      },
    ],
  },
  ovulation_pain: {
    names: 'mittelschmerz',
    pairs: [
      {
        topic: 'ovulation, ovulatory, mid cycle, midcycle, egg release|drop, release egg',
        detail: `${HURTS}, cramp, pinch, stitch, pop`,
      },
      { topic: 'ovary, left|right|1 side, twinge, pinch', detail: 'ovulation', isOutcome: true },
    ],
  },
  joint_pain: {
    names: 'arthritis, arthralgia',
    pairs: [
      {
        topic: 'joint, joint in body, knee, hip, wrist, ankle, elbow, knuckle, finger',
        detail: `${HURTS}, stiff, creaky, creak, rusty, grind, seize up`,
      },
    ],
  },
  muscle_aches: {
    names: `myalgia, doms, bodyache, aches and pains, charley horse, everything hurts|aches,
      stiff as board|plank, stiff all over`,
    feelings: 'achy, =aching, sore, =aches',
    pairs: [
      {
        topic: `muscle, muscular, body, leg, thigh, calf, calves, arm, shoulder, neck, quad, glute,
          hamstring, limb, =abs, bicep`,
        detail: `${HURTS}, stiff, cramp, spasm, tight, pulled`,
      },
      { topic: 'all over, everywhere, head to toe', detail: PAIN },
    ],
  },
  severe_pain: {
    names: 'agony, doubled|doubling over, excruciating, agonising, agonizing, writhing',
    pairs: [
      {
        topic: `${PAIN}, ${HEADACHE}, ${MIGRAINE}, ${CRAMPS}, ${BACKACHE}`,
        detail: `${BAD}, =severe, =severely, unbearable, excruciating, agonising, agonizing,
          intense, brutal, killer, crippling, debilitating, =extreme, insane, vicious, savage,
          nasty, unreal, evil, hell, hellish, blinding, violent, intolerable, torture, wicked,
          monster, =raging, 8/10, 9/10, 10/10, 8|9|10 out 10, through roof, off charts, next level,
          dying, ${CANNOT} move|walk, can|could barely|hardly move|walk|stand`,
      },
    ],
  },
  pain_relief: {
    names: `${PAINKILLER}, ${TAKE}|${HAVE} something|meds|medicine|medication|tablet|=pills for,
      ${TAKE} a pill for`,
  },
} satisfies SymptomWordings;
