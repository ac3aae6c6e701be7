/** Calls `loadValue` on first use and shares its result. A rejection is not cached. */
export function memoizeLoader<Value>(loadValue: () => Promise<Value>): () => Promise<Value> {
  let result: Promise<Value> | null = null
  return () =>
    (result ??= loadValue().catch((error: unknown) => {
      result = null
      throw error
    }))
}
