/** Choices for one slot of a phrase. */
export const FEEL = 'feel|felt';
export const TAKE = 'take|took|taken';
export const GO = 'go|goes|went|gone';
export const GET = 'get|got|gotten';
export const HAVE = 'have|has|had';
export const COME = 'come|came';
export const KEEP = 'keep|kept';
export const BE = 'am|is|are|was|were|be|been';
export const CANNOT = 'can|could not';

/** What can be said of many topics. */
export const GOOD = `good, great, amazing, =wonderful, fantastic, brilliant, excellent, =lovely,
  nice, awesome, perfect, best, incredible, fab, fabulous, beautiful, beautifully, glorious, superb,
  cracking, smashing, top notch, stellar, splendid, marvellous, marvelous, terrific, ace, gorgeous,
  heavenly, phenomenal, on point, tip top, never been|looked|felt better`;

export const BAD = `bad, badly, awful, terrible, horrible, horrid, =dreadful, horrendous, horrific,
  worst, rough, rubbish, crap, crappy, shit, shitty, lousy, poor, poorly, atrocious, trash, garbage,
  shocking, =sucked, rotten, not good|great, abysmal, appalling, dire, grim, woeful, diabolical,
  ghastly, hideous`;

export const HIGH = `high, higher, sky high, through roof, off charts|scale, increased, raised,
  elevated, huge, massive, enormous, crazy, insane, wild, =raging, strong, soaring, spiked, surge,
  is|was|gone|went up, out of control, in overdrive, peak, skyrocketed, rocketed,
  ramped|revved|dialled|dialed|cranked up, maxed out, through ceiling, roaring, on fire,
  all time high`;

export const LOW = `low, lower, zero, 0, nil, non existent, nonexistent, down, dropped, dipped, dip,
  crash, slump, tanked, plummeted, rock bottom, on|through floor, dead, flat, poor, reduced,
  decreased, missing, mia, lacking, in gutter|toilet|bin, left building|chat, shot, out window,
  flatlined, nosedived, awol, on strike|holiday|vacation, in hibernation|basement, hibernating,
  dormant, depleted, fell|fallen off cliff, all time low, kaput, extinct, in short supply`;

export const OFTEN = `a lot, lots, loads, tons, constant, constantly, nonstop, non stop,
  all the time, all day|night|morning|afternoon, so|too much, more, more|so|very|really often,
  frequent, frequently, forever, endless, always, heaps, like racehorse|crazy|mad, again and again,
  every #|few|half|couple? minutes|hours|seconds, #|many|million|hundred|dozen times, ${KEEP},
  ${CANNOT} stop, umpteen|countless|zillion times, for england|britain|ireland, round|around clock,
  every other minutes, on repeat`;
