import type { Runtime } from '@/runtime/Runtime'

export type AuthenticationResult = 'authenticated' | 'cancelled' | 'failed' | 'noPasscode'

/** Only a guarded read of the sentinel authenticates. A missing or invalidated sentinel is rewritten, then read. */
export async function authenticateOwner({
  services: { authenticator },
  i18n,
}: Runtime): Promise<AuthenticationResult> {
  const prompt = { title: i18n.t('lock.promptTitle'), cancelLabel: i18n.t('common.cancel') }
  try {
    if (!(await authenticator.getCapability()).hasPasscode) return 'noPasscode'
    const firstResult = await authenticator.readSentinel(prompt)
    if (firstResult !== 'missing') return firstResult
    const writeResult = await authenticator.writeSentinel(prompt)
    if (writeResult !== 'written') return writeResult
    const secondResult = await authenticator.readSentinel(prompt)
    return secondResult === 'missing' ? 'failed' : secondResult
  } catch {
    return 'failed'
  }
}
