import type { ChatMessage } from '@tidewren/core';
import { aMessage } from '../../dev/testing/factories';
import { holdToTalk, say } from '../support/chat';
import type { Phone } from '../support/phone';
import { historyOf, taps, type Scene, type Scenes } from './scene';

const steady = { ...historyOf(8), profile: { region: 'GB' } };

const yesterdayAt = (minute: number, text: string, changes?: Partial<ChatMessage>) =>
  aMessage(text, { createdAt: `2027-03-21T18:0${minute}:00.000Z`, ...changes });

const settledProposals = [
  yesterdayAt(1, 'headache today, and cramps on friday'),
  yesterdayAt(2, '', {
    role: 'assistant',
    proposedLog: { date: '2027-03-19', symptomIds: ['cramps'] },
    proposalState: 'dismissed',
  }),
  yesterdayAt(3, '', {
    role: 'assistant',
    proposedLog: { date: '2027-03-21', symptomIds: ['headache'] },
    proposalState: 'confirmed',
  }),
];

const inChat = (steps: (phone: Phone) => Promise<unknown>): Scene => ({
  user: steady,
  async steps(phone) {
    await phone.tap('Chat');
    await steps(phone);
  },
});

export const chatScenes: Scenes = {
  'chat-empty': { user: steady, steps: taps('Chat') },
  'chat-history': { user: { ...steady, messages: settledProposals }, steps: taps('Chat') },
  'chat-answer': inChat(async phone => {
    await say(phone, 'Why am I so tired this week?');
    await phone.offers(/^Read more: Tired/);
  }),
  'chat-proposal': inChat(async phone => {
    await say(phone, 'my period started, bloated too, walked for half an hour');
    await phone.offers('Confirm');
  }),
  'chat-answering': inChat(async phone => {
    await phone.setSwitch('slow', true);
    await phone.tap('What should I expect this week?');
  }),
  'chat-no-answer': inChat(async phone => {
    await phone.setSwitch('failing', true);
    await say(phone, 'I have pelvic pain and a fever');
    await phone.offers(/Try again/);
    await phone.type('Message', 'It started last night and I am not sure what to do about it');
  }),
  'chat-emergency': inChat(phone => say(phone, 'I want to hurt myself')),
  'chat-offline': inChat(phone => phone.setSwitch('offline', true)),
  'chat-recording': inChat(holdToTalk),
  'chat-microphone-denied': inChat(async phone => {
    await phone.setSwitch('microphoneDenied', true);
    await phone.tap('Talk');
    await phone.offers('Open settings');
  }),
  'chat-menu': { user: { messages: settledProposals }, steps: taps('Chat', 'Chat options') },
  'chat-what-it-sees': inChat(taps('Chat options', 'What the assistant sees')),
  'chat-help': inChat(taps('Chat options', 'Get help now')),
  'chat-article': inChat(taps(/^Read more/)),
};
