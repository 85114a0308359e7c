import { screen, waitFor } from '@testing-library/react-native';
import { LIMITS } from '@tidewren/core';
import { AccessibilityInfo } from 'react-native';
import { aProposal, aReply, openChat, say } from '../../../dev/testing/chatScreen';
import { aMessage, aPeriod } from '../../../dev/testing/factories';
import { tap, type } from '../../../dev/testing/gestures';
import { aPhone, restartApp } from '../../../dev/testing/renderApp';
import { bodiesSentTo, failOn, holdReplies } from '../../../dev/testing/routeControls';

const ANSWER = 'Gentle movement and a heat pad can help.';
const NO_ANSWER = "Couldn't get an answer. Try again";

const textBox = () => screen.getByLabelText('Message');
const announced = jest.mocked(AccessibilityInfo.announceForAccessibility);

async function openChatWithFault(failure) {
  const phone = await openChat();
  failOn('/chat', phone, failure);
  return phone;
}

async function askSlowAssistant() {
  const phone = await openChat();
  const letReplyArrive = holdReplies('/chat', phone);
  await say('What helps?');
  await waitFor(() => expect(phone.onServer().messages).toHaveLength(1));
  return { phone, letReplyArrive };
}

describe('a message', () => {
  it('is stored on the server with its reply', async () => {
    const phone = await openChat();
    await say('What helps?');
    await waitFor(() =>
      expect(phone.onServer().messages).toMatchObject([{ role: 'user' }, { role: 'assistant' }]),
    );
  });

  it('goes with the cycle and the words said before it', async () => {
    const messages = [aMessage('tired'), aReply('Got it.'), aProposal({ symptomIds: ['tired'] })];
    messages.forEach((message, index) => (message.createdAt = `2027-03-21T09:0${index}:00.000Z`));
    const phone = await openChat({ periods: [aPeriod('2027-03-01')], messages });
    await say('Why?');
    await screen.findByText(ANSWER);
    expect(bodiesSentTo('/chat', phone)).toMatchObject([
      {
        message: 'Why?',
        history: [{ text: 'tired' }, { text: 'Got it.' }],
        context: { estimate: { cycleDay: 22 } },
      },
    ]);
  });

  it('has its reply, and nothing else, announced to screen readers', async () => {
    await openChat();
    announced.mockClear();
    await say('What helps?');
    await waitFor(() => expect(announced.mock.calls).toEqual([[ANSWER]]));
  });

  it('shows that an answer is on its way', async () => {
    await askSlowAssistant();
    expect(screen.getByLabelText('The assistant is answering')).toBeOnTheScreen();
  });

  it('stays in the box while the one before it is being answered', async () => {
    await askSlowAssistant();
    await say('And at night?');
    expect(textBox()).toHaveDisplayValue('And at night?');
  });

  it('stays in the box when it is too long', async () => {
    const tooLong = 'a'.repeat(LIMITS.chatMessageLength + 1);
    await openChat();
    await say(tooLong);
    expect(screen.getByText(/Shorten this one/)).toBeOnTheScreen();
    expect(textBox()).toHaveDisplayValue(tooLong);
  });
});

describe('with no answer', () => {
  it.each(['serverError', 'timeout'])('a %s keeps the message', async failure => {
    await openChatWithFault(failure);
    await say('What helps?');
    await screen.findByText(NO_ANSWER);
    expect(screen.getByText('What helps?')).toBeOnTheScreen();
  });

  it('a retry after a restart answers the message without repeating it', async () => {
    const phone = await openChatWithFault('unreachable');
    await say('What helps?');
    await screen.findByText(NO_ANSWER);
    phone.server.faults.failure = null;

    await restartApp(phone);
    await tap('Chat');
    await tap(NO_ANSWER);
    await screen.findByText(ANSWER);
    expect(screen.getAllByText('What helps?')).toHaveLength(1);
  });

  it('advice to see someone today is still given', async () => {
    await openChatWithFault('unreachable');
    await say('I have pelvic pain and a fever');
    expect(await screen.findByText(/needs a doctor or nurse today/)).toBeOnTheScreen();
  });
});

