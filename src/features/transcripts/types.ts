/** Times are integer positions in the recording. */
export interface TimedWord {
  text: string
  startMs: number
  endMs: number
}

export interface SegmentedWord extends TimedWord {
  /** Zero-based and contiguous within a recording. */
  segmentIndex: number
}

/** After a correction, `text` can be empty or hold several words. */
export interface TranscriptWord extends SegmentedWord {
  id: number
  /** The recognizer's text if the user corrected the word, otherwise null. */
  recognizedText: string | null
}

/** About one sentence: a row of the panel and of the search index. */
export interface TranscriptSegment {
  recordingId: number
  segmentIndex: number
  startMs: number
  endMs: number
  /** Never empty. */
  words: TranscriptWord[]
}

export type TranscriptFailureReason = 'unauthorized' | 'recognizerError' | 'cancelledByUser'
