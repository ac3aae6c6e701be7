/**
 * The id of a search entry is `groupId << ENTRY_KEY_BIT_COUNT | entryKey`, so the index returns
 * the matches of a group consecutively and needs no sort. The group is the note id, except for
 * titles. Ids exceed 2^53, so only SQL combines the two parts.
 */
export const ENTRY_KEY_BIT_COUNT = 42

/** The ids of the next group still fit in 63 bits, so it can bound a range. */
export const MAX_GROUP_ID = 2 ** (63 - ENTRY_KEY_BIT_COUNT) - 2

/** The group of all titles. The key of a title is its note id. */
export const TITLE_GROUP_ID = 0

/** The index row of a transcript segment starts with this many tokens of the previous segment. */
export const SEGMENT_OVERLAP_TOKEN_COUNT = 4

export const MAX_SEGMENT_COUNT = 2 ** 18
const LABEL_KEY_OFFSET = 2 ** 40
const PAGE_KEY_OFFSET = 2 * 2 ** 40
const SEGMENT_KEY_OFFSET = 3 * 2 ** 40

export function getLabelEntryKey(labelId: number): number {
  return LABEL_KEY_OFFSET + labelId
}

export function getPageEntryKey(pageId: number): number {
  return PAGE_KEY_OFFSET + pageId
}

/** Consecutive segments have consecutive keys, which the index triggers rely on. */
export function getSegmentEntryKey(recordingId: number, segmentIndex: number): number {
  return SEGMENT_KEY_OFFSET + recordingId * MAX_SEGMENT_COUNT + segmentIndex
}
