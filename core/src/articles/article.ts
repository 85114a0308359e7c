import type { SymptomId } from '../catalog/symptoms';
import type { CyclePhase } from '../cycle/phase';

/** A short piece of general wellness guidance. It never diagnoses and never gives a dose. */
export interface Article {
  id: string;
  title: string;
  /** One to three sentences that answer the question directly and stand alone in a chat bubble. */
  summary: string;
  /** Two to four short things to try or know. */
  tips: string[];
  /** When to see someone, in one sentence. */
  seekCare?: string;
  /** Ways people ask about this, for search: everyday phrasings and key words, slang included. */
  askedAs: string[];
  /** The symptoms that this is the best or second-best article for. */
  symptomIds: SymptomId[];
  /** The phases in which this tends to come up; empty when it belongs to none. */
  phases: CyclePhase[];
  /**
   * Pregnancy risk, contraception, missed pills, doses, "do I have X?" and urgent signs: given word
   * for word, never reworded by a model.
   */
  verbatim?: true;
  /**
   * Touches fertility, ovulation, sex, pregnancy or contraception. Code adds the reminder, so the
   * text leaves it out.
   */
  needsReminder?: true;
  source: { name: string; url: string };
}
