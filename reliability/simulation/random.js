import { createHash } from 'node:crypto';
import { v4 as createUuid } from 'uuid';

/** Returns a generator whose results depend only on seed and on the order of the calls. */
export function createRandom(seed) {
  let callCount = 0;

  function generateBytes() {
    callCount += 1;
    return createHash('sha256').update(`${seed}:${callCount}`).digest();
  }

  const generateFraction = () => generateBytes().readUInt32BE() / 2 ** 32;
  const generateInteger = (min, max) => min + Math.floor(generateFraction() * (max - min + 1));
  const pickOne = values => values[generateInteger(0, values.length - 1)];

  return {
    generateFraction,
    generateInteger,
    generateBoolean: probability => generateFraction() < probability,
    generateUuid: () => createUuid({ random: generateBytes() }),
    pickOne,
    /** weightedValues is an array of `[weight, value]` with integer weights. */
    pickWeighted: weightedValues =>
      pickOne(weightedValues.flatMap(([weight, value]) => Array(weight).fill(value))),
  };
}
