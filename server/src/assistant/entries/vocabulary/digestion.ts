import { BAD, BE, CANNOT, COME, FEEL, GET, GO, HAVE, HIGH, KEEP, LOW } from './common';
import { CARBS, CHOCOLATE, FRIED_FOOD, SALTY_FOOD, SWEETS } from './food';
import { BELLY } from './pain';
import type { SymptomWordings } from './wording';

const STOOL = 'stool, motion, poo, poop, bowel movement?, bm, number 2';
const VOMIT = 'vomit|puke|barf|hurl|spew|vom|chunder';

export const DIGESTION_WORDINGS = {
  bloating: {
    names: `bloat, bloaty, distended, food baby, ${FEEL} beached? balloon|whale|blimp,
      ${FEEL} beach ball, look|=am #? months pregnant, look pregnant,
      blown|blew|puffed|swollen up balloon, =am balloon|blimp, pufferfish, puffer fish,
      michelin man, ${CANNOT} do|button|zip|fasten up? jeans|trousers|pants,
      look # months gone,
      swallowed balloon|football|basketball|watermelon, swallowed beach|bowling ball`,
    pairs: [
      {
        topic: `${BELLY}, lower belly|stomach|tummy|abdomen, middle`,
        detail: `swollen, swell, puffy, puffed up?, balloon, huge, massive, enormous, inflated,
          blown up, tight, drum, stick out, beach ball, hard, round, twice size, bulging,
          watermelon, full air, about to pop|burst, football, basketball, out to here, barrel,
          blimp, bowling ball, expanded, doubled in size`,
      },
      {
        topic: 'jeans, trousers, pants, waistband, skirt, =leggings',
        detail: `tight, not even? button|fit|zip|close|fasten, not do up, unbutton, undo, dig,
          will|would|can|could not button|fit|zip|close|fasten, will|can|could not do up,
          had to undo|unbutton|unzip|loosen top? button?`,
      },
    ],
  },
  nausea: {
    names: `nausea, nauseous, nauseated, queasy, ${FEEL} sick|sicky|pukey|sickly, pukey, bilious,
      sick to stomach, morning|motion|travel|car|sea sickness, carsick, seasick, retch, gagging,
      dry heave, green around gills, waves sickness, vomit sensation|feeling|feel,
      make|made me sick|gag, going|about|want|need|urge to ${VOMIT}|gag,
      going|about|want|need|urge to throw up, going|about|want to be sick,
      might|could|may|nearly|almost|${FEEL} ${VOMIT},
      might|could|may|nearly|almost|${FEEL} throw|threw up, might|could|may be sick,
      verge|brink|edge ${VOMIT}, verge|brink|edge throwing up, close to ${VOMIT},
      close to throwing up, close to being sick, make|made me heave|retch, squeamish, qualmish`,
    feelings: `=sick, green, icky`,
    pairs: [
      {
        topic: BELLY,
        detail: `churn, turn, unsettled, flip, somersault, lurch, rolling, icky,
      roil, heave, queer, iffy, washing machine`,
      },
    ],
  },
  vomiting: {
    names: `${VOMIT}, throw|threw|thrown|chuck|brought|sicked up, =was|=been|=being|=got sick,
      upchuck, ${CANNOT} keep anything|food|it|water|breakfast|lunch|dinner down,
      came straight|right? back up, through up, lost breakfast|lunch|dinner,
      threw|brought breakfast|lunch|dinner|it|everything back? up, =boked, =boking, yak,
      toss cookies, breakfast|lunch|dinner made reappearance, breakfast|lunch|dinner reappeared,
      not stay down, emptied stomach, technicolour yawn`,
  },
  constipation: {
    names: `constipated, =backed|blocked|bunged|clogged|plugged|=stopped up, rabbit droppings,
      nothing is? moving, not =gone|=been in|for #? days, strain on toilet|loo,
      ${CANNOT} go to? toilet|loo|bathroom, no luck|joy|action on|in loo|toilet|bathroom`,
    lackOf: `${STOOL}, able to poo|poop|go, ${GO}|been to toilet|loo|bathroom`,
    pairs: [
      {
        topic: STOOL,
        detail:
          'hard, strain, pellet, stuck, sluggish, pebble, rock, will|would not come|budge out?',
      },
      {
        topic: 'bowel, digestion, plumbing, pipes',
        detail: 'on strike, halt, standstill, sluggish, stalled, blocked, gridlock, not move|budge',
      },
    ],
  },
  diarrhea: {
    names: `diarrhea, diarrhoea, diareah, diarreah, direah,
      the =runs|=trots|=shits|=squits|=squirts|=scutters, delhi belly,
      period =poops|=shits, ${GO}|run straight|right through me`,
    pairs: [
      {
        topic: STOOL,
        detail: `loose, runny, watery, liquid, explosive, like water|soup, sloppy,
        mushy`,
      },
      { topic: BELLY, detail: 'runny, =running, loose' },
    ],
  },
  gas: {
    names: `=gas, gassy, gaseous, fart, farty, flatulence, burp, burpy, belch, tooting, =gas pain,
      trapped|pass|break|bad|terrible|awful|much|lots|loads|lot|full =wind, so much =wind,
      =trumping, =parping, whoopee cushion, wind machine`,
    feelings: 'windy, =wind',
  },
  heartburn: {
    names: `heartburn, heart burn, acid? reflux, indigestion, gerd, dyspepsia, =acidity, acid burp,
      acid ${KEEP}|is? ${COME}|rise|creep back? up, acid burn|taste`,
    pairs: [
      {
        topic: `chest, throat, oesophagus, esophagus, breastbone, gullet, windpipe`,
        detail: 'burn, acid, on fire',
      },
    ],
  },
  low_appetite: {
    names: `off food, ${CANNOT} face|stomach|finish food|eating|breakfast|lunch|dinner|meal,
      force|forcing myself to eat, pick at food|dinner|lunch, barely|hardly eat|ate|eaten,
      barely|hardly touched food|breakfast|lunch|dinner, not ${FEEL} eating|food, ${CANNOT} eat,
      not want to? eat|food, no|zero|not interest in food|eating, no|zero desire to eat,
      nothing sounds|looks|seems good|appealing|appetising|appetizing,
      not fussed|bothered about|with food|eating, do? not fancy food|eating|anything,
      could not be less hungry, pushing|pushed food around, few bites and full,
      put|turned off food`,
    lackOf: 'appetite, hungry, hunger',
    pairs: [
      { topic: 'appetite', detail: `${LOW}, ${BAD}, small, tiny` },
      {
        topic: 'food, =eating',
        detail: `unappealing, not|no|zero appeal|interest, not sound|look good, turn stomach,
          last thing`,
      },
    ],
  },
} satisfies SymptomWordings;

