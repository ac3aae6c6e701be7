import { beforeEach, describe, expect, it } from 'vitest'
import { classifyStorageFailure } from '@/database/classifyStorageFailure'
import { createSqlDatabase } from '@/platform/storage/createSqlDatabase'
import { createFakeDisk } from '../fakes/createFakeDisk'
import { createFakeSqlDatabase } from '../fakes/createFakeSqlDatabase'
import { createDeviceStorage } from './doubles/createDeviceStorage'
import { createSqliteDouble } from './doubles/createSqliteDouble'

const SELECT_ITEMS = { sql: 'SELECT value FROM items ORDER BY id', parameters: [] }

function buildInsert(id, value) {
  return { sql: 'INSERT INTO items VALUES (?, ?)', parameters: [id, value] }
}

describe.each([
  ['fake', createFakeSqlDatabase],
  ['adapter', (disk) => createSqlDatabase(createSqliteDouble(disk), createDeviceStorage().sandbox)],
])('SqlDatabase contract: %s', (_name, createDatabase) => {
  let disk, database
  beforeEach(async () => {
    disk = createFakeDisk()
    database = createDatabase(disk)
    await database.openConnection()
    await database.executeBatch([
      { sql: 'CREATE TABLE items (id INTEGER PRIMARY KEY, value)', parameters: [] },
    ])
  })

  it('round-trips each value type, and only the viewed part of a buffer', async () => {
    const values = [null, 2 ** 40, 0.5, "l'été 预算", Uint8Array.of(1, 2, 3, 4).subarray(1, 3)]
    await database.executeBatch(values.map((value, index) => buildInsert(index, value)))
    expect(await database.executeStatement(SELECT_ITEMS)).toEqual(
      values.map((value) => ({ value }))
    )
  })

  it('keeps its connection when opened again', async () => {
    await database.executeStatement(buildInsert(1, 'a'))
    await Promise.all([database.openConnection(), database.openConnection()])
    expect(await database.executeStatement(SELECT_ITEMS)).toEqual([{ value: 'a' }])
  })

  it("rolls a failed batch back and rejects with SQLite's message", async () => {
    await expect(database.executeBatch([buildInsert(1, 'a'), buildInsert(1, 'b')])).rejects.toThrow(
      'UNIQUE constraint failed'
    )
    await database.executeBatch([buildInsert(2, 'c')])
    expect(await database.executeStatement(SELECT_ITEMS)).toEqual([{ value: 'c' }])
  })

  it('runs calls in call order', async () => {
    const [, rows] = await Promise.all([
      database.executeBatch([buildInsert(1, 'a')]),
      database.executeStatement(SELECT_ITEMS),
      database.executeBatch([buildInsert(2, 'b')]),
    ])
    expect(rows).toEqual([{ value: 'a' }])
  })

  it('preserves the error of a full disk', async () => {
    disk.isFull = true
    expect(await database.executeBatch([buildInsert(1, 'a')]).catch(classifyStorageFailure)).toBe(
      'storageFull'
    )
  })
})
