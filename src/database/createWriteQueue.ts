import { createStore, type StoreApi } from 'zustand/vanilla'
import type { SqlDatabase, SqlStatement } from '@/services/SqlDatabase'
import { StorageFullError } from '@/services/StorageFullError'
import { createEmitter, type Unsubscribe } from '@/utils/createEmitter'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { getErrorMessage } from '@/utils/getErrorMessage'
import { classifyStorageFailure, type StorageFailure } from './classifyStorageFailure'
import type { QueryTopic } from './QueryTopic'
import { compileStatement, createStatement, type Statement } from './statements'

export const WRITE_RETRY_DELAY_MS = 2000

export interface BatchOptions {
  topics?: readonly QueryTopic[]
  /**
   * What a storage failure does to the batch.
   * - `retry` (default): it stays queued, and its promise pending. For edits that are already on screen.
   * - `once`: it rejects. For operations that report their own failure and leave nothing behind.
   * - `deletion`: like `once`, but it runs ahead of waiting batches, since it frees their space.
   */
  mode?: 'retry' | 'once' | 'deletion'
  /** The note that the batch edits. */
  noteId?: number
  /** Notes that the batch deletes. Their waiting batches resolve without running. */
  deletedNoteIds?: readonly number[]
}

interface WriteStatus {
  /** Set while batches wait for a retry. */
  failure: StorageFailure | null
}

export interface WriteQueue {
  /** Commits `statements` atomically, after all earlier batches. A failure other than a storage failure rejects. */
  commitBatch(statements: readonly Statement[], options?: BatchOptions): Promise<void>
  /** Attempts the waiting batches now. Resolves to whether all of them have settled. */
  flushWrites(): Promise<boolean>
  /** Like `flushWrites`, but rejects with the storage failure if batches still wait. */
  requireSavedWrites(): Promise<void>
  /** No batch commits while `readRows` runs, so its reads see one state. It must not await a write. */
  readSnapshot<Result>(readRows: () => Promise<Result>): Promise<Result>
  /** Cancels the retry timer. */
  stopRetries(): void
  subscribeToCommits(listener: (topics: readonly QueryTopic[]) => void): Unsubscribe
  writeStatus: StoreApi<WriteStatus>
}

interface QueuedBatch extends BatchOptions {
  statements: SqlStatement[]
  resolve: () => void
  reject: (error: unknown) => void
}

export function createWriteQueue(connection: SqlDatabase): WriteQueue {
  const writeStatus = createStore<WriteStatus>(() => ({ failure: null }))
  const commits = createEmitter<readonly QueryTopic[]>()
  const runExclusively = createSerialQueue()
  let batches: QueuedBatch[] = []
  let isDraining = false
  let drainCompletion = Promise.resolve()
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  function removeBatches(predicate: (batch: QueuedBatch) => boolean): QueuedBatch[] {
    const removedBatches = batches.filter(predicate)
    batches = batches.filter((batch) => !predicate(batch))
    return removedBatches
  }

  /** Settles and dequeues `batch`, unless it meets a storage failure, which is returned. */
  async function executeQueuedBatch(batch: QueuedBatch): Promise<StorageFailure | null> {
    try {
      await runExclusively(() => connection.executeBatch(batch.statements))
    } catch (error) {
      const failure = classifyStorageFailure(error)
      const reason =
        failure === 'storageFull' ? new StorageFullError(getErrorMessage(error)) : error
      removeBatches((queued) =>
        failure
          ? queued.mode === 'once' || (queued === batch && queued.mode === 'deletion')
          : queued === batch
      ).forEach((failedBatch) => failedBatch.reject(reason))
      return failure
    }
    const deletedNoteIds = new Set<number | undefined>(batch.deletedNoteIds)
    removeBatches((queued) => queued === batch || deletedNoteIds.has(queued.noteId)).forEach(
      (settledBatch) => settledBatch.resolve()
    )
    commits.emitEvent(batch.topics ?? [])
    return null
  }

  async function drainQueue(): Promise<void> {
    let failure: StorageFailure | null = null
    try {
      while (batches.length > 0) {
        const deletion = batches.find((batch) => batch.mode === 'deletion')
        if (failure && !deletion) break
        failure = await executeQueuedBatch(deletion ?? batches[0])
      }
    } finally {
      isDraining = false
      if (batches.length === 0) failure = null
      else retryTimer = setTimeout(startDrain, WRITE_RETRY_DELAY_MS)
      if (failure !== writeStatus.getState().failure) writeStatus.setState({ failure })
    }
  }

  function startDrain(): void {
    if (isDraining) return
    isDraining = true
    clearTimeout(retryTimer)
    drainCompletion = drainQueue()
  }

  function commitBatch(statements: readonly Statement[], options?: BatchOptions): Promise<void> {
    if (statements.length === 0) return Promise.resolve()
    return new Promise((resolve, reject) => {
      batches.push({ ...options, statements: statements.map(compileStatement), resolve, reject })
      startDrain()
    })
  }

  return {
    writeStatus,
    readSnapshot: runExclusively,
    subscribeToCommits: commits.addListener,
    stopRetries: () => clearTimeout(retryTimer),
    commitBatch,
    requireSavedWrites: () => commitBatch([createStatement('SELECT 1')], { mode: 'once' }),
    async flushWrites() {
      startDrain()
      await drainCompletion
      return writeStatus.getState().failure === null
    },
  }
}
