/**
 * Returns an accessor that calls `createValue` once for each scope, such as a `Runtime` or a
 * `NoteSession`. Features declare their stores with it, so no state exists at module scope.
 */
export function memoizeByScope<Scope extends object, Value extends object>(
  createValue: (scope: Scope) => Value
): (scope: Scope) => Value {
  const values = new WeakMap<Scope, Value>()
  return (scope) => {
    let value = values.get(scope)
    if (!value) {
      value = createValue(scope)
      values.set(scope, value)
    }
    return value
  }
}
