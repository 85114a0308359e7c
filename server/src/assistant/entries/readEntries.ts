import type { Day, ProposedLog, SymptomId } from '@tidewren/core';
import { toClauses } from './clauses';
import { applyCorrections } from './corrections';
import { dateMentions } from './dating';
import { withUnsaidMentions } from './ellipsis';
import { withSessions } from './exercise';
import { findNote, mealText } from './freeText';
import { findMentions, type Mention } from './mentions';
import { gatherByDay } from './proposals';
import { ownReports } from './stance';
import { has, says, toTerms, type Role } from './terms';
import { HIGH_STRESS_WORDS } from './vocabulary/lifestyle';

function parse(message: string) {
  const terms = applyCorrections(toTerms(message));
  const clauses = toClauses(terms);
  return { terms, clauses, mentions: withUnsaidMentions(clauses, findMentions(terms, clauses)) };
}

/** 1 to 3, by the words of degree around it. */
function stressLevel({ anchor, clause }: Mention): number {
  const near = clause.terms.filter(term => Math.abs(term.index - anchor.index) <= 3);
  if (has(near, 'mild') || says(near, 'low')) {
    return 1;
  }
  return has(near, 'strong') || says(near, ...HIGH_STRESS_WORDS) ? 3 : 2;
}

/**
 * The entries that a message reports, as one proposal a day, oldest first.
 *
 * The message becomes terms (phrases from vocabulary/), and the terms clauses. Terms mention
 * entries, alone or in pairs. The mentions that are the user's own reports then get their days.
 */
export function readEntries(message: string, today: Day): ProposedLog[] {
  const { terms, clauses, mentions } = parse(message);
  const reported = ownReports(clauses, mentions);

  function entryOf(mention: Mention): Omit<ProposedLog, 'date'> | undefined {
    const { kind, id } = mention.meaning;
    switch (kind) {
      case 'symptom':
        return { symptomIds: [id] };
      case 'flow':
        return { flow: id };
      case 'period':
        return { period: id };
      case 'contraception':
        return { contraception: id };
      case 'travel':
        return { travel: true };
      case 'stress':
        return { stress: stressLevel(mention) };
      case 'exercise':
        return { exercise: [{ type: id, minutes: mention.minutes ?? 0 }] };
      case 'meal': {
        const meal = mealText(message, mention, mentions);
        return meal ? { meals: [meal] } : undefined;
      }
      case 'nothing':
        return undefined;
    }
  }

  const dated = dateMentions(clauses, withSessions(terms, clauses, reported), today);
  const entries = dated.flatMap(({ mention, day }) => {
    const entry = entryOf(mention);
    return entry ? { date: day, ...entry } : [];
  });
  const noteCues: Role[] = entries.length > 0 ? ['note'] : ['note', 'noteOrEntry'];
  return gatherByDay([...entries, ...findNote(message, terms, noteCues, today)]);
}

/** Every symptom that a message names, also in a question or a denial. */
export function mentionedSymptoms(message: string): SymptomId[] {
  const ids = parse(message).mentions.flatMap(({ meaning }) =>
    meaning.kind === 'symptom' ? meaning.id : [],
  );
  return [...new Set(ids)];
}
