import { SCENES } from './scenes';
import { reachScene } from './scenes/scene';
import { setUpStage } from './support/setUpStage';

const stage = setUpStage();

/** Runs in the page. Text in a row that scrolls sideways may pass the screen's edge. */
function findClippedText() {
  const scrollsSideways = node =>
    node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  const isClipped = node => {
    const { left, right } = node.getBoundingClientRect();
    const isOffScreen = (left < -1 || right > window.innerWidth + 1) && !scrollsSideways(node);
    const spills =
      node.scrollWidth > node.clientWidth + 1 || node.scrollHeight > node.clientHeight * 1.1 + 1;
    return isOffScreen || spills;
  };
  return [...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
    .filter(isClipped)
    .map(node => node.textContent);
}

it.each(Object.keys(SCENES))('clips nothing in %s on a small phone at 200%% text', async name => {
  const phone = await reachScene(SCENES[name], stage, { screen: 'small', textScale: '2' });
  expect(await phone.page.evaluate(findClippedText)).toEqual([]);
});
