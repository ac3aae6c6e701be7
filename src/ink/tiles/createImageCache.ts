export interface CacheEntry {
  getByteCount(): number
  dispose(): void
}

/** Entries of one type and owner. The cache can evict them whenever they are not pinned. */
interface CacheGroup<Entry extends CacheEntry> {
  getEntry(key: string, createEntry: () => Entry): Entry
  listEntries(): Entry[]
  /** Disposes the entries that satisfy `predicate`, or all of them. */
  deleteEntries(predicate?: (entry: Entry) => boolean): void
}

/** One byte limit and one least-recently-used order for every image of the canvas. */
export interface ImageCache {
  createGroup<Entry extends CacheEntry>(): CacheGroup<Entry>
  /** Marks `pinnedEntries` as used, then evicts others until the cache is within its limit. */
  evictEntries(pinnedEntries: readonly CacheEntry[]): void
  getByteCount(): number
}

export function createImageCache(maxByteCount: number): ImageCache {
  /** Least recently used first. Each value deletes its entry. */
  const deleters = new Map<CacheEntry, () => void>()

  function getByteCount(): number {
    let byteCount = 0
    for (const entry of deleters.keys()) byteCount += entry.getByteCount()
    return byteCount
  }

  function createGroup<Entry extends CacheEntry>(): CacheGroup<Entry> {
    const entries = new Map<string, Entry>()
    return {
      getEntry(key, createEntry) {
        const cachedEntry = entries.get(key)
        if (cachedEntry) return cachedEntry
        const entry = createEntry()
        entries.set(key, entry)
        deleters.set(entry, () => {
          entries.delete(key)
          deleters.delete(entry)
          entry.dispose()
        })
        return entry
      },
      listEntries: () => [...entries.values()],
      deleteEntries(predicate = () => true) {
        for (const entry of entries.values()) if (predicate(entry)) deleters.get(entry)?.()
      },
    }
  }

  return {
    createGroup,
    getByteCount,
    evictEntries(pinnedEntries) {
      const pinned = new Set(pinnedEntries)
      for (const entry of pinned) {
        const deleteEntry = deleters.get(entry)
        deleters.delete(entry)
        if (deleteEntry) deleters.set(entry, deleteEntry)
      }
      let byteCount = getByteCount()
      for (const [entry, deleteEntry] of deleters) {
        if (byteCount <= maxByteCount || pinned.has(entry)) return
        byteCount -= entry.getByteCount()
        deleteEntry()
      }
    },
  }
}
