import type { i18n as I18n } from 'i18next'
import { getPurger } from '@/features/deletion/stores/purger'
import { getPdfTextIndexer } from '@/features/documents/stores/pdfTextIndexer'
import { getLock } from '@/features/lock/stores/lock'
import { getSettings } from '@/features/settings/stores/settings'
import { getTranscriptionQueue } from '@/features/transcripts/stores/transcriptionQueue'
import { createRuntime } from '@/runtime/createRuntime'
import type { Runtime } from '@/runtime/Runtime'
import type { Services } from '@/services/Services'
import { runStartupRecovery } from './runStartupRecovery'

/** Rejects, without changing any stored data, if the database cannot be used. */
export async function launchApp(services: Services, i18n: I18n): Promise<Runtime> {
  const runtime = await createRuntime(services, i18n)
  if (!(await getSettings(runtime).loadSettings())) {
    runtime.notices.showNotice({
      tone: 'warning',
      message: i18n.t('app.settingsUnreadable'),
      detail: i18n.t('app.settingsUnreadableDetail'),
    })
  }
  // Subscribes to the app state before any screen exists.
  getLock(runtime)
  await runStartupRecovery(runtime)
  void getPdfTextIndexer(runtime).resumeIndexing()
  getTranscriptionQueue(runtime)
  void getPurger(runtime).runPurge()
  return runtime
}
