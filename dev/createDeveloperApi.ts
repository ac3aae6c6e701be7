import type { Runtime } from '@/runtime/Runtime'
import type { AppState } from '@/services/AppLifecycle'
import type { SqlRow, SqlValue } from '@/services/SqlDatabase'
import { createInkNote } from '../test/fixtures/createInkNote'
import type { InkDocument } from '../test/fixtures/InkDocument'
import type { DeviceConditions, SimulatedDevice } from './device/createSimulatedDevice'
import { runPageModule } from './runPageModule'

/** `window.inkcueDev`: defined once the app has launched. */
export interface DeveloperApi {
  runtime: Runtime
  /** Runs after the writes that are already queued have been attempted. */
  queryDatabase(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>
  /** Saves `inkDocument` as a new note through the real write path, and returns the note's id. */
  createInkNote(inkDocument: InkDocument): Promise<number>
  createSampleNotes(): Promise<void>
  setAppState(state: AppState): void
  setConditions(conditions: Partial<DeviceConditions>): void
  /** Interrupts the recorder and the player, as an incoming call does. */
  interruptAudio(): void
  /** In a build of mode `test`, calls the default export of a `*.page.ts` file with the runtime and `input`. */
  runPageModule(modulePath: string, input?: unknown): Promise<unknown>
}

declare global {
  interface Window {
    inkcueDev: DeveloperApi
  }
}

export function createDeveloperApi(runtime: Runtime, device: SimulatedDevice): DeveloperApi {
  return {
    runtime,
    async queryDatabase(sql, parameters = []) {
      await runtime.database.flushWrites()
      return runtime.services.sqlDatabase.executeStatement({ sql, parameters })
    },
    createInkNote: (inkDocument) => createInkNote(runtime, inkDocument),
    createSampleNotes: async () =>
      (await import('./samples/createSampleNotes')).createSampleNotes(runtime),
    setAppState: device.setAppState,
    setConditions: (conditions) => device.conditions.setState(conditions),
    interruptAudio: () => device.audioInterruptions.emitEvent(),
    runPageModule: (modulePath, input) => runPageModule(runtime, modulePath, input),
  }
}
