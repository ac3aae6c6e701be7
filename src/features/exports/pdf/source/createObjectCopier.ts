import {
  PDFArray,
  PDFCatalog,
  PDFDict,
  PDFName,
  PDFNull,
  PDFPageLeaf,
  PDFPageTree,
  PDFRawStream,
  PDFRef,
  type PDFContext,
  type PDFObject,
} from '@cantoo/pdf-lib'
import { selectUsedResources } from './selectUsedResources'

/** An authoring tool's private data, which can contain the whole document. */
const OMITTED_STREAM_KEYS = ['PieceInfo', 'Metadata', 'AF'].map(PDFName.of)

export type ObjectCopier = (object: PDFObject) => PDFObject

/**
 * Returns a function that copies an object and everything that it references, each object once.
 * Unlike pdf-lib's `PDFObjectCopier`, it never follows a reference to a page, and it can omit
 * unused resources: both would bring the content of deleted pages into `target`.
 */
export function createObjectCopier(
  source: PDFContext,
  target: PDFContext,
  { omitsUnusedResources }: { omitsUnusedResources: boolean }
): ObjectCopier {
  const targetRefs = new Map<PDFRef, PDFRef>()

  function copyReference(ref: PDFRef): PDFObject {
    const object = source.lookup(ref)
    if (!object || [PDFPageLeaf, PDFPageTree, PDFCatalog].some((type) => object instanceof type)) {
      return PDFNull
    }
    let targetRef = targetRefs.get(ref)
    if (!targetRef) {
      targetRef = target.nextRef()
      targetRefs.set(ref, targetRef)
      target.assign(targetRef, copyObject(object))
    }
    return targetRef
  }

  function copyDictionary(dictionary: PDFDict, owner: PDFObject): PDFDict {
    const copy = PDFDict.withContext(target)
    for (const [key, value] of dictionary.entries()) {
      if (owner instanceof PDFRawStream && OMITTED_STREAM_KEYS.includes(key)) continue
      const resources = omitsUnusedResources && key === PDFName.Resources && source.lookup(value)
      copy.set(
        key,
        copyObject(resources instanceof PDFDict ? selectUsedResources(owner, resources) : value)
      )
    }
    return copy
  }

  function copyObject(object: PDFObject): PDFObject {
    if (object instanceof PDFRef) return copyReference(object)
    if (object instanceof PDFDict) return copyDictionary(object, object)
    if (object instanceof PDFArray) return target.obj(object.asArray().map(copyObject))
    if (object instanceof PDFRawStream) {
      return PDFRawStream.of(copyDictionary(object.dict, object), object.contents)
    }
    return object
  }

  return copyObject
}
