import initializeSqlite from '@sqlite.org/sqlite-wasm'
import { createWasmConnection } from '../../dev/database/createWasmConnection'
import { createFakeDisk } from './createFakeDisk'

const sqlite = await initializeSqlite({ print: () => {}, printErr: () => {} })

/** Real SQLite on an in-memory file. Its content outlives a `Runtime`, as a file does. */
export function createFakeSqlDatabase(disk = createFakeDisk()) {
  const handle = new sqlite.oo1.DB(':memory:')
  const connection = createWasmConnection(handle)
  return {
    ...connection,
    async openConnection() {},
    async executeBatch(statements) {
      disk.beforeWrite('executeBatch')
      if (disk.isFull) throw new Error('database or disk is full')
      await connection.executeBatch(statements)
    },
    /** Returns the bytes of the database file, free pages included. */
    exportFile: () => sqlite.capi.sqlite3_js_db_export(handle),
    /** Runs several statements, such as a dump. */
    executeScript: (sql) => void handle.exec(sql),
    closeConnection: () => handle.close(),
  }
}
