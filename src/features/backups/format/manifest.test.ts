import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createPopulatedNote } from '../../../../test/fixtures/createPopulatedNote'
import { createTestRuntime } from '../../../../test/support/createTestRuntime'
import { getFuzzRunCount } from '../../../../test/support/getFuzzRunCount'
import { writeBackupEntries } from '../api/writeBackupEntries'
import { BackupError } from '../BackupError'
import { decodeChunk } from './chunkCodec'
import { parseManifest } from './manifest'

const JSON_TOKEN = /"(?:[^"\\]|\\.)*"|[-\d.e]+|null|[^\s]/g

/** Replaces a few tokens of `text` with arbitrary JSON values or arbitrary text. */
function createMutationArbitrary(text) {
  const tokens = text.match(JSON_TOKEN)
  const replacement = fc.oneof(
    fc.json({ maxDepth: 2 }),
    fc.string(),
    fc.constantFrom('1e999', '"../1"', '"__proto__"', '-1')
  )
  return fc
    .array(fc.tuple(fc.nat(tokens.length - 1), replacement), { minLength: 1, maxLength: 3 })
    .map((mutations) => {
      const mutatedTokens = [...tokens]
      for (const [index, token] of mutations) mutatedTokens[index] = token
      return mutatedTokens.join('')
    })
}

function parseOrReject(parseText) {
  try {
    return parseText()
  } catch (error) {
    expect(error).toBeInstanceOf(BackupError)
    return null
  }
}

test('fuzzed manifests and chunks give safe values or a BackupError', async () => {
  const { runtime, services } = await createTestRuntime()
  await createPopulatedNote(runtime)
  await writeBackupEntries(runtime, null, 'temporary', {})
  const manifestText = await services.fileStore.readText('temporary/manifest.json')
  const runCount = getFuzzRunCount(1000)

  fc.assert(
    fc.property(createMutationArbitrary(manifestText), (text) => {
      const assets =
        parseOrReject(() => parseManifest(text))?.notes.flatMap((note) => note.assets) ?? []
      return assets.every(({ entry, extension }) => /^\d+\.\w+$/.test(`${entry}.${extension}`))
    }),
    { seed: 3, numRuns: runCount }
  )

  const ids = { assets: [7, 8, 9], pages: [7, 8, 9], recordings: [7] }
  const { chunks } = parseManifest(manifestText).notes[0]
  for (const { entry, table } of chunks) {
    fc.assert(
      fc.property(
        createMutationArbitrary(await services.fileStore.readText(`temporary/${entry}`)),
        (text) => {
          const rows = parseOrReject(() => decodeChunk(table, text, ids)) ?? []
          return rows
            .flatMap(Object.entries)
            .every(([column, value]) => !column.endsWith('_id') || [null, 7, 8, 9].includes(value))
        }
      ),
      { seed: 3, numRuns: Math.ceil(runCount / chunks.length) }
    )
  }
})
