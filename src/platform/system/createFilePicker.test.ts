import { describe, expect, it, vi } from 'vitest'
import { StorageFullError } from '@/services/StorageFullError'
import {
  createDeviceStorage,
  createNativeError,
} from '../../../test/contracts/doubles/createDeviceStorage'
import { createFilePicker } from './createFilePicker'

function createFixture() {
  const storage = createDeviceStorage('android')
  const documentPicker = {
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    types: { pdf: 'application/pdf', allFiles: '*/*' },
    pick: vi.fn(async () => [{ uri: 'content://documents/1', name: '../Slides.pdf', size: 4 }]),
    keepLocalCopy: vi.fn(async ({ files: [{ fileName }] }) => {
      await storage.fileSystem.mkdir('/app/Caches/copy 1')
      await storage.fileSystem.writeFile(`/app/Caches/copy 1/${fileName}`, '%PDF', 'utf8')
      return [{ status: 'success', localUri: `file:///app/Caches/copy%201/${fileName}` }]
    }),
    saveDocuments: vi.fn(async () => [{ error: null }]),
  }
  const imagePicker = { launchImageLibrary: vi.fn() }
  return {
    ...storage,
    documentPicker,
    imagePicker,
    picker: createFilePicker({ ...storage, documentPicker, imagePicker }),
  }
}

describe('createFilePicker', () => {
  it("moves a document from its percent-encoded URI and deletes the library's directory", async () => {
    const { picker, fileStore, fileSystem } = createFixture()
    const result = await picker.pickFile('pdf')
    expect(result).toEqual({
      status: 'picked',
      fileName: '../Slides.pdf',
      path: expect.stringMatching(/^temporary\/[\w-]+$/),
    })
    expect(await fileStore.readText(result.path)).toBe('%PDF')
    expect(await fileSystem.exists('/app/Caches/copy 1')).toBe(false)
  })

  it('rejects for a copy failure that the library resolves', async () => {
    const { picker, documentPicker } = createFixture()
    documentPicker.keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'write failed: ENOSPC' },
    ])
    await expect(picker.pickFile('backup')).rejects.toThrow(StorageFullError)
  })

  it('resolves a cancellation that the library rejects', async () => {
    const { picker, documentPicker } = createFixture()
    documentPicker.pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'))
    documentPicker.saveDocuments.mockRejectedValue(createNativeError('OPERATION_CANCELED'))
    expect(await picker.pickFile('pdf')).toEqual({ status: 'cancelled' })
    expect(await picker.saveFile('temporary/a.zip', 'application/zip')).toBe('cancelled')
  })

  it('saves a copy under its own name, and rejects for an error in the response', async () => {
    const { picker, documentPicker } = createFixture()
    expect(await picker.saveFile('temporary/Notes #1.zip', 'application/zip')).toBe('saved')
    expect(documentPicker.saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///app/Caches/temporary/Notes%20%231.zip'],
      fileName: 'Notes #1.zip',
      mimeType: 'application/zip',
      copy: true,
    })
    documentPicker.saveDocuments.mockResolvedValue([{ error: 'No data was copied' }])
    await expect(picker.saveFile('temporary/a.zip', 'application/zip')).rejects.toThrow(
      'No data was copied'
    )
  })

  it('deletes the unreported second copy of a picture', async () => {
    const { picker, imagePicker, fileSystem, fileStore } = createFixture()
    await fileSystem.writeFile('/app/Caches/rn_image_picker_lib_temp_1.jpg', 'original', 'utf8')
    await fileSystem.writeFile('/app/Caches/rn_image_picker_lib_temp_2.jpg', 'resized', 'utf8')
    imagePicker.launchImageLibrary.mockResolvedValue({
      assets: [{ uri: 'file:///app/Caches/rn_image_picker_lib_temp_2.jpg' }],
    })
    const { path } = await picker.pickFile('picture')
    expect(await fileStore.readText(path)).toBe('resized')
    expect(fileSystem.files.size).toBe(1)
  })

  it('interprets the outcomes that the image picker resolves', async () => {
    const { picker, imagePicker } = createFixture()
    imagePicker.launchImageLibrary
      .mockResolvedValueOnce({ didCancel: true })
      .mockResolvedValueOnce({ errorCode: 'permission' })
      .mockResolvedValueOnce({ errorCode: 'others', errorMessage: 'Activity error' })
      .mockResolvedValueOnce({ assets: [{ uri: 'file:///app/tmp/never-written.jpg' }] })
    expect(await picker.pickFile('picture')).toEqual({ status: 'cancelled' })
    expect(await picker.pickFile('picture')).toEqual({ status: 'permissionDenied' })
    await expect(picker.pickFile('picture')).rejects.toThrow('Activity error')
    await expect(picker.pickFile('picture')).rejects.toThrow('ENOENT')
  })
})
