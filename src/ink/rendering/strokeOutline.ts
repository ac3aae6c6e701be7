import { PathVerb, type PathCommand } from '@shopify/react-native-skia'
import { decodeStrokePoints } from '../codec/strokeCodec'
import type { Stroke } from '../model/pageItems'
import { buildCenterLine, type CenterLine } from './centerLine'

const { Move, Line, Quad, Cubic, Close } = PathVerb

/** Control point distance of a cubic that approximates a quarter of the unit circle. */
const QUARTER_CIRCLE_KAPPA = 0.5523

/** The offset of a curve that turns by less than 45 degrees is close to a quadratic curve. */
const MIN_UNSPLIT_TURN_COSINE = Math.SQRT1_2

/** Up to this width, the quadratic curve is within 0.1 pixels of the offset even at a right angle. */
const MAX_THIN_WIDTH_PIXELS = 2

/** Distance in points from a right-angle vertex at which its rounding starts, at most. */
const RIGHT_ANGLE_ROUNDING = 3

interface Disc {
  x: number
  y: number
  radius: number
}

/** A point of the smoothed centre line, with its unit tangent. */
interface Section extends Disc {
  tangentX: number
  tangentY: number
}

/** Both edges from the start of the stroke. Each `backward` command draws toward the start. */
interface Edges {
  forward: PathCommand[]
  backward: PathCommand[]
  /** A curve that turns further is split. */
  minTurnCosine: number
}

function interpolateSection(
  from: Disc,
  to: Disc,
  fraction: number,
  tangentX: number,
  tangentY: number
): Section {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
    radius: from.radius + (to.radius - from.radius) * fraction,
    tangentX,
    tangentY,
  }
}

function addLine({ forward, backward }: Edges, start: Section, end: Section): void {
  forward.push([Line, end.x + end.tangentY * end.radius, end.y - end.tangentX * end.radius])
  backward.push([
    Line,
    start.x - start.tangentY * start.radius,
    start.y + start.tangentX * start.radius,
  ])
}

function addCurve(edges: Edges, start: Section, control: Disc, end: Section): void {
  const cosine = start.tangentX * end.tangentX + start.tangentY * end.tangentY
  const sumX = start.tangentX + end.tangentX
  const sumY = start.tangentY + end.tangentY
  if (cosine < edges.minTurnCosine) return addSplitCurve(edges, start, control, end)
  const miterX = (sumY * control.radius) / (1 + cosine)
  const miterY = (-sumX * control.radius) / (1 + cosine)
  edges.forward.push([
    Quad,
    control.x + miterX,
    control.y + miterY,
    end.x + end.tangentY * end.radius,
    end.y - end.tangentX * end.radius,
  ])
  edges.backward.push([
    Quad,
    control.x - miterX,
    control.y - miterY,
    start.x - start.tangentY * start.radius,
    start.y + start.tangentX * start.radius,
  ])
}

/** Splits the curve where its tangent bisects the turn, which makes a sharp turn a round join. */
function addSplitCurve(edges: Edges, start: Section, control: Disc, end: Section): void {
  const sumX = start.tangentX + end.tangentX
  const sumY = start.tangentY + end.tangentY
  const sumLength = Math.hypot(sumX, sumY)
  // The tangents of a reversal cancel, and either normal bisects them.
  const isReversal = sumLength < 1e-6
  const tangentX = isReversal ? -start.tangentY : sumX / sumLength
  const tangentY = isReversal ? start.tangentX : sumY / sumLength
  const startLength = Math.hypot(control.x - start.x, control.y - start.y)
  const endLength = Math.hypot(end.x - control.x, end.y - control.y)
  const fraction = startLength / (startLength + endLength) || 0
  const firstControl = interpolateSection(start, control, fraction, 0, 0)
  const secondControl = interpolateSection(control, end, fraction, 0, 0)
  const middle = interpolateSection(firstControl, secondControl, fraction, tangentX, tangentY)
  addCurve(edges, start, firstControl, middle)
  addCurve(edges, middle, secondControl, end)
}

