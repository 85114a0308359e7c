const PERSON = `sister|sis|brother|mum|mom|mother|mam|mummy|mommy|dad|father|parents|daughter|son|\
kid|kids|child|children|baby|toddler|teen|teenager|niece|nephew|cousin|aunt|auntie|uncle|grandma|\
gran|granny|nan|grandmother|grandad|grandpa|wife|husband|hubby|partner|boyfriend|girlfriend|fiance|\
fiancee|ex|friend|friends|mate|buddy|pal|roommate|flatmate|housemate|roomie|coworker|colleague|boss|manager|\
neighbour|neighbor|classmate|teammate|teacher|coach|doctor|gp|nurse|patient|client|twin|family|dog|\
puppy|cat|lady|kitten|student|students|girl|girls|woman|women|guy|people|everyone|everybody|someone|somebody|eldest|youngest`;

const ASKING_VERB =
  'am|is|are|was|were|do|does|did|can|could|should|shall|will|would|have|has|might';
const LOG_VERB =
  'log|add|record|track|mark|note|put|save|enter|jot|write|register|pop|set|stick|chuck';

/** Words that join clauses, or set something apart from the rest of one. */
const JOINTS = {
  and: 'and, plus, as well as, along with, and? then, and also',
  or: 'or, nor, /',
  but: `but, though, although, however, except, apart from, other than, besides, whereas, instead,
    otherwise, anyway`,
  because: 'because, bc, which, hence, so that',
  /** What follows has its own day: "sore from yesterday's run". */
  cause: `about, from, because|bc|cause of, due to, thanks to, ahead of, for my|our, re, regarding,
    at the thought of`,
  /** What follows only sets the scene: "dizzy after yoga". */
  setting: 'after, before, during, at, while, whilst, despite, post, pre, mid, on the way to',
  sequence: 'after, before, during, into',
  /** An "I" after one of these goes on with the same thought. */
  subordinator: 'that, like, whether, as, how, where, until, think, guess, reckon, say, said',
};

const SUBJECTS = {
  self: `i, we, me and ${PERSON}, ${PERSON} and i|me`,
  me: 'me, myself, mine, us',
  my: 'my',
  thirdPerson:
    'is, are, was, were, has, had, got, gets, feels, keeps, seem, seems, look, looks, sounds',
  person: `me|best|little|big|older|younger|teenage? ${PERSON}, she, he, her, his, you, your, their,
    co worker, # year old, little 1, they are all, next to me, other half`,
  theirs: 'her, his, their',
  pronoun: 'it, they, them, that, this, these, those, there, everything, things, both',
};

const NEGATIONS = {
  negation: `no, not, never, without, zero, 0, neither, nor, none of, no longer, no more, free of,
    free from, instead of, rather than, skip, skipped, skipping, missed, forgot, forgotten,
    cancelled, canceled, avoided, bailed on, got? rid of, goodbye, bye bye?, far from, expected, got over, am over, recovered from,
    nearly, almost, cured, ran|run|running out of`,
  /** Short of a denial, but enough for a lack: "barely any appetite". */
  scarcely: `barely, hardly, scarcely, struggling|struggled|struggle to|with, trouble,
    difficulty, hard|difficult|impossible|unable to, hard time, lack|lacking|loss of?, lost,
    losing, out of, low on, very little, problems, ages|forever|hours to, less`,
  /** Ends what comes straight after it: "stopped cramping". */
  ceased: 'stopped, done, finished, quit',
  gone: `gone away?, went away, go|going away, stopped, stop, stopping, passed, eased off|up?,
    cleared up?, lifted, disappeared, vanished, subsided, settled down?, faded, resolved, better,
    wore|worn off, let|letting up, calmed|died|gone|went|come down, broke, broken, healed, ended,
    none, nope, no more, free, fine, over, finished, done, not anymore, not any more, at bay,
    absent, nil, nada, zilch, zero, nowhere, buggered|cleared|backed off, packed it in, sorted,
    never|not came|come|arrived|arrive|happened|happen|hit|materialised|materialized|returned back?,
    never|not turned|turn|showed|show|shown up?, not issue|problem`,
};

