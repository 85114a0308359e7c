/** Pregnancy, known or possible, and sex that could lead to one. */
export const PREGNANCY = {
  pregnancy: `pregnant, pregnancy !test, positive .. test|hpt|result, test|hpt|stick .. positive,
    got|had|have|faint positive, bfp, two|2|second pink|blue? lines|line, knocked up, up duff,
    #4-42 weeks along|gone|in, i|she am|is about|around? #4-42 weeks !late|overdue, trimester,
    am|is expecting !my|her|it|to, miscarrying|miscarriage|ectopic, embryo|ivf transfer`,
  possiblePregnancy: `@pregnancy, period .. late|overdue|missing|delayed, late|overdue .. period,
    miss|missed|skipped .. period, day|week|month|fortnight late|overdue, i|she am|is late !for|to,
    no|not .. period .. for|in|since, period .. not|never come|came|arrive|show|start|here,
    not come on, pregnancy test, ivf, @condomFailed ... weeks|month, @unprotectedSex ... weeks|month`,

  condom: `condom|johnny|rubber|protection`,
  condomFailed: `@condom .. broke|broken|break|split|rip|tore|torn|burst|pop|snap|slip|fail|leak|hole,
    @condom .. came|come|fell|slid off, @condom .. stuck|inside,
    broken|split|ripped|torn|burst|broke @condom, hole|tear|rip in @condom`,
  unprotectedSex: `unprotected, without|no using? any? @condom|contraception,
    not|never|forgot to? use|wear|wore|have any? @condom|contraception|anything, forgot @condom,
    came|finished|ejaculated|cum|nutted inside, came|finished|ejaculated|cum|nutted in me|her,
    pull out, did it raw, miss|forgot .. pill ... sex, sex ... miss|forgot .. pill`,
  morningAfterPill: `morning after pill, plan b, ellaone|levonelle,
    emergency contraception|contraceptive|pill`,
  needsEmergencyContraception: `need|want .. @morningAfterPill, too late .. @morningAfterPill,
    should|can|do i|she|we take|get|buy @morningAfterPill`,
};
