/** Quantization steps in one point of length. */
export const POSITION_STEP_COUNT = 16

/** Quantization steps from pressure 0 to pressure 1. */
export const PRESSURE_STEP_COUNT = 256

/** Every integer up to this magnitude is exactly a float16 value. */
export const MAX_DELTA = 2048

/** Vertices as parallel arrays, which an interpreter reads faster than objects. */
export interface Polyline {
  x: number[]
  y: number[]
}

/** Samples in page coordinates, on the codec's grid. Build them with `appendStrokePoint`. */
export interface StrokePoints extends Polyline {
  /** 0 to 1. */
  pressure: number[]
  /** Time since the first sample. */
  timeMs: number[]
}

export function createStrokePoints(): StrokePoints {
  return { x: [], y: [], pressure: [], timeMs: [] }
}

function quantizePosition(coordinate: number): number {
  // `| 0` turns -0 into 0, which is what the decoder returns.
  return (Math.round(coordinate * POSITION_STEP_COUNT) | 0) / POSITION_STEP_COUNT
}

/** Scales and shifts `coordinates` in place. Returns whether every delta is still within `MAX_DELTA`. */
export function scaleCoordinates(coordinates: number[], scale: number, offset: number): boolean {
  const maxDistance = MAX_DELTA / POSITION_STEP_COUNT
  let previous = quantizePosition(coordinates[0] * scale + offset)
  for (let index = 0; index < coordinates.length; index++) {
    const coordinate = quantizePosition(coordinates[index] * scale + offset)
    if (coordinate - previous > maxDistance || previous - coordinate > maxDistance) return false
    coordinates[index] = previous = coordinate
  }
  return true
}

/**
 * Appends a sample exactly as it will be decoded, so a stroke does not change when it is saved.
 * A delta beyond `MAX_DELTA` steps is split by interpolated samples. Arguments must be finite.
 */
export function appendStrokePoint(
  points: StrokePoints,
  sampleX: number,
  sampleY: number,
  samplePressure: number,
  sampleTimeMs: number
): void {
  const x = quantizePosition(sampleX)
  const y = quantizePosition(sampleY)
  const clampedPressure = samplePressure > 1 ? 1 : samplePressure > 0 ? samplePressure : 0
  const pressure = Math.round(clampedPressure * PRESSURE_STEP_COUNT) / PRESSURE_STEP_COUNT
  const lastIndex = points.x.length - 1
  let timeMs = 0

  if (lastIndex >= 0) {
    const lastX = points.x[lastIndex]
    const lastY = points.y[lastIndex]
    const lastTimeMs = points.timeMs[lastIndex]
    timeMs = sampleTimeMs > lastTimeMs ? Math.round(sampleTimeMs) : lastTimeMs
    const distance = Math.max(x - lastX, lastX - x, y - lastY, lastY - y)
    if (distance * POSITION_STEP_COUNT > MAX_DELTA || timeMs - lastTimeMs > MAX_DELTA) {
      appendStrokePoint(
        points,
        (lastX + x) / 2,
        (lastY + y) / 2,
        (points.pressure[lastIndex] + pressure) / 2,
        (lastTimeMs + timeMs) / 2
      )
      appendStrokePoint(points, x, y, pressure, timeMs)
      return
    }
  }
  points.x.push(x)
  points.y.push(y)
  points.pressure.push(pressure)
  points.timeMs.push(timeMs)
}
