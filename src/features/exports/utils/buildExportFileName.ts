import sanitizeFileName from 'sanitize-filename'
import { encodeUtf8 } from '@/utils/encodeUtf8'
import { normalizeSingleLine } from '@/utils/normalizeSingleLine'

/** File systems allow 255 bytes. The rest is left for the " (2)" that a receiving app appends to a duplicate. */
const MAX_FILE_NAME_BYTE_COUNT = 240
const FALLBACK_TITLE = 'Inkcue'
/** These can make a name display a false extension. */
const DIRECTION_CONTROLS = /[\u200E\u200F\u202A-\u202E\u2066-\u2069]/g

/** Counts the decomposed form, in which iOS passes names to the file system. */
function countBytes(text: string): number {
  return encodeUtf8(text.normalize('NFD')).length
}

function truncateToByteCount(text: string, maxByteCount: number): string {
  let byteCount = 0
  return [...text]
    .filter((character) => (byteCount += countBytes(character)) <= maxByteCount)
    .join('')
}

/** A leading dot hides a file, and Windows rejects a trailing one. */
function trimDots(name: string): string {
  return name.replace(/^[. ]+|[. ]+$/g, '')
}

/**
 * Returns `title - suffix.extension` as one name that is valid on iOS, Android and Windows.
 * Only `title` is sanitized and shortened; `suffix` is the app's own text.
 */
export function buildExportFileName(title: string, extension: string, suffix?: string): string {
  const suffixAndExtension = `${suffix ? ` - ${suffix}` : ''}.${extension}`
  // The prefix stops sanitizeFileName from discarding a title that starts with a reserved name.
  const allowedText = sanitizeFileName(
    `_${normalizeSingleLine(title).replace(DIRECTION_CONTROLS, '')}`,
    { replacement: ' ' }
  ).slice(1)
  const stem = trimDots(
    truncateToByteCount(
      normalizeSingleLine(allowedText),
      MAX_FILE_NAME_BYTE_COUNT - countBytes(suffixAndExtension)
    )
  )
  const fileName = `${stem || FALLBACK_TITLE}${suffixAndExtension}`
  return sanitizeFileName(fileName) || `_${fileName}`
}
