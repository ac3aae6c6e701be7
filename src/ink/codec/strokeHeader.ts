import type { BitStream } from './riceChannel'
import { PRESSURE_STEP_COUNT } from './strokePoints'

const FORMAT_VERSION = 1
const MAX_VARINT_BYTE_COUNT = 4
const MAX_VARINT_VALUE = 2 ** (7 * MAX_VARINT_BYTE_COUNT) - 1
export const MAX_HEADER_BYTE_COUNT = 1 + 4 * MAX_VARINT_BYTE_COUNT

/** The point count and the first point in quantization steps, stored as varints after a version byte. */
export interface StrokeHeader {
  pointCount: number
  xSteps: number
  ySteps: number
  pressureSteps: number
}

/** Saturates. The limit is 8 million points from the origin, which only a damaged stroke reaches. */
function writeVarint(stream: BitStream, unclampedValue: number): void {
  let value = Math.min(unclampedValue >>> 0, MAX_VARINT_VALUE)
  let byteIndex = stream.bitOffset >> 3
  for (; value > 0x7f; value >>= 7) stream.bytes[byteIndex++] = value | 0x80
  stream.bytes[byteIndex++] = value
  stream.bitOffset = byteIndex * 8
}

/** Returns -1 if the varint is truncated or too long. */
function readVarint(stream: BitStream): number {
  let value = 0
  for (let shift = 0; shift < 7 * MAX_VARINT_BYTE_COUNT; shift += 7) {
    const byte = stream.bytes[stream.bitOffset >> 3]
    stream.bitOffset += 8
    value |= (byte & 0x7f) << shift
    if (byte < 0x80) return value
  }
  return -1
}

export function writeHeader(stream: BitStream, header: StrokeHeader): void {
  writeVarint(stream, FORMAT_VERSION)
  writeVarint(stream, header.pointCount)
  writeVarint(stream, (header.xSteps << 1) ^ (header.xSteps >> 31))
  writeVarint(stream, (header.ySteps << 1) ^ (header.ySteps >> 31))
  writeVarint(stream, header.pressureSteps)
}

/** Returns null if the header is damaged or has an unknown version. */
export function readHeader(stream: BitStream): StrokeHeader | null {
  if (readVarint(stream) !== FORMAT_VERSION) return null
  const pointCount = readVarint(stream)
  const zigzagX = readVarint(stream)
  const zigzagY = readVarint(stream)
  const pressureSteps = readVarint(stream)
  if ((zigzagX | zigzagY | pressureSteps) < 0 || pressureSteps > PRESSURE_STEP_COUNT) return null
  // A point takes at least 4 bits, which bounds what a damaged count can allocate.
  if (pointCount < 1 || pointCount > stream.bytes.length * 2) return null
  return {
    pointCount,
    xSteps: (zigzagX >> 1) ^ -(zigzagX & 1),
    ySteps: (zigzagY >> 1) ^ -(zigzagY & 1),
    pressureSteps,
  }
}