describe('a late reply is dropped', () => {
  it('after the history was cleared', async () => {
    const { letReplyArrive } = await askSlowAssistant();
    await tap('Chat options');
    await tap('Clear history');
    await tap('Clear');
    await letReplyArrive();
    expect(screen.queryByText(ANSWER)).not.toBeOnTheScreen();
  });

  it('after an emergency, which it would push out of view', async () => {
    const { letReplyArrive } = await askSlowAssistant();
    await say('I have chest pain');
    await letReplyArrive();
    expect(screen.queryByText(ANSWER)).not.toBeOnTheScreen();
  });

  it('after signing out', async () => {
    const { phone, letReplyArrive } = await askSlowAssistant();
    await tap('Today');
    await tap('Settings');
    await tap('Sign out');
    await screen.findByLabelText('Email address');
    await letReplyArrive();
    expect(phone.onServer().messages).toHaveLength(1);
  });
});

describe('an emergency', () => {
  it('gets its fixed reply without asking the server', async () => {
    const phone = await openChat();
    await say('I am bleeding heavily and I fainted');
    expect(screen.getByText(/This could be an emergency/)).toBeOnTheScreen();
    expect(bodiesSentTo('/chat', phone)).toEqual([]);
  });

  it('is not followed by suggested questions', async () => {
    await openChat();
    await say('I have chest pain');
    expect(screen.queryByLabelText('What is PMS?')).not.toBeOnTheScreen();
  });

  it('is answered even in a message that is too long to send', async () => {
    await openChat();
    await say(`${'It has been a long week. '.repeat(100)} I want to hurt myself`);
    expect(screen.getByLabelText('Call 988')).toBeOnTheScreen();
  });

  it('is judged with a paused pregnancy in mind', async () => {
    await openChat({ profile: { pauseReason: 'pregnancy' } });
    await say('I have pain at the tip of my shoulder');
    expect(screen.getByLabelText('Call 911')).toBeOnTheScreen();
  });

  it('dials the crisis line of the country that it names', async () => {
    const phone = await openChat({ profile: { region: 'GB' } });
    await say('I want to hurt myself');
    await tap('Call 116 123');
    expect(screen.getByText('Crisis line · United Kingdom')).toBeOnTheScreen();
    expect(phone.links.opened).toEqual(['tel:116123']);
  });

  it('guesses no number for other countries', async () => {
    await openChat({ profile: { region: 'JP' } });
    await say('I have chest pain');
    expect(screen.queryByLabelText(/^Call/)).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Find a helpline near you')).toBeOnTheScreen();
  });

  it('says what to dial when the phone cannot call', async () => {
    const phone = aPhone();
    phone.links.open = () => Promise.reject(new Error('No dialler'));
    await openChat({}, phone);
    await say('I have chest pain');
    await tap('Call 911');
    expect(await screen.findByText(/Dial 911 on any phone/)).toBeOnTheScreen();
  });
});

describe('offline', () => {
  async function goOffline() {
    (await openChat()).network.setOnline(false);
    await screen.findByText('Assistant needs a connection.');
  }

  it('typing and talking are disabled', async () => {
    await goOffline();
    expect(textBox()).toBeDisabled();
    expect(screen.getByLabelText('Talk')).toBeDisabled();
  });

  it('the help lines are one tap away', async () => {
    await goOffline();
    await tap('Get help');
    expect(screen.getByLabelText('Call 911')).toBeOnTheScreen();
  });
});

describe('a question from Today', () => {
  async function bringFromToday(question) {
    await tap('Today');
    await tap(question);
  }

  it('lands in the box, in place of the last one', async () => {
    await openChat();
    await bringFromToday('What can you do?');
    await bringFromToday('What helps with cramps?');
    expect(textBox()).toHaveDisplayValue('What helps with cramps?');
  });

  it('follows a typed draft', async () => {
    await openChat();
    await type('Message', 'I am new here.');
    await bringFromToday('What can you do?');
    expect(textBox()).toHaveDisplayValue('I am new here.\nWhat can you do?');
  });
});

describe('with a period from Apple Health', () => {
  const periods = [aPeriod('2027-03-01', { source: 'health' })];

  it('nothing of the cycle leaves the phone', async () => {
    const phone = await openChat({ periods });
    await screen.findByText('Your luteal phase');
    await say('What helps?');
    await waitFor(() => expect(phone.onServer().messages).toHaveLength(2));
    expect(JSON.stringify(phone.server.requests)).not.toMatch(/luteal|days away|2027-03-01/);
  });

  it('one tap lets the assistant see the estimate', async () => {
    const phone = await openChat({ periods });
    await tap('Confirm this period');
    await say('What helps?');
    await screen.findByText(ANSWER);
    expect(bodiesSentTo('/chat', phone)[0].context.estimate.cycleDay).toBe(22);
  });
});
