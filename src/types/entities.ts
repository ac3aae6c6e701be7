export type PageBackground = 'grid' | 'blank' | 'pdf'

export type InkTool = 'pen' | 'highlighter'

export type AssetKind = 'image' | 'pdf' | 'audio'

export type RecordingState = 'recording' | 'paused' | 'finished' | 'failed'

export type TranscriptState = 'pending' | 'running' | 'done' | 'failed' | 'unavailable'

/** Why a recording ended early. `terminated`: the app's process ended during capture. */
export type RecordingFailureReason = 'interrupted' | 'terminated' | 'storageFull' | 'writeFailed'

export interface Note {
  id: number
  notebookId: number
  title: string
  createdAt: number
  modifiedAt: number
  /** Null selects the default from the settings. */
  recordingBarHidden: boolean | null
  /** Null lets the Editor decide. */
  isPageListCollapsed: boolean | null
  isTranscriptCollapsed: boolean | null
  pageListWidth: number
  transcriptWidth: number
  lastPageIndex: number
}

/** Page coordinates are points from the top left corner. The writable width is `width + marginWidth`. */
export interface Page {
  id: number
  noteId: number
  background: PageBackground
  width: number
  height: number
  /** Writing margin to the right of an imported page. */
  marginWidth: number
  /** Set if `background` is `pdf`. `pageNumber` is one-based. */
  pdf: { assetId: number; filePath: string; pageNumber: number } | null
}

/** A position in a recording. */
export interface AudioPosition {
  recordingId: number
  audioOffsetMs: number
}
