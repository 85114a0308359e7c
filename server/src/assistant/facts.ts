import { addDays, compareDays, isWithin, RECENT_DAYS, toStorableText } from '@tidewren/core';
import type { ChatContext, ChatRequest, Day } from '@tidewren/core';

export type History = NonNullable<ChatRequest['history']>;

/** Enough to follow a conversation, and little enough for a small model's context. */
const HISTORY_KEPT = { messages: 6, length: 800 };

/** What the assistant knows of the user for one reply. */
export interface Facts extends ChatContext {
  today: Day;
  /** False when the phone sent no context, which is not the same as an empty history. */
  isKnown: boolean;
  history: History;
}

const NOTHING_KNOWN: ChatContext = {
  ageBand: '20-39',
  pauseReason: null,
  hideFertileWindow: false,
  withheld: false,
  estimate: null,
  cycles: [],
  counts: null,
  recentLogs: [],
};

export const firstRecentDay = (today: Day): Day => addDays(today, 1 - RECENT_DAYS);

export function gatherFacts({ today, context, history = [] }: ChatRequest): Facts {
  const known = context ?? NOTHING_KNOWN;
  const hasCycle = !known.pauseReason && !known.withheld;
  return {
    ...known,
    today,
    isKnown: context !== undefined,
    history: history.slice(-HISTORY_KEPT.messages).map(({ role, text }) => ({
      role,
      text: toStorableText(text.slice(0, HISTORY_KEPT.length)),
    })),
    estimate: hasCycle ? known.estimate : null,
    counts: hasCycle ? known.counts : null,
    recentLogs: known.recentLogs
      .filter(log => isWithin(log.date, firstRecentDay(today), today))
      .sort((a, b) => compareDays(a.date, b.date)),
  };
}
