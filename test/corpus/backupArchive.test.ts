import { execFileSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { createPopulatedNote } from '../fixtures/createPopulatedNote'
import { saveBackup } from '../support/backupOperations'
import { createTestRuntime } from '../support/createTestRuntime'

test('7-Zip opens an encrypted backup', async () => {
  const password = 'café crème 预算 brûlée'
  const { runtime } = await createTestRuntime()
  await createPopulatedNote(runtime, { title: 'Budget' })
  const outputDirectory = mkdtempSync(join(tmpdir(), 'inkcue-backup-'))
  onTestFinished(() => rmSync(outputDirectory, { recursive: true }))
  const archivePath = join(outputDirectory, 'backup.zip')
  writeFileSync(archivePath, await saveBackup(runtime, { password }))

  const runSevenZip = (...parameters) =>
    execFileSync('7z', [...parameters, `-p${password}`], {
      encoding: 'utf8',
      env: { ...process.env, LC_ALL: 'C.UTF-8' },
    })
  expect(runSevenZip('t', archivePath)).toContain('Everything is Ok')
  expect(new Set(runSevenZip('l', '-slt', archivePath).match(/(?<=^Method = )\S+/gm))).toEqual(
    new Set(['AES-256'])
  )
  expect(JSON.parse(runSevenZip('e', '-so', archivePath, 'manifest.json')).notes).toMatchObject([
    { columns: { title: 'Budget' } },
  ])
})
