import {
  PDFContext,
  PDFCrossRefSection,
  PDFRawStream,
  PDFTrailer,
  PDFTrailerDict,
  typedArrayFor,
  type PDFObject,
  type PDFRef,
} from '@cantoo/pdf-lib'
import type { FilePath, FileStore } from '@/services/FileStore'
import { FILE_CHUNK_BYTE_COUNT } from './readFileInChunks'

interface Serializable {
  sizeInBytes(): number
  copyBytesInto(buffer: Uint8Array, offset: number): number
}

type FilePart = string | Uint8Array | Serializable

export interface PdfFileWriter {
  /** Holds the objects that have not been written yet. */
  context: PDFContext
  /** Writes the registered objects and removes them from `context`. Their references stay valid. */
  flushObjects: () => Promise<void>
  finishFile(trailer: { Root: PDFRef; Info: PDFRef }): Promise<void>
}

/** Writes a PDF while it is being built. `PDFDocument.save` would hold the whole file in memory twice. */
export function createPdfFileWriter(fileStore: FileStore, path: FilePath): PdfFileWriter {
  const context = PDFContext.create()
  const objectOffsets: { ref: PDFRef; offset: number }[] = []
  const chunk = new Uint8Array(FILE_CHUNK_BYTE_COUNT)
  let byteCount = context.header.copyBytesInto(chunk, 0)

  async function writeBytes(bytes: Uint8Array): Promise<void> {
    for (let offset = 0; offset < bytes.length;) {
      const chunkOffset = byteCount % chunk.length
      const part = bytes.subarray(offset, offset + chunk.length - chunkOffset)
      chunk.set(part, chunkOffset)
      offset += part.length
      byteCount += part.length
      if (byteCount % chunk.length === 0) await fileStore.appendBytes(path, chunk.slice())
    }
  }

  async function writeParts(...parts: FilePart[]): Promise<void> {
    for (const part of parts) await writeBytes(serializePart(part))
  }

  async function flushObjects(): Promise<void> {
    for (const [ref, object] of context.enumerateIndirectObjects()) {
      objectOffsets.push({ ref, offset: byteCount + 1 })
      await writeParts(`\n${ref.objectNumber} 0 obj\n`, ...splitObject(object), '\nendobj')
      context.delete(ref)
    }
  }

  return {
    context,
    flushObjects,
    async finishFile(trailer) {
      await flushObjects()
      const crossReferences = PDFCrossRefSection.create()
      objectOffsets.sort((first, second) => first.ref.objectNumber - second.ref.objectNumber)
      for (const { ref, offset } of objectOffsets) crossReferences.addEntry(ref, offset)
      await writeParts(
        '\n',
        crossReferences,
        PDFTrailerDict.of(context.obj({ ...trailer, Size: context.largestObjectNumber + 1 })),
        '\n',
        PDFTrailer.forLastCrossRefSectionOffset(byteCount + 1)
      )
      await fileStore.appendBytes(path, chunk.slice(0, byteCount % chunk.length))
    },
  }
}

/** Separates the contents of a stream, which pdf-lib would copy one byte at a time. */
function splitObject(object: PDFObject): FilePart[] {
  if (!(object instanceof PDFRawStream)) return [object]
  object.updateDict()
  return [object.dict, '\nstream\n', object.contents, '\nendstream']
}

function serializePart(part: FilePart): Uint8Array {
  if (typeof part === 'string' || part instanceof Uint8Array) return typedArrayFor(part)
  const bytes = new Uint8Array(part.sizeInBytes())
  part.copyBytesInto(bytes, 0)
  return bytes
}
