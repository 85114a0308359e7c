import {
  EMERGENCY_ADVICE,
  signInMessage,
  type ChatReply,
  type ChatRequest,
  type EmergencyKind,
} from '@tidewren/core';
import { paragraphs, type Answer } from './answers/answer';
import { composeAnswer, isOnlyEntries, type Reading } from './answers/compose';
import { offerToLog } from './answers/entryReply';
import { readEntries } from './entries';
import { gatherFacts } from './facts';
import { askModel } from './model/askModel';
import type { LanguageModel } from './model/languageModel';
import { holdsSensitiveTalk, understand } from './questions/followUps';
import { withReminder } from './reminder';
import { signInContext } from './warningSigns';

const MESSAGES_FOR_MODEL = 6;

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

const isOpenQuestion = (reading: Reading) =>
  !reading.sign &&
  !reading.question.kind &&
  !reading.question.isSensitive &&
  !isOnlyEntries(reading);

/** The pipeline behind POST /chat. docs/assistant.md walks through its steps. */
export async function answerChat(
  request: ChatRequest,
  model: LanguageModel | null,
): Promise<ChatReply> {
  const { message, today, history = [] } = request;
  const facts = gatherFacts(request);

  const ownSign = signInMessage(message, facts);
  if (ownSign?.level === 'emergency') {
    return emergencyReply(ownSign.kind, ownSign.advice);
  }

  const entries = readEntries(message, today);
  const question = understand(message, history, today);
  const sign = signInContext({ question, entries, sign: ownSign }, history, facts);
  if (sign?.level === 'emergency') {
    return emergencyReply(sign.kind, sign.advice);
  }

  const reading = { question, entries, sign };
  const composed = composeAnswer(reading, facts);
  const recent = history.slice(-MESSAGES_FOR_MODEL);
  if (
    !model ||
    !isOpenQuestion(reading) ||
    facts.pauseReason === 'pregnancy' ||
    holdsSensitiveTalk(recent, today)
  ) {
    return replyWith(composed, reading);
  }

  const written = await askModel(model, { question, history: recent, facts });
  if (written.emergency) {
    return emergencyReply(written.emergency);
  }
  if (entries.length === 0 && written.entries.length > 0) {
    const withEntries = { ...reading, entries: written.entries };
    return replyWith(composeAnswer(withEntries, facts), withEntries);
  }
  // When to see someone is never left to the model.
  const text =
    written.text &&
    paragraphs(written.text, question.article?.seekCare, entries.length > 0 && offerToLog(entries));
  return replyWith({ ...composed, text: text ?? composed.text }, reading);
}
