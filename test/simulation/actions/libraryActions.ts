import { createNotebook } from '@/features/notebooks/api/createNotebook'
import { renameNotebook } from '@/features/notebooks/api/renameNotebook'
import { createNote } from '@/features/notes/api/createNote'
import { moveNote } from '@/features/notes/api/moveNote'
import { renameNote } from '@/features/notes/api/renameNote'
import { bindAudioToNote } from '@/workflows/bindAudioToNote'
import { deleteNote } from '@/workflows/deleteNote'
import { deleteNotebook } from '@/workflows/deleteNotebook'
import { deleteRecording } from '@/workflows/deleteRecording'
import { openNote } from '@/workflows/openNote'
import { restoreFromBytes, saveBackup } from '../../support/backupOperations'
import { createInkHarness } from '../../support/createInkHarness'
import { checkRestore } from '../checks/checkRestore'
import { createEditorModel } from '../model/createEditorModel'
import { dumpNote } from '../model/dumpNote'
import { readStoredLibrary } from '../model/readStoredLibrary'
import type { ActionTable } from './ActionTable'
import { trackDeletion } from './trackDeletion'

const MAX_NOTE_COUNT = 4
const DELETIONS_BY_KIND = { note: deleteNote, notebook: deleteNotebook, recording: deleteRecording }

/** Returns an action body that passes a note to `operation`, if the library has any. */
function bindNote(operation) {
  return (context) => {
    const noteId = context.random.pickElement(context.model.listIds('note'))
    return noteId && operation(context, noteId)
  }
}

async function trackCreation({ model, device }, kind, operation) {
  model.pendingCreations.add(kind)
  const id = await operation().finally(() => model.pendingCreations.delete(kind))
  model.adoptEntities(await readStoredLibrary(device), (keys) => keys.includes(`${kind} ${id}`))
  return id
}

function addNotebook(context) {
  const { runtime, createText } = context
  return trackCreation(context, 'notebook', () => createNotebook(runtime, createText()))
}

/** Returns a progress listener that cancels some operations. */
function createCanceller(random) {
  const cancelFraction = random.getBoolean(0.15) ? random.getFraction() : Infinity
  return ({ fraction, controller }) => fraction >= cancelFraction && controller.abort()
}

export const LIBRARY_ACTIONS: ActionTable = {
  openNote: {
    weight: 14,
    isBlocking: true,
    run: bindNote(async ({ app, runtime, model }, noteId) => {
      const session = await openNote(runtime, { noteId })
      app.editor = {
        session,
        model: createEditorModel(model, session),
        ink: createInkHarness(session),
        unbindAudio: bindAudioToNote(session),
      }
    }),
  },
  createNotebook: { weight: 1, isBlocking: true, run: addNotebook },
  createNote: {
    weight: 5,
    isBlocking: true,
    async run(context) {
      const { runtime, model, random } = context
      if (model.listIds('note').length > random.getInteger(0, MAX_NOTE_COUNT - 1)) return
      const notebookId =
        random.pickElement(model.listIds('notebook')) ?? (await addNotebook(context))
      await trackCreation(context, 'note', () => createNote(runtime, notebookId))
    },
  },
  renameNote: {
    weight: 2,
    run: bindNote(({ runtime, model, createText }, noteId) => {
      const title = createText()
      return model.trackWrite({ [`title ${noteId}`]: title }, () =>
        renameNote(runtime, noteId, title)
      )
    }),
  },
  renameNotebook: {
    weight: 0.5,
    run({ runtime, model, random, createText }) {
      const id = random.pickElement(model.listIds('notebook'))
      const title = createText()
      const values = { [`notebook ${id}`]: title }
      return id && model.trackWrite(values, () => renameNotebook(runtime, id, title))
    },
  },
  moveNote: {
    weight: 1,
    isBlocking: true,
    run: bindNote(({ runtime, model, random }, noteId) => {
      const id = random.pickElement(model.listIds('notebook'))
      const values = { [`location ${noteId}`]: id }
      return id && model.trackWrite(values, () => moveNote(runtime, noteId, id))
    }),
  },
  deleteNote: {
    weight: 0.8,
    run: bindNote((context, noteId) =>
      trackDeletion(context, [`note ${noteId}`], () => deleteNote(context.runtime, noteId))
    ),
  },
  repeatDeletion: {
    weight: 2,
    isBlocking: true,
    run(context) {
      const key = context.random.pickElement([...context.model.deletions.keys()])
      if (!key) return
      const [kind, id] = key.split(' ')
      return trackDeletion(context, [key], () =>
        DELETIONS_BY_KIND[kind](context.runtime, Number(id))
      )
    },
  },
  deleteNotebook: {
    weight: 0.2,
    isBlocking: true,
    run(context) {
      const { runtime, model, random } = context
      const id = random.pickElement(model.listIds('notebook'))
      if (!id) return
      const noteKeys = [...model.contents.keys()]
        .filter((noteId) => model.getValue(`location ${noteId}`) === id)
        .map((noteId) => `note ${noteId}`)
      return trackDeletion(context, [`notebook ${id}`, ...noteKeys], () =>
        deleteNotebook(runtime, id)
      )
    },
  },
  createBackup: {
    weight: 3,
    isBlocking: true,
    run: bindNote(async ({ runtime, model, random, device, backups }, selectedNoteId) => {
      if (model.deletions.size > 0) return
      const noteId = random.getBoolean() ? selectedNoteId : null
      const bytes = await saveBackup(runtime, { noteId, onProgress: createCanceller(random) })
      const noteIds = noteId ? [noteId] : model.listIds('note')
      const noteDumps = await Promise.all(noteIds.map((id) => dumpNote(device, id)))
      backups.push({ bytes, noteDumps })
    }),
  },
  restoreBackup: {
    weight: 3,
    isBlocking: true,
    async run({ runtime, model, random, device, backups, report }) {
      const backup = random.pickElement(backups.slice(-2))
      if (!backup || model.deletions.size > 0 || model.listIds('note').length > MAX_NOTE_COUNT)
        return
      model.pendingRestore = backup
      try {
        await restoreFromBytes(runtime, backup.bytes, { onProgress: createCanceller(random) })
      } finally {
        model.pendingRestore = null
      }
      const stored = await readStoredLibrary(device)
      await checkRestore(device, stored, backup)
      report.incrementCount('checks', 'afterRestore')
      const newKeys = [...stored.keys].filter((key) => /^note/.test(key) && !model.facts.has(key))
      model.adoptEntities(stored, (keys) => keys.some((key) => newKeys.includes(key)))
    },
  },
}
