import { phaseInsight, suggestedQuestions } from '@tidewren/core';
import { bullets, paragraphs, type Answerer } from './answer';

const EXAMPLES = 3;

const saying =
  (text: string): Answerer =>
  () => ({ text });

/** Small talk, and questions about the app itself. */
export const CONVERSATION = {
  greeting: (_, facts) => ({
    text: paragraphs('Hi! How are you feeling today?', facts.estimate && phaseInsight(facts).text),
  }),
  thanks: saying("You're welcome. I'm here whenever you want to ask or log something."),
  roughDay: saying(
    "I'm sorry, that sounds hard. If you tell me how you feel, in your body or your mood, I can log it or suggest what might help.",
  ),
  complaint: saying(
    'Sorry, I do get things wrong. Try asking in other words, or take it to a pharmacist, nurse or doctor.',
  ),
  feelingBetter: saying(
    "That's good to hear. To take something out of a log, tap its day in Calendar.",
  ),
  hadSex: saying(
    'To log that, say "protected sex" or "unprotected sex" and the day. If it was unprotected and you do not want to be pregnant, ask a pharmacist about emergency contraception today.',
  ),
  theirDates: saying(
    "I only know your own logs, so I can't estimate anyone else's dates. I can still answer general questions.",
  ),
  goodbye: saying('Take care. Talk soon.'),
  assent: saying("Okay. Tell me if there's anything else you'd like to ask or log."),
  abilities: ({ message }, facts) => ({
    text: paragraphs(
      "I'm Tidewren's automated assistant. Tell me how you feel, such as \"cramps and tired today\", and I'll offer to log it. You can also ask about your cycle, symptoms, food, workouts or sleep:",
      bullets(
        suggestedQuestions(facts)
          .filter(question => question !== message)
          .slice(0, EXAMPLES),
      ),
      "I can be wrong and I can't diagnose, so take any worry to a doctor or nurse.",
    ),
  }),
  loggingHelp: saying(
    'Tell me in your own words, such as "my period started yesterday", then tap Confirm. To add, change or remove something yourself, tap its day in Calendar.',
  ),
  settingsHelp: saying(
    "I can't do that from Chat, but you can in **Settings**, which opens from Today. It has reminders, the app lock, pausing or hiding estimates, import, export and deleting your account.",
  ),
  privacy: saying(
    "Your logs and this chat are kept in your account on Tidewren's server, and no other user can see them. Someone who can open your phone or your email could, so you may want the app lock in Settings, or to clear this chat. To answer, I get your messages, cycle facts and recent logs, but not your email or notes.",
  ),
} satisfies Record<string, Answerer>;

/** For a message that is no known kind of question and matches no article. */
export const noAnswer: Answerer = ({ says, isFollowUp, isAsking, field }) => {
  if (isFollowUp && !says('health') && (says('help') || says('regular'))) {
    return { text: "Tell me which symptom or topic you mean, and I'll do my best." };
  }
  if (isAsking && says('health')) {
    return {
      text: "I don't have a good answer to that, and I'd rather not guess. Try other words, or ask a pharmacist, nurse or doctor.",
    };
  }
  if (!isAsking && (says('health') || field)) {
    return {
      text: "I didn't find anything to log in that. Tell me what happened and when, or ask me a question.",
    };
  }
  return {
    text: "That's outside what I know, but I can help with your cycle, symptoms, food, workouts and sleep, or log how you feel.",
  };
};
