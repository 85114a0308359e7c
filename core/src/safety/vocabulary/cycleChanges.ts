/** Bleeding and cycles that are worth an appointment, though not urgent. */
export const CYCLE_CHANGES = {
  overAWeek: `fortnight, #8-365 days, #2-52|few|several|couple of? weeks, over|than week,
    week and half, for weeks|month|months`,
  roughly: `about, around, almost, nearly, over, past, last, straight, more than`,
  longBleeding: `bleeding|bled|bleed|spotting heavily|nonstop? for? @roughly? @overAWeek !@fromAnotherDay,
    period .. last|lasted|lasting|going|gone on? for? @roughly? @overAWeek !@fromAnotherDay,
    on|had @their|this period for @roughly? @overAWeek, @overAWeek of .. bleeding|spotting,
    day #8-60 of @their|this? period|bleeding, #8-60 th day of @their? period|bleeding,
    still bleeding .. @overAWeek, @overAWeek ... still bleeding, day #8-20 ... still bleeding,
    period|bleeding not stop|end|finish .. @overAWeek`,
  fromAnotherDay: `ago, late, early, before, after, apart, into, pregnant`,

  unexpectedBleeding: `@bleeding .. between @their? periods|cycles,
    @bleeding .. after|during .. sex|intercourse, after sex|intercourse .. @bleeding,
    @bleeding .. time .. sex, bleeding|bleed mid|middle .. cycle, mid cycle bleeding,
    bleeding ... not on|due @their period`,
  pastMenopause: `postmenopausal, post menopause|menopausal,
    after|since|past|finished @their? menopause, went|been|gone through menopause,
    menopause .. years ago, periods stopped|ended .. year ago, no|not .. period for|in .. year`,

  largeThing: `golf, golfball, ping, tennis, egg, plum, lemon, lime, orange, fist, palm, hand,
    walnut, quarter, coin, inch, #2.5-30 cm|centimetres|centimeters, 10|50 p`,
  largeClots: `big|bigger|large|huge|massive|giant|enormous .. clot,
    clot big|large|huge|massive|enormous, clot .. size|big|bigger|larger|like|over .. @largeThing,
    @largeThing size? blood? clot`,

  threeMonthsOrMore: `year, #3-60|several|many months, for|in months, #90-999 days, #13-99 weeks`,
  monthsWithoutPeriod: `no|not|without .. period .. @threeMonthsOrMore, miss|skipped #3-24 periods,
    @threeMonthsOrMore .. since|without|no .. period, period .. @threeMonthsOrMore late,
    last period was .. @threeMonthsOrMore ago,
    period stopped|missing|disappeared .. @threeMonthsOrMore,
    period .. not come|came|show|arrive .. @threeMonthsOrMore`,

  // 36 to 45 days is usual for a teenager, and a message does not tell us the writer's age.
  unusualLength: `#10-20|#46-200 days, #1-2|#7-20 weeks, other week, #2-3 months`,
  unusualCycles: `cycle are|is|last|run|average|been only|usually? @roughly? @unusualLength !@fromAnotherDay|in,
    period .. every @unusualLength, periods .. @unusualLength apart, #10-20|#46-200 day cycle,
    cycle .. vary|differ by .. #10-99 days`,
};
