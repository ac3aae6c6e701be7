import { z } from 'zod'
import { BackupError, createDamageError } from '../BackupError'
import { CONTENT_TABLES } from './tableFormats'
import { MAX_TIME_MS } from './valueRules'

export const MANIFEST_ENTRY = 'manifest.json'
export const BACKUP_FORMAT = 'inkcue-backup'
export const BACKUP_VERSION = 1

/** Zip does not encrypt entry names, so they are plain numbers. The pattern also excludes every path. */
const entrySchema = z.string().regex(/^\d{1,12}$/)
const flagSchema = z.literal([0, 1]).nullable()
const timeSchema = z.int().min(-MAX_TIME_MS).max(MAX_TIME_MS)

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() })

const noteSchema = z.object({
  notebook_index: z.int().nonnegative(),
  columns: z.object({
    uuid: z.string(),
    title: z.string(),
    created_at: timeSchema,
    modified_at: timeSchema,
    recording_bar_hidden: flagSchema,
    page_list_collapsed: flagSchema,
    transcript_collapsed: flagSchema,
    page_list_width: z.number(),
    transcript_width: z.number(),
    last_page_index: z.int().nonnegative(),
  }),
  assets: z.array(
    z.object({
      entry: entrySchema,
      kind: z.enum(['image', 'pdf', 'audio']),
      extension: z.string().regex(/^[a-z0-9]{1,8}$/),
      byte_size: z.int().nonnegative(),
      created_at: timeSchema,
    })
  ),
  chunks: z.array(z.object({ entry: entrySchema, table: z.enum(CONTENT_TABLES) })),
})

const manifestSchema = headerSchema
  .extend({
    notebooks: z.array(z.object({ uuid: z.string(), title: z.string(), created_at: timeSchema })),
    notes: z.array(noteSchema),
  })
  .refine(
    ({ notebooks, notes }) => notes.every((note) => note.notebook_index < notebooks.length),
    'notebook_index is out of range'
  )

export const NOTE_COLUMNS = noteSchema.shape.columns.keyof().options

export type BackupNote = z.infer<typeof noteSchema>

export type Manifest = z.infer<typeof manifestSchema>

/** Throws only `BackupError`. */
export function parseManifest(text: string): Manifest {
  let json: unknown
  try {
    json = JSON.parse(text)
  } catch {
    throw createDamageError(`${MANIFEST_ENTRY} is not JSON`)
  }
  const header = headerSchema.safeParse(json)
  if (!header.success) throw new BackupError({ reason: 'notBackup' }, header.error.message)
  if (header.data.version > BACKUP_VERSION) {
    throw new BackupError(
      { reason: 'newerVersion' },
      `version ${header.data.version} exceeds BACKUP_VERSION ${BACKUP_VERSION}`
    )
  }
  const manifest = manifestSchema.safeParse(json)
  if (!manifest.success) throw createDamageError(manifest.error.message)
  return manifest.data
}
