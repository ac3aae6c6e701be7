import type { InkTables } from './inkTables'
import type { LibraryTables } from './libraryTables'
import type { PageTables } from './pageTables'
import type { RecordingTables } from './recordingTables'
import type { RecoveryTables } from './recoveryTables'
import type { SnapshotTables } from './snapshotTables'
import type { TranscriptTables } from './transcriptTables'

/** Row types of the current schema version. Times are integer milliseconds; lengths are points. */
export interface Tables
  extends
    LibraryTables,
    PageTables,
    InkTables,
    RecordingTables,
    TranscriptTables,
    RecoveryTables,
    SnapshotTables {}
