import {
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFRawStream,
  PDFStream,
  type PDFObject,
} from '@cantoo/pdf-lib'
import { hasArea, type PageBox } from '../pageGeometry'

// Viewers ignore an entry of the wrong type, whereas pdf-lib's typed lookups throw.

/** Follows `keys` through nested dictionaries and stream dictionaries. */
export function lookupPath(
  object: PDFObject | undefined,
  ...keys: string[]
): PDFObject | undefined {
  return keys.reduce((parent, key) => {
    const dictionary = parent instanceof PDFStream ? parent.dict : parent
    return dictionary instanceof PDFDict ? dictionary.lookup(PDFName.of(key)) : undefined
  }, object)
}

/** Returns the resolved elements of an array, or none if `object` is not an array. */
export function lookupElements(object: PDFObject | undefined): (PDFObject | undefined)[] {
  return object instanceof PDFArray ? object.asArray().map((_, index) => object.lookup(index)) : []
}

/** Returns the resolved entries of a dictionary, or none if `object` is not a dictionary. */
export function lookupEntries(object: PDFObject | undefined): [PDFName, PDFObject | undefined][] {
  return object instanceof PDFDict ? object.keys().map((key) => [key, object.lookup(key)]) : []
}

/** Returns NaN if `object` is not a number. */
export function readNumber(object: PDFObject | undefined): number {
  return object instanceof PDFNumber ? object.asNumber() : NaN
}

export function readBox(object: PDFObject | undefined): PageBox | null {
  const [x1, y1, x2, y2] = lookupElements(object).map(readNumber)
  // A rectangle can be given by any two opposite corners.
  const box: PageBox = [Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2)]
  return hasArea(box) ? box : null
}

export function isStream(object: PDFObject | undefined): object is PDFRawStream {
  return object instanceof PDFRawStream
}

export function decodeStream(stream: PDFRawStream): Uint8Array {
  // The Flate decoder throws on input without a header.
  return stream.contents.length === 0 ? stream.contents : decodePDFRawStream(stream).decode()
}
