const FRAME_INTERVAL_MS = 16

// Node has no animation frames. These run on timers, so `vi.useFakeTimers` controls them.
Object.assign(globalThis, {
  requestAnimationFrame: (callback) =>
    setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS),
  cancelAnimationFrame: (timer) => clearTimeout(timer),
})
