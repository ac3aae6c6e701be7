import type { NoticeAction } from './createNotices'
import type { Runtime } from './Runtime'

/** The button of a message about a permission that was refused. */
export function createSystemSettingsAction({ services, notices, i18n }: Runtime): NoticeAction {
  return {
    label: i18n.t('common.openSystemSettings'),
    onPress: () => void services.permissionManager.openSystemSettings().catch(notices.reportError),
  }
}
