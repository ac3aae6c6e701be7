import { RESERVE_FILE_PATH } from '@/features/deletion/api/reserveFile'
import { TEMPORARY_DIRECTORY } from '@/services/FileStore'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { waitForDuration } from '../../../dev/utils/waitForDuration'
import type { Write } from './createFaultInjector'

const MAX_LATENCY_MS = 3
const REPEATED_WRITE_WEIGHT = 0.15

/** One process's view of the device's storage: each call takes time, can fail, and never settles after a kill. */
export function createProcessStorage({ device, injector, random }, { isAlive, killProcess }) {
  const { fileStore, settingsStore, sqlDatabase } = device

  /** Calls of one channel run in order; those of different channels interleave. */
  function createChannel() {
    const enqueueCall = createSerialQueue()
    const suspendIfKilled = () => (isAlive() ? undefined : new Promise(() => {}))
    const runCall = (call) =>
      enqueueCall(async () => {
        await waitForDuration(random.getInteger(0, MAX_LATENCY_MS))
        await suspendIfKilled()
        return call().finally(suspendIfKilled)
      })
    return {
      runCall,
      runWrite: (write: Write) => runCall(() => injector.runWrite(write, killProcess)),
    }
  }

  const [database, files, settings] = [createChannel(), createChannel(), createChannel()]

  function writeFile(path: string, readContent, storeContent = fileStore.writeBytes) {
    const isRepeated = path === RESERVE_FILE_PATH || path.startsWith(TEMPORARY_DIRECTORY)
    async function applyPartialWrite(fraction: number) {
      const bytes = await readContent()
      await storeContent(path, bytes.subarray(0, Math.floor(bytes.length * fraction)))
    }
    return files.runWrite({
      name: `write ${path}`,
      weight: isRepeated ? REPEATED_WRITE_WEIGHT : 1,
      applyWrite: () => applyPartialWrite(1),
      applyPartialWrite,
    })
  }

  function appendContent(path: string, bytes: Uint8Array) {
    if (path.endsWith('.aac')) {
      const audio = device.capturedAudio.get(path) ?? ''
      device.capturedAudio.set(path, audio + Buffer.from(bytes).toString('hex'))
    }
    return fileStore.appendBytes(path, bytes)
  }

  return {
    sqlDatabase: {
      openConnection: () => database.runCall(sqlDatabase.openConnection),
      executeStatement(statement) {
        const runStatement = () => sqlDatabase.executeStatement(statement)
        return statement.sql.includes('wal_checkpoint')
          ? database.runWrite({ name: 'sql checkpoint', applyWrite: runStatement })
          : database.runCall(runStatement)
      },
      executeBatch: (statements) =>
        database.runWrite({
          name: `sql ${statements[0].sql.trim().slice(0, 48)}`,
          applyWrite: () => sqlDatabase.executeBatch(statements),
        }),
    },
    fileStore: {
      ...Object.fromEntries(
        ['readBytes', 'readText', 'getByteSize', 'listFiles'].map((method) => [
          method,
          (...parameters) => files.runCall(() => fileStore[method](...parameters)),
        ])
      ),
      getFreeByteCount: () =>
        files.runCall(async () => (injector.isDiskFull() ? 0 : fileStore.getFreeByteCount())),
      writeBytes: (path, bytes) => writeFile(path, () => bytes),
      writeText: (path, text) => writeFile(path, () => Buffer.from(text)),
      appendBytes: (path, bytes) => writeFile(path, () => bytes, appendContent),
      copyFile: (sourcePath, path) => writeFile(path, () => fileStore.readBytes(sourcePath)),
      moveFile: (sourcePath, path) =>
        files.runWrite({
          name: `move ${path}`,
          applyWrite: () => fileStore.moveFile(sourcePath, path),
        }),
      deletePath: (path) =>
        files.runWrite({
          name: `delete ${path}`,
          needsSpace: false,
          applyWrite: () => fileStore.deletePath(path),
        }),
    },
    settingsStore: {
      readSettings: () => settings.runCall(settingsStore.readSettings),
      writeSettings: (text) =>
        settings.runWrite({
          name: 'settings',
          applyWrite: () => settingsStore.writeSettings(text),
        }),
    },
  }
}
