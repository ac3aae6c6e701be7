import { MAX_DELTA } from './strokePoints'

/*
 * A channel is a 4-bit header and one code for each delta, least significant bit first.
 * The header holds the Rice parameter k (3 bits) and whether residuals are second-order (1 bit).
 * A code holds a zigzag residual: its quotient as zero bits, a one bit, then k remainder bits.
 * ESCAPE_QUOTIENT zero bits are followed by the whole zigzag residual instead.
 */
const HEADER_BIT_COUNT = 4
const MAX_RICE_PARAMETER = 7
const SECOND_ORDER_FLAG = 8
const ESCAPE_QUOTIENT = 10
const ESCAPED_RESIDUAL_BIT_COUNT = 14
export const MAX_CODE_BIT_COUNT = ESCAPE_QUOTIENT + ESCAPED_RESIDUAL_BIT_COUNT

const LOOKUP_BIT_COUNT = 10
const PEEK_BIT_COUNT = 25
/** Its bit count exceeds `PEEK_BIT_COUNT`, so it always takes the decoder's slow path. */
const LONG_CODE = 31
/** The header is chosen from about this many deltas of a long channel. */
const MAX_SAMPLED_DELTA_COUNT = 128

export interface BitStream {
  bytes: Uint8Array
  bitOffset: number
}

/** Decodes the code in the low bits of `bits` to `residual << 5 | bitCount`. */
function parseCode(bits: number, riceParameter: number): number {
  let quotient = 0
  while (quotient < ESCAPE_QUOTIENT && ((bits >> quotient) & 1) === 0) quotient++
  const isEscaped = quotient === ESCAPE_QUOTIENT
  const zigzag = isEscaped
    ? (bits >> ESCAPE_QUOTIENT) & ((1 << ESCAPED_RESIDUAL_BIT_COUNT) - 1)
    : (quotient << riceParameter) | ((bits >> (quotient + 1)) & ((1 << riceParameter) - 1))
  const bitCount = isEscaped ? MAX_CODE_BIT_COUNT : quotient + 1 + riceParameter
  return (((zigzag >> 1) ^ -(zigzag & 1)) << 5) | bitCount
}

/** `parseCode` for each Rice parameter and short code, or `LONG_CODE` for a longer one. */
const CODE_TABLES = Array.from({ length: MAX_RICE_PARAMETER + 1 }, (_, riceParameter) =>
  new Int16Array(1 << LOOKUP_BIT_COUNT).map((_entry, bits) => {
    const code = parseCode(bits, riceParameter)
    return (code & 31) <= LOOKUP_BIT_COUNT ? code : LONG_CODE
  })
)

/** Returns `PEEK_BIT_COUNT` bits. Bytes past the end read as zero. */
function peekBits(bytes: Uint8Array, bitOffset: number): number {
  const index = bitOffset >> 3
  const word =
    bytes[index] | (bytes[index + 1] << 8) | (bytes[index + 2] << 16) | (bytes[index + 3] << 24)
  return (word >> (bitOffset & 7)) & ((1 << PEEK_BIT_COUNT) - 1)
}

function chooseHeader(values: readonly number[], stepCount: number): number {
  // An odd stride does not resonate with the even periods of input sampling.
  const stride = Math.floor(values.length / MAX_SAMPLED_DELTA_COUNT) | 1
  let firstOrderSum = 0
  let secondOrderSum = 0
  let sampleCount = 0
  for (let index = 1; index < values.length; index += stride) {
    const delta = (values[index] - values[index - 1]) * stepCount
    const residual = index > 1 ? delta - (values[index - 1] - values[index - 2]) * stepCount : delta
    firstOrderSum += (delta << 1) ^ (delta >> 31)
    secondOrderSum += (residual << 1) ^ (residual >> 31)
    sampleCount++
  }
  const meanZigzag = Math.min(firstOrderSum, secondOrderSum) / sampleCount
  // The floor of the mean's base-2 logarithm.
  const riceParameter = Math.min(MAX_RICE_PARAMETER, 31 - Math.clz32(meanZigzag | 1))
  return riceParameter | (secondOrderSum < firstOrderSum ? SECOND_ORDER_FLAG : 0)
}

