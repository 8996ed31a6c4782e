export interface RandomGenerator {
  /** Both bounds are inclusive. */
  pickInteger(min: number, max: number): number;
  pickBoolean(trueProbability: number): boolean;
  pickItem<T>(items: readonly T[]): T;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Creates a Lehmer generator. `seed` is an integer from 1 to 2³¹ − 2. */
export function createRandomGenerator(seed: number): RandomGenerator {
  let state = seed;

  function pickFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  return {
    pickInteger: (min, max) => min + Math.floor(pickFraction() * (max - min + 1)),
    pickBoolean: (trueProbability) => pickFraction() < trueProbability,
    pickItem(items) {
      const item = items[Math.floor(pickFraction() * items.length)];
      if (item === undefined) throw new Error('pickItem: items is empty');
      return item;
    },
  };
}
