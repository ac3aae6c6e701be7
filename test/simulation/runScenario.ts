import { expect, vi } from 'vitest'
import { RESERVE_BYTE_COUNT, RESERVE_FILE_PATH } from '@/features/deletion/api/reserveFile'
import { AUDIO_ACTIONS } from './actions/audioActions'
import { EDITOR_ACTIONS } from './actions/editorActions'
import { LIBRARY_ACTIONS } from './actions/libraryActions'
import { SYSTEM_ACTIONS } from './actions/systemActions'
import { checkAgainstModel } from './checks/checkAgainstModel'
import {
  checkConsistency,
  checkRecoveryCompleted,
  UNFINISHED_WORK_QUERY,
} from './checks/checkStorage'
import { createRandomSource } from './createRandomSource'
import { createDevice } from './device/createDevice'
import { createFaultInjector } from './device/createFaultInjector'
import { createModel } from './model/createModel'
import { readStoredLibrary } from './model/readStoredLibrary'
import { startApp } from './startApp'

export const SCENARIO_FAULT_COUNT = 10

/** For each write. A low one lets long operations reach their last writes; a high one stacks faults. */
const USE_FAULT_PROBABILITIES = [0.015, 0.04, 0.12]
const LAUNCH_FAULT_PROBABILITIES = [0, 0, 0.2]
const ACTION_INTERVALS_MS = [0, 0, 2, 10, 60, 260, 260, 1600]
const MAX_LAUNCH_ACTION_COUNT = 120
/** Covers the file deletions that follow the last batch of the background work. */
const SETTLING_DURATION_MS = 300

/** Each scenario favours other actions, so that rare sequences, such as label, backup and restore, occur. */
function weighActions(random, actionTable) {
  return Object.entries({ ...actionTable, ...SYSTEM_ACTIONS }).map(([name, action]) => ({
    ...action,
    name,
    weight: action.weight * random.pickElement([0.1, 1, 1, 4]),
  }))
}

/** Discards every timer and resets the monotonic clock, as the end of a process does. */
function restartClock(wallTimeMs: number) {
  vi.useRealTimers()
  vi.useFakeTimers({
    now: wallTimeMs,
    toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date', 'performance'],
  })
}

function pickAction(random, actions) {
  let remainingWeight = random.getFraction() * actions.reduce((sum, { weight }) => sum + weight, 0)
  return actions.find(({ weight }) => (remainingWeight -= weight) < 0)
}

async function runRandomAction(simulation, app) {
  const { random, report, editorActions, libraryActions } = simulation
  const { runtime, editor } = app
  editor?.model.checkScreen()
  const { name, ...action } = pickAction(random, editor ? editorActions : libraryActions)
  report.logEvent(editor ? `${name} in note ${editor.session.noteId}` : name)
  report.incrementCount('actions', name)
  const runAction = async () => action.run({ ...simulation, app, runtime, editor })
  const completion = runAction().catch(app.recordError)
  if (action.isBlocking) app.blockUserDuring(completion)
  await app.advanceTime(random.pickElement(ACTION_INTERVALS_MS))
  await app.waitUntilUnblocked()
}

async function checkDevice(simulation) {
  const stored = await readStoredLibrary(simulation.device)
  await checkAgainstModel(simulation, stored)
  simulation.model.resetToStored(stored)
  await checkConsistency(simulation, stored)
  return stored
}

async function waitForRecovery({ device }, app) {
  await app.waitUntil(
    'background work',
    async () => (await device.selectRows(UNFINISHED_WORK_QUERY)).length === 0
  )
  await app.advanceTime(SETTLING_DURATION_MS)
}

/** Launches the app, checks what it finds, and uses it until it is killed. */
async function runProcess(simulation) {
  const { injector, random, report } = simulation
  const isLastLaunch = injector.remainingFaultCount === 0
  // Otherwise faults can hit the recovery, and the user acts while it runs.
  const awaitsRecovery = isLastLaunch || random.getBoolean(0.4)
  if (awaitsRecovery) injector.endOutage()
  injector.phase = 'launch'
  injector.faultProbability = awaitsRecovery ? 0 : random.pickElement(LAUNCH_FAULT_PROBABILITIES)
  report.logEvent('launch')
  const app = startApp(simulation)
  await app.waitUntilUnblocked()
  if (!app.isAlive()) return
  if (!app.runtime) {
    // Only the first launch needs a write to succeed.
    const tables = await simulation.device.selectRows('SELECT name FROM sqlite_schema')
    return expect(tables, 'schema after a failed launch').toEqual([])
  }

  await checkDevice(simulation)
  report.incrementCount('checks', 'afterLaunch')
  app.blockUserDuring(app.unlockApp())
  await app.waitUntilUnblocked()
  if (awaitsRecovery) {
    await waitForRecovery(simulation, app)
    await checkRecoveryCompleted(simulation, await checkDevice(simulation))
    report.incrementCount('checks', 'afterRecovery')
  } else {
    await app.advanceTime(random.pickElement(ACTION_INTERVALS_MS))
  }

  injector.phase = 'use'
  injector.faultProbability = random.pickElement(USE_FAULT_PROBABILITIES)
  const actionCount = isLastLaunch ? 0 : random.getInteger(1, MAX_LAUNCH_ACTION_COUNT)
  for (let index = 0; index < actionCount && app.isAlive(); index++)
    await runRandomAction(simulation, app)
  app.killProcess()
}

/** Uses one new device through `SCENARIO_FAULT_COUNT` faults. Equal seeds give equal runs. */
export async function runScenario(seed: number, report) {
  const random = createRandomSource(seed)
  const device = createDevice()
  const injector = createFaultInjector({ random, report })
  let textCount = 0
  const simulation = {
    random,
    report,
    device,
    injector,
    model: createModel(),
    backups: [],
    createText: () => `text${++textCount}`,
    libraryActions: weighActions(random, LIBRARY_ACTIONS),
    editorActions: weighActions(random, { ...EDITOR_ACTIONS, ...AUDIO_ACTIONS }),
  }
  const systemRandom = Math.random
  // Uuids come from Math.random.
  Math.random = random.getFraction
  restartClock(Date.UTC(2030, 0))
  try {
    if (random.getBoolean(0.9))
      await device.fileStore.writeBytes(RESERVE_FILE_PATH, new Uint8Array(RESERVE_BYTE_COUNT))
    injector.remainingFaultCount = SCENARIO_FAULT_COUNT
    for (let hasFaults = true; hasFaults;) {
      hasFaults = injector.remainingFaultCount > 0
      await runProcess(simulation)
      restartClock(Date.now())
      await device.resetConnection()
    }
  } finally {
    vi.useRealTimers()
    Math.random = systemRandom
    device.sqlDatabase.closeConnection()
  }
}
