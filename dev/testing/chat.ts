import { buildChatContext, yearOf } from '@tidewren/core';
import type { ChatContext, ChatRequest, CycleSettings } from '@tidewren/core';
import { answerChat } from '../../server/src/assistant/answerChat';
import type { LanguageModel } from '../../server/src/assistant/model/languageModel';
import { sampleHistory } from '../logins/sampleHistory';
import { TEST_LOGINS } from '../logins/testLogins';
import { anOverview } from './factories';
import { TODAY } from './today';

export { TODAY };

/** What a phone with these records would send to the assistant. */
export const aContext = (parts?: Parameters<typeof anOverview>[1]): ChatContext =>
  buildChatContext(anOverview(TODAY, parts));

export function contextOf(
  login: 'steady' | 'irregular',
  settings?: Partial<CycleSettings>,
): ChatContext {
  const { age, habits } = TEST_LOGINS[login].person;
  const profile = { birthYear: yearOf(TODAY) - age, ...settings };
  return aContext({ ...sampleHistory(TODAY, habits), profile });
}

interface Setting {
  context?: ChatContext;
  model?: LanguageModel;
  /** What the user said first. Each gets its real reply, with no model. */
  after?: string[];
}

/** Sends a message through the assistant's pipeline. */
export async function ask(message: string, { context, model, after = [] }: Setting = {}) {
  const history: ChatRequest['history'] = [];
  for (const text of after) {
    const reply = await answerChat({ message: text, today: TODAY, context, history }, null);
    history.push({ role: 'user', text }, { role: 'assistant', text: reply.text });
  }
  return answerChat({ message, today: TODAY, context, history }, model ?? null);
}
