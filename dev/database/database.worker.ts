import initializeSqlite from '@sqlite.org/sqlite-wasm'
import { expose } from 'comlink'
import type { SqlDatabase } from '@/services/SqlDatabase'
import { listFileHandles } from '../storage/opfsHandles'
import { memoizeLoader } from '../utils/memoizeLoader'
import { waitForDuration } from '../utils/waitForDuration'
import { createWasmConnection } from './createWasmConnection'

const POOL_DIRECTORY = 'database'
const LOCK_CONTENTION_TIMEOUT_MS = 1000
const HANDLE_RETRY_DELAY_MS = 50

export interface DatabaseWorkerApi extends SqlDatabase {
  /** Whether another tab has the database. `openConnection` waits until that tab is closed. */
  isLockContended(): Promise<boolean>
}

const sqliteInitialization = initializeSqlite()

/** Held until the worker ends. */
const lockAcquisition = new Promise<void>((resolve) => {
  void navigator.locks.request('inkcue.database', () => new Promise(() => resolve()))
})

/**
 * The pool deletes its directory if it cannot open one of its files, and the browser can release
 * a closed tab's lock before its file handles.
 */
async function waitForHandleRelease(handle: FileSystemFileHandle): Promise<void> {
  for (;;) {
    try {
      return (await handle.createSyncAccessHandle()).close()
    } catch (error) {
      if (!(error instanceof DOMException && error.name === 'NoModificationAllowedError'))
        throw error
      await waitForDuration(HANDLE_RETRY_DELAY_MS)
    }
  }
}

const getConnection = memoizeLoader(async () => {
  await lockAcquisition
  for (const { handle } of await listFileHandles(POOL_DIRECTORY)) await waitForHandleRelease(handle)
  const sqlite = await sqliteInitialization
  const pool = await sqlite.installOpfsSAHPoolVfs({ directory: POOL_DIRECTORY })
  return createWasmConnection(new pool.OpfsSAHPoolDb('/inkcue.sqlite'))
})

expose({
  isLockContended: () =>
    Promise.race([
      lockAcquisition.then(() => false),
      waitForDuration(LOCK_CONTENTION_TIMEOUT_MS).then(() => true),
    ]),
  openConnection: async () => void (await getConnection()),
  executeStatement: async (statement) => (await getConnection()).executeStatement(statement),
  executeBatch: async (statements) => (await getConnection()).executeBatch(statements),
} satisfies DatabaseWorkerApi)
