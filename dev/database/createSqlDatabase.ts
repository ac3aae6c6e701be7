import type { SqlDatabase } from '@/services/SqlDatabase'
import type { DiskQuota } from '../storage/createDiskQuota'

const DATABASE_PAGE_BYTE_SIZE = 4096

export function createSqlDatabase(worker: SqlDatabase, quota: DiskQuota): SqlDatabase {
  return {
    openConnection: () => worker.openConnection(),
    executeStatement: ({ sql, parameters }) => worker.executeStatement({ sql, parameters }),
    executeBatch: (statements) =>
      quota.runWrite(DATABASE_PAGE_BYTE_SIZE, () => worker.executeBatch(statements)),
  }
}
