import { expect, vi } from 'vitest'
import { getLock } from '@/features/lock/stores/lock'
import { getRecorder } from '@/features/recordings/stores/recorder'
import { createI18n } from '@/i18n/createI18n'
import { CancellationError } from '@/utils/cancellation'
import { launchApp } from '@/workflows/launchApp'
import { isInjectedError } from './device/createFaultInjector'
import { createProcessServices } from './device/createProcessServices'

const POLL_INTERVAL_MS = 25
const HANG_TIMEOUT_MS = 60_000

const i18n = createI18n(['en-US'])

/** An operation may fail because of a fault, or be refused for a reason that the user is given. */
function isExpectedError(error) {
  return (
    isInjectedError(error) ||
    error instanceof CancellationError ||
    /freeByteCount 0\b/.test(error.message) ||
    error.failure?.reason === 'recordingOpen'
  )
}

/** Starts one process of the app. It runs only while the simulated clock advances. */
export function startApp(simulation) {
  const { device, injector, model } = simulation
  const unexpectedErrors = []
  let isKilled = false
  let blockingOperationCount = 0

  function recordError(error) {
    if (!isKilled && !isExpectedError(error)) unexpectedErrors.push(error)
  }

  function observeRuntime(runtime) {
    const recordNotices = ({ notices }) =>
      notices.forEach(({ cause }) => cause && recordError(cause))
    recordNotices(runtime.notices.store.getState())
    runtime.notices.store.subscribe(recordNotices)
    getRecorder(runtime).store.subscribe(({ openRecording }) => {
      if (!openRecording || model.recordings.has(openRecording.id)) return
      const { id, noteId, filePath } = openRecording
      model.addRecording(id, noteId, () => device.capturedAudio.get(filePath) ?? '')
    })
    app.runtime = runtime
  }

  function confirmShownEdits() {
    // During a launch, the model still has the edits that an earlier process showed.
    if (isKilled || injector.phase === 'launch') return
    if (!app.runtime.database.writeStatus.getState().failure) model.confirmShownEdits()
  }

  const app = {
    /** Null until the launch has succeeded. */
    runtime: null,
    /** Null while the Library is shown. */
    editor: null,
    /** True from the opening of a file picker until its file has been added. */
    hasPendingPick: false,
    recordError,
    isAlive: () => !isKilled,
    killProcess() {
      confirmShownEdits()
      isKilled = true
    },
    blockUserDuring(operation: Promise<unknown>) {
      blockingOperationCount++
      return operation.finally(() => blockingOperationCount--)
    },
    async advanceTime(durationMs: number) {
      await vi.advanceTimersByTimeAsync(durationMs)
      if (unexpectedErrors.length > 0) throw unexpectedErrors[0]
      confirmShownEdits()
    },
    /** Also returns if the process is killed. */
    async waitUntil(description: string, isDone: () => boolean | Promise<boolean>) {
      const deadlineMs = Date.now() + HANG_TIMEOUT_MS
      while (!isKilled && !(await isDone())) {
        if (Date.now() > deadlineMs)
          throw new Error(`Waiting for ${description} exceeds HANG_TIMEOUT_MS ${HANG_TIMEOUT_MS}`)
        await app.advanceTime(POLL_INTERVAL_MS)
      }
    },
    waitUntilUnblocked: () => app.waitUntil('an operation', () => blockingOperationCount === 0),
    unlockApp() {
      const lock = getLock(app.runtime)
      expect(lock.store.getState().isLocked, 'isLocked').toBe(model.getValue('lock'))
      return lock.unlockApp()
    },
  }
  const launch = launchApp(createProcessServices(simulation, app), i18n)
  app.blockUserDuring(launch.then(observeRuntime, recordError))
  return app
}
