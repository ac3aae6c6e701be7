import { createNotebook } from '@/features/notebooks/api/createNotebook'
import { renameNotebook } from '@/features/notebooks/api/renameNotebook'
import { createNote } from '@/features/notes/api/createNote'
import { moveNote } from '@/features/notes/api/moveNote'
import { renameNote } from '@/features/notes/api/renameNote'
import { bindAudioToNote } from '@/workflows/bindAudioToNote'
import { deleteNote } from '@/workflows/deleteNote'
import { deleteNotebook } from '@/workflows/deleteNotebook'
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

/** Returns an action body that passes a note to `operation`. A note that is still receiving a picture is left alone. */
function bindNote(operation) {
  return (context) => {
    const { app, model, random } = context
    const noteId = random.pickElement(model.listIds('note'))
    const isBusy = app.pendingPick?.kind === 'picture' && app.pendingPick.noteId === noteId
    return noteId && !isBusy && operation(context, noteId)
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
    weight: 1.5,
    run: bindNote((context, noteId) =>
      trackDeletion(context, [`note ${noteId}`], () => deleteNote(context.runtime, noteId))
    ),
  },
  deleteNotebook: {
    weight: 0.4,
    isBlocking: true,
    run(context) {
      const { app, runtime, model, random } = context
      const id = random.pickElement(model.listIds('notebook'))
      if (!id || app.pendingPick) return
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
    run: bindNote(async ({ app, runtime, model, random, device, backups }, selectedNoteId) => {
      if (app.pendingPick || model.deletions.size > 0) return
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
    async run({ app, runtime, model, random, device, backups }) {
      const backup = random.pickElement(backups.slice(-2))
      const isBusy = app.pendingPick || model.deletions.size > 0
      if (!backup || isBusy || model.listIds('note').length > MAX_NOTE_COUNT) return
      model.pendingRestore = backup
      try {
        await restoreFromBytes(runtime, backup.bytes, { onProgress: createCanceller(random) })
      } finally {
        model.pendingRestore = null
      }
      const stored = await readStoredLibrary(device)
      await checkRestore(device, stored, backup)
      const newKeys = [...stored.keys].filter((key) => /^note/.test(key) && !model.facts.has(key))
      model.adoptEntities(stored, (keys) => keys.some((key) => newKeys.includes(key)))
    },
  },
}
