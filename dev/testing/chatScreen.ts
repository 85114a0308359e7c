import type { ChatMessage, ProposedLog } from '@tidewren/core';
import type { AccountSeed } from '../logins/seedAccount';
import { aMessage } from './factories';
import { tap, type } from './gestures';
import { launchSignedIn, type TestPhone } from './renderApp';
import { TODAY } from './today';

export const aReply = (text: string, changes?: Partial<ChatMessage>) =>
  aMessage(text, { role: 'assistant', ...changes });

export const aProposal = (log: Partial<ProposedLog>) =>
  aReply('', { proposedLog: { date: TODAY, ...log }, proposalState: 'pending' });

export async function openChat(seed?: AccountSeed, phone?: TestPhone) {
  const signedIn = await launchSignedIn(seed, phone);
  await tap('Chat');
  return signedIn;
}

export async function say(message: string) {
  await type('Message', message);
  await tap('Send');
}
