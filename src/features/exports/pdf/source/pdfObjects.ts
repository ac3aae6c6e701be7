import {
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFName,
  PDFRawStream,
  PDFStream,
  type PDFObject,
} from '@cantoo/pdf-lib'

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

export function isStream(object: PDFObject | undefined): object is PDFRawStream {
  return object instanceof PDFRawStream
}

export function decodeStream(stream: PDFRawStream): Uint8Array {
  // The Flate decoder throws on input without a header.
  return stream.contents.length === 0 ? stream.contents : decodePDFRawStream(stream).decode()
}
