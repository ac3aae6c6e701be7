/** Calls `load` on first use and shares its result. A rejection is not cached. */
export function memoizeLoader<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let result: Promise<Value> | null = null
  return () =>
    (result ??= load().catch((error: unknown) => {
      result = null
      throw error
    }))
}
