/** An edit that has been on screen for this long, without being shown as unsaved, must survive a kill. */
const SAVE_DEADLINE_MS = 250

/**
 * What the user may find after a relaunch. Each fact, and each note's content, is a list of
 * acceptable versions: the last one that the app confirmed, then those that it may have saved since.
 */
export function createModel() {
  function getFact(key: string, parentKeys = []) {
    if (!model.facts.has(key))
      model.facts.set(key, { parentKeys, versions: [{ value: undefined }] })
    return model.facts.get(key)
  }

  const model = {
    /** By key. The value undefined means that the fact does not exist. */
    facts: new Map([['lock', { parentKeys: [], versions: [{ value: false }] }]]),
    /** By note id, versions of the form `{ pages, shownAtMs }`. */
    contents: new Map(),
    /** By recording id, `{ noteId, getAudio }`. */
    recordings: new Map(),
    /** By key, for deletions that have not succeeded: whether the app fell back to deleting in steps. */
    deletions: new Map<string, () => boolean>(),
    /** The kinds of entity whose creation has not returned an id. */
    pendingCreations: new Set<'note' | 'notebook'>(),
    /** The backup whose restore has not returned. */
    pendingRestore: null,
    /** `{ noteId, predictPages }` for an import that has not returned. */
    pendingImport: null,

    getValue: (key: string) => model.facts.get(key)?.versions.at(-1).value,

    /** Lists the entities of `kind` that exist and that the user has not asked to delete. */
    listIds: (kind: string) =>
      [...model.facts.keys()]
        .filter((key) => key.startsWith(`${kind} `))
        .filter((key) => model.getValue(key) !== undefined && !model.deletions.has(key))
        .map((key) => Number(key.split(' ')[1])),

    setFact(key: string, value, parentKeys = []) {
      getFact(key, parentKeys).versions = [{ value }]
    },

    allowValue: (key: string, value) => void getFact(key).versions.push({ value }),

    /** `values` may hold while `operation` runs, must hold once it resolves, and must not if it rejects. */
    async trackWrite(values: Record<string, unknown>, operation, parentKeys = []) {
      const entries = Object.entries(values).map(([key, value]) => ({
        versions: getFact(key, parentKeys).versions,
        version: { value },
      }))
      for (const { versions, version } of entries) versions.push(version)
      try {
        await operation()
      } catch (error) {
        for (const { versions, version } of entries)
          if (versions.includes(version)) versions.splice(versions.indexOf(version), 1)
        throw error
      }
      for (const { versions, version } of entries) versions.splice(0, versions.indexOf(version))
    },

    /** Call this only while the app shows no unsaved edits. */
    confirmShownEdits() {
      const deadlineMs = Date.now() - SAVE_DEADLINE_MS
      for (const versions of model.contents.values()) {
        const confirmedIndex = versions.findLastIndex(({ shownAtMs }) => shownAtMs <= deadlineMs)
        versions.splice(0, confirmedIndex)
      }
    },

    /** Takes over the verified stored entities for whose keys `isSelected` holds. */
    adoptEntities(stored, isSelected: (keys: string[]) => boolean) {
      for (const [key, { value, parentKeys }] of stored.facts)
        if (isSelected([key, ...parentKeys])) model.setFact(key, value, parentKeys)
      for (const [noteId, pages] of stored.notes)
        if (isSelected([`note ${noteId}`])) model.contents.set(noteId, [{ pages, shownAtMs: 0 }])
      for (const [id, { note_id: noteId, audio }] of stored.recordings)
        if (isSelected([`note ${noteId}`])) model.addRecording(id, noteId, () => audio)
    },

    addRecording(id: number, noteId: number, getAudio: () => string) {
      model.recordings.set(id, { noteId, getAudio })
      model.setFact(`recording ${id}`, 'exists', [`note ${noteId}`])
    },

    /** Resolves every open alternative to what a verified relaunch has found. */
    resetToStored(stored) {
      for (const collection of [model.facts, model.contents, model.recordings]) collection.clear()
      model.pendingCreations.clear()
      model.pendingRestore = model.pendingImport = null
      for (const [key, isPartial] of model.deletions)
        if (!isPartial() || !stored.keys.has(key)) model.deletions.delete(key)
      model.adoptEntities(stored, (keys) => !keys.some((key) => stored.journalKeys.has(key)))
    },
  }
  return model
}
