import { expect, test } from 'vitest'
import { exportTranscript } from '@/features/exports/api/exportTranscript'
import { getExportSource } from '@/features/exports/api/getExportSource'
import { searchLibrary } from '@/features/search/api/searchLibrary'
import { parseQuery } from '@/features/search/utils/parseQuery'
import { StorageFullError } from '@/services/StorageFullError'
import { createTestRecording } from '../../../../test/support/createTestRecording'
import { createTestSession } from '../../../../test/support/createTestRuntime'
import { createTestTranscript } from '../../../../test/support/createTestTranscript'
import { joinWordTexts } from '../utils/segmentText'
import { correctSegment, restoreSegment } from './correctSegment'
import { hasCorrections } from './hasCorrections'
import { listSegments } from './listSegments'

async function createFixture() {
  const { runtime, services, session } = await createTestSession()
  const recordingId = await createTestRecording(runtime, session.noteId)
  await createTestTranscript(runtime, recordingId, 'The budget is fifty thousand.')
  const getSegment = async () => (await listSegments(runtime, recordingId, 0, 1))[0]
  async function searchOffsets(text) {
    const { groups } = await searchLibrary(runtime.database, parseQuery(text))
    return groups.flatMap(({ matches }) =>
      matches.map((match) => match.audioPosition.audioOffsetMs)
    )
  }
  const correctText = async (text) => correctSegment(session, await getSegment(), text)
  return { runtime, services, session, recordingId, getSegment, searchOffsets, correctText }
}

test('after "fifty" is corrected to "fifteen", panel, search and export agree', async () => {
  const { runtime, services, session, getSegment, searchOffsets, correctText } =
    await createFixture()
  const { words } = await getSegment()
  await correctText('The budget is fifteen thousand.')

  expect((await getSegment()).words).toEqual(
    words.with(3, { ...words[3], text: 'fifteen', recognizedText: 'fifty' })
  )
  expect(await searchOffsets('fifteen')).toEqual([1200])
  expect(await searchOffsets('fifty')).toEqual([])
  const source = await getExportSource(runtime, session.noteId)
  await exportTranscript(runtime, { ...source, formatName: 'plainText', hasTimestamps: true })
  expect(new TextDecoder().decode(services.shareSheet.sharedFiles[0].bytes)).toContain(
    '[00:00] The budget is fifteen thousand.'
  )
})

test('search finds a phrase across a removed word and an inserted one', async () => {
  const { getSegment, searchOffsets, correctText } = await createFixture()
  await correctText('The new budget: fifty thousand.')
  expect(joinWordTexts((await getSegment()).words)).toBe('The new budget: fifty thousand.')
  expect(await searchOffsets('budget fifty')).toEqual([400])
  expect(await searchOffsets('thousand')).toEqual([1600])
})

test('restoring undoes any number of corrections', async () => {
  const { runtime, session, recordingId, getSegment, searchOffsets, correctText } =
    await createFixture()
  const recognizedSegment = await getSegment()
  await correctText('The budget is fifteen thousand.')
  await correctText('')
  expect(await hasCorrections(runtime, recordingId)).toBe(true)
  expect(await searchOffsets('budget')).toEqual([])

  await restoreSegment(session, await getSegment())
  expect(await getSegment()).toEqual(recognizedSegment)
  expect(await hasCorrections(runtime, recordingId)).toBe(false)
  expect(await searchOffsets('fifty')).toEqual([1200])
})

test('a correction on a full disk rejects and changes nothing', async () => {
  const { services, searchOffsets, correctText } = await createFixture()
  services.disk.isFull = true
  await expect(correctText('The budget is fifteen thousand.')).rejects.toThrow(StorageFullError)
  expect(await searchOffsets('fifty')).toEqual([1200])
})
