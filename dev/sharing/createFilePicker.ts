import type { FilePicker } from '@/services/FilePicker'
import { createTemporaryPath } from '@/services/temporaryFiles'
import type { SimulatedDevice } from '../device/createSimulatedDevice'
import type { BrowserFileStore } from '../storage/createFileStore'
import { downloadFile } from './downloadFile'

const ACCEPTED_TYPES = { pdf: 'application/pdf', picture: 'image/*', backup: '.zip' }

function selectFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    hidden: true,
  })
  document.body.append(input)
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0] ?? null)
      input.remove()
    }
    // Unlike `click`, this throws when the browser refuses to show the dialog.
    input.showPicker()
  })
}

export function createFilePicker(device: SimulatedDevice, fileStore: BrowserFileStore): FilePicker {
  return {
    async pickFile(kind) {
      const file = await device.runSystemInterface('picker', () => selectFile(ACCEPTED_TYPES[kind]))
      if (!file) return { status: 'cancelled' }
      const path = createTemporaryPath()
      await fileStore.writeBlob(path, file)
      return { status: 'picked', path, fileName: file.name }
    },
    async saveFile(path, mimeType) {
      const file = await fileStore.getFile(path)
      await device.runSystemInterface('picker', () => downloadFile(file, mimeType))
      return 'saved'
    },
  }
}
