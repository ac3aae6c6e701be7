import { clampNumber } from '@/utils/clampNumber'
import type { Polyline, StrokePoints } from '../codec/strokePoints'
import type { StrokeStyle } from '../model/pageItems'

/** The pen's width at zero pressure, as a fraction of its width at pressure 0.5. */
const MIN_WIDTH_RATIO = 0.45

/** Weight of each sample in the moving average of pressure. */
const PRESSURE_SMOOTHING = 0.5

/** Largest change of radius for each point of length. A steeper outline would fold over itself. */
const MAX_RADIUS_SLOPE = 0.3

/** Closer samples add digitizer noise and no shape. */
const MIN_SPACING_PIXELS = 1.5
const SPACING_TO_WIDTH_RATIO = 0.5
const MIN_SPACING = 0.2
const MAX_SPACING = 1.25

/** The samples that shape a stroke. A vertex never changes when later samples arrive. */
export interface CenterLine extends Polyline {
  radius: number[]
  readonly style: StrokeStyle
  /** Pixels for each point. */
  readonly scale: number
  readonly spacing: number
  /** How many samples have been read. */
  sampleCount: number
  smoothedPressure: number
}

export function createCenterLine(style: StrokeStyle, scale: number): CenterLine {
  const spacing = Math.max(
    MIN_SPACING_PIXELS / scale,
    clampNumber(style.width * SPACING_TO_WIDTH_RATIO, MIN_SPACING, MAX_SPACING)
  )
  return { x: [], y: [], radius: [], style, scale, spacing, sampleCount: 0, smoothedPressure: 0 }
}

function pushVertex(line: CenterLine, x: number, y: number, distance: number): void {
  const { tool, width } = line.style
  let radius = width / 2
  if (tool === 'pen') {
    radius *= MIN_WIDTH_RATIO + 2 * (1 - MIN_WIDTH_RATIO) * line.smoothedPressure
    const lastRadius = line.radius[line.radius.length - 1] ?? radius
    const maxChange = distance * MAX_RADIUS_SLOPE
    if (radius > lastRadius + maxChange) radius = lastRadius + maxChange
    else if (radius < lastRadius - maxChange) radius = lastRadius - maxChange
  }
  line.x.push(x)
  line.y.push(y)
  line.radius.push(radius)
}

/** Reads the samples of `points` up to `sampleCount`, which must be at least 1 and never decrease. */
export function extendCenterLine(
  line: CenterLine,
  points: StrokePoints,
  sampleCount: number
): void {
  const { x, y, pressure } = points
  if (line.sampleCount === 0) {
    line.smoothedPressure = pressure[0]
    pushVertex(line, x[0], y[0], 0)
  }
  const minSquaredDistance = line.spacing * line.spacing
  let lastX = line.x[line.x.length - 1]
  let lastY = line.y[line.y.length - 1]
  for (let index = line.sampleCount; index < sampleCount; index++) {
    line.smoothedPressure += (pressure[index] - line.smoothedPressure) * PRESSURE_SMOOTHING
    const deltaX = x[index] - lastX
    const deltaY = y[index] - lastY
    const squaredDistance = deltaX * deltaX + deltaY * deltaY
    if (squaredDistance < minSquaredDistance) continue
    lastX = x[index]
    lastY = y[index]
    pushVertex(line, lastX, lastY, Math.sqrt(squaredDistance))
  }
  line.sampleCount = sampleCount
}

/** Returns the vertices from `startIndex`, ending exactly at the last sample that has been read. */
export function completeCenterLine(
  line: CenterLine,
  points: StrokePoints,
  startIndex = 0
): CenterLine {
  const completed = {
    ...line,
    x: line.x.slice(startIndex),
    y: line.y.slice(startIndex),
    radius: line.radius.slice(startIndex),
  }
  if (line.x.length === 1) {
    // A tap starts and ends at almost no pressure, so a dot takes its peak pressure.
    const pressures = points.pressure.slice(0, line.sampleCount)
    completed.smoothedPressure = pressures.reduce((peak, value) => Math.max(peak, value), 0.5)
    completed.x.length = completed.y.length = completed.radius.length = 0
    pushVertex(completed, line.x[0], line.y[0], 0)
  }
  const x = points.x[line.sampleCount - 1]
  const y = points.y[line.sampleCount - 1]
  const distance = Math.hypot(x - line.x[line.x.length - 1], y - line.y[line.y.length - 1])
  if (distance > 0) pushVertex(completed, x, y, distance)
  return completed
}

export function buildCenterLine(
  points: StrokePoints,
  style: StrokeStyle,
  scale: number
): CenterLine {
  const line = createCenterLine(style, scale)
  extendCenterLine(line, points, points.x.length)
  return completeCenterLine(line, points)
}
