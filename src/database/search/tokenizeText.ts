export interface Token {
  /** Normalized: no case, accents or compatibility forms. */
  value: string
  /** UTF-16 offsets in the original text. */
  start: number
  end: number
}

/** Thai, Lao, Myanmar, Khmer, kana, Han and Hangul, in which spaces do not delimit the words that people search for. */
const UNSPACED_SCRIPTS =
  '\\u0E00-\\u0EFF\\u1000-\\u109F\\u1100-\\u115F\\u1780-\\u17FF\\u3005-\\u3007\\u3040-\\u31FF\\u3400-\\u9FFF\\uAC00-\\uD7AF\\uF900-\\uFAFF\\uFF66-\\uFFDC\\u{20000}-\\u{3FFFF}'

/** Marks, Hangul vowels and finals, half-width voicing, the soft hyphen, joiners and direction marks. */
const CONTINUATION = '[\\p{M}\\u1160-\\u11FF\\uFF9E\\uFF9F\\u00AD\\u200C-\\u200F\\u2060\\uFEFF]'

/** Symbols that tell `C++` from `C#` and `5%` from `5€`, and emoji. */
const SYMBOLS = '\\p{Sc}\\p{Sm}\\p{So}#%&@'

/** U+02B9 to U+02BC, U+2044 and U+2212 separate tokens, as the `'`, `/` and `-` that people type for them do. */
const TOKEN = new RegExp(
  `(?:(?![${UNSPACED_SCRIPTS}\\u02B9-\\u02BC])[\\p{L}\\p{N}]${CONTINUATION}*)+` +
    `|(?![\\u02B9-\\u02BC\\u2044\\u2212])[\\p{L}\\p{N}${SYMBOLS}＃％＆＠]${CONTINUATION}*`,
  'gu'
)
const ASCII_TOKEN = /[A-Za-z0-9]+|[#$%&+<=>@|~]/g
const NON_ASCII_CHARACTER = /[\u0080-\uFFFF]/

/** Accents, Hebrew and Arabic vowel points, the tatweel and variation selectors. Other marks spell the word. */
const OPTIONAL_MARKS =
  /[\u0300-\u036F]|[\u0591-\u05C7]|\u0640|[\u064B-\u065F]|\u0670|\u20E3|[\uFE00-\uFE0F]/g
const FORMAT_CHARACTERS = /[\u00AD\u200C-\u200F\u2060\uFEFF]/g

/** Letters that Unicode does not decompose, as they are typed on a keyboard that lacks them. */
const LETTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
}
const FOLDED_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g')

/** One compatibility character can stand for several tokens, as `℃` and `½` do. */
function normalizeToken(text: string): string[] {
  if (!NON_ASCII_CHARACTER.test(text)) return [text.toLowerCase()]
  const normalizedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(FORMAT_CHARACTERS, '')
    .replace(FOLDED_LETTERS, (letter) => LETTER_FOLDS[letter])
    .normalize('NFC')
  return normalizedText.match(TOKEN) ?? []
}

/**
 * The one tokenizer of the index, queries and highlights. A token is a word, a symbol, or one
 * character of an unspaced script. Changing its output needs a migration that rebuilds the index.
 */
export function tokenizeText(text: string): Token[] {
  const pattern = NON_ASCII_CHARACTER.test(text) ? TOKEN : ASCII_TOKEN
  const tokens: Token[] = []
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const end = pattern.lastIndex
    for (const value of normalizeToken(match[0])) tokens.push({ value, start: match.index, end })
    // normalizeToken can use the same pattern.
    pattern.lastIndex = end
  }
  return tokens
}

export function listTokenValues(text: string): string[] {
  return tokenizeText(text).map((token) => token.value)
}
