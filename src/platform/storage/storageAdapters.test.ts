import { Skia } from '@shopify/react-native-skia'
import { describe, expect, it, vi } from 'vitest'
import { StorageFullError } from '@/services/StorageFullError'
import {
  createDeviceStorage,
  createNativeError,
} from '../../../test/contracts/doubles/createDeviceStorage'
import { createSqliteDouble } from '../../../test/contracts/doubles/createSqliteDouble'
import { createImageStore } from './createImageStore'
import { createPdfRenderer } from './createPdfRenderer'
import { createSettingsStore } from './createSettingsStore'
import { createSqlDatabase } from './createSqlDatabase'

describe('createSandbox', () => {
  it.each(['', '/etc/hosts', '../outside', 'assets/../../outside', 'assets/'])(
    'refuses the path "%s"',
    async (path) => {
      await expect(createDeviceStorage().sandbox.deletePath(path)).rejects.toThrow(
        'not a normalized relative path'
      )
    }
  )

  it('attributes ENOENT to a full disk only if the write exceeds the free space', async () => {
    const { sandbox, disk } = createDeviceStorage()
    const error = createNativeError('ENOENT')
    expect(await sandbox.classifyWriteError(error, 1000)).toBe(error)
    expect(await sandbox.classifyWriteError(error, disk.freeByteCount)).toBeInstanceOf(
      StorageFullError
    )
  })
})

describe('createSqlDatabase', () => {
  it('excludes its directory from backups, and refuses a value that the library cannot bind', async () => {
    const { sandbox, fileSystem, disk } = createDeviceStorage()
    const database = createSqlDatabase(createSqliteDouble(disk), sandbox)
    await database.openConnection()
    expect(fileSystem.excludedDirectories).toEqual(['/app/Documents/data'])
    await expect(
      database.executeStatement({ sql: 'SELECT ?', parameters: [undefined] })
    ).rejects.toThrow('parameters[0] has type undefined')
  })
})

describe('createSettingsStore', () => {
  it('reports a full disk', async () => {
    const setItem = vi.fn().mockRejectedValue(new Error('database or disk is full (code 13)'))
    await expect(
      createSettingsStore({ setItem }, createDeviceStorage().sandbox).writeSettings('{}')
    ).rejects.toThrow(StorageFullError)
  })
})

describe('createImageStore', () => {
  function createFixture() {
    const { fileSystem, sandbox, fileStore } = createDeviceStorage('android')
    const fromURI = (uri) =>
      new Promise((resolve) => {
        const file = fileSystem.files.get(decodeURIComponent(new URL(uri).pathname))
        if (file) resolve(Skia.Data.fromBytes(new Uint8Array(file)))
      })
    return {
      fileStore,
      imageStore: createImageStore({ Data: { fromURI }, Image: Skia.Image }, fileSystem, sandbox),
    }
  }

  it.each(['png', 'jpeg'])('round-trips a %s image', async (format) => {
    const { imageStore } = createFixture()
    await imageStore.saveImage(
      'snapshots/1/page',
      Skia.Surface.Make(3, 2).makeImageSnapshot(),
      format
    )
    const image = await imageStore.loadImage('snapshots/1/page')
    expect([image.width(), image.height()]).toEqual([3, 2])
  })

  it('rejects for a missing file, for which Skia never settles, and for other content', async () => {
    const { imageStore, fileStore } = createFixture()
    await expect(imageStore.loadImage('assets/picture')).rejects.toThrow('ENOENT')
    await fileStore.writeText('assets/picture', 'ftypheic')
    await expect(imageStore.loadImage('assets/picture')).rejects.toThrow('not an image')
  })
})

describe('createPdfRenderer', () => {
  const REQUEST = {
    path: 'assets/a.pdf',
    pageIndex: 2,
    region: { x: 10, y: 20, width: 595, height: 842 },
    scale: 2,
    outputPath: 'temporary/1/a.jpg',
  }

  it('classifies each inspection outcome', async () => {
    const pageSizes = [{ width: 842, height: 595 }]
    const inspectDocument = vi
      .fn()
      .mockResolvedValueOnce({ pageCount: 1, pageSizes })
      .mockResolvedValueOnce({ pageCount: 501, pageSizes: [] })
      .mockRejectedValueOnce(createNativeError('PASSWORD_REQUIRED'))
      .mockRejectedValueOnce(createNativeError('INTERNAL_ERROR'))
    const renderer = createPdfRenderer({ inspectDocument }, createDeviceStorage().sandbox)
    for (const expected of [
      { status: 'readable', pageSizes },
      { status: 'tooManyPages', pageCount: 501 },
      { status: 'passwordProtected' },
      { status: 'corrupt' },
    ]) {
      expect(await renderer.inspectDocument('assets/a.pdf', 500)).toEqual(expected)
    }
  })

  it('renders a region into a new directory', async () => {
    const { sandbox, fileSystem } = createDeviceStorage()
    const renderRegion = vi.fn()
    await createPdfRenderer({ renderRegion }, sandbox).renderRegion(REQUEST)
    expect(renderRegion).toHaveBeenCalledWith(
      '/app/Documents/data/assets/a.pdf',
      2,
      10,
      20,
      595,
      842,
      2,
      '/app/Caches/temporary/1/a.jpg'
    )
    expect(await fileSystem.exists('/app/Caches/temporary/1')).toBe(true)
  })

  it.each([0, NaN, 16])('refuses to allocate a page at scale %d', async (scale) => {
    const renderer = createPdfRenderer({ renderRegion: vi.fn() }, createDeviceStorage().sandbox)
    await expect(renderer.renderRegion({ ...REQUEST, scale })).rejects.toThrow(RangeError)
  })
})
