import { ARTICLES, findArticle, type Article } from '../articles';
import type { SymptomId } from '../catalog/symptoms';
import type { ByPhase, CyclePhase } from '../cycle/phase';
import type { SymptomCounts } from '../patterns/symptomCounts';
import { typicalBeforePeriod, typicalIn } from '../patterns/typical';

const TIPS_PER_PHASE = 3;

/** These fill the places that the user's own symptoms leave. */
const GENERAL_ARTICLES: ByPhase<string[]> = {
  menstrual: ['phase-menstrual', 'eating-well', 'workouts'],
  follicular: ['phase-follicular', 'workouts'],
  ovulatory: ['phase-ovulatory', 'workouts'],
  luteal: ['phase-luteal', 'sleep', 'workouts'],
};

const ABOUT_OVULATION = new Set(['phase-ovulatory', 'ovulation-pain', 'discharge']);

export interface PhaseTip {
  article: Article;
  text: string;
  /** The user's symptom that it was chosen for; missing for a general tip. */
  symptomId?: SymptomId;
}

/** One line of an article on a warning sign would leave out its advice to see someone. */
const excerptOf = ({ verbatim, summary, tips }: Article) =>
  verbatim ? summary : (tips[0] ?? summary);

/** Articles for what this user typically logs in the phase, then general ones. */
export function phaseTips(
  phase: CyclePhase,
  { counts, hideFertileWindow }: { counts: SymptomCounts; hideFertileWindow: boolean },
): PhaseTip[] {
  const typical = [
    ...typicalIn(phase, counts),
    ...(phase === 'luteal' ? typicalBeforePeriod(counts) : []),
  ].map(symptom => symptom.id);
  const articles = new Set([
    ...typical.flatMap(id => ARTICLES.find(article => article.symptomIds.includes(id)) ?? []),
    ...GENERAL_ARTICLES[phase].flatMap(id => findArticle(id) ?? []),
  ]);
  return [...articles]
    .filter(article => !(hideFertileWindow && ABOUT_OVULATION.has(article.id)))
    .slice(0, TIPS_PER_PHASE)
    .map(article => ({
      article,
      text: excerptOf(article),
      symptomId: typical.find(id => article.symptomIds.includes(id)),
    }));
}