/** Words that show a clause to be something other than a report of the user's own day. */
const STANCES = {
  request: `log, add, record, track, mark, note, put, save, enter, register, logging, ${LOG_VERB} me? down, make|take note,
    can|could|would|will you|i|we please? ${LOG_VERB} me? down?,
    want|need|like|forgot|meant to ${LOG_VERB} down?,
    would like|love to ${LOG_VERB}, can|could you please? make note, should ${LOG_VERB},
    forgot|meant|wanted|want to say|mention, forgot|meant|wanted|want to tell you, wanted|want? to let you know, letting you know,
   
    would you mind logging|adding, let us ${LOG_VERB}, want|need you to ${LOG_VERB}`,
  /** Opens a question wherever it stands. */
  question: `what, why, when|where|how|who ${ASKING_VERB}, how to|long|many|much|often|come,
    should|shall|can|could|do|does|will|would|may i, is|does|could|would|will it|this|that be?,
    is it|this|that normal|common, is|are there, can|could|do|would|are you, any tips|advice|ideas|suggestions|remedies,
    tell|show|teach me, explain, define, describe, wonder, wondering, curious, question,
    want|need|like to know|ask|learn|understand, does? anyone|anybody`,
  /** Opens a question only as the first words of a clause. */
  opener: `is, are, does, can, should, would, will, which, who, where,
    am|did|have|has|was|were|had i|you|we|it, has|have|was|were my, do`,
  supposing: `if, unless, in case, suppose, supposing, imagine, let us say, hypothetically, ages|weeks|months|years|while since,
    assuming, pretend, wish, hope, hoping, hopefully, praying, fingers crossed, thought,
    dreamt|dreamed that? i, worried|scared|afraid that|i|it, scared|afraid|terrified|fear|risk|chance of,
    worried about getting|having, in the event`,
  plan: `will, going to, about to, plan, plans, planning, planned, intend, want|wants|wanted to,
    need|needs to, have|has to, should, might, may, would, must, ought, supposed to, meant to,
    thinking of|about, considering, expect, expecting, waiting for|on, booked, scheduled,
    aiming, goal, looking forward to, dreading, bracing, ready for, preparing for, signed up,
    off to, heading, try|trying to be|stay|get|feel|eat|do, would love|like to, let us, 
    want|need more energy|sleep|confidence, want|need better|clear|clearer|good|decent, to avoid|prevent, time to|for, packing for`,
  /** Asks for something other than a new entry. */
  command: `remind, reminder, reminders, delete, remove, undo, erase, unlog, cancel, recommend,
    suggest, give me, search, look up, export, list, show, display, view, pull up, history, chart, graph, trend, trends,
    stats, by mistake|accident, accidentally logged|added, already logged, thanks|you for logging|adding,
    not mean to log|add,  count, summary, summarise, summarize, compare, predict, pattern, patterns, buy, to do :, todo`,
  habit: `usually, always, often, sometimes, normally, typically, generally, occasionally, rarely,
    regularly, tend|tends to, used to, prone to, whenever, history of, never get,
    every|each|most month|months|cycle|cycles|time|period|week|day|days|morning|mornings|night,
    most nights|evenings|weeks, times|twice|once week|month, per day|week, daily, monthly,
    mondays|tuesdays|wednesdays|thursdays|fridays|saturdays|sundays|weekends,
    every monday|tuesday|wednesday|thursday|friday|saturday|sunday|weekend, i suffer from,
    when i am|get|have|eat, when you, as a rule, in general, now and then|again, from time to time,
    once in while, most time, on weekdays, every year|winter|summer|evening|weekend,
    every other day|week|month, person who, type|sort|kind person, all my life, naturally, anxious|happy|calm|nervous|sensitive|moody|confident person,
    by nature,
    gives|makes|leaves me, triggers, diagnosed, before|during|around|after period|periods|ovulation,
    run|runs in family`,
  /** Says what is so in general, unless the clause tells of a day. */
  claim: `can cause|help|make|be|mean|delay|affect|trigger|lead|worsen|ease|give|reduce|happen|bring,
    helps, help with, that|to help, is|are good|bad for, reduces, eases, relieves, worsens, improves,
    affects, delays, prevents, treats, cures, include, includes, lead|leads to, linked|related to,
    to ease|relieve|stop|reduce|treat|fix|cure|soothe|beat, to get rid of,
    ok|okay|safe|fine|alright|normal|possible to`,
  /** Talk about a symptom, rather than of having it. */
  general: `i read, read that|about|somewhere|online, reading|learning|talking|talked about,
    learned|learnt, heard, apparently, supposedly, they say, according to, studies, research, internet|google|tiktok|app says|said, article,
    podcast, documentary, researching, essay|paper|report|thesis on|about,
    video|book|project|presentation|lesson about, info, information, facts, meaning,
    tips, advice, remedies, remedy, treatment, treatments, ideas, recipe, recipes, 
    is|are|be normal|common, is|are|be sign|symptom|symptoms, causes, dose, dosage, recommended, suggested, prescribed, leaflet, helped with, incoming, entry is|was wrong,
    would be, difference between, best way|thing,
    ways to, asked|asking|told me? about, favourite, favorite, side effect|effects, vs, versus`,
};

