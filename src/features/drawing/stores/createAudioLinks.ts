import type { PageItem, PageItems } from '@/ink/model/pageItems'
import type { Runtime } from '@/runtime/Runtime'

const NO_AUDIO = { recordingId: null, audioOffsetMs: null }
const NO_IDEA = { ideaIndex: null, isIdeaStart: false }

export interface AudioLinks {
  hasDeletedRecording: (item: PageItem) => boolean
  /** Returns `items` without their links to deleted recordings, and watches the other recordings. */
  resolveLinks: (items: PageItems) => PageItems
}

/** Mirrors `ON DELETE SET NULL` for the items in memory and in the undo history, whatever deletes a recording. */
export function createAudioLinks(runtime: Runtime, onRecordingDeleted: () => void): AudioLinks {
  const { database, notices } = runtime
  const watchedIds = new Set<number>()
  const deletedIds = new Set<number | null>()

  async function detectDeletions(): Promise<void> {
    const missingIds = new Set(watchedIds)
    const rows = await database.query
      .selectFrom('recordings')
      .select('id')
      .where('id', 'in', [...missingIds])
      .execute()
    for (const { id } of rows) missingIds.delete(id)
    for (const id of missingIds) {
      watchedIds.delete(id)
      deletedIds.add(id)
    }
    if (missingIds.size > 0) onRecordingDeleted()
  }

  function resolveLink<Item extends PageItem>(item: Item, unlinkedFields?: Partial<Item>): Item {
    if (item.recordingId === null) return item
    if (deletedIds.has(item.recordingId)) return { ...item, ...NO_AUDIO, ...unlinkedFields }
    watchedIds.add(item.recordingId)
    return item
  }

  database.subscribeToCommits((topics) => {
    if (watchedIds.size > 0 && topics.includes('recordings'))
      detectDeletions().catch(notices.reportError)
  })

  return {
    hasDeletedRecording: (item) => deletedIds.has(item.recordingId),
    resolveLinks: ({ strokes, images }) => ({
      strokes: strokes.map((stroke) => resolveLink(stroke, NO_IDEA)),
      images: images.map((image) => resolveLink(image)),
    }),
  }
}
