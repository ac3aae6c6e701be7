import { MAX_CODE_BIT_COUNT, readChannel, writeChannel, type BitStream } from './riceChannel'
import { MAX_HEADER_BYTE_COUNT, readHeader, writeHeader, type StrokeHeader } from './strokeHeader'
import {
  POSITION_STEP_COUNT,
  PRESSURE_STEP_COUNT,
  type Polyline,
  type StrokePoints,
} from './strokePoints'

const CHANNEL_COUNT = 4

/** Packs `points` losslessly: a header, then the x, y, pressure and time channels. */
export function encodeStrokePoints(points: StrokePoints): Uint8Array {
  const pointCount = points.x.length
  if (pointCount === 0) throw new RangeError('pointCount must be at least 1, got 0')
  const maxByteCount = MAX_HEADER_BYTE_COUNT + (pointCount * CHANNEL_COUNT * MAX_CODE_BIT_COUNT) / 8
  const stream = { bytes: new Uint8Array(maxByteCount), bitOffset: 0 }
  writeHeader(stream, {
    pointCount,
    xSteps: points.x[0] * POSITION_STEP_COUNT,
    ySteps: points.y[0] * POSITION_STEP_COUNT,
    pressureSteps: points.pressure[0] * PRESSURE_STEP_COUNT,
  })
  writeChannel(stream, points.x, POSITION_STEP_COUNT)
  writeChannel(stream, points.y, POSITION_STEP_COUNT)
  writeChannel(stream, points.pressure, PRESSURE_STEP_COUNT)
  writeChannel(stream, points.timeMs, 1)
  return stream.bytes.slice(0, Math.ceil(stream.bitOffset / 8))
}

function readPolyline(stream: BitStream, header: StrokeHeader): Polyline | null {
  const x = readChannel(stream, header.pointCount, header.xSteps, POSITION_STEP_COUNT)
  const y = x && readChannel(stream, header.pointCount, header.ySteps, POSITION_STEP_COUNT)
  return y && { x, y }
}

/** Decodes positions only, in half the time of `decodeStrokePoints`. Returns null if they are damaged. */
export function decodeStrokePolyline(bytes: Uint8Array): Polyline | null {
  const stream = { bytes, bitOffset: 0 }
  const header = readHeader(stream)
  return header && readPolyline(stream, header)
}

/** Returns null if `bytes` is damaged. Never throws; time and memory are linear in its length. */
export function decodeStrokePoints(bytes: Uint8Array): StrokePoints | null {
  const stream = { bytes, bitOffset: 0 }
  const header = readHeader(stream)
  const polyline = header && readPolyline(stream, header)
  if (!polyline) return null
  const pressure = readChannel(stream, header.pointCount, header.pressureSteps, PRESSURE_STEP_COUNT)
  const timeMs = pressure && readChannel(stream, header.pointCount, 0, 1)
  if (!timeMs || Math.ceil(stream.bitOffset / 8) !== bytes.length) return null
  return { x: polyline.x, y: polyline.y, pressure, timeMs }
}

/** Moves a stroke by whole quantization steps. Only the header changes; a damaged one is kept as it is. */
export function translateEncodedPoints(
  bytes: Uint8Array,
  deltaX: number,
  deltaY: number
): Uint8Array {
  const source = { bytes, bitOffset: 0 }
  const header = readHeader(source)
  if (!header) return bytes
  header.xSteps += Math.round(deltaX * POSITION_STEP_COUNT)
  header.ySteps += Math.round(deltaY * POSITION_STEP_COUNT)
  const channels = bytes.subarray(source.bitOffset / 8)
  const target = { bytes: new Uint8Array(MAX_HEADER_BYTE_COUNT + channels.length), bitOffset: 0 }
  writeHeader(target, header)
  target.bytes.set(channels, target.bitOffset / 8)
  return target.bytes.subarray(0, target.bitOffset / 8 + channels.length)
}
