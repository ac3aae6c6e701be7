import { describe, expect, it, vi } from 'vitest'
import {
  createDeviceRecognizer,
  createUtterance,
  SELF_TEST_CLIP_PATH,
} from '../../../test/contracts/doubles/createDeviceRecognizer'

const REQUEST = {
  requestId: 'request',
  filePath: 'assets/talk.m4a',
  language: 'en-US',
  startMs: 0,
  durationMs: 45_000,
}
const FILE_PATH = '/app/Documents/data/assets/talk.m4a'

describe('createSpeechRecognizer', () => {
  it.each([
    ['kLSRErrorDomain', 102, 'unavailable'],
    ['kLSRErrorDomain', 201, 'unavailable'],
    ['kLSRErrorDomain', 300, 'transient'],
    ['kAFAssistantErrorDomain', 1101, 'transient'],
    ['kAFAssistantErrorDomain', 1700, 'unauthorized'],
    ['SpeechRecognizer', 8, 'transient'],
    ['SpeechRecognizer', 9, 'unauthorized'],
    ['SpeechRecognizer', 13, 'unavailable'],
    ['Transcriber', 2, 'unauthorized'],
    ['Transcriber', 4, 'fatal'],
    ['Transcriber', 5, 'transient'],
  ])('maps %s error %i to %s', async (domain, code, status) => {
    const { transcriber, recognizer } = createDeviceRecognizer('ios')
    transcriber.error = { domain, code, message: 'Failed' }
    expect(await recognizer.recognizeRange(REQUEST)).toEqual({
      status,
      message: `${domain} error ${code}: Failed`,
    })
  })

  it('keeps the utterances that precede a no-speech error', async () => {
    const { transcriber, recognizer } = createDeviceRecognizer('ios')
    transcriber.error = { domain: 'kAFAssistantErrorDomain', code: 1110 }
    expect((await recognizer.recognizeRange(REQUEST)).utterances[0]).toHaveLength(8)
  })

  it.each([
    ['zh-CN', 'cmn-Hans-CN'],
    ['he-IL', 'iw-IL'],
    ['fr-CA', 'fr_CA@rg=frzzzz'],
  ])("requests %s by the system's tag %s", async (language, systemTag) => {
    const { transcriber, recognizer } = createDeviceRecognizer('ios')
    transcriber.installedLanguages = ['cmn-Hant-TW', 'fr-FR', systemTag]
    await recognizer.recognizeRange({ ...REQUEST, language })
    expect(transcriber.requests).toEqual([{ filePath: FILE_PATH, language: systemTag }])
  })

  it.each([
    ['a no-speech error', { domain: 'kAFAssistantErrorDomain', code: 1110 }],
    ['a final result', undefined],
  ])('recognizes the rest of a range after %s ended the session', async (_cause, error) => {
    const { transcriber, recognizer } = createDeviceRecognizer('ios')
    transcriber.recognizeRange = vi
      .fn()
      .mockResolvedValueOnce({
        utterances: [createUtterance('alpha')],
        decodedStartMs: 0,
        writtenMs: 12_500,
        fileDurationMs: 60_000,
        error,
      })
      .mockResolvedValueOnce({
        utterances: [[{ text: 'beta', startMs: 400, endMs: 900 }]],
        decodedStartMs: 9_990,
        writtenMs: 35_010,
        fileDurationMs: 60_000,
      })
    expect(await recognizer.recognizeRange(REQUEST)).toEqual({
      status: 'recognized',
      utterances: [
        [{ text: 'alpha', startMs: 400 }],
        [{ text: 'beta', startMs: 10_390, endMs: 10_890 }],
      ],
      decodedStartMs: 0,
      writtenMs: 45_000,
      fileDurationMs: 60_000,
    })
    expect(transcriber.recognizeRange).toHaveBeenLastCalledWith(
      'request',
      FILE_PATH,
      'en_US',
      10_000,
      35_000
    )
  })

  it('does not continue a session that ended before it read any audio', async () => {
    const { transcriber, recognizer } = createDeviceRecognizer('ios')
    const error = { domain: 'kAFAssistantErrorDomain', code: 1110 }
    transcriber.recognizeRange = vi.fn().mockResolvedValue({
      utterances: [],
      decodedStartMs: 0,
      writtenMs: 2048,
      fileDurationMs: 60_000,
      error,
    })
    expect(await recognizer.recognizeRange(REQUEST)).toMatchObject({ writtenMs: 2048 })
    expect(transcriber.recognizeRange).toHaveBeenCalledOnce()
  })

  it('checks the model before each request, and refuses a substituted locale', async () => {
    const { transcriber, recognizer } = createDeviceRecognizer('ios')
    await recognizer.recognizeRange(REQUEST)
    transcriber.installedLanguages = ['en_GB']
    expect(await recognizer.recognizeRange(REQUEST)).toMatchObject({ status: 'unavailable' })
    expect(transcriber.requests).toHaveLength(1)
  })

  it('runs the self-test once, in English where that model is installed', async () => {
    const { transcriber, recognizer } = createDeviceRecognizer('android')
    transcriber.installedLanguages = ['fr-FR', 'en-GB']
    await recognizer.recognizeRange({ ...REQUEST, language: 'fr-FR' })
    await recognizer.recognizeRange({ ...REQUEST, language: 'fr-FR' })
    expect(transcriber.requests).toEqual([
      { filePath: SELF_TEST_CLIP_PATH, language: 'en-GB' },
      { filePath: FILE_PATH, language: 'fr-FR' },
      { filePath: FILE_PATH, language: 'fr-FR' },
    ])
  })

  it('requires only that the clip is read where no English model is installed', async () => {
    const { transcriber, recognizer } = createDeviceRecognizer('android')
    transcriber.installedLanguages = ['ja-JP']
    transcriber.selfTestResult = { utterances: [] }
    expect(await recognizer.recognizeRange({ ...REQUEST, language: 'ja-JP' })).toMatchObject({
      status: 'recognized',
    })
  })

  it.each([
    ['never reads the pipe', { error: { domain: 'Transcriber', code: 5 } }],
    ['ends before the clip is written', { writtenMs: 2048 }],
    ['transcribes the microphone', { utterances: [createUtterance('is anyone in this room')] }],
    [
      'gives no timestamps',
      { utterances: [createUtterance('morning today').map((word) => ({ ...word, startMs: 0 }))] },
    ],
  ])('gives no recording to a recognizer that %s', async (_description, selfTestResult) => {
    const { transcriber, recognizer } = createDeviceRecognizer('android')
    transcriber.selfTestResult = selfTestResult
    expect(await recognizer.recognizeRange(REQUEST)).toMatchObject({ status: 'unavailable' })
    expect(transcriber.requests.map((request) => request.filePath)).toEqual([SELF_TEST_CLIP_PATH])
  })

  it('repeats a self-test that a busy recognizer refused', async () => {
    const { transcriber, recognizer } = createDeviceRecognizer('android')
    transcriber.selfTestResult = { error: { domain: 'SpeechRecognizer', code: 8 } }
    expect(await recognizer.recognizeRange(REQUEST)).toMatchObject({ status: 'transient' })
    transcriber.selfTestResult = {}
    expect(await recognizer.recognizeRange(REQUEST)).toMatchObject({ status: 'recognized' })
  })

  it('starts no native request after a cancellation', async () => {
    const { transcriber, recognizer } = createDeviceRecognizer('android')
    const result = recognizer.recognizeRange(REQUEST)
    recognizer.cancelRequest(REQUEST.requestId)
    await result
    expect(transcriber).toMatchObject({ requests: [], cancelledRequestIds: [REQUEST.requestId] })
  })
})
