import { ParseSpeeds, PDFDocument, PDFParser, type PDFCatalog } from '@cantoo/pdf-lib'

const LETTER_A = 0x61
const LETTER_M = 0x6d
const KEYWORD_CONTEXT_LENGTH = 16
const STREAM_START = />>\s*stream$/
const STREAM_END = /\r?\n?endstream$/

/**
 * Many producers, Google Slides among them, write a stream's length after the stream. pdf-lib then
 * tries five keywords at every byte, which takes over a second a megabyte in an interpreter.
 */
class SourceParser extends PDFParser {
  private readonly fileBytes: Uint8Array

  constructor(fileBytes: Uint8Array) {
    super(fileBytes, ParseSpeeds.Slow)
    this.fileBytes = fileBytes
  }

  protected override findEndOfStreamFallback(): number {
    const { fileBytes } = this
    const startOffset = this.bytes.offset()
    // An attached PDF has streams of its own.
    let depth = 1
    for (let offset = startOffset; (offset = fileBytes.indexOf(LETTER_M, offset) + 1) > 0;) {
      if (fileBytes[offset - 2] !== LETTER_A) continue
      const contextOffset = Math.max(startOffset, offset - KEYWORD_CONTEXT_LENGTH)
      const text = String.fromCharCode(...fileBytes.subarray(contextOffset, offset))
      if (STREAM_START.test(text)) depth++
      const endKeyword = STREAM_END.exec(text)
      if (endKeyword && --depth === 0) {
        this.bytes.moveTo(offset)
        return offset - endKeyword[0].length
      }
    }
    throw new Error(`The stream at startOffset ${startOffset} has no endstream keyword`)
  }
}

export async function parseCatalog(bytes: Uint8Array): Promise<PDFCatalog> {
  const context = await new SourceParser(bytes).parseDocument()
  const { Encrypt, Root } = context.trailerInfo
  if (!context.lookup(Encrypt)) return context.lookup(Root) as PDFCatalog
  // Only `load` decrypts. The empty password opens a file that has only an owner password.
  return (await PDFDocument.load(bytes, { password: '', updateMetadata: false })).catalog
}
