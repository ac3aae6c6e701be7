import { onTestFinished, vi } from 'vitest'
import { getToolController } from '@/features/drawing/stores/toolController'
import { getPageList } from '@/features/pages/stores/pageList'
import { getPlayer } from '@/features/playback/stores/player'
import { listRecordings } from '@/features/recordings/api/listRecordings'
import { getRecorder } from '@/features/recordings/stores/recorder'
import { getSettings } from '@/features/settings/stores/settings'
import { getPageLayout } from '@/ink/layout/pageLayout'
import { bindAudioToNote } from '@/workflows/bindAudioToNote'
import { createTestSession } from './createTestRuntime'
import { listNotices } from './listNotices'

const STROKE_DURATION_MS = 200

/** An open note whose recorder and player are connected as in the Editor, on fake timers. */
export async function createAudioTestSession() {
  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date', 'performance'],
  })
  onTestFinished(() => void vi.useRealTimers())
  const { runtime, services, session } = await createTestSession()
  getSettings(runtime).updateSettings({ hasSeenConsentReminder: true })
  const unbindAudio = bindAudioToNote(session)
  const recorder = getRecorder(runtime)
  const advanceTime = (durationMs) => vi.advanceTimersByTimeAsync(durationMs)

  return {
    runtime,
    services,
    session,
    recorder,
    player: getPlayer(runtime),
    engine: services.audioEngine,
    unbindAudio,
    advanceTime,
    async recordAudio(durationMs) {
      await recorder.startRecording(session.noteId)
      await advanceTime(durationMs)
    },
    /** Moves the active tool 40 points to the right of `x`, `y` on the current page. */
    async drawLine(x, y) {
      const { pages, currentPageId } = getPageList(session).store.getState()
      const frame = getPageLayout(pages).framesByPageId.get(currentPageId)
      const sendSample = (phase, sampleX) => {
        const samples = [{ x: sampleX, y: frame.y + y, pressure: 0.5, timeMs: performance.now() }]
        getToolController(session).handleBatch({ phase, samples, isEraser: false }, 1)
      }
      sendSample('down', x)
      await advanceTime(STROKE_DURATION_MS)
      sendSample(
        'up',
        getToolController(session).store.getState().activeTool === 'seek' ? x : x + 40
      )
      await advanceTime(0)
    },
    listRecordings: () => listRecordings(runtime, session.noteId),
    listNoticeMessages: () => listNotices(runtime).map(({ message }) => message),
  }
}
