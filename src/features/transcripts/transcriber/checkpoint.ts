import { z } from 'zod'

const checkpointSchema = z.object({
  /** Start of the next chunk. */
  nextStartMs: z.number().nonnegative(),
  nextSegmentIndex: z.number().int().nonnegative(),
  /** Recognized but not final: the open segment, and the words that the next chunk overlaps. */
  pendingWords: z.array(z.object({ text: z.string(), startMs: z.number(), endMs: z.number() })),
  /** Completed fraction, 0 to 1. */
  progress: z.number(),
})

/** Everything that a transcription needs to resume. Its size does not depend on the recording's duration. */
export type Checkpoint = z.infer<typeof checkpointSchema>

export const INITIAL_CHECKPOINT: Checkpoint = {
  nextStartMs: 0,
  nextSegmentIndex: 0,
  pendingWords: [],
  progress: 0,
}

export function parseCheckpoint(serializedCheckpoint: string | null): Checkpoint {
  return serializedCheckpoint === null
    ? INITIAL_CHECKPOINT
    : checkpointSchema.parse(JSON.parse(serializedCheckpoint))
}
