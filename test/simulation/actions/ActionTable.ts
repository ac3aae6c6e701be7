interface Action {
  /** Relative frequency. */
  weight: number
  /** The user waits for it, as behind a modal dialog. Other actions overlap the ones that follow. */
  isBlocking?: boolean
  /** `context` is the simulation, with the `app`, `runtime` and `editor` of the current launch. */
  run: (context) => unknown
}

export type ActionTable = Record<string, Action>
