import { EMERGENCY_ADVICE, signInMessage } from '@tidewren/core';
import type { ChatReply, ChatRequest, EmergencyKind } from '@tidewren/core';
import { paragraphs, type Answer } from './answers/answer';
import { composeAnswer, isOnlyEntries, type Reading } from './answers/compose';
import { offerToLog } from './answers/entryReply';
import { readEntries } from './entries';
import { gatherFacts, type Facts } from './facts';
import { askModel, type ModelAnswer } from './model/askModel';
import type { LanguageModel } from './model/languageModel';
import { holdsSensitiveTalk, understand } from './questions/followUps';
import { withReminder } from './reminder';
import { signInContext } from './warningSigns';

const emergencyReply = (kind: EmergencyKind, text = EMERGENCY_ADVICE[kind]): ChatReply => ({
  text,
  emergency: true,
  emergencyKind: kind,
  proposedLogs: [],
});

const replyWith = ({ text, articleId }: Answer, reading: Reading): ChatReply => ({
  text: withReminder(text, reading),
  emergency: false,
  proposedLogs: reading.entries,
  articleId,
});

/** Whatever has one right answer, or could falsely reassure, is kept from the model. */
function mayAskModel(reading: Reading, { pauseReason, history, today }: Facts): boolean {
  const { sign, question } = reading;
  const hasOneAnswer = sign || question.kind || isOnlyEntries(reading);
  const isSensitive = question.isSensitive || pauseReason === 'pregnancy';
  return !hasOneAnswer && !isSensitive && !holdsSensitiveTalk(history, today);
}

function replyFromModel(answer: ModelAnswer, reading: Reading, facts: Facts): ChatReply {
  if (answer.emergency) {
    return emergencyReply(answer.emergency);
  }
  const entries = reading.entries.length > 0 ? reading.entries : answer.entries;
  const withEntries = { ...reading, entries };
  if (!answer.text || isOnlyEntries(withEntries)) {
    return replyWith(composeAnswer(withEntries, facts), withEntries);
  }
  const { article } = reading.question;
  // When to see someone is never left to the model.
  const text = paragraphs(answer.text, article?.seekCare, offerToLog(entries));
  return replyWith({ text, articleId: article?.id }, withEntries);
}

/** The pipeline behind POST /chat. docs/assistant.md walks through its steps. */
export async function answerChat(
  request: ChatRequest,
  model: LanguageModel | null,
): Promise<ChatReply> {
  const { message, today } = request;
  const facts = gatherFacts(request);

  const ownSign = signInMessage(message, facts);
  if (ownSign?.level === 'emergency') {
    return emergencyReply(ownSign.kind, ownSign.advice);
  }

  const entries = readEntries(message, today);
  const question = understand(message, facts.history, today);
  const sign = signInContext({ question, entries, sign: ownSign }, facts);
  if (sign?.level === 'emergency') {
    return emergencyReply(sign.kind, sign.advice);
  }

  const reading = { question, entries, sign };
  return model && mayAskModel(reading, facts)
    ? replyFromModel(await askModel(model, question, facts), reading, facts)
    : replyWith(composeAnswer(reading, facts), reading);
}
