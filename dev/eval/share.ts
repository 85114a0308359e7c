/** A line of a report, such as "Caught: 9 of 10 (90.0%)". */
export function share(name: string, outcomes: boolean[]): string {
  const count = outcomes.filter(Boolean).length;
  const percent = outcomes.length > 0 ? ` (${((100 * count) / outcomes.length).toFixed(1)}%)` : '';
  return `${name}: ${count} of ${outcomes.length}${percent}`;
}
