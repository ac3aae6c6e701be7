import { wrap } from 'comlink'
import type { SqlDatabase } from '@/services/SqlDatabase'
import { showSplashMessage } from '../shell/shellElements'
import type { DatabaseWorkerApi } from './database.worker'
import workerUrl from './database.worker.ts?worker&url'

export function startDatabaseWorker(): SqlDatabase {
  const url = new URL(workerUrl, location.href)
  // sqlite-wasm otherwise waits for a second worker, for a file system that the preview does not use.
  url.search += '&opfs-disable'
  const worker = wrap<DatabaseWorkerApi>(new Worker(url, { type: 'module' }))
  void worker.isLockContended().then((isContended) => {
    if (isContended) showSplashMessage('Inkcue is open in another tab. Close it to continue here.')
  })
  return worker
}