/** Appends the deltas of `values`, which are multiples of `1 / stepCount`. */
export function writeChannel(
  stream: BitStream,
  values: readonly number[],
  stepCount: number
): void {
  const valueCount = values.length
  if (valueCount === 1) return
  const { bytes } = stream
  const header = chooseHeader(values, stepCount)
  const riceParameter = header & MAX_RICE_PARAMETER
  const remainderMask = (1 << riceParameter) - 1
  const predictionMask = header & SECOND_ORDER_FLAG ? -1 : 0
  let byteIndex = stream.bitOffset >> 3
  let bitCount = stream.bitOffset & 7
  let bits = (bytes[byteIndex] & ((1 << bitCount) - 1)) | (header << bitCount)
  bitCount += HEADER_BIT_COUNT
  let previousSteps = (values[0] * stepCount) | 0
  let prediction = 0

  for (let index = 1; ; index++) {
    for (; bitCount >= 8; bitCount -= 8) {
      bytes[byteIndex++] = bits
      bits >>= 8
    }
    if (index === valueCount) break
    const steps = (values[index] * stepCount) | 0
    const delta = steps - previousSteps
    if (delta > MAX_DELTA || delta < -MAX_DELTA) {
      throw new RangeError(`delta ${delta} at index ${index} exceeds MAX_DELTA ${MAX_DELTA}`)
    }
    const residual = delta - prediction
    const zigzag = (residual << 1) ^ (residual >> 31)
    const quotient = zigzag >> riceParameter
    if (quotient < ESCAPE_QUOTIENT) {
      bits |= (((zigzag & remainderMask) << 1) | 1) << (bitCount + quotient)
      bitCount += quotient + 1 + riceParameter
    } else {
      bits |= zigzag << (bitCount + ESCAPE_QUOTIENT)
      bitCount += MAX_CODE_BIT_COUNT
    }
    previousSteps = steps
    prediction = delta & predictionMask
  }
  bytes[byteIndex] = bits
  stream.bitOffset = byteIndex * 8 + bitCount
}

/**
 * Returns `valueCount` values that start at `firstSteps / stepCount`, or null if the stream is
 * damaged. The loop makes no call for a short code, since calls dominate in an interpreter.
 */
export function readChannel(
  stream: BitStream,
  valueCount: number,
  firstSteps: number,
  stepCount: number
): number[] | null {
  const values = new Array<number>(valueCount)
  values[0] = firstSteps / stepCount
  if (valueCount === 1) return values
  const { bytes } = stream
  const header = peekBits(bytes, stream.bitOffset)
  const riceParameter = header & MAX_RICE_PARAMETER
  const predictionMask = header & SECOND_ORDER_FLAG ? -1 : 0
  const codeTable = CODE_TABLES[riceParameter]
  const lookupMask = codeTable.length - 1
  const maxDelta = MAX_DELTA
  const minDelta = -MAX_DELTA
  // `bits` holds the `bitCount` bits that precede `endBitOffset`.
  let endBitOffset = stream.bitOffset + HEADER_BIT_COUNT
  let bits = 0
  let bitCount = 0
  let steps = firstSteps
  let delta = 0

  for (let index = 1; index < valueCount; index++) {
    let code = codeTable[bits & lookupMask]
    let codeBitCount = code & 31
    if (codeBitCount > bitCount) {
      endBitOffset -= bitCount
      bits = peekBits(bytes, endBitOffset)
      bitCount = PEEK_BIT_COUNT
      endBitOffset += bitCount
      code = codeTable[bits & lookupMask]
      if (code === LONG_CODE) code = parseCode(bits, riceParameter)
      codeBitCount = code & 31
    }
    bits >>= codeBitCount
    bitCount -= codeBitCount
    delta = (delta & predictionMask) + (code >> 5)
    if (delta > maxDelta || delta < minDelta) return null
    steps += delta
    values[index] = steps / stepCount
  }
  stream.bitOffset = endBitOffset - bitCount
  return stream.bitOffset <= bytes.length * 8 ? values : null
}
