import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFString,
  type PDFCatalog,
  type PDFContext,
  type PDFObject,
  type PDFPageLeaf,
  type PDFRef,
} from '@cantoo/pdf-lib'
import { intersectBoxes, type PageBox } from '../pageGeometry'
import type { ObjectCopier } from './createObjectCopier'
import { findOpaqueAppearance, type Appearance } from './findOpaqueAppearance'
import { lookupElements, lookupEntries, lookupPath, readBox } from './pdfObjects'

/** Entries that lead to other pages, to their form fields, or to scripts. */
const OMITTED_KEYS = [
  'P',
  'Parent',
  'Kids',
  'Popup',
  'IRT',
  'Dest',
  'A',
  'AA',
  'PA',
  'StructParent',
]

export interface CopiedAnnotation {
  dictionary: PDFDict
  opaqueAppearance: Appearance | null
}

interface AnnotationCopierOptions {
  catalog: PDFCatalog
  target: PDFContext
  copyObject: ObjectCopier
  /** The reference in `target` of each exported page. */
  targetPageRefs: ReadonlyMap<PDFObject | undefined, PDFRef>
}

function decodeDestinationName(name: PDFObject | undefined): string | null {
  const isName =
    name instanceof PDFName || name instanceof PDFString || name instanceof PDFHexString
  return isName ? name.decodeText() : null
}

function collectNamedDestinations(catalog: PDFCatalog): Map<string | null, PDFObject | undefined> {
  const destinations = new Map(
    lookupEntries(lookupPath(catalog, 'Dests')).map(([name, destination]) => [
      decodeDestinationName(name),
      destination,
    ])
  )
  const nameTreeNodes = new Set([lookupPath(catalog, 'Names', 'Dests')])
  for (const node of nameTreeNodes) {
    for (const child of lookupElements(lookupPath(node, 'Kids'))) nameTreeNodes.add(child)
    const pairs = lookupElements(lookupPath(node, 'Names'))
    for (let index = 0; index < pairs.length; index += 2) {
      destinations.set(decodeDestinationName(pairs[index]), pairs[index + 1])
    }
  }
  return destinations
}

/** A writing margin extends the page, and would reveal such an annotation. */
function isOutsideCropBox(annotation: PDFObject | undefined, cropBox: PageBox): boolean {
  const isIcon = lookupPath(annotation, 'Subtype') === PDFName.of('Text')
  // Without an appearance, viewers draw from the annotation's own points, even if its Rect is wrong.
  if (!isIcon && !lookupPath(annotation, 'AP')) return false
  const box = readBox(lookupPath(annotation, 'Rect'))
  return box !== null && !intersectBoxes(box, cropBox)
}

/** Returns a function that copies a page's annotations. Links are kept if they lead to a URI or to an exported page. */
export function createAnnotationCopier({
  catalog,
  target,
  copyObject,
  targetPageRefs,
}: AnnotationCopierOptions): (page: PDFPageLeaf, cropBox: PageBox) => CopiedAnnotation[] {
  const namedDestinations = collectNamedDestinations(catalog)

  function copyDestination(link: PDFDict): PDFArray | null {
    const entry = lookupPath(link, 'Dest') ?? lookupPath(link, 'A', 'D')
    const name = decodeDestinationName(entry)
    const value = name === null ? entry : namedDestinations.get(name)
    const destination = lookupPath(value, 'D') ?? value
    if (!(destination instanceof PDFArray)) return null
    const pageRef = targetPageRefs.get(destination.lookup(0))
    return pageRef ? target.obj([pageRef, ...destination.asArray().slice(1).map(copyObject)]) : null
  }

  function copyLinkAction(link: PDFDict): PDFDict | null {
    const uri = lookupPath(link, 'A', 'URI')
    if (uri) return target.obj({ S: 'URI', URI: copyObject(uri) })
    const destination = copyDestination(link)
    return destination && target.obj({ S: 'GoTo', D: destination })
  }

  function copyAnnotation(annotation: PDFObject | undefined): CopiedAnnotation[] {
    const subtype = lookupPath(annotation, 'Subtype')
    if (!(annotation instanceof PDFDict) || subtype === PDFName.of('Popup')) return []
    const copy = PDFDict.withContext(target)
    if (subtype === PDFName.of('Link')) {
      const action = copyLinkAction(annotation)
      if (!action) return []
      copy.set(PDFName.of('A'), action)
    }
    for (const [key, value] of annotation.entries()) {
      if (!OMITTED_KEYS.includes(key.decodeText())) copy.set(key, copyObject(value))
    }
    const appearance = findOpaqueAppearance(annotation)
    const opaqueAppearance = appearance && { ...appearance, form: copyObject(appearance.form) }
    return [{ dictionary: copy, opaqueAppearance }]
  }

  return (page, cropBox) =>
    lookupElements(lookupPath(page, 'Annots'))
      .filter((annotation) => !isOutsideCropBox(annotation, cropBox))
      .flatMap(copyAnnotation)
}
