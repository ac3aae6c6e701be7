import { describe, expect, it, vi } from 'vitest'
import { StorageFullError } from '@/services/StorageFullError'
import { CancellationError } from '@/utils/cancellation'
import { createEmitter } from '@/utils/createEmitter'
import { waitForDuration } from '../../../dev/utils/waitForDuration'
import {
  createDeviceStorage,
  createNativeError,
} from '../../../test/contracts/doubles/createDeviceStorage'
import { createArchiver } from './createArchiver'

const REQUEST = {
  archivePath: 'temporary/backup.zip',
  directory: 'temporary/content',
  password: 'secret',
}

function createFixture(entry = {}) {
  const storage = createDeviceStorage('android')
  const progressEvents = createEmitter<{ progress: number }>()
  const library = {
    BEST_SPEED: 1,
    cancel: vi.fn(),
    subscribe: (listener) => ({ remove: progressEvents.addListener(listener) }),
    listContents: vi.fn(async () => [
      { path: 'assets/', size: 0, isEncrypted: false },
      { path: 'assets/a..b', size: 7, isEncrypted: true, ...entry },
    ]),
    zip: vi.fn(),
    zipWithPassword: vi.fn(async () => progressEvents.emitEvent({ progress: 0.5 })),
    unzip: vi.fn(),
    unzipWithPassword: vi.fn(),
  }
  return { ...storage, library, progressEvents, archiver: createArchiver(library, storage.sandbox) }
}

describe('createArchiver', () => {
  it('replaces an archive with an AES-256 one and reports only its own progress', async () => {
    const { archiver, library, fileStore, progressEvents } = createFixture()
    const onProgress = vi.fn()
    await fileStore.writeText(REQUEST.archivePath, 'earlier archive')
    await archiver.createArchive({ ...REQUEST, onProgress })
    progressEvents.emitEvent({ progress: 0.1 })
    expect(library.zipWithPassword).toHaveBeenCalledWith(
      ['/app/Caches/temporary/content'],
      '/app/Caches/temporary/backup.zip',
      'secret',
      { compressionLevel: 1, encryptionMethod: 'AES-256' }
    )
    expect(await fileStore.getByteSize(REQUEST.archivePath)).toBeNull()
    expect(onProgress.mock.calls).toEqual([[0.5]])
  })

  it.each([
    ['createArchive', 'zipWithPassword'],
    ['extractArchive', 'unzipWithPassword'],
  ])(
    'rejects a cancelled %s only after native code has stopped',
    async (operation, libraryMethod) => {
      const { archiver, library } = createFixture()
      const controller = new AbortController()
      let isWriting = true
      library[libraryMethod].mockImplementation(async () => {
        controller.abort()
        await waitForDuration(0)
        isWriting = false
        throw createNativeError('ERR_CANCELLED')
      })
      await expect(archiver[operation]({ ...REQUEST, signal: controller.signal })).rejects.toThrow(
        CancellationError
      )
      expect(library.cancel).toHaveBeenCalledOnce()
      expect(isWriting).toBe(false)
    }
  )

  it('detects encryption behind an unencrypted directory entry', async () => {
    const { archiver } = createFixture()
    expect(await archiver.inspectArchive(REQUEST.archivePath)).toEqual({
      status: 'readable',
      isEncrypted: true,
      uncompressedByteSize: 7,
    })
    expect(await archiver.extractArchive({ ...REQUEST, password: null })).toBe('wrongPassword')
    expect(await archiver.extractArchive(REQUEST)).toBe('extracted')
  })

  it('ignores the password for an unencrypted archive, which the library would refuse', async () => {
    const { archiver, library } = createFixture({ isEncrypted: false })
    expect(await archiver.extractArchive(REQUEST)).toBe('extracted')
    expect(library.unzip).toHaveBeenCalledOnce()
  })

  it.each(['../a', 'assets/../../a', '..\\a', '/a', 'C:\\a'])(
    'extracts nothing from an archive with the entry %s',
    async (path) => {
      const { archiver, library } = createFixture({ path })
      expect(await archiver.extractArchive(REQUEST)).toBe('unsafePath')
      expect(library.unzipWithPassword).not.toHaveBeenCalled()
    }
  )

  it('reports a file that iOS cannot open as corrupt', async () => {
    const { archiver, library } = createFixture()
    library.listContents.mockRejectedValue(createNativeError('ERR_FILE_NOT_FOUND'))
    expect(await archiver.inspectArchive(REQUEST.archivePath)).toEqual({ status: 'corrupt' })
    expect(await archiver.extractArchive(REQUEST)).toBe('corrupt')
  })

  it('distinguishes a wrong password, a corrupt entry and a full disk', async () => {
    const { archiver, library, disk } = createFixture()
    library.unzipWithPassword
      .mockRejectedValueOnce(createNativeError('ERR_WRONG_PASSWORD'))
      .mockRejectedValue(createNativeError('ERR_UNZIP'))
    expect(await archiver.extractArchive(REQUEST)).toBe('wrongPassword')
    expect(await archiver.extractArchive(REQUEST)).toBe('corrupt')
    disk.isFull = true
    await expect(archiver.extractArchive(REQUEST)).rejects.toThrow(StorageFullError)
  })
})
