import type { Phone } from './phone';

/** Text that spills out of its box or off the screen. A row that scrolls sideways may pass the edge. */
export const findClippedText = ({ page }: Phone) =>
  page.locator('[dir=auto]:not(input, textarea)').evaluateAll(texts => {
    const scrollsSideways = (node: Element | null): boolean =>
      node !== null &&
      (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
    const isClipped = (node: Element) => {
      const { left, right } = node.getBoundingClientRect();
      const isOffScreen = (left < -1 || right > window.innerWidth + 1) && !scrollsSideways(node);
      const spills =
        node.scrollWidth > node.clientWidth + 1 || node.scrollHeight > node.clientHeight * 1.1 + 1;
      return isOffScreen || spills;
    };
    return texts.filter(isClipped).map(node => node.textContent);
  });
