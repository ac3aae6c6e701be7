import type Share from 'react-native-share'
import type { AppLifecycle } from '@/services/AppLifecycle'
import type { ShareSheet } from '@/services/ShareSheet'
import type { Sandbox } from '../storage/createSandbox'

export function createShareSheet(
  share: Pick<typeof Share, 'open'>,
  sandbox: Sandbox,
  systemName: AppLifecycle['systemName']
): ShareSheet {
  return {
    async shareFile(path, mimeType) {
      const result = await share.open({
        url: sandbox.getFileUri(path),
        type: mimeType,
        failOnCancel: false,
      })
      // On Android, `success` is the target's result code. Many targets set none and still read the file later.
      return result.success || systemName === 'android' ? 'shared' : 'cancelled'
    },
  }
}
