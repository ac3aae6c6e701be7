import type { ShareSheet } from '@/services/ShareSheet'
import type { SimulatedDevice } from '../device/createSimulatedDevice'
import type { BrowserFileStore } from '../storage/createFileStore'
import { downloadFile } from './downloadFile'

export function createShareSheet(device: SimulatedDevice, fileStore: BrowserFileStore): ShareSheet {
  return {
    async shareFile(path, mimeType) {
      const file = await fileStore.getFile(path)
      await device.runSystemInterface('picker', () => downloadFile(file, mimeType))
      return 'shared'
    },
  }
}
