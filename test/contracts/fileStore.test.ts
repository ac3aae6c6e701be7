import { beforeEach, describe, expect, it } from 'vitest'
import { CHUNK_BYTE_COUNT } from '@/platform/storage/createFileStore'
import { StorageFullError } from '@/services/StorageFullError'
import { createFakeDisk } from '../fakes/createFakeDisk'
import { createFakeFileStore } from '../fakes/createFakeFileStore'
import { createDeviceStorage } from './doubles/createDeviceStorage'

describe.each([
  ['fake', createFakeFileStore],
  ['iOS adapter', (disk) => createDeviceStorage('ios', disk).fileStore],
  ['Android adapter', (disk) => createDeviceStorage('android', disk).fileStore],
])('FileStore contract: %s', (_name, createStore) => {
  let disk, store
  beforeEach(() => {
    disk = createFakeDisk()
    store = createStore(disk)
  })

  it.each([0, 1, CHUNK_BYTE_COUNT, 2 * CHUNK_BYTE_COUNT + 1])(
    'round-trips %i bytes through missing directories',
    async (byteCount) => {
      const bytes = Uint8Array.from({ length: byteCount + 1 }, (_, index) => index % 251).subarray(
        1
      )
      await store.writeBytes('assets/nested/file', bytes)
      expect(Buffer.compare(await store.readBytes('assets/nested/file'), bytes)).toBe(0)
      expect(await store.getByteSize('assets/nested/file')).toBe(byteCount)
    }
  )

  it.each([
    [1, 2, [2, 3]],
    [3, 9, [4]],
    [4, 1, []],
    [9, 1, []],
    [1, 0, []],
  ])('reads offset %i and length %i inside the file only', async (offset, length, expected) => {
    await store.appendBytes('assets/file', Uint8Array.of(1, 2))
    await store.appendBytes('assets/file', Uint8Array.of(3, 4))
    expect([...(await store.readBytes('assets/file', { offset, length }))]).toEqual(expected)
  })

  it('round-trips UTF-8 text under a name with reserved URI characters', async () => {
    await store.writeText('temporary/50% #1 é.txt', '预算 😀')
    expect(await store.readText('temporary/50% #1 é.txt')).toBe('预算 😀')
  })

  it('treats a missing path as documented', async () => {
    await expect(store.readBytes('assets/missing')).rejects.toThrow()
    await expect(store.deletePath('assets/missing')).resolves.toBeUndefined()
    expect(await store.getByteSize('assets/missing')).toBeNull()
    expect(await store.listFiles('assets')).toEqual([])
  })

  it.each([
    ['moveFile', null],
    ['copyFile', 3],
  ])(
    '%s replaces the destination, but not from a missing source',
    async (operation, expectedSourceSize) => {
      await store.writeText('temporary/source', 'new')
      await store.writeText('assets/destination', 'previous')
      await store[operation]('temporary/source', 'assets/destination')
      await expect(store[operation]('temporary/missing', 'assets/destination')).rejects.toThrow()
      expect(await store.readText('assets/destination')).toBe('new')
      expect(await store.getByteSize('temporary/source')).toBe(expectedSourceSize)
    }
  )

  it('lists and deletes a directory recursively', async () => {
    await store.writeText('snapshots/1/pages/a', 'a')
    await store.writeText('snapshots/10/b', 'bb')
    expect(await store.listFiles('snapshots/1')).toEqual([
      { path: 'snapshots/1/pages/a', byteSize: 1 },
    ])
    await store.deletePath('snapshots/1')
    expect(await store.listFiles('snapshots')).toEqual([{ path: 'snapshots/10/b', byteSize: 2 }])
  })

  it('rejects each write on a full disk with StorageFullError, and still deletes', async () => {
    await store.writeText('assets/a', 'a')
    disk.isFull = true
    await expect(store.writeText('assets/b', 'b')).rejects.toThrow(StorageFullError)
    await expect(store.writeBytes('assets/b', Uint8Array.of(1))).rejects.toThrow(StorageFullError)
    await expect(store.appendBytes('assets/a', Uint8Array.of(1))).rejects.toThrow(StorageFullError)
    await expect(store.copyFile('assets/a', 'assets/b')).rejects.toThrow(StorageFullError)
    await store.deletePath('assets/a')
    expect(await store.listFiles('assets')).toEqual([])
  })
})
