import { StorageFullError } from '@/services/StorageFullError'

const FAULT_KINDS = ['killBefore', 'killDuring', 'killAfter', 'diskFull', 'ioError'] as const

const FAULT_MARKER = '(injected)'

export interface Write {
  name: string
  /** Scales the fault probability, so that periodic writes do not take most faults. */
  weight?: number
  /** False for a write that succeeds on a full disk. */
  needsSpace?: boolean
  applyWrite: () => Promise<unknown>
  /** Absent for an atomic write. */
  applyPartialWrite?: (fraction: number) => Promise<unknown>
}

export function isInjectedError(error) {
  return String(error?.message).includes(FAULT_MARKER)
}

function createFaultError(kind, name: string) {
  const isDatabaseWrite = name.startsWith('sql')
  if (kind === 'ioError')
    return new Error(`${isDatabaseWrite ? 'disk I/O error' : 'EIO'} ${FAULT_MARKER}`)
  return isDatabaseWrite
    ? new Error(`database or disk is full ${FAULT_MARKER}`)
    : new StorageFullError(`ENOSPC ${FAULT_MARKER}`)
}

/** Decides the outcome of every write. An outage (full disk or I/O errors) can outlast a launch. */
export function createFaultInjector({ random, report }) {
  let outage = null

  const getOutage = () => (outage && Date.now() < outage.endsAtMs ? outage : null)

  function startFault({ name }: Write) {
    const kind = random.pickElement(FAULT_KINDS)
    report.logEvent(`${kind} at ${name}`)
    report.incrementCount('faults', kind)
    report.incrementCount('faultPhases', injector.phase)
    injector.remainingFaultCount--
    if (!kind.startsWith('kill')) {
      outage = {
        kind,
        endsAtMs: Date.now() + random.pickElement([0, 20, 300, 3000, 10_000]),
        // Below 1, the disk is intermittent, or has space for some writes only.
        failureProbability: random.pickElement([1, 1, 0.5]),
      }
    }
    return kind
  }

  function selectFault(write: Write) {
    const currentOutage = getOutage()
    const probability = injector.faultProbability * (write.weight ?? 1)
    if (injector.remainingFaultCount > 0 && random.getBoolean(probability)) return startFault(write)
    return currentOutage && random.getBoolean(currentOutage.failureProbability)
      ? currentOutage.kind
      : null
  }

  const injector = {
    phase: 'launch' as 'launch' | 'use',
    faultProbability: 0,
    remainingFaultCount: 0,
    failedWriteCount: 0,
    isDiskFull: () => getOutage()?.kind === 'diskFull',
    endOutage: () => void (outage = null),
    async runWrite(write: Write, killProcess: () => void) {
      const kind = selectFault(write)
      if (!kind || (kind === 'diskFull' && write.needsSpace === false)) return write.applyWrite()
      if (kind === 'killAfter') await write.applyWrite().finally(killProcess)
      else if (kind !== 'killBefore') await write.applyPartialWrite?.(random.getFraction())
      if (kind.startsWith('kill')) return killProcess()
      injector.failedWriteCount++
      report.logEvent(`failed: ${write.name}`)
      throw createFaultError(kind, write.name)
    },
  }
  return injector
}
