import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { ESTIMATE_REMINDER, findArticle } from '@tidewren/core';
import { range } from 'es-toolkit/math';
import { Dimensions } from 'react-native';
import { aReply, openChat, say } from '../../../dev/testing/chatScreen';
import { aMessage, aPeriod } from '../../../dev/testing/factories';
import { tap, type } from '../../../dev/testing/gestures';
import { aPhone } from '../../../dev/testing/renderApp';
import { failOn } from '../../../dev/testing/routeControls';

const cramps = findArticle('cramps');

// Jest's phone comes with its text at 200%.
beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } }));

/** Opens Chat on a reply from earlier today, which comes first in the inverted list. */
async function openReply(text, changes?) {
  const phone = await openChat({
    messages: [
      aMessage('Hello', { createdAt: new Date('2027-03-22T09:00').toISOString() }),
      aReply(text, { createdAt: new Date('2027-03-22T09:01').toISOString(), ...changes }),
    ],
  });
  await screen.findByText('Hello');
  return phone;
}

describe('Chat', () => {
  it('opens with the day, the phase and its insight', async () => {
    await openChat({ periods: [aPeriod('2027-03-01')] });
    expect(await screen.findByText('Day 22 · luteal (estimate)')).toBeOnTheScreen();
    expect(screen.getByText(/Your period is an estimated 7 days away/)).toBeOnTheScreen();
  });

  it('does not name ovulation to someone who hides the fertile window', async () => {
    await openChat({ periods: [aPeriod('2027-03-08')], profile: { hideFertileWindow: true } });
    expect(await screen.findByText('Day 15 · mid-cycle (estimate)')).toBeOnTheScreen();
  });

  it('holds the insight back until the history has arrived', async () => {
    const phone = aPhone();
    failOn('/sync', phone, 'unreachable');
    await openChat({ periods: [aPeriod('2027-03-01')] }, phone);
    expect(screen.getByText(/personal as soon as it arrives/)).toBeOnTheScreen();
  });

  it('asks a suggested question, and stops suggesting it', async () => {
    await openChat();
    await tap('What is PMS?');
    expect(screen.getByLabelText('You said: What is PMS?')).toBeOnTheScreen();
    expect(screen.queryByLabelText('What is PMS?')).not.toBeOnTheScreen();
  });

  it("names each day once, by the phone's own calendar", async () => {
    const times = ['2027-03-19T00:10', '2027-03-19T23:50', '2027-03-20T00:10'];
    await openChat({
      messages: times.map(time => aMessage('Hello', { createdAt: new Date(time).toISOString() })),
    });
    const days = await screen.findAllByText(/day \d+ March$/);
    expect(days.map(day => day.props.children)).toEqual(['Saturday 20 March', 'Friday 19 March']);
  });

  it('clears the history on the server too', async () => {
    const phone = await openReply('Hi');
    await tap('Chat options');
    await tap('Clear history');
    await tap('Clear');
    await waitFor(() => expect(phone.onServer().messages).toEqual([]));
  });
});

describe('Markdown', () => {
  it("is not read in the user's own words", async () => {
    await openChat({ messages: [aMessage('**so** [tired](https://example.test)')] });
    expect(await screen.findByText('**so** [tired](https://example.test)')).toBeOnTheScreen();
  });

  it.each([
    ['an image', 'Look ![here](https://example.test/pixel.png)'],
    ['a linked image', 'Look [![here](https://example.test/pixel.png)](https://example.test)'],
  ])('leaves out %s', async (_kind, text) => {
    await openReply(text);
    expect(screen.root.findAllByType('Image')).toEqual([]);
  });

  it('shows a link to anywhere else as plain words', async () => {
    await openReply('See [this page](https://example.test).');
    expect(screen.getByText('See this page.')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).not.toBeOnTheScreen();
  });

  it("opens a link to an article's source", async () => {
    const phone = await openReply(`See [the NHS](${cramps.source.url}).`);
    await fireEventAsync.press(screen.getByRole('link'));
    expect(phone.links.opened).toEqual([cramps.source.url]);
  });
});

describe('the article under a reply', () => {
  it('opens with a link to its source', async () => {
    const phone = await openReply('Try heat.', { articleId: 'cramps' });
    await tap('Read more: Period cramps');
    await tap(cramps.source.name);
    expect(phone.links.opened).toEqual([cramps.source.url]);
  });

  it('carries the reminder when it touches fertility', async () => {
    await openReply('Around day 14.', { articleId: 'phase-ovulatory' });
    await tap(`Read more: ${findArticle('phase-ovulatory').title}`);
    expect(screen.getByLabelText(ESTIMATE_REMINDER)).toBeOnTheScreen();
  });
});

describe('reading aloud', () => {
  it('never starts unasked', async () => {
    const phone = await openChat();
    await say('What helps?');
    await screen.findByText(/Gentle movement/);
    expect(phone.speaker.spoken).toEqual([]);
  });

  it('speaks plain text, with the reminder', async () => {
    const phone = await openReply(`About **day 14**.\n\n- It shifts.\n\n_${ESTIMATE_REMINDER}_`);
    await tap('Read aloud');
    expect(phone.speaker.spoken).toEqual([`About day 14.\nIt shifts.\n${ESTIMATE_REMINDER}`]);
  });

  it.each([
    ['on a second tap', () => tap('Stop reading')],
    ['on leaving the tab', () => tap('Today').then(() => tap('Chat'))],
    ['in the background', phone => phone.lifecycle.setActivity('background')],
    ['when a recording starts', () => tap('Talk')],
  ])('stops %s', async (_when, interrupt) => {
    const phone = await openReply('Try heat.');
    await tap('Read aloud');
    await screen.findByLabelText('Stop reading');
    await interrupt(phone);
    await waitFor(() => expect(screen.queryByLabelText('Stop reading')).not.toBeOnTheScreen());
  });
});

describe('among 2,000 messages', () => {
  const messages = range(2000).map(index =>
    aMessage(`Old ${index}`, {
      role: index % 2 ? 'assistant' : 'user',
      createdAt: new Date(Date.UTC(2026, 0, 1, index)).toISOString(),
    }),
  );

  /** React gives an element new props whenever the component around it renders. */
  async function messagesRenderedBy(action) {
    const drawn = async () => (await screen.findAllByText(/^Old/)).map(text => text.props);
    await openChat({ messages });
    await screen.findByText('Old 1999');
    const before = await drawn();
    await action();
    return (await drawn()).filter(props => !before.includes(props));
  }

  it('only the newest are drawn', async () => {
    await openChat({ messages });
    await screen.findByText('Old 1999');
    expect(screen.getAllByText(/^Old/).length).toBeLessThan(30);
  });

  it('a keystroke renders none', async () => {
    expect(await messagesRenderedBy(() => type('Message', 'W'))).toEqual([]);
  });

  it('a new message and its reply render no other', async () => {
    const ask = () => say('What helps?').then(() => screen.findByText(/Gentle movement/));
    expect(await messagesRenderedBy(ask)).toEqual([]);
  });
});
