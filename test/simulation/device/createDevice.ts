import { createFakeAuthenticator } from '../../fakes/createFakeAuthenticator'
import { createFakeFileStore } from '../../fakes/createFakeFileStore'
import { createFakeSettingsStore } from '../../fakes/createFakeSettingsStore'
import { createFakeSqlDatabase } from '../../fakes/createFakeSqlDatabase'

/** The state that outlives a process. Access through this object has no latency and no faults. */
export function createDevice() {
  const sqlDatabase = createFakeSqlDatabase()
  const selectRows = (sql: string, ...parameters) =>
    sqlDatabase.executeStatement({ sql, parameters })

  return {
    sqlDatabase,
    selectRows,
    fileStore: createFakeFileStore(),
    settingsStore: createFakeSettingsStore(),
    authenticator: createFakeAuthenticator(),
    /** By capture path, the hexadecimal audio that the recorder has flushed. */
    capturedAudio: new Map<string, string>(),
    /** Temporary tables belong to the connection, which ends with its process. */
    async resetConnection() {
      for (const { name } of await selectRows('SELECT name FROM sqlite_temp_schema'))
        await selectRows(`DROP TABLE temp.${name}`)
    },
  }
}
