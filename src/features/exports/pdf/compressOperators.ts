// Outline coordinates hardly repeat, so a search for matches gains little, and in an interpreter it
// would take most of an export's time. This encoder writes one deflate block (RFC 1951) of literals
// only, with a constant Huffman code that suits path operators.

const END_OF_BLOCK = 256
const MAX_CODE_LENGTH = 11

/** ASCII, and as many further symbols as make the code complete. */
const ENCODED_LITERAL_COUNT = 140

const ADLER_MODULUS = 65521

function getCodeLength(symbol: number): number {
  const character = String.fromCharCode(symbol)
  if (character === ' ') return 2
  if (character >= '0' && character <= '9') return 4
  if (character === 'l' || character === 'c') return 5
  return symbol < ENCODED_LITERAL_COUNT || symbol === END_OF_BLOCK ? MAX_CODE_LENGTH : 0
}

/** Huffman codes are packed from their most significant bit, all other fields from the least. */
function reverseBits(value: number, bitCount: number): number {
  return bitCount === 0
    ? 0
    : ((value & 1) << (bitCount - 1)) | reverseBits(value >> 1, bitCount - 1)
}

function buildCanonicalCodes(codeLengths: readonly number[]): number[] {
  const codes = codeLengths.map(() => 0)
  for (let length = 1, nextCode = 0; length <= MAX_CODE_LENGTH; length++, nextCode <<= 1) {
    for (const [symbol, codeLength] of codeLengths.entries()) {
      if (codeLength === length) codes[symbol] = reverseBits(nextCode++, length)
    }
  }
  return codes
}

const CODE_LENGTHS = Array.from({ length: END_OF_BLOCK + 1 }, (_, symbol) => getCodeLength(symbol))
const CODES = buildCanonicalCodes(CODE_LENGTHS)

/** Each field is `[value, bitCount]`. */
const HEADER_FIELDS = [
  [0x0178, 16], // zlib header
  [0b101, 3], // final block, with its own Huffman codes
  [0, 5], // 257 literal codes
  [1, 5], // 2 distance codes, both unused
  [15, 4], // 19 code length codes: the three repeat codes are unused, and the others take 4 bits
  ...Array.from({ length: 19 }, (_, index) => [index < 3 ? 0 : 4, 3]),
  ...[...CODE_LENGTHS, 1, 1].map((length) => [reverseBits(length, 4), 4]),
]

/** Returns the ASCII text `operators` as a zlib stream, for `/FlateDecode`. */
export function compressOperators(operators: string): Uint8Array {
  const output = new Uint8Array(HEADER_FIELDS.length + 2 * operators.length)
  let byteCount = 0
  let pendingBits = 0
  let pendingBitCount = 0

  function writeBits(value: number, bitCount: number): void {
    pendingBits |= value << pendingBitCount
    for (pendingBitCount += bitCount; pendingBitCount >= 8; pendingBitCount -= 8) {
      output[byteCount++] = pendingBits
      pendingBits >>= 8
    }
  }

  for (const [value, bitCount] of HEADER_FIELDS) writeBits(value, bitCount)
  let adlerLow = 1
  let adlerHigh = 0
  for (let index = 0; index < operators.length; index++) {
    const symbol = operators.charCodeAt(index)
    writeBits(CODES[symbol], CODE_LENGTHS[symbol])
    adlerLow = (adlerLow + symbol) % ADLER_MODULUS
    adlerHigh = (adlerHigh + adlerLow) % ADLER_MODULUS
  }
  // The extra bits pad the block to a whole byte.
  writeBits(CODES[END_OF_BLOCK], CODE_LENGTHS[END_OF_BLOCK] + 7)
  output.set([adlerHigh >> 8, adlerHigh, adlerLow >> 8, adlerLow], byteCount)
  return output.subarray(0, byteCount + 4)
}
