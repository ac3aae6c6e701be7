import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { SwitchRow } from '@/components/SwitchRow'
import { useSetting } from '@/features/settings/hooks/useSetting'
import { useRuntime } from '@/runtime/useRuntime'
import { getLock } from '../stores/lock'

export function AppLockSwitch(): ReactElement {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const { notices } = runtime
  const { systemName } = runtime.services.appLifecycle

  async function setLockEnabled(isEnabled: boolean): Promise<void> {
    try {
      const result = await getLock(runtime).setLockEnabled(isEnabled)
      if (result === 'noPasscode')
        notices.showNotice({
          tone: 'warning',
          message: t(`lock.${systemName}.noPasscode`),
          detail: t('lock.noPasscodeDetail'),
        })
      if (result === 'failed')
        notices.showNotice({ tone: 'error', message: t('lock.changeFailed') })
    } catch (error) {
      notices.reportSaveError(error)
    }
  }

  return (
    <SwitchRow
      icon="lock"
      label={t('lock.appLock')}
      caption={t(`lock.${systemName}.caption`)}
      value={useSetting((settings) => settings.appLockEnabled)}
      onValueChange={setLockEnabled}
    />
  )
}
