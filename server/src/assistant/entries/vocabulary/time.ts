export const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
];

const WEEKDAY = WEEKDAYS.join('|');
const MONTH =
  'january|february|march|april|may|june|july|august|september|october|november|december';
const PART_OF_DAY = 'morning|afternoon|evening|night|lunchtime';
const ROUGHLY = 'about|around|roughly?';

/** Days that fall on the same date every year, by the words that name them. */
export const HOLIDAYS = {
  valentine: 'february 14',
  halloween: 'october 31',
  'christmas eve': 'december 24',
  'christmas day': 'december 25',
  'boxing day': 'december 26',
};

export const DAY_PHRASES = {
  today: `today, now, tonight, this morning|afternoon|evening|am|lunchtime, currently,
    at the moment|minutes, earlier today, ${ROUGHLY} #|an|few|couple of? hours|minutes ago,
    half hours ago`,
  yesterday: `yesterday ${PART_OF_DAY}?, last evening, a day ago`,
  lastNight: 'last night',
  twoDaysAgo: 'the? day before yesterday|last, the? night before last',
  dayBefore: 'the day|night before, the previous day',
  dayAfter: 'the? next|following day|morning, the day after',
  ago: `${ROUGHLY} #|a|couple|few of? day|days|night|nights|week|weeks ago|back today?`,
  weekday: `last|past|this? ${WEEKDAY} ${PART_OF_DAY}?, on|last? sat|sun ${PART_OF_DAY}?,
   this past ${WEEKDAY}, ${WEEKDAY} just? gone`,
  date: `${WEEKDAY}? ${MONTH} #|#th #year?, on|${WEEKDAY}? #|#th ${MONTH} #year?, #date,
    #|#th to #|#th ${MONTH}, on|for #/10, ${WEEKDAY} last week, last week on? ${WEEKDAY}`,
  holiday: `valentine|valentines is? day, on valentines|halloween, christmas eve|day, boxing day`,
  dayOfMonth: `the|on #th, ${WEEKDAY} #th`,
  weekend: 'the|last|all|this weekend, at|over weekend',
  lastDays: `last|past #|few|couple days|nights|mornings, for #|few|couple days|nights,
    #|#th day|days|night|nights|morning|mornings running|straight,
    #|#th day|days|night|nights|morning|mornings in row`,
  future: `tomorrow ${PART_OF_DAY}?, day after tomorrow, later today|tonight, soon,
    next week|month|year|weekend|time|${WEEKDAY}, coming ${WEEKDAY}, any day|minutes now,
    in #|a|few|couple day|days|week|weeks|month|months, in an hours, upcoming`,
  /** Past, but no day that could be logged. */
  longAgo: `last week|month|year|cycle|time|summer|winter|spring|autumn|fall|christmas,
    weeks|month|months|year|years|ages|while ago|back, in ${MONTH}|#year,
    as teen|teenager|kid|child, when i was #|younger|little|pregnant, in the past,
    the other day|week, growing up, the day|night before|after period,
    in teens|twenties|thirties|youth|childhood|lockdown,
    back in|at uni|university|college|school|day, back then|when, during puberty|lockdown|pregnancy,
    in high|secondary|primary|boarding school,
    through teens|twenties|thirties, for decade, decade|decades ago, once upon time,
    at age #, as girl|student,
    last term|semester, childhood, until i was #, before i had kids|children`,
};

export const DURATION_PHRASES = {
  // A round number of "m" under 100 is seldom metres.
  minutes: '# minutes, 5|10|15|20|25|30|35|40|45|50|55|60|75|90 m',
  hundredAndMinutes: 'hundred and? #? minutes',
  hours: '#|an? hours',
  hoursAndMinutes: '#|an hours and? # minutes|m, #|an hours 10|15|20|30|40|45|50',
  hoursAndAHalf: '#|an? hours and half, # and half hours',
  hoursAndAQuarter: '#|an? hours and quarter',
  halfHour: 'half|1/2 hours',
  quarterHours: '#? quarter|quarters hours',
  coupleOfHours: 'couple hours',
};
