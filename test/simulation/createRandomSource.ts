import { createHash } from 'node:crypto'

/** Hashes a counter, so that consecutive seeds give unrelated sequences. */
export function createRandomSource(seed: number) {
  let blockIndex = 0
  let block = Buffer.alloc(0)

  function getFraction() {
    if (block.length === 0) block = createHash('sha512').update(`${seed}:${blockIndex++}`).digest()
    const value = block.readUInt32LE()
    block = block.subarray(4)
    return value / 2 ** 32
  }

  const getInteger = (min: number, max: number) => min + Math.floor(getFraction() * (max - min + 1))

  return {
    getFraction,
    /** `min` and `max` are inclusive. */
    getInteger,
    getBoolean: (probability = 0.5) => getFraction() < probability,
    /** Returns undefined for an empty list. */
    pickElement: <Element>(elements: readonly Element[]) =>
      elements[getInteger(0, elements.length - 1)],
  }
}
