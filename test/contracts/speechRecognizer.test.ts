import { describe, expect, it } from 'vitest'
import { createFakeSpeechRecognizer } from '../fakes/createFakeSpeechRecognizer'
import { createDeviceRecognizer } from './doubles/createDeviceRecognizer'

const REQUEST = {
  requestId: 'request',
  filePath: 'assets/talk.m4a',
  language: 'en-US',
  startMs: 900,
  durationMs: 800,
}

describe.each([
  ['fake', createFakeSpeechRecognizer],
  ['iOS adapter', () => createDeviceRecognizer('ios').recognizer],
  ['Android adapter', () => createDeviceRecognizer('android').recognizer],
])('SpeechRecognizer contract: %s', (_name, createRecognizer) => {
  it('returns the words of a range with times relative to its start', async () => {
    expect(await createRecognizer().recognizeRange(REQUEST)).toMatchObject({
      status: 'recognized',
      utterances: [
        [
          { text: 'budget', startMs: 0 },
          { text: 'for', startMs: 400 },
        ],
      ],
      decodedStartMs: 900,
      writtenMs: 800,
      fileDurationMs: 4150,
    })
  })

  it.each([
    ['silence', 3700, 450],
    ['a range past the end', 9000, 0],
  ])('recognizes %s as no utterances', async (_description, startMs, writtenMs) => {
    expect(await createRecognizer().recognizeRange({ ...REQUEST, startMs })).toMatchObject({
      status: 'recognized',
      utterances: [],
      writtenMs,
    })
  })

  it('refuses a language without an on-device model', async () => {
    const recognizer = createRecognizer()
    recognizer.unavailableLanguages?.push('ko-KR')
    expect(await recognizer.isLanguageAvailable('en-US')).toBe(true)
    expect(await recognizer.isLanguageAvailable('ko-KR')).toBe(false)
    expect(await recognizer.recognizeRange({ ...REQUEST, language: 'ko-KR' })).toMatchObject({
      status: 'unavailable',
    })
  })

  it('cancels one request and serves the next', async () => {
    const recognizer = createRecognizer()
    const result = recognizer.recognizeRange(REQUEST)
    recognizer.cancelRequest(REQUEST.requestId)
    expect(await result).toMatchObject({ status: 'cancelled' })
    expect(await recognizer.recognizeRange({ ...REQUEST, requestId: 'next' })).toMatchObject({
      status: 'recognized',
    })
  })
})
