import { z } from 'zod'
import { INK_COLOR_PATTERN, MAX_STROKE_WIDTH } from '@/ink/model/pageItems'

const inkStyleSchema = z.object({
  color: z.string().regex(INK_COLOR_PATTERN),
  width: z.number().positive().max(MAX_STROKE_WIDTH),
})

/** An invalid preference falls back to its default. `appLockEnabled` has no fallback, so damage cannot turn the lock off. */
export const settingsSchema = z.object({
  appLockEnabled: z.boolean(),
  lastUnlockAt: z.number().nullable().catch(null),
  recordingBarDefaultVisible: z.boolean().catch(true),
  /** BCP 47 tag. */
  transcriptionLanguage: z.string().catch('en-US'),
  hasSeenConsentReminder: z.boolean().catch(false),
  playbackRate: z.number().min(0.75).max(2).catch(1),
  hasSeenStylus: z.boolean().catch(false),
  /** Null: a finger draws until `hasSeenStylus`. */
  fingerDrawingOverride: z.boolean().nullable().catch(null),
  isLeftHanded: z.boolean().catch(false),
  penStyle: inkStyleSchema.catch({ color: '#111827', width: 2 }),
  highlighterStyle: inkStyleSchema.catch({ color: '#FFE566', width: 16 }),
  eraserMode: z.enum(['stroke', 'partial']).catch('stroke'),
  eraserWidth: z.number().positive().catch(16),
  librarySort: z.enum(['modified', 'title']).catch('modified'),
  lastBackupAt: z.number().nullable().catch(null),
})

export type Settings = z.infer<typeof settingsSchema>

export function isFingerDrawingEnabled(settings: Settings): boolean {
  return settings.fingerDrawingOverride ?? !settings.hasSeenStylus
}
