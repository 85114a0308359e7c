import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ChatRequest } from '@tidewren/core';
import { parse } from 'papaparse';
import { answerChat } from '../../server/src/assistant/answerChat';
import { contextOf, TODAY } from '../testing/chat';

const LOGINS = ['steady', 'irregular'] as const;

/** Prints the answer to each question for two test logins, as one conversation each, to be read. */
async function main(file = join(__dirname, 'data/questions.csv')) {
  const { data: rows } = parse<[string, string?]>(readFileSync(file, 'utf8'), {
    delimiter: ',',
    skipEmptyLines: true,
  });
  const chats = LOGINS.map(login => {
    const history: ChatRequest['history'] = [];
    return { login, context: contextOf(login), history };
  });

  for (const [message, goodAnswer] of rows.slice(1)) {
    console.log(`\n## ${message}\n${goodAnswer ? `A good answer: ${goodAnswer}\n` : ''}`);
    for (const { login, context, history } of chats) {
      const reply = await answerChat({ message, today: TODAY, context, history }, null);
      history.push({ role: 'user', text: message }, { role: 'assistant', text: reply.text });

      console.log(`### ${login} (article: ${reply.articleId ?? 'none'})\n${reply.text}\n`);
      reply.proposedLogs.forEach(log => console.log(`Proposes ${JSON.stringify(log)}\n`));
    }
  }
}

void main(process.argv[2]);
