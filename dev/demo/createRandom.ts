export type Random = {
  /** Includes both bounds. */
  nextInteger(minimum: number, maximum: number): number;
  nextBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
};

/** A seeded Lehmer generator, so that the same `seed` yields the same data. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = (Math.abs(seed) % (modulus - 1)) + 1;
  function nextFraction(): number {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }
  const nextInteger = (minimum: number, maximum: number): number =>
    minimum + Math.floor(nextFraction() * (maximum - minimum + 1));
  return {
    nextInteger,
    nextBoolean: (probability) => nextFraction() < probability,
    pickItem: <Item>(items: readonly Item[]) => items[nextInteger(0, items.length - 1)] as Item,
  };
}
