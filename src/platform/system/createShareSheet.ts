import type Share from 'react-native-share'
import type { ShareSheet } from '@/services/ShareSheet'
import type { Sandbox } from '../storage/createSandbox'

export function createShareSheet(share: Pick<typeof Share, 'open'>, sandbox: Sandbox): ShareSheet {
  return {
    async shareFile(path, mimeType) {
      const result = await share.open({
        url: sandbox.getFileUri(path),
        type: mimeType,
        failOnCancel: false,
      })
      return result.success ? 'shared' : 'cancelled'
    },
  }
}
