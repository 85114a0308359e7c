import { isEvent, SYMPTOM_IDS, type SymptomId } from '../catalog/symptoms';
import { CYCLE_PHASES } from '../cycle/phase';
import { ESTIMATE_REMINDER } from '../reminder';
import { type Article, ARTICLES, findArticle } from './index';
import { SOURCES } from './sources';

const PLEASANT_SYMPTOMS: SymptomId[] = [
  'happy',
  'calm',
  'confident',
  'energetic',
  'focused',
  'clear_skin',
  'slept_well',
];

const textOf = ({ title, summary, tips, seekCare = '' }: Article) =>
  [title, summary, ...tips, seekCare].join(' ');
const idsWhere = (matches: (article: Article) => boolean) =>
  ARTICLES.filter(matches).map(article => article.id);
const idsSaying = (words: RegExp) => idsWhere(article => words.test(textOf(article)));
const idsListing = (symptom: SymptomId) =>
  idsWhere(article => article.symptomIds.includes(symptom));

describe('findArticle', () => {
  it.each(CYCLE_PHASES)('finds the article for the %s phase', phase => {
    expect(findArticle(`phase-${phase}`)?.phases).toEqual([phase]);
  });

  it('finds the article for a late period', () => {
    expect(findArticle('late-period')?.title).toBe('A late period');
  });

  it('finds nothing for an unknown id', () => {
    expect(findArticle('football')).toBeUndefined();
  });
});

describe('every article', () => {
  it('has its own id', () => {
    expect(new Set(ARTICLES.map(article => article.id)).size).toBe(ARTICLES.length);
  });

  it('sums up in three sentences at most', () => {
    expect(idsWhere(({ summary }) => summary.split(/[.?] /).length > 3)).toEqual([]);
  });

  it('has two to four tips', () => {
    expect(idsWhere(({ tips }) => tips.length < 2 || tips.length > 4)).toEqual([]);
  });

  it('has six phrasings or more', () => {
    expect(idsWhere(({ askedAs }) => askedAs.length < 6)).toEqual([]);
  });

  it('shares no phrasing with another', () => {
    const phrasings = ARTICLES.flatMap(article => article.askedAs);
    expect(phrasings).toEqual([...new Set(phrasings)]);
  });
});

describe('sources', () => {
  it('are https addresses', () => {
    expect(idsWhere(({ source }) => !source.url.startsWith('https://'))).toEqual([]);
  });

  it('are all cited', () => {
    expect(new Set(ARTICLES.map(article => article.source))).toEqual(
      new Set(Object.values(SOURCES)),
    );
  });
});

describe('symptoms', () => {
  it('have an article when they are unpleasant', () => {
    const unpleasant = SYMPTOM_IDS.filter(id => !isEvent(id) && !PLEASANT_SYMPTOMS.includes(id));
    expect(unpleasant.filter(id => idsListing(id).length === 0)).toEqual([]);
  });

  it('are listed on two articles at most', () => {
    expect(SYMPTOM_IDS.filter(id => idsListing(id).length > 2)).toEqual([]);
  });
});

describe('the wording', () => {
  it('gives no dose', () => {
    expect(
      idsSaying(/\b(\d+|one|two|three) ?(mg|mcg|g|ml|iu|tablets?|capsules?|pills?)\b/i),
    ).toEqual([]);
  });

  it('gives no calorie advice', () => {
    expect(idsSaying(/calorie|kcal/i)).toEqual([]);
  });

  it('calls no day safe', () => {
    expect(idsSaying(/(?<!no day is )\bsafe|infertile|low.(chance|risk)|unlikely/i)).toEqual([]);
  });

  it('puts no number on a chance', () => {
    expect(idsSaying(/%|percent/i)).toEqual([]);
  });

  it('assumes no gender or partner', () => {
    expect(idsSaying(/\b(wom[ae]n|girls?|she|he|boyfriend|husband|partner)\b/i)).toEqual([]);
  });

  it('has no emoji', () => {
    expect(idsSaying(/\p{Extended_Pictographic}/u)).toEqual([]);
  });

  it.each([
    'late-period',
    'could-i-be-pregnant',
    'safe-days',
    'sex-on-a-period',
    'emergency-contraception',
    'missed-pills',
    'pain-relief',
  ])('is fixed for %s', id => {
    expect(findArticle(id)?.verbatim).toBe(true);
  });

  it('is fixed wherever people ask "do I have X?"', () => {
    const asksForDiagnosis = (phrasing: string) => phrasing.startsWith('do I have');
    expect(
      idsWhere(({ askedAs, verbatim }) => askedAs.some(asksForDiagnosis) && !verbatim),
    ).toEqual([]);
  });
});

describe('the reminder', () => {
  it('is asked for by just the articles that touch its subjects', () => {
    expect(idsWhere(article => article.needsReminder === true)).toEqual(
      idsSaying(/fertil|ovulat|\bsex|pregnan|contracept/i),
    );
  });

  it('is left out of the text', () => {
    expect(idsWhere(article => textOf(article).includes(ESTIMATE_REMINDER))).toEqual([]);
  });
});
