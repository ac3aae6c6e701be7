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

/** The encoded form of a short text. */
interface Token {
  bits: number
  bitCount: number
  characterCount: number
  /** The text's two Adler-32 sums, starting from zero. */
  lowSum: number
  highSum: number
}

/** Five digits and a space take 22 bits, which fit in an int32 beside 7 pending bits. */
const CACHED_INTEGER_COUNT = 2 ** 15

const INITIAL_OUTPUT_BYTE_COUNT = 4096

function createToken(text: string): Token {
  const token = { bits: 0, bitCount: 0, characterCount: text.length, lowSum: 0, highSum: 0 }
  for (let index = 0; index < text.length; index++) {
    const symbol = text.charCodeAt(index)
    token.bits |= CODES[symbol] << token.bitCount
    token.bitCount += CODE_LENGTHS[symbol]
    token.lowSum += symbol
    token.highSum += token.lowSum
  }
  return token
}

function createField(bits: number, bitCount: number): Token {
  return { bits, bitCount, characterCount: 0, lowSum: 0, highSum: 0 }
}

const HEADER_TOKENS = HEADER_FIELDS.map(([bits, bitCount]) => createField(bits, bitCount))
const ASCII_TOKENS = Array.from({ length: 128 }, (_, code) =>
  createToken(String.fromCharCode(code))
)
const PATH_OPERATOR_TOKENS = { m: createToken('m '), l: createToken('l '), c: createToken('c ') }
const integerTokens = new Array<Token | null>(CACHED_INTEGER_COUNT).fill(null)

export type PathOperator = keyof typeof PATH_OPERATOR_TOKENS

/** Points and path operators are most of the output, so they take one step for each token, not for each character. */
export interface ContentEncoder {
  /** `text` must be ASCII. */
  writeText: (text: string) => void
  /** Writes the integers `x` and `y`, then `operator`, each followed by a space. */
  writePoint: (x: number, y: number, operator?: PathOperator) => void
  /** Returns everything written as a zlib stream, for `/FlateDecode`. */
  finishStream: () => Uint8Array
}

export function createContentEncoder(): ContentEncoder {
  let output = new Uint8Array(INITIAL_OUTPUT_BYTE_COUNT)
  // Reading a typed array's length is a getter call in an interpreter.
  let capacity = output.length
  let byteCount = 0
  let pendingBits = 0
  let pendingBitCount = 0
  let adlerLow = 1
  let adlerHigh = 0

  function writeToken(token: Token): void {
    if (byteCount + 4 > capacity) {
      const previousOutput = output
      output = new Uint8Array((capacity *= 2))
      output.set(previousOutput)
    }
    let bits = pendingBits | (token.bits << pendingBitCount)
    let bitCount = pendingBitCount + token.bitCount
    for (; bitCount >= 8; bitCount -= 8, bits >>= 8) output[byteCount++] = bits
    pendingBits = bits
    pendingBitCount = bitCount
    adlerHigh = (adlerHigh + token.characterCount * adlerLow + token.highSum) % ADLER_MODULUS
    adlerLow = (adlerLow + token.lowSum) % ADLER_MODULUS
  }

  function writeText(text: string): void {
    for (let index = 0; index < text.length; index++)
      writeToken(ASCII_TOKENS[text.charCodeAt(index)])
  }

  HEADER_TOKENS.forEach(writeToken)
  return {
    writeText,
    writePoint(x, y, operator) {
      if (x >= 0 && y >= 0 && x < CACHED_INTEGER_COUNT && y < CACHED_INTEGER_COUNT) {
        writeToken((integerTokens[x] ??= createToken(`${x} `)))
        writeToken((integerTokens[y] ??= createToken(`${y} `)))
      } else {
        writeText(`${x} ${y} `)
      }
      if (operator) writeToken(PATH_OPERATOR_TOKENS[operator])
    },
    finishStream() {
      writeToken(createField(CODES[END_OF_BLOCK], CODE_LENGTHS[END_OF_BLOCK]))
      writeToken(createField(0, (8 - pendingBitCount) % 8))
      for (const byte of [adlerHigh >> 8, adlerHigh & 0xff, adlerLow >> 8, adlerLow & 0xff]) {
        writeToken(createField(byte, 8))
      }
      return output.subarray(0, byteCount)
    },
  }
}
