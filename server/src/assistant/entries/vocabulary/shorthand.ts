import { wordSet } from './wording';

/** Reads "u|ya: you, idk: i do not know" into a map from each short form to its words. */
const shortForms = (table: string) =>
  table.split(',').flatMap(row => {
    const [forms = '', words = ''] = row.split(':').map(part => part.trim());
    return forms.split('|').map((form): [string, string[]] => [form, words.split(/\s+/)]);
  });

const PAUSES = ['..', '...', '…', '-', '–', '—', '(', ')', 'comma'];

/** Contractions are listed without their apostrophe, unless they then spell another word. */
export const RESPELLINGS = new Map([
  ...PAUSES.map((mark): [string, string[]] => [mark, [',']]),
  ...shortForms(`im: i am, ive: i have, its: it is, thats: that is, whats: what is, whens: when is,
    hows: how is, whys: why is, wheres: where is, theres: there is, heres: here is, hes: he is,
    shes: she is, theyre: they are, youre: you are, weve: we have, let's|lets: let us,
    cant|cannot|cnt: can not, wont: will not, dont|dnt: do not, doesnt: does not,
    didnt|didn: did not, isnt|aint: is not, amnt: am not, dyou|dya: do you, cannae: can not,
    dinnae: do not, didnae: did not, nae: no, arent: are not, wasnt: was not, werent: were not,
    havent|havnt: have not, hasnt: has not, hadnt: had not, couldnt|cudnt|coudnt: could not,
    wouldnt: would not, shouldnt: should not, gonna: going to, imma: i am going to, wanna: want to,
    gotta: have to, dunno: do not know, idk: i do not know, outta: out of, lotta: lot of,
    &|+|n|nd|adn: and, w|w/: with, w/o: without, u: you, ur: your, r: are, y: why, wat|wut: what,
    wen: when, hw: how, ppl: people, agn: again, hv|hav: have, cos|coz|cuz|bcs|bcoz: because,
    tho: though, b4: before, abt: about, thru: through, til|till: until, v|vv: very,
    rly|rlly|rele: really, pls|plz: please, rn|atm: now, tdy|tday|2day: today,
    tonite|2nite|2night: tonight, nite: night, yday|yest|ystrdy|ytd|yesty|yda: yesterday,
    tmr|tmrw|tmw|tomoz|tomo|2moro: tomorrow, morn: morning, arvo: afternoon, wk: week, wks: weeks,
    wknd: weekend, fortnight: 2 weeks, mon: monday, tue|tues: tuesday, wed|weds: wednesday,
    thu|thur|thurs: thursday, fri: friday, jan: january, feb: february, mar: march, apr: april,
    jun: june, jul: july, aug: august, sep|sept: september, oct: october, nov: november,
    dec: december, min|mins|minute: minutes, h|hr|hrs|hour: hours, fourty: forty, alot: a lot,
    lil: little, bf: boyfriend, gf: girlfriend, bff|bestie: friend, choc|choccy|choco: chocolate,
    brekkie|brekky|bfast: breakfast, preg|preggo|preggers: pregnancy, temp: temperature, teh: the,
    bak|bck: back, hed: head, pil: pill, craps: cramps, lite: light, sda: sad, nto: not, gto: got,
    hedake|headake: headache, mi|ma: my, soar: sore, pane: pain, crams: cramps, boated: bloated,
    boating: bloating, achey: achy, ake: ache, akes: aches`),
]);

/** The other endings after an apostrophe. A possessive "s" is dropped. */
export const ENDINGS = new Map(shortForms('ll: will, d: would, ve: have, re: are'));

/** A capitalised word beside one of these is no typo: "to Rome", "Maya has". */
export const BEFORE_NAME = wordSet('to, in, from');
export const AFTER_NAME = wordSet('has, had, got, gets, feels, said, says, took, ran, threw');

export const HESITATIONS = wordSet('um, umm, uh, uhh, uhm, er, erm, em, ehm, och, hmm, mm, ah, eh');

/** Fillers only when a comma follows. */
export const SPOKEN_ASIDES = wordSet(`like, you know, kind of, sort of, basically, literally,
  honestly, really, very, just`);

/** May stand inside any phrase without changing it. */
export const PADDING = wordSet(`a, an, the, my, some, any, this, that, these, those, so, very,
  really, real, super, quite, pretty, rather, bit, little, kinda, sorta, kind, sort, of, just,
  totally, completely, absolutely, literally, actually, honestly, seriously, extremely, incredibly,
  slightly, properly, proper, fairly, such, even, still, also, finally, already, definitely,
  officially, basically, constantly, suddenly, mega, hella, like, fucking, freaking, damn, way,
  extra, weirdly, unusually, surprisingly, ridiculously, ever, kindly, please, maybe, quickly,
  bloody, fierce, lowkey, awfully, tad`);
