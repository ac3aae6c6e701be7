import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from '@zip.js/zip.js'
import { expect, test } from 'vitest'
import { createPopulatedNote } from '../../../../test/fixtures/createPopulatedNote'
import { restoreFromBytes, saveBackup } from '../../../../test/support/backupOperations'
import { createTestRuntime } from '../../../../test/support/createTestRuntime'
import { dumpLibrary } from '../../../../test/support/dumpLibrary'

/** Puts a copy of the entries under each of `prefixes`, with the metadata that the macOS Finder adds. */
async function repackArchive(bytes, prefixes) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { level: 0 })
  const addEntry = (name, content = Uint8Array.of(0, 5, 22, 7)) =>
    writer.add(name, new Uint8ArrayReader(content))
  for (const prefix of prefixes) {
    await addEntry(`${prefix}.DS_Store`)
    for (const entry of await new ZipReader(new Uint8ArrayReader(bytes)).getEntries()) {
      await addEntry(`${prefix}${entry.filename}`, await entry.getData(new Uint8ArrayWriter()))
      await addEntry(`__MACOSX/${prefix}._${entry.filename}`)
    }
  }
  return writer.close()
}

async function createBackedUpLibrary() {
  const source = await createTestRuntime()
  await createPopulatedNote(source.runtime)
  return { source, target: await createTestRuntime(), bytes: await saveBackup(source.runtime) }
}

test.each(['', 'Inkcue - backup 2027-01-07/', 'Téléchargements/预算 (1)/'])(
  'a backup that a desktop zipped again with the prefix "%s" restores the same library',
  async (prefix) => {
    const { source, target, bytes } = await createBackedUpLibrary()
    await restoreFromBytes(target.runtime, await repackArchive(bytes, [prefix]))
    expect(await dumpLibrary(target.services)).toEqual(await dumpLibrary(source.services))
    expect(await target.services.fileStore.listFiles('temporary')).toEqual([])
  }
)

test('an archive with two backups is refused instead of restoring one of them', async () => {
  const { target, bytes } = await createBackedUpLibrary()
  await expect(
    restoreFromBytes(target.runtime, await repackArchive(bytes, ['2026/', '2027/']))
  ).rejects.toMatchObject({ failure: { reason: 'multipleBackups' } })
})
