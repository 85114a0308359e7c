import axe from 'axe-core';
import { SCENES } from './scenes';
import { reachScene, settle } from './scenes/scene';
import { setUpStage } from './support/setUpStage';

const stage = setUpStage();

async function seriousFindings(phone, colorScheme) {
  await phone.page.emulateMedia({ colorScheme });
  await settle(phone);
  const { violations } = await phone.page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme}, ${id}: ${html}`));
}

it.each(Object.keys(SCENES))('finds nothing serious in %s, light or dark', async name => {
  const phone = await reachScene(SCENES[name], stage);
  await phone.page.evaluate(axe.source);
  expect([
    ...(await seriousFindings(phone, 'light')),
    ...(await seriousFindings(phone, 'dark')),
  ]).toEqual([]);
});
