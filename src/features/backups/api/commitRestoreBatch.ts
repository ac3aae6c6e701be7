import type { Database } from '@/database/openDatabase'
import type { Statement } from '@/database/statements'
import { getErrorMessage } from '@/utils/getErrorMessage'
import { createDamageError } from '../BackupError'

/** Names no topic, so screens show restored rows only once the whole restore has succeeded. */
export async function commitRestoreBatch(
  database: Database,
  statements: readonly Statement[]
): Promise<void> {
  try {
    await database.commitBatch(statements, { mode: 'once' })
  } catch (error) {
    const message = getErrorMessage(error)
    throw /constraint failed|cannot store \w+ value/.test(message)
      ? createDamageError(message)
      : error
  }
}
