import { expect, test } from 'vitest'
import { listIdeas } from '@/features/ideas/api/listIdeas'
import { addPage } from '@/features/pages/commands/editPageList'
import { getPageList } from '@/features/pages/stores/pageList'
import { listPageChangeEvents } from '@/features/recordings/api/pageChangeEvents'
import { MIN_PAGE_VISIT_MS } from '@/features/recordings/api/trackPageChanges'
import { createAudioTestSession } from '../../../../test/support/createAudioTestSession'
import { toggleReplay } from '../api/toggleReplay'
import { WRITING_TIMEOUT_MS } from './autoScroll'

async function createThreePageSession() {
  const audio = await createAudioTestSession()
  const pageList = getPageList(audio.session)
  addPage(audio.session, 'grid')
  addPage(audio.session, 'grid')
  const pageIds = pageList.store.getState().pages.map(({ id }) => id)
  const showPage = (pageNumber) => pageList.showPage({ pageId: pageIds[pageNumber - 1] })
  const getPageNumber = () => pageIds.indexOf(pageList.store.getState().currentPageId) + 1
  showPage(1)
  return { ...audio, pageList, pageIds, showPage, getPageNumber }
}

/** Records 10 s on each page. */
async function createRecordedSession() {
  const audio = await createThreePageSession()
  await audio.recordAudio(10_000)
  for (const pageNumber of [2, 3]) {
    audio.showPage(pageNumber)
    await audio.advanceTime(10_000)
  }
  await audio.recorder.stopRecording()
  await audio.advanceTime(0)
  return audio
}

test('pages that are only scrolled past are not stored', async () => {
  const { runtime, recorder, pageIds, showPage, recordAudio, advanceTime } =
    await createThreePageSession()
  await recordAudio(2000)
  showPage(2)
  await advanceTime(100)
  showPage(3)
  await advanceTime(MIN_PAGE_VISIT_MS)

  expect(await listPageChangeEvents(runtime, recorder.store.getState().openRecording.id)).toEqual([
    { pageId: pageIds[0], audioOffsetMs: 0 },
    { pageId: pageIds[2], audioOffsetMs: 2100 },
  ])
})

test('Stop leaves the page; playback and scrubbing turn pages as they turned', async () => {
  const { player, getPageNumber, advanceTime } = await createRecordedSession()
  expect(getPageNumber()).toBe(3)
  await player.playSelection()
  await advanceTime(9900)
  expect(getPageNumber()).toBe(1)
  await advanceTime(200)
  expect(getPageNumber()).toBe(2)

  await player.pausePlayback()
  await advanceTime(0)
  await player.seekToOffset(25_000)
  expect(getPageNumber()).toBe(3)
  await player.seekToOffset(5000)
  expect(getPageNumber()).toBe(1)
})

test('the user can browse during playback, and Play returns to the page being heard', async () => {
  const { player, showPage, getPageNumber, advanceTime } = await createRecordedSession()
  await player.playSelection()
  await advanceTime(1000)
  showPage(3)
  await advanceTime(8000)
  await player.pausePlayback()
  await advanceTime(0)
  expect(getPageNumber()).toBe(3)
  await player.playSelection()
  await advanceTime(100)
  expect(getPageNumber()).toBe(1)
})

test('the page does not turn while the user writes', async () => {
  const { player, getPageNumber, drawLine, advanceTime } = await createRecordedSession()
  await player.playSelection()
  await advanceTime(9000)
  await drawLine(100, 100)
  await advanceTime(WRITING_TIMEOUT_MS + 1000)
  expect(getPageNumber()).toBe(1)
  await advanceTime(5000)
  expect(getPageNumber()).toBe(3)
})

test('after a visit to page 2 during a pause, Replay shows the next stroke on page 1', async () => {
  const { runtime, session, recorder, pageList, pageIds, showPage, advanceTime, ...audio } =
    await createThreePageSession()
  await audio.recordAudio(2000)
  await recorder.pauseRecording()
  showPage(2)
  await advanceTime(3000)
  showPage(1)
  await recorder.resumeRecording()
  await advanceTime(1000)
  await audio.drawLine(100, 900)
  await advanceTime(WRITING_TIMEOUT_MS)
  await recorder.stopRecording()
  showPage(3)

  const requests = []
  pageList.subscribeToScrollRequests((request) => requests.push(request))
  await toggleReplay(session)
  await advanceTime(10_000)
  expect(await listIdeas(runtime, session.noteId)).toMatchObject([
    { pageId: pageIds[0], audioOffsetMs: 3000 },
  ])
  expect(requests.map(({ pageId }) => pageId)).toEqual([pageIds[0], pageIds[0]])
  expect(requests[1].bounds.minY).toBeCloseTo(900, -1)
})
