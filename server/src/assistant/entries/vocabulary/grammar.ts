import { STANCES } from './stances';
import { anyOf, wordSet } from './wording';

const PERSON = anyOf(
  `sister, sis, brother, mum, mother, dad, father, parents, daughter, son,
    kid, kids, child, children, baby, toddler, teen, teenager, niece, nephew, cousin, aunt, auntie,
    uncle, grandma, gran, granny, nan, grandmother, grandad, grandpa, wife, husband, hubby, partner,
    boyfriend, girlfriend, fiance, fiancee, ex, friend, friends, mate, buddy, pal, roommate,
    flatmate, housemate, roomie, coworker, colleague, boss, manager, neighbour, neighbor, classmate,
    teammate, teacher, coach, doctor, gp, nurse, patient, client, twin, family, dog, puppy, cat,
    lady, kitten, student, students, girl, girls, woman, women, guy, people, everyone,
    someone, eldest, youngest, pupil, pupils, tutor, landlord, landlady, customer,
    stranger, lad, bloke, man, boy, boys, granddaughter, grandson, stepmum, stepdaughter,
    stepsister, sibling, sisters, daughters, colleagues, coworkers, mates, nana, missus, spouse,
    hamster, rabbit, horse, character, heroine, therapist, midwife, lodger, team, twins,
    brothers, sons, cousins, neighbours, neighbors, goddaughter, godson, vet, trainer, player`,
);

/** Words that join clauses, or set something apart from the rest of one. */
const JOINTS = {
  and: 'and, plus, as well as, along with, and? then, and also',
  or: 'or, nor, /',
  but: `but, though, although, however, except, apart from, other than, besides, whereas, instead,
    otherwise, anyway, bar, aside from, save for,
    shame|pity about`,
  because: 'because, bc, which, hence, so that',
  /** What follows has its own day: "sore from yesterday's run". */
  cause: `about, from, because|bc|cause of, due to, thanks to, ahead of, for my|our, re, regarding,
    at the thought of`,
  /** What follows only sets the scene: "dizzy after yoga". */
  setting: 'after, before, during, at, while, whilst, despite, post, pre, mid, on the way to',
  /** Parts one event from another: "cramps for an hour after my run". */
  sequence: 'after, before, during, into',
  /** An "I" after one of these goes on with the same thought. */
  subordinator: 'that, like, whether, as, how, where, until, think, guess, reckon, say, said',
};

const SUBJECTS = {
  self: `i, we, me and ${PERSON}, ${PERSON} and i|me`,
  me: 'me, myself, mine, us',
  my: 'my',
  thirdPerson: `is, are, was, were, has, had, got, gets, feels, keeps, seem, seems, look, looks,
    sounds`,
  person: `me|best|little|big|older|younger|teenage? ${PERSON}, she, he, her, his, you, your, their,
    co worker, # year old, little 1, they are all, next to me, other half,
    no 1 likes|wants|enjoys|needs|deserves, half|whole office|class|school|house`,
  theirs: 'her, his, their',
  pronoun: `it, they, them, that, this, these, those, there, everything, things, both, 1`,
};

