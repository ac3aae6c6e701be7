import { expect, test } from 'vitest'
import { CancellationError } from './cancellation'
import { createScheduler } from './createScheduler'

test('background tasks follow visible ones and wait while the stylus is down', async () => {
  const scheduler = createScheduler()
  const finishedPriorities = []
  const runTask = (priority) =>
    scheduler.waitForSlice({ priority }).then(() => finishedPriorities.push(priority))
  await Promise.all([runTask('background'), runTask('visible')])
  expect(finishedPriorities.splice(0)).toEqual(['visible', 'background'])

  scheduler.setStylusDown(true)
  const backgroundTask = runTask('background')
  await runTask('visible')
  await runTask('visible')
  expect(finishedPriorities).toEqual(['visible', 'visible'])
  scheduler.setStylusDown(false)
  await backgroundTask
})

test('an aborted task runs its cleanup and does not block later tasks', async () => {
  const scheduler = createScheduler()
  const controller = new AbortController()
  let hasCleanedUp = false
  function* runEndlessTask() {
    try {
      for (;;) yield controller.abort()
    } finally {
      hasCleanedUp = true
    }
  }
  const task = scheduler.runTask(runEndlessTask(), {
    priority: 'visible',
    signal: controller.signal,
  })
  await expect(task).rejects.toThrow(CancellationError)
  await scheduler.waitForSlice({ priority: 'visible' })
  expect(hasCleanedUp).toBe(true)
})
