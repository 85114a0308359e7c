import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export type Dice = ReturnType<typeof seededDice>;

export function seededDice(seed: number) {
  // Without the jump, neighbouring seeds start with similar numbers.
  const generator = xoroshiro128plus(seed);
  generator.unsafeJump?.();
  const between = (min: number, max: number) => unsafeUniformIntDistribution(min, max, generator);

  function pick<Item>(items: readonly Item[]): Item {
    const item = items[between(0, Math.max(0, items.length - 1))];
    if (item === undefined) {
      throw new Error('There is nothing to pick from.');
    }
    return item;
  }

  return {
    between,
    pick,
    chance: (percent: number) => between(1, 100) <= percent,
    weighted: <Item>(choices: [weight: number, item: Item][]): Item =>
      pick(choices.flatMap(([weight, item]) => Array<Item>(weight).fill(item))),
  };
}
