import { onTestFinished } from 'vitest'
import { createNote } from '@/features/notes/api/createNote'
import { getSettings } from '@/features/settings/stores/settings'
import { createI18n } from '@/i18n/createI18n'
import { createRuntime } from '@/runtime/createRuntime'
import { openNote } from '@/workflows/openNote'
import { createFakeServices } from '../fakes/createFakeServices'

/** Passing the `services` of an earlier runtime relaunches the app on the same data. */
export async function createTestRuntime(services = createFakeServices()) {
  const runtime = await createRuntime(services, createI18n(services.appLifecycle.getLanguageTags()))
  await getSettings(runtime).loadSettings()
  onTestFinished(() => runtime.dispose())
  return { runtime, services }
}

export async function createTestSession(services = createFakeServices()) {
  const { runtime } = await createTestRuntime(services)
  const session = await openNote(runtime, { noteId: await createNote(runtime) })
  return { runtime, services, session }
}
