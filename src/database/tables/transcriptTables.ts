export interface TranscriptTables {
  transcript_words: {
    /** Increases with `start_ms` within a recording. */
    id: number
    uuid: Uint8Array
    recording_id: number
    text: string
    /** The recognizer's text if the user corrected the word, otherwise null. */
    recognized_text: string | null
    start_ms: number
    end_ms: number
    segment_index: number
  }
}
