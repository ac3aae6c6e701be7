export interface SnapshotTables {
  /** Pages that were deleted since the last launch, and so can have left a snapshot. */
  page_deletions: { page_id: number; note_id: number }
}
