import type { SkImage } from '@shopify/react-native-skia'
import { getSnapshotDirectory } from '@/database/filePaths'
import { getPageContents } from '@/features/drawing/stores/pageContents'
import type { Runtime } from '@/runtime/Runtime'
import type { FilePath } from '@/services/FileStore'
import type { Page } from '@/types/entities'

type PageKey = Pick<Page, 'id' | 'noteId'>

function getPageDirectory(page: PageKey): FilePath {
  return `${getSnapshotDirectory(page.noteId)}/${page.id}`
}

/** Whether two objects describe one page with the same background and margin. */
export function isSamePaper(first: Page, second: Page): boolean {
  return (
    first.id === second.id &&
    first.background === second.background &&
    first.marginWidth === second.marginWidth
  )
}

async function readRevision({ database }: Runtime, pageId: number): Promise<number | undefined> {
  const row = await database.query
    .selectFrom('pages')
    .select('revision')
    .where('id', '=', pageId)
    .executeTakeFirst()
  return row?.revision
}

/** The path for the page's present appearance, or null while the database does not have that state. */
export async function readSnapshotPath(runtime: Runtime, page: Page): Promise<FilePath | null> {
  if (!runtime.database.writeStatus.getState().failure) await runtime.database.flushWrites()
  if (getPageContents(runtime).hasUnsavedEdits(page.id)) return null
  const revision = await readRevision(runtime, page.id)
  if (revision === undefined) return null
  // `page` can be older or newer than its row, so the name also has the fields that can change.
  return `${getPageDirectory(page)}/${revision}-${page.background}-${Math.round(page.marginWidth)}.jpg`
}

export function deletePageSnapshots({ services }: Runtime, page: PageKey): Promise<void> {
  return services.fileStore.deletePath(getPageDirectory(page))
}

/** Replaces the page's stored snapshots by `image`. */
export async function saveSnapshot(
  runtime: Runtime,
  page: Page,
  path: FilePath,
  image: SkImage
): Promise<void> {
  const { fileStore, imageStore } = runtime.services
  // An interrupted write must not leave a truncated file under a valid name.
  const partialPath = `${getPageDirectory(page)}/partial.jpg`
  await imageStore.saveImage(partialPath, image, 'jpeg')
  await fileStore.moveFile(partialPath, path)
  // The note can have been deleted meanwhile, and a deleted note leaves no image behind.
  if ((await readRevision(runtime, page.id)) === undefined) {
    return deletePageSnapshots(runtime, page)
  }
  for (const file of await fileStore.listFiles(getPageDirectory(page))) {
    if (file.path !== path) await fileStore.deletePath(file.path)
  }
}