const DEGREES = {
  mild: 'bit, little, slightly, slight, mild, mildly, kinda, sorta, kind|sort of, somewhat, tad, wee|tiny bit, a wee|touch, lowkey, low key',
  strong: `so, very, really, super, extremely, incredibly, totally, completely, absolutely, mega,
    hella, insanely, seriously, majorly, massively, beyond, utterly, ridiculously, too, such, af,
    unbelievably, bone, fierce, awfully, bloody, deeply, thoroughly, highkey, big time,
    fucking, freaking, damn, highly, as hell|anything|fuck, much`,
};

/** Words that carry nothing to log. */
const SMALL_WORDS = {
  /** Leads up to a feeling. */
  feel: 'am, feel, feels, felt, feeling, feelin, woke|woken|waking|wake up?, mood',
  verb: `is, are, was, were, be, been, being, have, has, had, having, do, does, did, doing, done,
    get, gets, got, gotten, getting, go, goes, went, going, keep, keeps, kept, can, could, seem,
    seems, look, looks, looking, looked, take, took, taken, taking, use, used, noticed, noticing,
    notice, experiencing, experienced, experience, manage|managed to?, finish, complete, end|ended up, make, makes,
    making, made, eat, ate, eaten, seen, see, dealing|suffering with, gone|went from`,
  preposition: 'in, on, of, to, for, with, by, around, into, over, across, near, through, under',
  filler: `a, an, the, my, our, some, any, another, more, all, quite, pretty, rather, fairly, real,
    even, ever, actually, honestly, literally, basically, definitely, officially, finally, already,
    yet, also, mostly, mainly, probably, maybe, suddenly, constantly, properly, proper, way, extra,
    weirdly, unusually, surprisingly, particularly, especially, at all, sign|signs of, please,
    thanks, thank you, ok, okay, yeah, yes, yep, oh, hi, hey, hello, good morning|night, well, right, alright, ugh,
    omg, lol, lmao, haha, tbh, ngl, btw, fyi, wow, yay, phew, sadly, unfortunately, thankfully,
    thank god|goodness, at last, you know, so you know, as usual|always|expected, than usual|normal,
    for once, for change, for some|no reason, :, myself, anymore, so far, lately, this week|time, earlier, overnight, 1th thing, morning, afternoon, evening,
    all|most day|morning|afternoon|evening|week long?, at times, on and off, inside, overall, in total,
    have|got to say|admit, must say|admit, it|thing|problem|news is it|this|that, total, up, out, off, single,
    not going to lie, do not know why, not sure why, no idea why, guess what, what a|an, no joke,
    can|could|will|would|does|did|has|have not stop|stopped|quit|shake|shift|budge|believe,
    can|could not stand|handle|bear|help, can|could not deal|cope with?, can|could not get rid of,
    never been|felt so|this|more, no matter what, no wonder, not only|just, that is why,
    which is why, nothing but|helps|works, need help with, let me see|think, what else, what is it called, what is word, what do you call it, how to say, how do you|i say,
    what was it, what happened is|was, what i, why i, everything makes me, will not lie,
    what was i saying, what was i going to say, kindly, cheers, ta, hiya, whatsoever, would say`,
  woke: 'woke|woken up?',
  satOrSun: 'sat, sun',
  article: 'a, an, the, my',
  since: 'ever? since',
  until: 'to, until, through, through to',
  between: 'between',
  /** The day after one of these is only a yardstick: "worse than yesterday". */
  comparison: 'than|unlike on?, than it|i|they was|were on?, as, compared to|with',
  /** Ends the reach of a "no". */
  affirming: 'just, only, merely, no|without|any trouble|problem|problems|difficulty|issues',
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

const wordSet = (words: string) => new Set(words.split(/\s+/));

export const ILL_WORDS = wordSet('ill sick unwell poorly crook bug flu cold covid virus');

export const PRESENT_VERBS = wordSet('am is are have has do does can feel feels keep keeps hurts');

/** After "I", these tell of a routine: "I take the pill at 8". */
export const ROUTINE_VERBS = wordSet(
  'get go take use eat run walk swim jog cycle play train exercise travel fly cry bloat break',
);

export const PAST_VERBS = wordSet(`was were had did got felt went took kept could woke slept threw
  ate ran walked swam cycled jogged hiked biked rode danced played lifted worked trained flew drove
  travelled traveled landed came began started arrived showed ended finished stopped noticed cried
  vomited puked tested used forgot missed spent managed made bled ached gave changed passed saw`);
