import { sql } from 'kysely'
import { classifyStorageFailure } from '@/database/classifyStorageFailure'
import type { Database } from '@/database/openDatabase'
import type { QueryTopic } from '@/database/QueryTopic'
import { selectJsonValues } from '@/database/selectJsonValues'
import type { Statement } from '@/database/statements'
import type { Runtime } from '@/runtime/Runtime'
import type { FilePath } from '@/services/FileStore'
import { getPurger } from '../stores/purger'
import type { BulkChange, DeletionPlan } from '../types'
import { commitDeletionBatch } from './commitDeletionBatch'

const TOPICS: QueryTopic[] = ['notebooks', 'notes', 'recordings', 'ideas', 'transcripts', 'search']

function buildBulkStatements(
  { query }: Database,
  { buildChanges, rowIds }: BulkChange
): Statement[] {
  return buildChanges(rowIds).map((change) => change.compile(query))
}

function buildAssetDeletion({ query }: Database, assetIds: readonly number[]): Statement {
  return sql`DELETE FROM assets WHERE id IN ${selectJsonValues(assetIds)}
    AND NOT EXISTS (SELECT 1 FROM image_items WHERE asset_id = assets.id)
    AND NOT EXISTS (SELECT 1 FROM pages WHERE pdf_asset_id = assets.id)`.compile(query)
}

async function listAssetPaths(
  { query }: Database,
  assetIds: readonly number[]
): Promise<FilePath[]> {
  const assets = await query
    .selectFrom('assets')
    .select('file_path')
    .where('id', 'in', selectJsonValues(assetIds))
    .execute()
  return assets.map((asset) => asset.file_path)
}

function commitWholePlan(runtime: Runtime, plan: DeletionPlan): Promise<void> {
  const { database } = runtime
  const statements = [
    ...plan.bulkChanges.flatMap((change) => buildBulkStatements(database, change)),
    ...plan.statements,
    buildAssetDeletion(database, plan.assetIds),
  ]
  const options = { topics: TOPICS, deletedNoteIds: plan.deletedNoteIds }
  return commitDeletionBatch(runtime, statements, options)
}

/** Shows a notice if it fails after a step has committed. */
async function commitPlanInSteps(runtime: Runtime, plan: DeletionPlan): Promise<void> {
  const { database, notices, i18n } = runtime
  let hasCommittedStep = false
  try {
    for (const change of plan.bulkChanges) {
      const rowIds = sql`${change.rowIds} LIMIT ${change.stepRowCount}`
      const step = [...buildBulkStatements(database, { ...change, rowIds }), ...plan.stepStatements]
      const remainingRowQuery = sql`SELECT 1 WHERE EXISTS (${change.rowIds})`
      while ((await remainingRowQuery.execute(database.query)).rows.length > 0) {
        await commitDeletionBatch(runtime, step, { topics: TOPICS })
        hasCommittedStep = true
      }
    }
    await commitWholePlan(runtime, plan)
  } catch (error) {
    if (hasCommittedStep) {
      // The caller's `reportError` keeps this `detail`. Its default says that all content is intact.
      const isFull = classifyStorageFailure(error) === 'storageFull'
      notices.showNotice({
        tone: 'error',
        message: i18n.t(isFull ? 'common.storageFull' : 'library.partlyDeleted'),
        detail: i18n.t('library.partlyDeletedDetail'),
      })
    }
    throw error
  }
}

/** One transaction, unless the disk cannot hold it: `secure_delete` writes every freed page to the log. */
async function deleteRows(runtime: Runtime, plan: DeletionPlan): Promise<void> {
  try {
    await commitWholePlan(runtime, plan)
  } catch (error) {
    if (!classifyStorageFailure(error)) throw error
    await commitPlanInSteps(runtime, plan)
  }
}

/** Resolves once the rows and then the files are gone. The purge continues in the background. */
export async function executeDeletion(runtime: Runtime, plan: DeletionPlan): Promise<void> {
  const { database, services } = runtime
  const assetPaths = await listAssetPaths(database, plan.assetIds)
  await deleteRows(runtime, plan)
  try {
    const sharedPaths = new Set(await listAssetPaths(database, plan.assetIds))
    for (const path of [...assetPaths, ...plan.directories]) {
      if (!sharedPaths.has(path)) await services.fileStore.deletePath(path)
    }
  } finally {
    void database.flushWrites()
    void getPurger(runtime).runPurge()
  }
}
