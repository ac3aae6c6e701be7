import { numberToString } from '@cantoo/pdf-lib'
import { PathVerb, Skia, type SkColor } from '@shopify/react-native-skia'
import { getBoxCorners } from '@/ink/geometry/orientedBox'
import type { ImageItem, Stroke } from '@/ink/model/pageItems'
import { GRID_SPACING } from '@/ink/rendering/drawPaper'
import { TINT_CHANNEL_OFFSET } from '@/ink/rendering/highlighterTint'
import { getInkColor } from '@/ink/rendering/inkPaint'
import { buildStrokeOutline } from '@/ink/rendering/strokeOutline'
import { lightPalette } from '@/theme/palettes'
import type { InkTool, Page } from '@/types/entities'
import type { ContentEncoder, PathOperator } from './createContentEncoder'
import type { PageBox } from './pageGeometry'

// Operators are formatted as text: pdf-lib would allocate one object for each operand. All of them
// are in the note's page coordinates.

interface InkPass {
  tool: InkTool
  blendMode: string
  channelOffset: number
}

/** In paint order. They match the passes of the screen. */
export const INK_PASSES: readonly InkPass[] = [
  { tool: 'highlighter', blendMode: 'Darken', channelOffset: 0 },
  { tool: 'highlighter', blendMode: 'Lighten', channelOffset: TINT_CHANNEL_OFFSET },
  { tool: 'pen', blendMode: 'Normal', channelOffset: 0 },
]

/** Resources that `formatInkStyle` selects by the name of their blend mode. */
export const INK_GRAPHICS_STATES = Object.fromEntries(
  INK_PASSES.map(({ blendMode }) => [blendMode, { BM: blendMode }])
)

/** Outline coordinates are integers, this many in a point, since integers are shorter and faster to format. */
const INK_UNIT_COUNT = 25

/** A curve that stays within this many points of its chord is written as a line. */
const CURVE_TOLERANCE = 0.05

const PAPER_LINE_WIDTH = 0.5

const { Move, Line, Quad, Cubic } = PathVerb

export function formatOperator(operator: string, operands: readonly number[]): string {
  const numbers = operands.map((operand) => numberToString(Number(operand.toFixed(6))))
  return `${numbers.join(' ')} ${operator}\n`
}

function formatColor(operator: 'rg' | 'RG', [red, green, blue]: SkColor): string {
  return formatOperator(operator, [red, green, blue])
}

/** The grid, or the line between an imported page and its margin. */
export function formatPaperLines({ background, width, height, marginWidth }: Page): string {
  const marginX = width + PAPER_LINE_WIDTH / 2
  const lines = marginWidth > 0 ? [[marginX, 0, marginX, height]] : []
  if (background === 'grid') {
    for (let x = GRID_SPACING; x < width; x += GRID_SPACING) lines.push([x, 0, x, height])
    for (let y = GRID_SPACING; y < height; y += GRID_SPACING) lines.push([0, y, width, y])
  }
  if (lines.length === 0) return ''
  const path = lines.map(
    ([startX, startY, ...end]) => formatOperator('m', [startX, startY]) + formatOperator('l', end)
  )
  const color = formatColor('RG', Skia.Color(lightPalette.border))
  return `${color}${formatOperator('w', [PAPER_LINE_WIDTH])}${path.join('')}S\n`
}

export function formatXObject(resourceName: string, matrix: readonly number[]): string {
  return `q ${formatOperator('cm', matrix)}/${resourceName} Do Q\n`
}

function formatRectangle([minX, minY, maxX, maxY]: PageBox): string {
  return formatOperator('re', [minX, minY, maxX - minX, maxY - minY])
}

/** A PDF page starts transparent, but the highlighter's blend modes need an opaque backdrop. */
export function formatPaperFill(box: PageBox): string {
  return `q 1 g ${formatRectangle(box)}f Q\n`
}

export function clipOperators(operators: string, box: PageBox): string {
  return `q ${formatRectangle(box)}W n\n${operators}Q\n`
}

export function formatImage(image: ImageItem, resourceName: string): string {
  // An image fills the unit square, with its first row at the top.
  const [topLeft, , bottomRight, { x, y }] = getBoxCorners(image)
  const matrix = [bottomRight.x - x, bottomRight.y - y, topLeft.x - x, topLeft.y - y, x, y]
  return formatXObject(resourceName, matrix)
}

/** Precedes the first `writeStroke`. */
export function formatInkScale(): string {
  return formatOperator('cm', [1 / INK_UNIT_COUNT, 0, 0, 1 / INK_UNIT_COUNT, 0, 0])
}

export function formatInkStyle(stroke: Stroke, { blendMode, channelOffset }: InkPass): string {
  const color = getInkColor(stroke).map((channel) => Math.max(0, channel + channelOffset))
  return `/${blendMode} gs ${formatColor('rg', color)}`
}

/** Fills the outline that the screen shows. Coordinates are relative to the stroke's bounds, which keeps them short. */
export function writeStroke({ writePoint, writeText }: ContentEncoder, stroke: Stroke): void {
  const outline = buildStrokeOutline(stroke)
  if (outline.length === 0) return
  const { minX, minY } = stroke
  let lastX = 0
  let lastY = 0

  function addPoint(x: number, y: number, operator?: PathOperator): void {
    writePoint(
      Math.round((x - minX) * INK_UNIT_COUNT),
      Math.round((y - minY) * INK_UNIT_COUNT),
      operator
    )
    lastX = x
    lastY = y
  }

  function addQuadraticCurve(controlX: number, controlY: number, endX: number, endY: number): void {
    const chordX = endX - lastX
    const chordY = endY - lastY
    // The curve's distance from its chord is half that of the control point.
    const cross = (controlX - lastX) * chordY - (controlY - lastY) * chordX
    if (
      cross * cross <=
      4 * CURVE_TOLERANCE * CURVE_TOLERANCE * (chordX * chordX + chordY * chordY)
    ) {
      return addPoint(endX, endY, 'l')
    }
    addPoint((lastX + 2 * controlX) / 3, (lastY + 2 * controlY) / 3)
    addPoint((endX + 2 * controlX) / 3, (endY + 2 * controlY) / 3)
    addPoint(endX, endY, 'c')
  }

  writeText(`q 1 0 0 1 ${minX * INK_UNIT_COUNT} ${minY * INK_UNIT_COUNT} cm `)
  for (const command of outline) {
    const verb: PathVerb = command[0]
    if (verb === Quad) addQuadraticCurve(command[1], command[2], command[3], command[4])
    else if (verb === Line) addPoint(command[1], command[2], 'l')
    else if (verb === Move) addPoint(command[1], command[2], 'm')
    else if (verb === Cubic) {
      addPoint(command[1], command[2])
      addPoint(command[3], command[4])
      addPoint(command[5], command[6], 'c')
    }
  }
  writeText('f Q\n')
}
