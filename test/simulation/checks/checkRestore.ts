import { expect } from 'vitest'
import { dumpNote } from '../model/dumpNote'

/** Every note of `backup` is in the library, complete. */
export async function checkRestore(device, stored, backup) {
  const dumps = []
  for (const noteId of stored.notes.keys()) dumps.push(await dumpNote(device, noteId))
  for (const dump of backup.noteDumps) {
    // The newest note stands in for a missing one, since it gives the most useful difference.
    const storedDump = dumps.includes(dump) ? dump : dumps.at(-1)
    expect(storedDump, 'restored note').toBe(dump)
  }
}
