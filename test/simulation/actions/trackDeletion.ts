/** A deletion whose transaction has failed twice goes on in steps, which are not atomic. */
const STEPWISE_FAILURE_COUNT = 2

/** The entities of `keys` may be gone while `operation` runs or if it rejects, and must be once it resolves. */
export async function trackDeletion({ model, injector }, keys: string[], operation) {
  const initialCount = injector.failedWriteCount
  let finalCount
  const isPartial = () =>
    (finalCount ?? injector.failedWriteCount) - initialCount >= STEPWISE_FAILURE_COUNT
  for (const key of keys) if (!model.deletions.get(key)?.()) model.deletions.set(key, isPartial)
  await operation().finally(() => (finalCount = injector.failedWriteCount))
  for (const key of keys) {
    model.deletions.delete(key)
    model.setFact(key, undefined)
  }
}
