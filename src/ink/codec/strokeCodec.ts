import type { Point } from '@/types/geometry'
import { MAX_CODE_BIT_COUNT, readChannel, writeChannel, type BitStream } from './riceChannel'
import { MAX_HEADER_BYTE_COUNT, readHeader, writeHeader, type StrokeHeader } from './strokeHeader'
import {
  POSITION_STEP_COUNT,
  PRESSURE_STEP_COUNT,
  scaleCoordinates,
  type Polyline,
  type StrokePoints,
} from './strokePoints'

/*
 * A stroke is three sections, each padded to a whole byte: the header, the x and y channels, and
 * the pressure and time channels. Moving or resizing a stroke copies the sections that it keeps.
 */

function createOutputStream(codeCount: number, extraByteCount = 0): BitStream {
  const byteCount = MAX_HEADER_BYTE_COUNT + (codeCount * MAX_CODE_BIT_COUNT) / 8 + extraByteCount
  return { bytes: new Uint8Array(byteCount), bitOffset: 0 }
}

/** Skips to the end of the section, and returns that byte offset. */
function alignToByte(stream: BitStream): number {
  stream.bitOffset = (stream.bitOffset + 7) & ~7
  return stream.bitOffset >> 3
}

function writePolyline(stream: BitStream, { x, y }: Polyline, pressureSteps: number): void {
  writeHeader(stream, {
    pointCount: x.length,
    xSteps: x[0] * POSITION_STEP_COUNT,
    ySteps: y[0] * POSITION_STEP_COUNT,
    pressureSteps,
  })
  writeChannel(stream, x, POSITION_STEP_COUNT)
  writeChannel(stream, y, POSITION_STEP_COUNT)
  alignToByte(stream)
}

/** Returns the bytes written to `target`, followed by the unread bytes of `source`. */
function appendUnreadSections(target: BitStream, source: BitStream): Uint8Array {
  const sections = source.bytes.subarray(alignToByte(source))
  const byteOffset = alignToByte(target)
  target.bytes.set(sections, byteOffset)
  return target.bytes.slice(0, byteOffset + sections.length)
}

/** Packs `points` losslessly. */
export function encodeStrokePoints(points: StrokePoints): Uint8Array {
  if (points.x.length === 0) throw new RangeError('pointCount must be at least 1, got 0')
  const stream = createOutputStream(points.x.length * 4)
  writePolyline(stream, points, points.pressure[0] * PRESSURE_STEP_COUNT)
  writeChannel(stream, points.pressure, PRESSURE_STEP_COUNT)
  writeChannel(stream, points.timeMs, 1)
  return stream.bytes.slice(0, alignToByte(stream))
}

function readPolyline(stream: BitStream, header: StrokeHeader): Polyline | null {
  const x = readChannel(stream, header.pointCount, header.xSteps, POSITION_STEP_COUNT)
  const y = x && readChannel(stream, header.pointCount, header.ySteps, POSITION_STEP_COUNT)
  alignToByte(stream)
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
  if (!timeMs || alignToByte(stream) !== bytes.length) return null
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
  const target = createOutputStream(0, bytes.length)
  writeHeader(target, header)
  return appendUnreadSections(target, source)
}

/**
 * Maps each position to `position * scale + offset`, without decoding pressure or time.
 * Returns null if `bytes` is damaged or a scaled delta would have to be split.
 */
export function scaleEncodedPoints(
  bytes: Uint8Array,
  scale: number,
  offset: Point
): { points: Uint8Array; polyline: Polyline } | null {
  const source = { bytes, bitOffset: 0 }
  const header = readHeader(source)
  const polyline = header && readPolyline(source, header)
  if (
    !polyline ||
    !scaleCoordinates(polyline.x, scale, offset.x) ||
    !scaleCoordinates(polyline.y, scale, offset.y)
  )
    return null
  const target = createOutputStream(header.pointCount * 2, bytes.length)
  writePolyline(target, polyline, header.pressureSteps)
  return { points: appendUnreadSections(target, source), polyline }
}
