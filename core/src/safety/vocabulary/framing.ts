/** Wording that changes what a mention means: denied, asked about in general, or long over. */
export const FRAMING = {
  sentenceEnd: `<stop>`,

  // A denial runs up to the thing denied: "not feeling at all | dizzy", "no fever or | rash".
  denial: `no, not, without, zero, neither, nor, never !@neverBefore, @denial @deniedFiller,
    @denial .. or|nor, @denial .. <pause> .. <pause>? or|nor, nowhere near, far from, nothing like`,
  deniedFiller: `feel, felt, have, had, has, got, get, been, be, am, is, a, an, any, really,
    actually, currently, very, too, that, particularly, even, remotely, use, wear, experience,
    notice, running, like, actively, soaking, changing, losing, at all,
    sign|thought|history|intention of, think about|of, want|going|plan to, think i|she|it,
    going|bleeding through`,
  // "Never had pain like this" denies nothing.
  neverBefore: `had|felt|been|bled|seen .. this|so|such|before|until,
    had|felt|been|bled|wanted ... before|until, wanted ... so|this|more, thought i`,

  // It reaches to the end of its sentence, unless a particular person comes up there.
  generalOpening: `define, explain, curious, curiosity, hypothetically,
    @questionStart what is|are !happening|wrong|going|this|these|up,
    @questionStart what does|causes|counts|makes|happens,
    @questionStart can|could|does|do|will|would|are !@notAQuestion,
    @questionStart can|could|do|would you|someone get|have|die|faint|overdose|pass|bleed|feel|catch|take,
    @questionStart why|how do|does|can|would !i|my|she|he|it,
    @questionStart is !it|this|that|my|she|he|there|@askingIfNormal,
    how common|rare|likely|often|quickly, how is|are, is it true|possible,
    how do|would|can|will i|you|someone know|tell|spot|recognise|recognize|avoid|prevent|reduce|lower,
    how to spot|recognise|recognize|avoid|prevent|tell, what|which .. sign|symptom|risk|effect,
    difference between, meaning|definition of, tell me about, in general|theory,
    read|heard|learn|learnt|taught|teach .. about|that,
    @lesson about|on|said|says|mentions|lists|warns, for .. @lesson, i read|heard,
    how many|much .. is|are|counts too|as|considered, how many|much ... is|are too many|much,
    when|@questionStart is|does|should .. count|considered,
    research|studies|study|statistics|data|evidence|information|info on|about|into,
    link|connection between`,
  questionStart: `<stop>, <stop> hi|hey|hello|so|okay|also|and|but|question|wondering <pause>?,
    quick|random|general question <pause>?`,
  notAQuestion: `this, these, someone, anyone, you, not, barely, hardly, rather, love, like, be,
    just`,
  // Whoever asks if an urgent sign is normal most likely has it.
  askingIfNormal: `@urgentSign .. normal|okay|bad|serious|dangerous`,
  urgentSign: `@soakingHourly, @chestPain, @breathless, @heavyBleeding, @overdose, @collapse`,
  lesson: `essay, project, homework, assignment, presentation, lesson, article, documentary,
    podcast, leaflet, video, tiktok, book, novel, film, movie, episode, poster, paper, report,
    lecture, assembly, box`,
  particularPerson: `i, my, me, myself, mine, she, her, he, him, his, we, our`,
  // Anywhere in a message, this makes a general question personal.
  ownCase: `happening|happened to me|her, i|she have|has got? it|that|those|these|them|both,
    because i|she|mine am|is|have|has|do|did <stop>, that is me, mine is|are|does, right now,
    i|she have|has|am|is all of, asking for friend`,

  longAgo: `years|year|months ago|back, last year|summer|winter|spring|autumn, used to,
    when i|she was younger|little|kid|child|teenager|teen|#5-19, as kid|child|teenager|teen,
    in #1950-2025, in the past, history of, long time ago, in my teens|twenties,
    year|years|months clean|free, clean for .. year|years|months,
    <stop> .. @longAgo <pause>? i|she`,
  // Anywhere in a message, this brings the past into the present.
  stillGoingOn: `today, tonight, again, still, since, currently, lately, yesterday, relapse, urge,
    anymore, this morning|afternoon|evening|week|time, last night, right now,
    and|but|<pause>|<stop> now, is|are|came|coming back, same feeling|pain|thing`,
};
