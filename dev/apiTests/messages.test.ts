import { pull, putMessage, withOneKey } from '../testing/apiCalls';
import { aMessage } from '../testing/factories';
import { onBothBackends } from './backends';

const proposal = aMessage('', {
  role: 'assistant',
  proposedLog: { date: '2026-03-01', symptomIds: ['cramps'], period: 'started' },
  proposalState: 'pending',
});

onBothBackends(({ signUp }) => {
  let http;
  beforeEach(async () => {
    http = await signUp();
  });

  const storedMessages = async () => (await pull(http)).messages;

  test('a message is stored with its proposal', async () => {
    expect((await putMessage(http, proposal)).data).toEqual(proposal);
    expect(await storedMessages()).toEqual([proposal]);
  });

  test('a proposal can be confirmed', async () => {
    await putMessage(http, proposal);

    await putMessage(http, { ...proposal, proposalState: 'confirmed' });

    expect(await storedMessages()).toEqual([{ ...proposal, proposalState: 'confirmed' }]);
  });

  test('a late copy does not turn a confirmed proposal back to pending', async () => {
    await putMessage(http, { ...proposal, proposalState: 'confirmed' });

    expect((await putMessage(http, proposal)).data.proposalState).toBe('confirmed');
  });

  test('a retry does not bring a dismissed proposal back', async () => {
    await putMessage(withOneKey(http), proposal);
    await putMessage(http, { ...proposal, proposalState: 'dismissed' });

    expect((await putMessage(withOneKey(http), proposal)).data.proposalState).toBe('dismissed');
  });

  test('a cleared message stays cleared', async () => {
    await putMessage(http, proposal);

    expect((await http.delete('/messages')).status).toBe(204);
    expect((await putMessage(http, proposal)).status).toBe(204);
    expect(await storedMessages()).toEqual([]);
  });

  test('a retried clearing spares the messages written since', async () => {
    await withOneKey(http).delete('/messages');
    await putMessage(http, proposal);

    await withOneKey(http).delete('/messages');

    expect(await storedMessages()).toEqual([proposal]);
  });
});
