// The constants of the MINSTD linear congruential generator.
const MULTIPLIER = 48271;
const MODULUS = 2 ** 31 - 1;

/** A seeded generator, so that every developer gets the same leads. */
export function createRandom(seed) {
  let state = seed;

  function nextFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** Both bounds are inclusive. */
  function pickInteger(min, max) {
    return min + Math.floor(nextFraction() * (max - min + 1));
  }

  return {
    pickInteger,
    pickBoolean: probability => nextFraction() < probability,
    pickElement: elements => elements[pickInteger(0, elements.length - 1)],
  };
}
