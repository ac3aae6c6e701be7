/** About two seconds of reports: enough to include one with low latency, and too few for drift to matter. */
const REPORT_WINDOW_SIZE = 20

/** Maps monotonic time to a position in the audio, between the engine's reports. */
export interface AudioClock {
  /** Holds the clock at `positionMs` until the next report. From then it advances at `rate`. */
  holdAt(positionMs: number, rate?: number): void
  addReport(positionMs: number, receivedAtMs: number): void
  getPositionMs(monotonicTimeMs: number): number
}

export function createAudioClock(): AudioClock {
  let heldPositionMs = 0
  let currentRate = 1
  /** For each recent report, the monotonic time that it implies for position 0. */
  let originTimesMs: number[] = []

  return {
    holdAt(positionMs, rate = 1) {
      heldPositionMs = positionMs
      currentRate = rate
      originTimesMs = []
    },
    addReport(positionMs, receivedAtMs) {
      originTimesMs.push(receivedAtMs - positionMs / currentRate)
      if (originTimesMs.length > REPORT_WINDOW_SIZE) originTimesMs.shift()
    },
    getPositionMs(monotonicTimeMs) {
      // A busy JavaScript thread receives reports late, never early, so the earliest origin is the best.
      const originTimeMs = Math.min(...originTimesMs)
      return Math.max(heldPositionMs, (monotonicTimeMs - originTimeMs) * currentRate)
    },
  }
}
