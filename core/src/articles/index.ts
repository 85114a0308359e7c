import type { Article } from './article';
import { BLEEDING_ARTICLES } from './library/bleeding';
import { BODY_ARTICLES } from './library/body';
import { CONDITION_ARTICLES } from './library/conditions';
import { CONTRACEPTION_ARTICLES } from './library/contraception';
import { CYCLE_ARTICLES } from './library/cycle';
import { DIGESTION_ARTICLES } from './library/digestion';
import { FOOD_ARTICLES } from './library/food';
import { LIFE_STAGE_ARTICLES } from './library/life-stages';
import { PAIN_ARTICLES } from './library/pain';
import { PREGNANCY_ARTICLES } from './library/pregnancy';
import { PRODUCT_ARTICLES } from './library/products';
import { WELLBEING_ARTICLES } from './library/wellbeing';

export type { Article };

/** Every article. Where two list the same symptom, the better one for it comes first. */
export const ARTICLES: readonly Article[] = [
  ...CYCLE_ARTICLES,
  ...BLEEDING_ARTICLES,
  ...PAIN_ARTICLES,
  ...DIGESTION_ARTICLES,
  ...BODY_ARTICLES,
  ...WELLBEING_ARTICLES,
  ...FOOD_ARTICLES,
  ...PREGNANCY_ARTICLES,
  ...CONTRACEPTION_ARTICLES,
  ...CONDITION_ARTICLES,
  ...PRODUCT_ARTICLES,
  ...LIFE_STAGE_ARTICLES,
];

export function findArticle(id: string): Article | undefined {
  return ARTICLES.find(article => article.id === id);
}
