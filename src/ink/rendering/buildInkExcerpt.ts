import { PathVerb, type PathCommand } from '@shopify/react-native-skia'
import type { Bounds, Size } from '@/types/geometry'
import { decodeStrokePoints } from '../codec/strokeCodec'
import { mergeBounds } from '../geometry/bounds'
import type { Stroke } from '../model/pageItems'
import { buildCenterLine } from './centerLine'
import { getStartOffsetMs } from './createReplayTimeline'
import { getInkColor, INK_LAYERS } from './inkPaint'
import { buildOutline } from './strokeOutline'

const MAX_STROKE_COUNT = 60

/** Of the scale that fits the largest stroke. A second line of writing would need less, and is left out. */
const MIN_SCALE_FRACTION = 0.55

/** Pixels for each point of the excerpt on a tablet. */
const PIXEL_RATIO = 2

const SVG_VERBS: Record<number, string> = {
  [PathVerb.Move]: 'M',
  [PathVerb.Line]: 'L',
  [PathVerb.Quad]: 'Q',
  [PathVerb.Cubic]: 'C',
  [PathVerb.Close]: 'Z',
}

export interface ExcerptPath {
  strokeId: number
  /** SVG path data, in the coordinates of the excerpt. */
  pathData: string
  color: string
}

function getFittingScale({ minX, minY, maxX, maxY }: Bounds, size: Size): number {
  return Math.min(1, size.width / (maxX - minX), size.height / (maxY - minY))
}

function selectLeadingStrokes(strokes: readonly Stroke[], size: Size): Stroke[] {
  const candidates = [...strokes]
    .sort(
      (first, second) => getStartOffsetMs(first) - getStartOffsetMs(second) || first.id - second.id
    )
    .slice(0, MAX_STROKE_COUNT)
  const minScale =
    MIN_SCALE_FRACTION * Math.min(...candidates.map((stroke) => getFittingScale(stroke, size)))
  const overflowIndex = candidates.findIndex(
    (_, index) => getFittingScale(mergeBounds(candidates.slice(0, index + 1)), size) < minScale
  )
  return overflowIndex < 0 ? candidates : candidates.slice(0, overflowIndex)
}

/** Fits the earliest of `strokes` into `size`, left-aligned and vertically centred, in short steps. */
export function* buildInkExcerpt(
  strokes: readonly Stroke[],
  size: Size
): Generator<void, ExcerptPath[]> {
  const leadingStrokes = selectLeadingStrokes(strokes, size)
  const bounds = mergeBounds(leadingStrokes)
  const scale = getFittingScale(bounds, size)
  const offsets = [-bounds.minX * scale, (size.height - (bounds.minY + bounds.maxY) * scale) / 2]
  const formatCommand = ([verb, ...coordinates]: PathCommand): string =>
    SVG_VERBS[verb] +
    coordinates.map((value, index) => (value * scale + offsets[index % 2]).toFixed(2)).join(' ')

  const paths: ExcerptPath[] = []
  for (const tool of INK_LAYERS) {
    for (const stroke of leadingStrokes.filter((candidate) => candidate.tool === tool)) {
      const points = decodeStrokePoints(stroke.points)
      if (!points) continue
      const outline = buildOutline(
        buildCenterLine(points, stroke, scale * PIXEL_RATIO),
        0,
        Infinity
      )
      const [red, green, blue] = getInkColor(stroke).map((channel) => Math.round(channel * 255))
      paths.push({
        strokeId: stroke.id,
        pathData: outline.map(formatCommand).join(''),
        color: `rgb(${red}, ${green}, ${blue})`,
      })
      yield
    }
  }
  return paths
}
