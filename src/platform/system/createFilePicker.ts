import type { FilePicker, PickResult } from '@/services/FilePicker'
import { createTemporaryPath } from '@/services/temporaryFiles'
import { getFileName, getParentDirectory } from '@/utils/pathSegments'
import { getErrorCode } from '../getErrorCode'
import type { FileSystem, Sandbox } from '../storage/createSandbox'

interface FilePickerLibraries {
  documentPicker: Pick<
    typeof import('@react-native-documents/picker'),
    'errorCodes' | 'keepLocalCopy' | 'pick' | 'saveDocuments' | 'types'
  >
  imagePicker: Pick<typeof import('react-native-image-picker'), 'launchImageLibrary'>
  fileSystem: FileSystem
  sandbox: Sandbox
}

const MAX_PICTURE_DIMENSION = 4096
const IMAGE_PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_'

/** The pickers percent-encode their URIs, and react-native-fs does not decode them. */
function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''))
}

export function createFilePicker({
  documentPicker,
  imagePicker,
  fileSystem,
  sandbox,
}: FilePickerLibraries): FilePicker {
  function ignoreCancellation(error: unknown): [] {
    if (getErrorCode(error) === documentPicker.errorCodes.OPERATION_CANCELED) return []
    throw error
  }

  async function movePickedFile(sourcePath: string, fileName: string): Promise<PickResult> {
    const path = createTemporaryPath()
    await sandbox.runWrite(path, (destination) => fileSystem.moveFile(sourcePath, destination))
    return { status: 'picked', path, fileName }
  }

  async function pickDocument(type: string): Promise<PickResult> {
    const [document] = await documentPicker.pick({ mode: 'import', type }).catch(ignoreCancellation)
    if (!document) return { status: 'cancelled' }
    // The provider chooses `name`, so it is never part of a path.
    const [copy] = await documentPicker.keepLocalCopy({
      files: [{ uri: document.uri, fileName: 'picked' }],
      destination: 'cachesDirectory',
    })
    if (copy.status === 'error') {
      throw await sandbox.classifyWriteError(new Error(copy.copyError), document.size ?? 0)
    }
    const copyPath = convertUriToPath(copy.localUri)
    try {
      return await movePickedFile(copyPath, document.name ?? '')
    } finally {
      // `keepLocalCopy` creates a directory for each call.
      await fileSystem.unlink(getParentDirectory(copyPath))
    }
  }

  async function pickPicture(): Promise<PickResult> {
    try {
      // Without these options iOS can return HEIC, which Skia cannot decode.
      const response = await imagePicker.launchImageLibrary({
        mediaType: 'photo',
        quality: 0.9,
        maxWidth: MAX_PICTURE_DIMENSION,
        maxHeight: MAX_PICTURE_DIMENSION,
        assetRepresentationMode: 'compatible',
      })
      if (response.didCancel) return { status: 'cancelled' }
      if (response.errorCode === 'permission') return { status: 'permissionDenied' }
      const asset = response.assets?.[0]
      if (!asset?.uri) {
        throw await sandbox.classifyWriteError(
          new Error(`launchImageLibrary returned no asset: ${response.errorMessage}`)
        )
      }
      return await movePickedFile(convertUriToPath(asset.uri), asset.fileName ?? '')
    } finally {
      // Android leaves an unreported copy of the original.
      for (const item of await fileSystem.readDir(fileSystem.CachesDirectoryPath)) {
        if (item.name.startsWith(IMAGE_PICKER_FILE_PREFIX)) await fileSystem.unlink(item.path)
      }
    }
  }

  return {
    pickFile(kind) {
      if (kind === 'picture') return pickPicture()
      // Providers disagree on the type of a zip file, and would hide a backup.
      return pickDocument(kind === 'pdf' ? documentPicker.types.pdf : documentPicker.types.allFiles)
    },
    async saveFile(path, mimeType) {
      const fileName = getFileName(path)
      // Without `copy`, iOS moves the source.
      const [document] = await documentPicker
        .saveDocuments({ sourceUris: [sandbox.getFileUri(path)], mimeType, fileName, copy: true })
        .catch(ignoreCancellation)
      if (document?.error) throw await sandbox.classifyWriteError(new Error(document.error))
      return document ? 'saved' : 'cancelled'
    },
  }
}
