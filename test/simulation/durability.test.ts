import { expect, test } from 'vitest'
import { runScenario, SCENARIO_FAULT_COUNT } from './runScenario'

const FAULT_COUNT = Number(process.env.SIMULATION_FAULT_COUNT ?? 100)
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1)
const SHOWN_EVENT_COUNT = 80

const SEEDS = Array.from(
  { length: Math.ceil(FAULT_COUNT / SCENARIO_FAULT_COUNT) },
  (_, index) => FIRST_SEED + index
)

function createReport(counts = {}) {
  const events: string[] = []
  return {
    events,
    logEvent: (text: string) => events.push(`${Math.round(performance.now())} ms: ${text}`),
    incrementCount(group: string, name: string) {
      counts[group] ??= {}
      counts[group][name] = (counts[group][name] ?? 0) + 1
    },
  }
}

const totalCounts = {}

test.afterAll(() => {
  if (process.env.SIMULATION_FAULT_COUNT) process.stdout.write(`${JSON.stringify(totalCounts)}\n`)
})

test.for(SEEDS)('the faults of seed %i lose nothing and leave storage consistent', async (seed) => {
  const report = createReport(totalCounts)
  await runScenario(seed, report).catch((error) => {
    error.message += [
      `\nReproduce with SIMULATION_SEED=${seed} SIMULATION_FAULT_COUNT=${SCENARIO_FAULT_COUNT}. Last events:`,
      ...report.events.slice(-SHOWN_EVENT_COUNT),
    ].join('\n')
    throw error
  })
})

test('a seed determines every event of its scenario', async () => {
  const reports = [createReport(), createReport()]
  for (const report of reports) await runScenario(0, report)
  expect(reports[1].events).toEqual(reports[0].events)
})
