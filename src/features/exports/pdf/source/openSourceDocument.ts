import {
  mergeUint8Arrays,
  PDFArray,
  PDFName,
  PDFPageLeaf,
  typedArrayFor,
  type PDFContext,
  type PDFObject,
  type PDFRawStream,
  type PDFRef,
} from '@cantoo/pdf-lib'
import { intersectBoxes, type PageBox, type PageView } from '../pageGeometry'
import { createAnnotationCopier, type CopiedAnnotation } from './createAnnotationCopier'
import { createObjectCopier } from './createObjectCopier'
import { parseCatalog } from './parseCatalog'
import {
  decodeStream,
  isStream,
  lookupElements,
  lookupPath,
  readBox,
  readNumber,
} from './pdfObjects'

/** What viewers assume for a page without a valid media box. */
const LETTER_BOX: PageBox = [0, 0, 612, 792]

/** An imported page whose objects have been copied to the exported document. */
export interface CopiedPage extends PageView {
  /** A form XObject that draws the page's content, clipped to `cropBox`. */
  form: PDFRef
  annotations: CopiedAnnotation[]
  /** Entries for the exported page's dictionary. */
  entries: Record<string, PDFObject | undefined>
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

function readPageView(page: PDFPageLeaf): PageView {
  const mediaBox = readBox(lookupInherited(page, 'MediaBox')) ?? LETTER_BOX
  const cropBox = readBox(lookupInherited(page, 'CropBox')) ?? mediaBox
  const degrees = readNumber(lookupInherited(page, 'Rotate'))
  return {
    cropBox: intersectBoxes(cropBox, mediaBox) ?? mediaBox,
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
  const catalog = await parseCatalog(bytes)
  const pages: PDFPageLeaf[] = []
  catalog.Pages().traverse((node) => node instanceof PDFPageLeaf && pages.push(node))
  const copyObject = createObjectCopier(catalog.context, target, {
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
        annotations: copyAnnotations(page, view.cropBox),
        entries: { Group, UserUnit },
      }
    },
  }
}
