import { act, screen } from '@testing-library/react-native';
import { ESTIMATE_REMINDER } from '@tidewren/core';
import { aLog, aPeriod, periodsUpTo } from '../../../dev/testing/factories';
import { tap } from '../../../dev/testing/gestures';
import { aPhone, launchSignedIn } from '../../../dev/testing/renderApp';
import { failOn } from '../../../dev/testing/routeControls';

const periods = periodsUpTo('2027-03-01', [28, 30]);
const withLog = entries => ({ periods, logs: [aLog('2027-02-10', entries)] });

async function openSummary(seed) {
  const phone = await launchSignedIn(seed);
  await tap('Insights');
  await tap('Summary for a doctor or nurse');
  return phone;
}

async function share(phone) {
  await tap('Share summary');
  return phone.files.shared[0].text;
}

it('offers nothing to share before the first period', async () => {
  await openSummary({});
  expect(screen.getByText('Nothing to sum up yet')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Share summary')).toBeNull();
});

it('offers nothing to share until the whole history has arrived', async () => {
  const phone = aPhone();
  failOn('/sync', phone, 'unreachable');
  await launchSignedIn({ periods }, phone);
  await tap('Period started');
  await tap('Insights');
  await tap('Summary for a doctor or nurse');
  expect(screen.getByText('Cycle summary')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Share summary')).toBeNull();
});

it('marks the running cycle and a guessed end', async () => {
  await openSummary({ periods: [aPeriod('2027-03-01', { endDate: null })] });
  expect(
    screen.getByLabelText(/^1 Mar 2027\. Cycle length, 22, so far\. Bleeding, 5, guessed/),
  ).toBeOnTheScreen();
});

it('says so when sharing fails', async () => {
  const phone = await openSummary({ periods });
  phone.files.share = () => Promise.reject(new Error('The disk is full.'));
  await tap('Share summary');
  expect(await screen.findByText("Couldn't share the summary. Try again.")).toBeOnTheScreen();
});

describe('the file', () => {
  it('is made with no connection', async () => {
    const phone = await openSummary({ periods });
    await act(async () => phone.network.setOnline(false));
    expect(await share(phone)).toContain('Shortest: 28 days. Longest: 30 days.');
  });

  it.each(['Self-recorded', ESTIMATE_REMINDER])('says "%s"', async words => {
    expect(await share(await openSummary({ periods }))).toContain(words);
  });

  it('says nothing of sex or test results', async () => {
    const phone = await openSummary(
      withLog({ symptomIds: ['cramps', 'sex_unprotected', 'pregnancy_test_positive'] }),
    );
    expect(await share(phone)).not.toMatch(/sex|pregnancy test/i);
  });

  it('holds no notes unless they are chosen', async () => {
    const phone = await openSummary(withLog({ note: 'Dizzy at lunch' }));
    expect(await share(phone)).not.toContain('Dizzy at lunch');
  });

  it('keeps markup in a chosen note as text', async () => {
    const phone = await openSummary(withLog({ note: '<b>Ouch</b> & tired' }));
    await tap('Include my notes');
    expect(await share(phone)).toContain('&lt;b&gt;Ouch&lt;/b&gt; &amp; tired');
  });
});
