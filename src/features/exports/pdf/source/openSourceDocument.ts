import {
  mergeUint8Arrays,
  ParseSpeeds,
  PDFArray,
  PDFDocument,
  PDFName,
  PDFNumber,
  typedArrayFor,
  type PDFContext,
  type PDFObject,
  type PDFPageLeaf,
  type PDFRawStream,
  type PDFRef,
} from '@cantoo/pdf-lib'
import type { PageBox, PageView } from '../pageGeometry'
import { createAnnotationCopier } from './createAnnotationCopier'
import { createObjectCopier } from './createObjectCopier'
import { decodeStream, isStream, lookupElements, lookupPath } from './pdfObjects'

/** What viewers assume for a page without a valid media box. */
const LETTER_BOX: PageBox = [0, 0, 612, 792]

/** An imported page whose objects have been copied to the exported document. */
export interface CopiedPage extends PageView {
  /** A form XObject that draws the page's content, clipped to `cropBox`. */
  form: PDFRef
  /** Entries for the exported page's dictionary. */
  entries: Record<string, PDFObject | PDFObject[] | undefined>
}

export interface SourceDocument {
  copyPage(pageNumber: number): CopiedPage
  /** Optional content groups. Without them in the catalog, hidden layers would show. */
  layers: PDFObject[]
  hiddenLayers: PDFObject[]
}

function lookupInherited(page: PDFPageLeaf, key: string): PDFObject | undefined {
  return page.context.lookup(page.getInheritableAttribute(PDFName.of(key)))
}

function hasArea([minX, minY, maxX, maxY]: PageBox): boolean {
  return maxX > minX && maxY > minY
}

function readBox(page: PDFPageLeaf, key: string): PageBox | null {
  const [x1, y1, x2, y2] = lookupElements(lookupInherited(page, key)).map((coordinate) =>
    coordinate instanceof PDFNumber ? coordinate.asNumber() : NaN
  )
  // A rectangle can be given by any two opposite corners.
  const box: PageBox = [Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2)]
  return hasArea(box) ? box : null
}

function readPageView(page: PDFPageLeaf): PageView {
  const mediaBox = readBox(page, 'MediaBox') ?? LETTER_BOX
  const cropBox = readBox(page, 'CropBox') ?? mediaBox
  const intersection: PageBox = [
    Math.max(mediaBox[0], cropBox[0]),
    Math.max(mediaBox[1], cropBox[1]),
    Math.min(mediaBox[2], cropBox[2]),
    Math.min(mediaBox[3], cropBox[3]),
  ]
  const rotate = lookupInherited(page, 'Rotate')
  const degrees = rotate instanceof PDFNumber ? rotate.asNumber() : 0
  return {
    cropBox: hasArea(intersection) ? intersection : mediaBox,
    rotation: degrees % 90 === 0 ? ((degrees % 360) + 360) % 360 : 0,
  }
}

/** A form isolates the page's graphics state and resource names from the ink that is drawn over it. */
function convertPageToForm(page: PDFPageLeaf, cropBox: PageBox): PDFRawStream {
  const contents = lookupPath(page, 'Contents')
  const streams = [contents, ...lookupElements(contents)].filter(isStream)
  const entries = {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: cropBox,
    Resources: page.getInheritableAttribute(PDFName.Resources) ?? {},
  }
  if (streams.length === 1) {
    return page.context.stream(streams[0].contents, {
      ...entries,
      Filter: lookupPath(streams[0], 'Filter'),
      DecodeParms: lookupPath(streams[0], 'DecodeParms'),
    })
  }
  const parts = streams.flatMap((stream) => [decodeStream(stream), typedArrayFor('\n')])
  return page.context.flateStream(mergeUint8Arrays(parts), entries)
}

/** `exportedPageRefs` maps the one-based number of each exported page to its reference in `target`. */
export async function openSourceDocument(
  bytes: Uint8Array,
  target: PDFContext,
  exportedPageRefs: ReadonlyMap<number, PDFRef>
): Promise<SourceDocument> {
  const document = await PDFDocument.load(bytes, {
    // Opens a file that has only an owner password.
    password: '',
    updateMetadata: false,
    parseSpeed: ParseSpeeds.Medium,
  })
  const { catalog, context } = document
  const pages = document.getPages().map((page) => page.node)
  const copyObject = createObjectCopier(context, target, {
    // Finding unused resources decompresses every content stream.
    omitsUnusedResources: exportedPageRefs.size < pages.length,
  })
  const copyAnnotations = createAnnotationCopier({
    catalog,
    target,
    copyObject,
    targetPageRefs: new Map(
      [...exportedPageRefs].map(([pageNumber, ref]) => [pages[pageNumber - 1], ref])
    ),
  })

  function copyLayers(...keys: string[]): PDFObject[] {
    const layers = lookupPath(catalog, 'OCProperties', ...keys)
    return layers instanceof PDFArray ? layers.asArray().map(copyObject) : []
  }

  return {
    layers: copyLayers('OCGs'),
    hiddenLayers: copyLayers('D', 'OFF'),
    copyPage(pageNumber) {
      const page = pages[pageNumber - 1]
      if (!page) throw new Error(`pageNumber ${pageNumber} exceeds pageCount ${pages.length}`)
      const view = readPageView(page)
      const [Group, UserUnit] = ['Group', 'UserUnit'].map((key) => {
        const value = lookupPath(page, key)
        return value && copyObject(value)
      })
      return {
        ...view,
        form: target.register(copyObject(convertPageToForm(page, view.cropBox))),
        entries: { Group, UserUnit, Annots: copyAnnotations(page) },
      }
    },
  }
}
