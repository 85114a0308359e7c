import { readFile } from 'node:fs/promises';
import { historyOf } from './scenes/scene';
import { setUpStage } from './support/setUpStage';

const stage = setUpStage();

const countPages = pdf => pdf.toString('latin1').match(/\/Type \/Page\b/g).length;

it('leads from a pattern to its answer in Chat', async () => {
  const phone = await stage.signedInPhone(historyOf(8));
  await phone.tap('Insights');
  await phone.tap('Headache. Before 4 of your last 6 periods');
  await phone.tap('Send');

  expect(await phone.shows('Why do I get headaches before my period?')).toBe(true);
  expect(await phone.shows(/You logged headaches.*before 4 of your last 6 periods/)).toBe(true);
});

it('shares a summary that prints on one page', async () => {
  const phone = await stage.signedInPhone(historyOf(8));
  await phone.tap('Insights');
  await phone.tap('Summary for a doctor or nurse');
  const [file] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Share summary'),
  ]);
  expect(file.suggestedFilename()).toBe('tidewren-summary-2027-03-22.html');

  await phone.page.goto('about:blank');
  await phone.page.setContent(await readFile(await file.path(), 'utf8'));
  expect(await phone.shows('Shortest: 26 days. Longest: 30 days.')).toBe(true);
  expect(countPages(await phone.page.pdf({ format: 'A4' }))).toBe(1);
  expect(countPages(await phone.page.pdf({ format: 'Letter' }))).toBe(1);
});
