import {
  BlendMode,
  Skia,
  type SkCanvas,
  type PathCommand,
  type SkColor,
  type SkPaint,
} from '@shopify/react-native-skia'
import type { InkTool } from '@/types/entities'
import type { StrokeStyle } from '../model/pageItems'

/** In paint order: every highlighter lies below every pen. */
export const INK_LAYERS: readonly InkTool[] = ['highlighter', 'pen']

/** Opacity of items without audio while the Seek tool is active. */
export const FADED_OPACITY = 0.25

/** A darker highlighter colour is mixed with white up to this luma, so that text stays legible. */
const MIN_HIGHLIGHTER_LUMA = 0.78

/**
 * Darken keeps the lower value of each channel. Dark text therefore stays as it is, and a
 * highlighter that crosses its own colour does not get darker.
 */
export const INK_BLEND_MODES = { highlighter: BlendMode.Darken, pen: BlendMode.SrcOver } as const

export function mixWithWhite(color: SkColor, colorFraction: number): SkColor {
  return color.map((channel) => 1 - (1 - channel) * colorFraction)
}

/** The opaque colour that a stroke is painted in, as red, green, blue and alpha from 0 to 1. */
export function getInkColor({ tool, color }: StrokeStyle): SkColor {
  const channels = Skia.Color(color)
  const luma = 0.299 * channels[0] + 0.587 * channels[1] + 0.114 * channels[2]
  if (tool === 'pen' || luma >= MIN_HIGHLIGHTER_LUMA) return channels
  return mixWithWhite(channels, (1 - MIN_HIGHLIGHTER_LUMA) / (1 - luma))
}

export function applyInkStyle(paint: SkPaint, style: StrokeStyle, isFaded: boolean): void {
  paint.setColor(getInkColor(style))
  paint.setBlendMode(INK_BLEND_MODES[style.tool])
  if (isFaded) paint.setAlphaf(FADED_OPACITY)
}

export function drawPathCommands(canvas: SkCanvas, commands: PathCommand[], paint: SkPaint): void {
  const path = Skia.Path.MakeFromCmds(commands)
  if (!path) return
  canvas.drawPath(path, paint)
  path.dispose()
}