const NEGATIONS = {
  negation: `no, not, never, without, zero, 0, neither, nor, none of, no longer, no more, free of,
    free from, instead of, rather than, skip, skipped, skipping, missed, forgot, forgotten,
    cancelled, canceled, avoided, bailed on, got? rid of, goodbye, bye bye?, far from, expected,
    got over, am over, recovered from, nearly, almost, cured, ran|run|running out of, minus, sans,
    short of, stopped short of, yet to, dodged, escaped, spared, swerved,
    shook|shaken|slept|fought|staved|warded|fended|seen|saw off, headed off, banished, ditched,
    beaten, clear of, anything but, opposite of, nowhere near, hardly call, last thing i need|want,
    faked, faking, pretended to, farewell, good riddance to?, in place of,
    stopped|quit|finished|done being, hardly ever,
    would not call it|this`,
  /** Short of a denial, but enough for a lack: "barely any appetite". */
  scarcely: `barely, hardly, scarcely, struggling|struggled|struggle to|with, trouble, difficulty,
    hard|difficult|impossible|unable to, hard time, lack|lacking|loss of?, lost, losing, out of,
    very little, problems, ages|forever|hours to, less, short|low on, devoid of`,
  /** Ends what comes straight after it: "stopped cramping". */
  ceased: 'stopped, done, finished, quit',
  gone: `gone away?, went away, go|going away, stopped, stop, stopping, passed, eased off|up?,
    cleared up?, lifted, disappeared, vanished, subsided, settled down?, faded, resolved, better,
    wore|worn off, let|letting up, calmed|died|gone|went|come down, broke, broken, healed, ended,
    none, nope, no more, free, fine, over, finished, done, not anymore, not any more, at bay,
    absent, nil, nada, zilch, zero, nowhere, buggered|cleared|backed off, packed it in, sorted,
    never|not came|come|arrived|arrive|happened|happen|hit|materialised|materialized|returned back?,
    never|not turned|turn|showed|show|shown up?, not issue|problem, packed up and left?,
    has|have left, left me alone, upped and left, moved on, done runner|bunk, thing of past,
    is|are history, behind me, deflated, melted|ebbed|slipped|faded|drained away, evaporated,
    dissipated, abated, receded, fizzled|petered out, blown|blew over, run|ran it is course,
    run|ran their course, given|gave up, took|taken hike, took|taken day off, called it quits|day,
    no show, stayed|staying|kept away, never|not materialise|materialize|appeared|appear, retreated,
    ceased, departed, shifted, jogged on, distant memory, quit`,
};

const DEGREES = {
  mild: `a? little|wee|tiny? bit, a? little|tad, slightly, slight, mild, mildly,
    kind|sort of, somewhat, a wee|touch, lowkey, low key`,
  strong: `so, very, really, super, extremely, incredibly, totally, completely, absolutely, mega,
    hella, insanely, seriously, majorly, massively, beyond, utterly, ridiculously, too, such, af,
    unbelievably, bone, fierce, awfully, bloody, deeply, thoroughly, highkey, big time, fucking,
    freaking, damn, highly, as hell|anything|fuck, much`,
};

const CHATTER = `please, thanks, thank you, okay, yeah, yes, yep, oh, hi, hey, hello,
  good morning|night, well, right, alright, ugh, omg, lol, lmao, haha, tbh, ngl, btw, fyi, wow, yay,
  phew, sadly, unfortunately, thankfully, thank god|goodness, at last, to be honest|fair, over here,
  you know, so you know, kindly, cheers, ta, hiya`;

/** These hold a "not" or a "what", yet neither deny nor ask. */
const TURNS_OF_PHRASE = `not going to lie, do not know why, not sure why, no idea why, guess what,
  what a|an, no joke,
  can|could|will|would|does|did|has|have not stop|stopped|quit|shake|shift|budge|believe,
  can|could not stand|handle|bear|help, can|could not deal|cope with?, can|could not get rid of,
  never been|felt so|this|more, no matter what, no wonder, not only|just, that is why, which is why,
  nothing but|helps|works, need help with, let me see|think, what else, what is it called,
  what is word, what do you call it, how to say, how do you|i say, what was it,
  what happened is|was, what i, why i, everything makes me, will not lie, what was i saying,
  what was i going to say, would say, let us see, i suppose|guess|reckon, i do not know,
  could|can not be|feel more, could|can not have? been|felt more, i would say, would you believe,
  do not get me wrong, not to mention, if anything, if i am honest, if that makes sense,
  if you can|could|would, if you do not mind, what can i say, would not you know, you guessed it,
  not half, no surprise|doubt|question|kidding|lie|cap, believe it or not, for what it is worth,
  to say least, needless to say, guess who has|is|got|woke, boy|man|god am i, not without,
  only thing, how do|shall|can i put this|it, where do i start|begin,
    according to mum|dad|nurse|thermometer|watch|fitbit`;

