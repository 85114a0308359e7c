import axe from 'axe-core';
import { SCENES } from './scenes';
import { reachScene, settle } from './scenes/scene';
import { findClippedText } from './support/clippedText';
import { setUpStage } from './support/setUpStage';
import { SCREENS } from './support/stage';

const stage = setUpStage();

async function switchScheme(phone, colorScheme) {
  await phone.page.emulateMedia({ colorScheme });
  await settle(phone);
}

async function seriousFindings({ page }, runOnly) {
  const { violations } = await page.evaluate(options => window.axe.run(options), {
    resultTypes: ['violations'],
    runOnly,
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

// Reaching a scene is the slow part, so each is reached once and then looked at three ways.
it.each(Object.keys(SCENES))('%s is accessible', async name => {
  const phone = await reachScene(SCENES[name], stage);
  await phone.page.evaluate(axe.source);
  const light = await seriousFindings(phone);

  await switchScheme(phone, 'dark');
  const dark = await seriousFindings(phone, ['color-contrast']);

  await phone.page.evaluate(() => window.imitateTextScale(2));
  await phone.page.setViewportSize(SCREENS.small.viewport);
  // A change of scheme draws all text again, now at the new size.
  await switchScheme(phone, 'light');
  const clippedAt200Percent = await findClippedText(phone);

  expect({ light, dark, clippedAt200Percent }).toEqual({
    light: [],
    dark: [],
    clippedAt200Percent: [],
  });
});
