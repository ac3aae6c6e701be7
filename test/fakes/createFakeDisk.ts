/** Shared by the fakes that write. `beforeWrite` can throw to inject a fault at one write. */
export function createFakeDisk() {
  return {
    isFull: false,
    freeByteCount: 64 * 1024 ** 3,
    beforeWrite: (_operation: string) => {},
  }
}