/** Words that carry nothing to log. */
const SMALL_WORDS = {
  /** Leads up to a feeling. */
  feel: 'am, feel, feels, felt, feeling, feelin, woke|woken|waking|wake up?, mood',
  verb: `is, are, was, were, be, been, being, have, has, had, having, do, does, did, doing, done,
    get, gets, got, gotten, getting, go, goes, went, going, keep, keeps, kept, can, could, seem,
    seems, look, looks, looking, looked, take, took, taken, taking, use, used, noticed, noticing,
    notice, experiencing, experienced, experience, manage|managed to?, finish, complete,
    end|ended up, make, makes, making, made, eat, ate, eaten, seen, see, dealing|suffering with,
    gone|went from, battling, nursing, fighting, sporting, rocking, plagued|saddled with,
    spent day|morning|afternoon|evening, needed`,
  preposition: `in, on, of, to, for, with, by, around, into, over, across, near, through, under,
    opposite, beside, towards, down to`,
  filler: `${CHATTER}, ${TURNS_OF_PHRASE}, a, an, the, my, our, some, any, another, more, all,
    quite, pretty, rather, fairly, real, even, ever, actually, honestly, literally, basically,
    definitely, officially, finally, already, yet, also, mostly, mainly, probably, maybe, suddenly,
    constantly, properly, proper, way, extra, weirdly, unusually, surprisingly, particularly,
    especially, at all, sign|signs of, as usual|always|expected, than usual|normal, for once,
    for change, for some|no reason, :, myself, anymore, so far, lately, this week|time, earlier,
    overnight, 1th thing, morning, afternoon, evening,
    all|most day|morning|afternoon|evening|week long?, at times, out of nowhere|blue, a lot,
    like crazy|mad, after|before|at|during|since|until|by breakfast|lunch|dinner|supper, on and off,
    inside, overall, in total, have|got to say|admit, must say|admit,
    it|thing|problem|news is it|this|that, total, up, out, off, 1? single, 1 bit, whatsoever,
    ounce|shred|scrap|iota|jot|smidge|smidgen|whiff|hint|bout|touch|case|spell of, lineup, line up,
    menu, tally, rundown, roundup, verdict, status, update, theme, vibe, main? complaint|complaints,
    symptom, symptoms, in tow, to boot, galore, to report, asf, fr, innit`,
  woke: 'woke|woken up?',
  satOrSun: 'sat, sun',
  article: 'a, an, the, my',
  since: 'ever? since',
  until: 'to, until, through, through to',
  between: 'between',
  /** The day after one of these is only a yardstick: "worse than yesterday". */
  comparison: 'than|unlike on?, than it|i|they was|were on?, as, compared to|with',
  /** Ends the reach of a "no". */
  affirming:
    'just, only, merely, more like, no|without|any trouble|problem|problems|difficulty|issues',
  again: 'again, still, too, same, as well, ditto, worse, so do|does|is|are|did',
};

/** Matched as written, since the form of these words matters. */
export const GRAMMAR = {
  ...JOINTS,
  ...SUBJECTS,
  ...NEGATIONS,
  ...STANCES,
  ...DEGREES,
  ...SMALL_WORDS,
  correction: `no wait|sorry|actually, wait|actually|sorry no, wait, sorry, i mean|meant, or rather,
    make|scratch that, hang on`,
  noteLead: 'for, on, to, that, saying, that says, to say, :',
  /** The rest of the message is the text of a note. */
  note: `can|could? you? add|save|leave|write|log|put|new note,
    can|could? you? add|put|write|save it? to|in notes|diary|journal, journal|diary|notes :`,
  /** The same, unless the rest is an entry: "make a note that I had cramps". */
  noteOrEntry: 'can|could? you? make|take note, note :, note to self, note|jot|write down? that',
};

export const ILL_WORDS = wordSet('ill, sick, unwell, poorly, crook, bug, flu, cold, covid, virus');

export const PRESENT_VERBS = wordSet(`am, is, are, have, has, do, does, can, feel, feels, keep,
  keeps, hurts`);

/** After "I", these tell of a routine: "I take the pill at 8". */
export const ROUTINE_VERBS = wordSet(
  `get, go, take, use, eat, run, walk, swim, jog, cycle, play, train, exercise, travel, fly, cry,
    bloat, break`,
);

export const PAST_VERBS = wordSet(
  `was, were, had, did, got, felt, went, took, kept, could, woke, slept, threw, ate, ran, walked,
    swam, cycled, jogged, hiked, biked, rode, danced, played, lifted, worked, trained, flew, drove,
    travelled, traveled, landed, came, began, started, arrived, showed, ended, finished, stopped,
    noticed, cried, vomited, puked, tested, used, forgot, missed, spent, managed, made, bled, ached,
    gave, changed, passed, saw`,
);
