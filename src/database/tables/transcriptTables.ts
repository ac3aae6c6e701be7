export interface TranscriptTables {
  transcript_words: {
    /** Increases with `start_ms` within a recording. */
    id: number
    uuid: Uint8Array
    recording_id: number
    /** After a correction it can be empty or hold several words. */
    text: string
    /** The recognizer's text if the user corrected the word, otherwise null. */
    recognized_text: string | null
    start_ms: number
    end_ms: number
    /** Zero-based and contiguous within a recording. */
    segment_index: number
  }
}
