/** Returns the code with which a native module rejected a promise. */
export function getErrorCode(error: unknown): string | null {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : null
}
