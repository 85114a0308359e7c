import type { Clause } from './clauses';
import type { Mention } from './mentions';
import { has, isContent, says } from './terms';

/** "but one today", "I did yesterday": says that it is so, without saying what. */
const affirmsUnsaid = ({ terms }: Clause) =>
  has(terms, 'day') &&
  says(terms, '1', 'some', 'plenty', 'loads', 'them', 'do', 'did', 'have', 'am', 'was', 'yes') &&
  !has(terms, 'negation', 'gone') &&
  !says(terms, 'okay', 'alright', 'well') &&
  terms.filter(isContent).every(term => says([term], 'plenty', 'loads'));

/** Adds the second headache of "no headache yesterday, but one today". */
export function withUnsaidMentions(clauses: Clause[], mentions: Mention[]): Mention[] {
  const mentionsIn = (clause?: Clause) => mentions.filter(mention => mention.clause === clause);

  return clauses.flatMap((clause, index) => {
    const [anchor] = clause.terms;
    const said = mentionsIn(clause);
    if (!anchor || said.length > 0 || !affirmsUnsaid(clause)) {
      return said;
    }
    return mentionsIn(clauses[index - 1])
      .filter(({ isDenied }) => isDenied)
      .map(({ meaning }) => ({ meaning, anchor, terms: [anchor], clause, isDenied: false }));
  });
}
