const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Park-Miller generator: the same positive integer `seed` always gives the same sequence. */
export function createRandom(seed) {
  let state = seed;

  /** Returns an integer from `minimum` to `maximum`, both inclusive. */
  function getInteger(minimum, maximum) {
    state = (state * MULTIPLIER) % MODULUS;
    return minimum + (state % (maximum - minimum + 1));
  }

  return { getInteger, pickItem: (items) => items[getInteger(0, items.length - 1)] };
}