const CRAVING = `crave|desire|yearn|hanker|longing|need for?, want, fancy, =pining for?, tempted by,
  dying|desperate|gagging|gasping|fiending|feening|keen|taste for, hanging|crying out? for,
  lusting after, demand, fixated on, on the brain, nothing but, could|would kill|die for,
  could|would murder|demolish|devour|inhale|smash, in mood for, jonesing, dream about|of,
  ${CANNOT} stop thinking about|of, ${KEEP}|only think about|of, all i can think about,
  ${CANNOT} get enough, obsessed with, want|need|dying|urge to eat, urge|screaming|begging for,
  give|get|bring me, gimme, would give|do anything for, calling name|me, would love,
  would sell|trade|swap soul|kidney? for?, ${FEEL} eating, must ${HAVE}, reaching for,
  fantasising|fantasizing about, could go for, itch|ache|yen|hunger|hungry|thirst|lust|mad for,
  =is|=are =calling, all i can think of, after something, on mind, got eye on, hunting for,
  could inhale|demolish, ${CANNOT} think about|of anything but|except|else,
  can? think of|about nothing but|else,
  body is? asking only? for, would sell|trade|swap brother|sister|firstborn for,
  would give left|right? arm|leg|kidney for`;

const cravingFor = (detail: string) => [{ topic: CRAVING, detail }];

export const CRAVING_WORDINGS = {
  craving_sweet: { names: 'sweet tooth', pairs: cravingFor(SWEETS) },
  craving_chocolate: { pairs: cravingFor(CHOCOLATE) },
  craving_salty: { pairs: cravingFor(SALTY_FOOD) },
  craving_carbs: { pairs: cravingFor(CARBS) },
  craving_fried: { pairs: cravingFor(FRIED_FOOD) },
  very_hungry: {
    names: `hungry, hungrier, hunger, starving, =ravenous, famished, hangry, insatiable, munchies,
      bottomless pit?, could eat horse, ${CANNOT} stop eating|snacking, raid fridge|cupboard,
      eat|ate|eaten everything, want to eat everything, nothing fills|filling me, ${KEEP} eating,
      never|not ${GET}|${FEEL}|stay|${BE}? full, eating nonstop|constantly, eating non stop,
      eat|ate horse|pig, out house and home, always hungry, ${CANNOT} fill up, hollow legs,
      stomach is? black hole, could eat fridge|house|cow|everything,
      stomach ${KEEP}|is? growling|rumbling, peckish all day, 2th breakfast|dinner|lunch,
      have? not stopped eating|snacking, could eat whole|entire fridge|house|cow`,
    pairs: [{ topic: 'appetite', detail: `${HIGH}, big, bigger, endless` }],
  },
} satisfies SymptomWordings;
