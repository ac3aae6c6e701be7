import { PDFDict, PDFName, PDFRef, type PDFObject } from '@cantoo/pdf-lib'
import { hasArea, transformBox, type Matrix } from '../pageGeometry'
import { lookupElements, lookupPath, readBox, readNumber } from './pdfObjects'

/** Annotation types that can hide what lies below them. */
const OPAQUE_SUBTYPES = new Set<PDFObject | undefined>(
  ['Widget', 'FreeText', 'Stamp', 'Square', 'Circle', 'Polygon', 'PolyLine', 'Line', 'Ink'].map(
    PDFName.of
  )
)

/** Hidden, NoRotate and NoView, which page content cannot reproduce. */
const VIEWER_FLAGS = 2 | 16 | 32

export interface Appearance {
  /** The reference of a form XObject. */
  form: PDFObject
  /** Maps `form` to the annotation's rectangle. */
  matrix: Matrix
}

function findAppearanceRef(annotation: PDFDict): PDFObject | undefined {
  const appearances = lookupPath(annotation, 'AP')
  const states = lookupPath(appearances, 'N')
  const state = lookupPath(annotation, 'AS')
  if (states instanceof PDFDict && state instanceof PDFName) return states.get(state)
  return appearances instanceof PDFDict ? appearances.get(PDFName.of('N')) : undefined
}

/** Returns how to draw `annotation` as page content (ISO 32000-1, 12.5.5), if it could hide ink. */
export function findOpaqueAppearance(annotation: PDFDict): Appearance | null {
  if (!OPAQUE_SUBTYPES.has(lookupPath(annotation, 'Subtype'))) return null
  if (readNumber(lookupPath(annotation, 'F')) & VIEWER_FLAGS || lookupPath(annotation, 'OC'))
    return null
  const form = findAppearanceRef(annotation)
  const stream = annotation.context.lookup(form)
  const formBox = readBox(lookupPath(stream, 'BBox'))
  const box = readBox(lookupPath(annotation, 'Rect'))
  if (!(form instanceof PDFRef) || !formBox || !box) return null

  const formMatrix = lookupElements(lookupPath(stream, 'Matrix')).map(readNumber)
  const drawnBox = formMatrix.length === 6 ? transformBox(formBox, formMatrix as Matrix) : formBox
  if (!hasArea(drawnBox)) return null
  const scaleX = (box[2] - box[0]) / (drawnBox[2] - drawnBox[0])
  const scaleY = (box[3] - box[1]) / (drawnBox[3] - drawnBox[1])
  return {
    form,
    matrix: [scaleX, 0, 0, scaleY, box[0] - scaleX * drawnBox[0], box[1] - scaleY * drawnBox[1]],
  }
}
