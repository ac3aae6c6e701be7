export const MAX_RECORDING_DURATION_MS = 4 * 60 * 60 * 1000

export const MAX_RECORDING_COUNT = 20

/** Capture leaves this much free space, so that ink and the recording's own row can still be saved. */
export const MIN_FREE_BYTE_COUNT = 16 * 1024 * 1024
