import { expect, test } from 'vitest'
import { createNotebook } from '@/features/notebooks/api/createNotebook'
import { createFakeServices } from '../../test/fakes/createFakeServices'
import { createTestRuntime } from '../../test/support/createTestRuntime'
import { MIGRATIONS } from './migrations/migrations'
import { readSchemaVersion, runMigrations } from './migrations/runMigrations'
import { openDatabase } from './openDatabase'
import { createStatement } from './statements'

test('an empty database beside asset files is refused at each launch, and no file is removed', async () => {
  const services = createFakeServices()
  await services.fileStore.writeText('assets/lecture.m4a', 'audio')
  await expect(openDatabase(services)).rejects.toMatchObject({ reason: 'missingDatabase' })
  await expect(openDatabase(services)).rejects.toMatchObject({ reason: 'missingDatabase' })
  expect(services.fileStore.listAllPaths()).toEqual(['assets/lecture.m4a'])
})

test('a database from a later version is refused', async () => {
  const services = createFakeServices()
  await runMigrations(services.sqlDatabase, [...MIGRATIONS, []])
  await expect(openDatabase(services)).rejects.toMatchObject({ reason: 'newerSchema' })
})

test('a failed migration leaves the previous version, from which the upgrade resumes', async () => {
  const { sqlDatabase } = createFakeServices()
  const firstMigration = ['CREATE TABLE items (value)', 'INSERT INTO items VALUES (1)']
  const increment = 'UPDATE items SET value = value + 1'
  await expect(
    runMigrations(sqlDatabase, [firstMigration, [increment, 'INVALID']])
  ).rejects.toThrow('syntax error')
  expect(await readSchemaVersion(sqlDatabase)).toBe(1)

  await runMigrations(sqlDatabase, [firstMigration, [increment]])
  expect(await sqlDatabase.executeStatement(createStatement('SELECT value FROM items'))).toEqual([
    { value: 2 },
  ])
})

test('the id of a deleted row is not allocated again after a relaunch', async () => {
  const { runtime, services } = await createTestRuntime()
  const deletedId = await createNotebook(runtime, 'Biology')
  await runtime.database.commitBatch([runtime.database.query.deleteFrom('notebooks')])
  expect((await openDatabase(services)).allocateId('notebooks')).toBe(deletedId + 1)
})
