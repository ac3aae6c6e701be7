export interface Clock {
  /** Milliseconds since the Unix epoch. Jumps when the system time changes. */
  getWallTimeMs(): number
  /** Milliseconds from an arbitrary origin. Never decreases; can stop while the device sleeps. */
  getMonotonicTimeMs(): number
}

export const systemClock: Clock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
}
