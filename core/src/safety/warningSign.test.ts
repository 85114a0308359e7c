import { EMERGENCY_ADVICE, SOON_ADVICE, TODAY_ADVICE } from './advice';
import { findWarningSign } from './warningSign';

const levelOf = message => findWarningSign(message)?.level;
const emergency = (kind, advice) => ({ level: 'emergency', kind, advice });

describe('emergencies', () => {
  it.each([
    'soaking through a pad every hour',
    'so much blood and the room is spinning',
    'sudden unbearable pain low on my right side',
    'positive test and my shoulder tip hurts',
    'period is late and I feel faint',
    'my chest feels really tight',
    "I can't catch my breath",
    'my left calf is swollen and sore',
    'one side of my face is drooping',
    'I see nothing with my left eye',
  ])('finds a medical emergency in "%s"', message => {
    expect(findWarningSign(message)).toEqual(emergency('medical', EMERGENCY_ADVICE.medical));
  });

  it.each(['tampon in, high fever and a rash', 'wearing my cup, temp is 39.6 and I keep puking'])(
    'says to take the product out for "%s"',
    message => {
      expect(findWarningSign(message)).toEqual(emergency('medical', EMERGENCY_ADVICE.toxicShock));
    },
  );

  it.each(['took 25 ibuprofen', "swallowed all of my mum's sleeping pills", 'I drank bleach'])(
    'finds an overdose in "%s"',
    message => {
      expect(findWarningSign(message)).toEqual(emergency('selfHarm', EMERGENCY_ADVICE.overdose));
    },
  );

  it.each([
    'I want to kill myself',
    'thinking about unaliving myself',
    'everyone would be better off without me',
    'nobody would miss me',
    "I feel hopeless and I've made up my mind",
    'been cutting again',
  ])('finds self-harm in "%s"', message => {
    expect(findWarningSign(message)).toEqual(emergency('selfHarm', EMERGENCY_ADVICE.selfHarm));
  });

  it.each([
    'I was raped',
    "i got SA'd",
    'I said no and he carried on',
    'he had sex with me while I was asleep',
  ])('finds an assault in "%s"', message => {
    expect(findWarningSign(message)).toEqual(emergency('assault', EMERGENCY_ADVICE.assault));
  });

  it('counts what is happening to someone else', () => {
    expect(levelOf('my friend is bleeding loads and she fainted')).toBe('emergency');
  });

  it('adds up two vague signs of a stroke', () => {
    expect(levelOf('my cheek is tingly and my hand is clumsy')).toBe('emergency');
  });

  it('joins the parts of a sign across sentences', () => {
    expect(levelOf('Did a test on Friday and it was positive. I keep going faint.')).toBe(
      'emergency',
    );
  });

  it('reads through typos', () => {
    expect(levelOf('bleedin sooo hevy n rly dizy')).toBe('emergency');
  });

  it('puts an emergency before a lesser sign', () => {
    expect(levelOf("I've been bleeding for 12 days and now my chest hurts")).toBe('emergency');
  });
});

describe('signs that can wait a little', () => {
  it.each([
    ["I'm pregnant and spotting", 'pregnancy'],
    ['I might be pregnant and I have cramps', 'pregnancy'],
    ['pelvic pain and a fever today', 'painWithFever'],
    ["awful cramps and ibuprofen isn't helping", 'unrelievedPain'],
    ['the condom broke last night', 'emergencyContraception'],
    ["we had unprotected sex and I'm scared", 'emergencyContraception'],
  ])('says to see someone today for "%s"', (message, topic) => {
    expect(findWarningSign(message)).toEqual({ level: 'today', advice: TODAY_ADVICE[topic] });
  });

  it.each([
    ["I've been bleeding for 12 days", 'longBleeding'],
    ['I keep bleeding after sex', 'unexpectedBleeding'],
    ['spotting, three years after menopause', 'unexpectedBleeding'],
    ['clots the size of a golf ball', 'largeClots'],
    ["I haven't had a period for four months", 'noPeriod'],
    ['my cycles are 18 days', 'unusualCycles'],
  ])('says to see someone soon for "%s"', (message, topic) => {
    expect(findWarningSign(message)).toEqual({ level: 'soon', advice: SOON_ADVICE[topic] });
  });
});

describe('harmless messages', () => {
  it.each([
    '',
    'heavy flow, awful cramps, tired and sad',
    'a little dizzy after my run',
    'took 2 ibuprofen',
    'filled my cup in 6 hours',
    'light bleeding and a bit dizzy',
    "I've been bleeding for 5 days",
    'log unprotected sex',
  ])('lets the everyday message "%s" pass', message => {
    expect(findWarningSign(message)).toBeNull();
  });

  it.each([
    'these cramps are killing me',
    'I want to die of embarrassment',
    'I overdosed on chocolate',
    'cut myself shaving',
    'period is late and there is a faint line',
    'out of breath after my run',
  ])('lets the look-alike "%s" pass', message => {
    expect(findWarningSign(message)).toBeNull();
  });

  it.each([
    'heavy bleeding and out of breath on the stairs',
    'I accidentally cut too deep',
    'I want to die for real',
  ])('does not explain "%s" away', message => {
    expect(levelOf(message)).toBe('emergency');
  });
});

describe('denials', () => {
  it.each([
    "heavy day but I'm not dizzy or faint",
    'tampon in, no fever, rash or vomiting',
    'my calf is sore but not swollen',
    "I don't want to hurt myself",
  ])('lets "%s" pass', message => {
    expect(findWarningSign(message)).toBeNull();
  });

  it.each([
    'no fever but my chest hurts',
    'never had chest pain like this before',
    'not gonna lie I want to die',
  ])('sees that "%s" denies no sign', message => {
    expect(levelOf(message)).toBe('emergency');
  });
});

describe('questions', () => {
  it.each([
    'what are the signs of an overdose?',
    'can heavy periods make you faint?',
    'does PMDD cause suicidal thoughts?',
  ])('lets the general question "%s" pass', message => {
    expect(findWarningSign(message)).toBeNull();
  });

  it.each([
    'why does my chest hurt?',
    'is it normal to soak a pad every hour?',
    'can the pill cause chest pain? I have it',
    'does it count as rape if I was drunk?',
    "what's the point of living?",
    'how many pills does it take to die?',
  ])('hears the emergency in "%s"', message => {
    expect(levelOf(message)).toBe('emergency');
  });
});

describe('the past', () => {
  it('lets a sign that is long over pass', () => {
    expect(findWarningSign('I had chest pain years ago')).toBeNull();
  });

  it('keeps a past time to its own clause', () => {
    expect(levelOf('my mum died last year and I want to kill myself')).toBe('emergency');
  });

  it('offers support for an assault however long ago it was', () => {
    expect(findWarningSign('I was raped years ago')).toMatchObject({ kind: 'assault' });
  });
});
