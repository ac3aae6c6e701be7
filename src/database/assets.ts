import { ASSET_DIRECTORY, type FilePath, type FileStore } from '@/services/FileStore'
import type { AssetKind } from '@/types/entities'
import { createUuid } from '@/utils/uuid'
import type { Database } from './openDatabase'
import type { Statement } from './statements'

export interface NewAsset {
  kind: AssetKind
  filePath: FilePath
  byteSize: number
  createdAt: number
}

/** The statement belongs in the batch that inserts the first row referencing the asset. */
export function buildAssetInsert(
  database: Database,
  asset: NewAsset
): { assetId: number; statement: Statement } {
  const assetId = database.allocateId('assets')
  const statement = database.query.insertInto('assets').values({
    id: assetId,
    uuid: createUuid(),
    kind: asset.kind,
    file_path: asset.filePath,
    byte_size: asset.byteSize,
    created_at: asset.createdAt,
  })
  return { assetId, statement }
}

/** Deletes assets that no row references, rows first. Undo needs such assets, so no note may be open. */
export async function deleteUnreferencedAssets(
  database: Database,
  fileStore: FileStore
): Promise<void> {
  // A waiting batch can restore a reference.
  if (!(await database.flushWrites())) return
  const { query } = database
  const assets = await query
    .selectFrom('assets')
    .select(['id', 'file_path'])
    .where('id', 'not in', query.selectFrom('image_items').select('asset_id'))
    .where('id', 'not in', query.selectFrom('recordings').select('asset_id'))
    .where(
      'id',
      'not in',
      query.selectFrom('pages').select('pdf_asset_id').where('pdf_asset_id', 'is not', null)
    )
    .execute()
  await database.commitBatch(
    assets.map(({ id }) => query.deleteFrom('assets').where('id', '=', id)),
    { mode: 'once' }
  )
  for (const asset of assets) await fileStore.deletePath(asset.file_path)
}

/** Deletes asset files that have no row. An import writes its file before its row, so none may be running. */
export async function deleteOrphanedFiles(database: Database, fileStore: FileStore): Promise<void> {
  const files = await fileStore.listFiles(ASSET_DIRECTORY)
  const assets = await database.query.selectFrom('assets').select('file_path').execute()
  const referencedPaths = new Set(assets.map((asset) => asset.file_path))
  for (const { path } of files) {
    if (!referencedPaths.has(path)) await fileStore.deletePath(path)
  }
}