/** Adds a half circle. `direction` is 1 at the end of the stroke and -1 at its start. */
function addCap(commands: PathCommand[], section: Section, direction: 1 | -1): void {
  const { x, y } = section
  const alongX = section.tangentX * section.radius * direction
  const alongY = section.tangentY * section.radius * direction
  const handleX = alongX * QUARTER_CIRCLE_KAPPA
  const handleY = alongY * QUARTER_CIRCLE_KAPPA
  const tipX = x + alongX
  const tipY = y + alongY
  const endX = x - alongY
  const endY = y + alongX
  commands.push(
    [Cubic, x + alongY + handleX, y - alongX + handleY, tipX + handleY, tipY - handleX, tipX, tipY],
    [Cubic, tipX - handleY, tipY + handleX, endX + handleX, endY + handleY, endX, endY]
  )
}

interface Segment extends Section {
  length: number
}

/** Returns the midpoint of the segment that starts at vertex `index`. */
function getSegment({ x, y, radius }: CenterLine, index: number): Segment {
  // The only segment of a dot has no length.
  const nextIndex = x.length > 1 ? index + 1 : index
  const deltaX = x[nextIndex] - x[index]
  const deltaY = y[nextIndex] - y[index]
  const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY)
  return {
    x: x[index] + deltaX / 2,
    y: y[index] + deltaY / 2,
    radius: (radius[index] + radius[nextIndex]) / 2,
    tangentX: length > 0 ? deltaX / length : 1,
    tangentY: length > 0 ? deltaY / length : 0,
    length,
  }
}

/** Joins the midpoints of two segments by a curve around their common `vertex`. */
function addCorner(edges: Edges, incoming: Segment, vertex: Disc, outgoing: Segment): void {
  const cosine = incoming.tangentX * outgoing.tangentX + incoming.tangentY * outgoing.tangentY
  // Sparse samples of a gentle curve are rounded fully, while a deliberate corner stays a corner.
  const maxLength = cosine < 1 ? (2 * RIGHT_ANGLE_ROUNDING) / (1 - cosine) : Infinity
  const start = incoming.length > maxLength ? limitRounding(vertex, incoming, maxLength) : incoming
  const end = outgoing.length > maxLength ? limitRounding(vertex, outgoing, maxLength) : outgoing
  if (start !== incoming) addLine(edges, incoming, start)
  addCurve(edges, start, vertex, end)
  if (end !== outgoing) addLine(edges, end, outgoing)
}

function limitRounding(vertex: Disc, segment: Segment, maxLength: number): Section {
  const { length, tangentX, tangentY } = segment
  return interpolateSection(vertex, segment, maxLength / length, tangentX, tangentY)
}

/**
 * Returns the closed outline, for the nonzero fill rule, of the vertices from `startIndex` up to
 * `endIndex`. Adjacent ranges meet at a segment's midpoint, so their union is the whole stroke.
 */
export function buildOutline(
  line: CenterLine,
  startIndex: number,
  endIndex: number
): PathCommand[] {
  const { x, y, radius, style, scale } = line
  const lastIndex = x.length - 1
  let segment = getSegment(line, Math.max(0, startIndex - 1))
  const start = startIndex > 0 ? segment : { ...segment, x: x[0], y: y[0], radius: radius[0] }
  const edges: Edges = {
    forward: [
      [Move, start.x + start.tangentY * start.radius, start.y - start.tangentX * start.radius],
    ],
    backward: [],
    minTurnCosine: style.width * scale > MAX_THIN_WIDTH_PIXELS ? MIN_UNSPLIT_TURN_COSINE : 0,
  }
  if (startIndex === 0) addLine(edges, start, segment)
  for (let index = Math.max(1, startIndex); index < endIndex && index < lastIndex; index++) {
    const outgoing = getSegment(line, index)
    addCorner(edges, segment, { x: x[index], y: y[index], radius: radius[index] }, outgoing)
    segment = outgoing
  }
  let end: Section = segment
  if (endIndex > lastIndex) {
    end = { ...segment, x: x[lastIndex], y: y[lastIndex], radius: radius[lastIndex] }
    addLine(edges, segment, end)
  }
  addCap(edges.forward, end, 1)
  const commands = edges.forward.concat(edges.backward.reverse())
  addCap(commands, start, -1)
  commands.push([Close])
  return commands
}

/**
 * The stroke's outline at full detail, in page coordinates, for the nonzero fill rule. It has the
 * verbs Move, Line, Quad, Cubic and Close, and is empty if the stroke's points are damaged.
 */
export function buildStrokeOutline(stroke: Stroke): PathCommand[] {
  const points = decodeStrokePoints(stroke.points)
  return points ? buildOutline(buildCenterLine(points, stroke, Infinity), 0, Infinity) : []
}
