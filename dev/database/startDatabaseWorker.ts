import { wrap } from 'comlink'
import type { SqlDatabase } from '@/services/SqlDatabase'
import { showSplashMessage } from '../shell/shellElements'
import type { DatabaseWorkerApi } from './database.worker'

export function startDatabaseWorker(): SqlDatabase {
  const worker = wrap<DatabaseWorkerApi>(
    new Worker(new URL('./database.worker.ts', import.meta.url), { type: 'module' })
  )
  void worker.isLockContended().then((isContended) => {
    if (isContended) showSplashMessage('Inkcue is open in another tab. Close it to continue here.')
  })
  return worker
}
