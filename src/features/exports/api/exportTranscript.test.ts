import { expect, test, vi } from 'vitest'
import { joinWordTexts } from '@/features/transcripts/utils/segmentText'
import { TEMPORARY_DIRECTORY } from '@/services/FileStore'
import { createSpeech } from '../../../../test/fixtures/createSpeech'
import { createTestRuntime } from '../../../../test/support/createTestRuntime'
import { createTimedWords } from '../../../../test/support/createTestTranscript'
import { createTranscribedNote } from '../../../../test/support/createTranscribedNote'
import { exportTranscript } from './exportTranscript'
import { getExportSource } from './getExportSource'
import { getTranscriptExcerpt } from './getTranscriptExcerpt'

const TALK = {
  words: [
    ...createTimedWords('Good morning, and welcome to you all. The budget comes first.', {
      startMs: 1000,
    }),
    ...createTimedWords('Any questions?', { startMs: 5_405_000 }),
  ],
  labels: [{ text: 'Budget', audioOffsetMs: 4500 }],
}

async function createFixture(recordings, title = 'Board meeting') {
  const { runtime, services } = await createTestRuntime()
  const noteId = await createTranscribedNote(runtime, { title, recordings })
  const source = await getExportSource(runtime, noteId)
  const createDocument = (formatName, hasTimestamps) => ({ ...source, formatName, hasTimestamps })
  async function exportFile(formatName, hasTimestamps = false, options?) {
    await exportTranscript(runtime, createDocument(formatName, hasTimestamps), options)
    const { bytes, ...file } = services.shareSheet.sharedFiles.at(-1)
    const rawText = new TextDecoder().decode(bytes)
    return { ...file, rawText, text: rawText.replaceAll(/Recorded .+ · Length [\d:]+/g, 'DETAILS') }
  }
  return { runtime, services, createDocument, exportFile }
}

function joinBlocks(...blocks) {
  return `${blocks.join('\n\n')}\n`
}

test('plain text has paragraphs, labels as headings, and minutes that continue past an hour', async () => {
  const { exportFile } = await createFixture([TALK])
  expect(await exportFile('plainText', true)).toMatchObject({
    fileName: 'Board meeting.txt',
    mimeType: 'text/plain',
    text: joinBlocks(
      'Board meeting\n=============',
      'DETAILS',
      '[00:01] Good morning, and welcome to you all.',
      'Budget\n------',
      '[00:03] The budget comes first.',
      '[90:05] Any questions?'
    ),
  })
  expect((await exportFile('plainText', false)).text).toContain('\n\nAny questions?\n')
})

test('Markdown of all recordings nests the labels, and says what is not transcribed', async () => {
  const { exportFile } = await createFixture([
    TALK,
    { words: createTimedWords('我们 讨论 预算'), transcriptState: 'failed' },
    { words: [] },
  ])
  expect(await exportFile('markdown')).toMatchObject({
    fileName: 'Board meeting.md',
    text: joinBlocks(
      '# Board meeting',
      '## Recording 1',
      '*DETAILS*',
      'Good morning, and welcome to you all.',
      '### Budget',
      'The budget comes first.',
      'Any questions?',
      '## Recording 2',
      '*DETAILS*',
      '我们讨论预算',
      '*The rest of this recording is not transcribed.*',
      '## Recording 3',
      '*DETAILS*',
      '*No transcript.*'
    ),
  })
})

test('WebVTT has one cue for each sentence', async () => {
  const { exportFile } = await createFixture([TALK])
  expect((await exportFile('webVtt')).text).toBe(
    joinBlocks(
      'WEBVTT',
      'NOTE Board meeting',
      'NOTE DETAILS',
      '00:00:01.000 --> 00:00:03.800\nGood morning, and welcome to you all.',
      'NOTE Budget',
      '00:00:03.800 --> 00:00:05.400\nThe budget comes first.',
      '01:30:05.000 --> 01:30:05.800\nAny questions?'
    )
  )
})

test('syntax in a title, a label or a word stays text', async () => {
  const recording = {
    words: createTimedWords('1. a<b --> R&D'),
    labels: [
      { text: 'First\r\n\r\n# x ---> y', audioOffsetMs: 0 },
      { text: '\u200B', audioOffsetMs: 0 },
    ],
  }
  const { exportFile } = await createFixture([recording], '*C#* [draft](x)')
  expect((await exportFile('markdown')).text).toBe(
    joinBlocks(
      '# \\*C#\\* \\[draft\\](x)',
      '*DETAILS*',
      '## First \\# x ---> y',
      '1\\. a\\<b --> R&D'
    )
  )
  expect((await exportFile('webVtt')).text).toContain(
    joinBlocks(
      'NOTE First # x -→ y',
      '00:00:00.000 --> 00:00:00.400\n1.',
      '00:00:00.400 --> 00:00:01.600\na&lt;b --&gt; R&amp;D'
    )
  )
})

test('a long export has every word once, reports progress and starts with its excerpt', async () => {
  const words = createSpeech(3000)
  const { runtime, exportFile, createDocument } = await createFixture([{ words }])
  const fractions = []
  const { rawText } = await exportFile('plainText', false, {
    onProgress: (fraction) => fractions.push(fraction),
  })
  const paragraphs = rawText.trimEnd().split('\n\n').slice(2)
  expect(paragraphs.join(' ')).toBe(joinWordTexts(words))
  expect(paragraphs.slice(0, -1).filter((text) => !/^[A-Z].{200,500}[.?]$/.test(text))).toEqual([])
  expect(fractions.length).toBeGreaterThan(3)
  expect(fractions).toEqual(fractions.toSorted())
  expect(fractions.at(-1)).toBe(1)

  const excerpt = await getTranscriptExcerpt(runtime, createDocument('plainText', false))
  expect(excerpt).toEqual({ isTruncated: true, text: rawText.slice(0, excerpt.text.length) })
  expect(excerpt.text.length).toBeGreaterThan(1000)
})

test('a cancelled export stops reading and removes its partial file', async () => {
  const { services, exportFile } = await createFixture([{ words: createSpeech(1500) }])
  const controller = new AbortController()
  const onProgress = vi.fn(() => controller.abort())
  await expect(
    exportFile('markdown', true, { signal: controller.signal, onProgress })
  ).rejects.toMatchObject({
    name: 'CancellationError',
  })
  expect(onProgress).toHaveBeenCalledOnce()
  expect(services.shareSheet.sharedFiles).toEqual([])
  expect(await services.fileStore.listFiles(TEMPORARY_DIRECTORY)).toEqual([])
})
