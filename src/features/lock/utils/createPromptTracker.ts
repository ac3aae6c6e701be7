import type { Clock } from '@/services/Clock'

/** Android reports the same `background` state for a prompt and for leaving the app, so a prompt suppresses the lock only for this duration. */
export const PROMPT_OPEN_TIMEOUT_MS = 60_000

/** A prompt's result can arrive this long before the app is `active` again. */
export const PROMPT_RETURN_TIMEOUT_MS = 1500

interface PromptTracker {
  trackPrompt<Result>(
    showPrompt: () => Promise<Result>,
    isInBackground: () => boolean
  ): Promise<Result>
  /** Whether one of the app's own prompts explains why the app is in the background now. */
  isPromptCurrent(): boolean
  /** Ends the return timeout, once the app is `active`. */
  clearClosedPrompt(): void
}

export function createPromptTracker(clock: Clock): PromptTracker {
  let openPromptCount = 0
  let isWithinTimeout: (() => boolean) | null = null

  // Android suspends timers in the background. The monotonic clock stops during sleep and the wall
  // clock can be changed, so both must be within `timeoutMs`.
  function startTimeout(timeoutMs: number): void {
    const wallTimeMs = clock.getWallTimeMs()
    const monotonicTimeMs = clock.getMonotonicTimeMs()
    isWithinTimeout = () =>
      Math.abs(clock.getWallTimeMs() - wallTimeMs) <= timeoutMs &&
      clock.getMonotonicTimeMs() - monotonicTimeMs <= timeoutMs
  }

  function isPromptCurrent(): boolean {
    return isWithinTimeout?.() ?? false
  }

  function clearClosedPrompt(): void {
    if (openPromptCount === 0) isWithinTimeout = null
  }

  return {
    isPromptCurrent,
    clearClosedPrompt,
    async trackPrompt(showPrompt, isInBackground) {
      // A prompt requested from the background does not explain why the app is there.
      if (openPromptCount++ === 0 && !isInBackground()) startTimeout(PROMPT_OPEN_TIMEOUT_MS)
      try {
        return await showPrompt()
      } finally {
        openPromptCount--
        if (openPromptCount === 0 && isInBackground() && isPromptCurrent())
          startTimeout(PROMPT_RETURN_TIMEOUT_MS)
        else clearClosedPrompt()
      }
    },
  }
}
