import { expect } from 'vitest'
import { serializePages } from '../model/readStoredLibrary'
import { checkRestore } from './checkRestore'

/** Returns the keys of the notes and notebooks that an interrupted creation or restore has added. */
async function checkNewEntities({ model, device }, stored) {
  const isKnown = (key) =>
    model.facts.has(key) || model.deletions.has(key) || stored.journalKeys.has(key)
  const listNewKeys = (kind) =>
    [...stored.facts.keys()].filter((key) => key.startsWith(`${kind} `) && !isKnown(key))
  const newKeys = [...listNewKeys('note'), ...listNewKeys('notebook')]
  if (!model.pendingRestore) {
    for (const kind of ['note', 'notebook']) {
      const unexpectedKeys = listNewKeys(kind).slice(model.pendingCreations.has(kind) ? 1 : 0)
      expect(unexpectedKeys, 'entities that no action created').toEqual([])
    }
  } else if (newKeys.length > 0) {
    await checkRestore(device, stored, model.pendingRestore)
  }
  return newKeys
}

/** Nothing that the app confirmed is lost, and nothing is stored that the user did not make. */
export async function checkAgainstModel(simulation, stored) {
  const { model, report } = simulation
  const exemptKeys = new Set([
    ...stored.journalKeys,
    ...(await checkNewEntities(simulation, stored)),
    ...[...model.deletions].filter(([, isPartial]) => isPartial()).map(([key]) => key),
  ])
  const isChecked = (key) => stored.keys.has(key) && !exemptKeys.has(key)

  for (const id of new Set([...model.recordings.keys(), ...stored.recordings.keys()])) {
    const expectedAudio = model.recordings.get(id)?.getAudio() ?? ''
    const recording = stored.recordings.get(id)
    // The app discards a recording without audio, at a time of its choice.
    if (expectedAudio === '') exemptKeys.add(`recording ${id}`)
    if (recording && isChecked(`note ${recording.note_id}`))
      expect(recording.audio, `audio of recording ${id}`).toBe(expectedAudio)
  }

  for (const key of new Set([...model.facts.keys(), ...stored.facts.keys()])) {
    const { parentKeys, versions = [{}] } = model.facts.get(key) ?? stored.facts.get(key)
    if (exemptKeys.has(key) || !parentKeys.every(isChecked)) continue
    report.incrementCount('checkedFacts', key.split(' ')[0])
    const values = versions.map((version) => version.value)
    if (model.deletions.has(key)) values.push(undefined)
    const storedValue = stored.facts.get(key)?.value
    if (!values.includes(storedValue)) expect(storedValue, key).toBe(values[0])
  }

  const recordingIds = new Set(
    [...stored.recordings.keys()].filter((id) => isChecked(`recording ${id}`))
  )
  for (const [noteId, versions] of model.contents) {
    if (!isChecked(`note ${noteId}`)) continue
    const content = serializePages(stored.notes.get(noteId), recordingIds)
    const pageLists = versions.map((version) => version.pages)
    if (model.pendingImport?.noteId === noteId)
      pageLists.push(...model.pendingImport.predictPages())
    const contents = pageLists.map((pages) => serializePages(pages, recordingIds))
    if (!contents.includes(content)) expect(content, `content of note ${noteId}`).toBe(contents[0])
  }
}
