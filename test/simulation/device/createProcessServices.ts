import { systemClock } from '@/services/Clock'
import { waitForDuration } from '../../../dev/utils/waitForDuration'
import { createFakeAppLifecycle } from '../../fakes/createFakeAppLifecycle'
import { createFakeAudioEngine, FAKE_AUDIO_FRAME_MS } from '../../fakes/createFakeAudioEngine'
import { createFakeFilePicker } from '../../fakes/createFakeFilePicker'
import { createFakeImageStore } from '../../fakes/createFakeImageStore'
import { createFakePdfRenderer } from '../../fakes/createFakePdfRenderer'
import { createFakePermissionManager } from '../../fakes/createFakePermissionManager'
import { createFakeShareSheet } from '../../fakes/createFakeShareSheet'
import { createFakeSpeechRecognizer } from '../../fakes/createFakeSpeechRecognizer'
import { SLIDE_SIZES, SPEECH_WORDS } from '../inputs'
import { createJsonArchiver } from './createJsonArchiver'
import { createProcessStorage } from './createProcessStorage'

/** The services of one launch. Slow native calls take a random time, so that other work overlaps them. */
export function createProcessServices(simulation, processControl) {
  const { device, random } = simulation
  const storage = createProcessStorage(simulation, processControl)
  const { fileStore } = storage
  const filePicker = createFakeFilePicker(fileStore)
  const audioEngine = createFakeAudioEngine(fileStore)
  const recognizer = Object.assign(createFakeSpeechRecognizer(), { words: SPEECH_WORDS })

  const { pickFile } = filePicker
  filePicker.pickFile = async () => {
    // A later action can set its own file before this one arrives.
    const { nextFile } = filePicker
    await waitForDuration(random.getInteger(100, 400))
    filePicker.nextFile = nextFile
    return pickFile()
  }

  const { finalizeRecording } = audioEngine
  audioEngine.finalizeRecording = (...paths) =>
    waitForDuration(random.getInteger(1, 800)).then(() => finalizeRecording(...paths))

  async function recognizeRange(request) {
    const byteSize = await fileStore.getByteSize(request.filePath)
    if (byteSize === null)
      return { status: 'fatal', message: `filePath ${request.filePath} is missing` }
    await waitForDuration(random.getInteger(10, 600))
    recognizer.fileDurationMs = byteSize * FAKE_AUDIO_FRAME_MS
    return recognizer.recognizeRange(request)
  }

  return {
    ...storage,
    appLifecycle: createFakeAppLifecycle(),
    archiver: createJsonArchiver(fileStore),
    audioEngine,
    authenticator: device.authenticator,
    clock: systemClock,
    filePicker,
    imageStore: createFakeImageStore(fileStore),
    pdfRenderer: {
      ...createFakePdfRenderer(fileStore),
      // pdf.js runs outside the simulated clock.
      inspectDocument: async () => ({ status: 'readable', pageSizes: SLIDE_SIZES }),
      extractPageText: (path, pageIndex) =>
        fileStore.readBytes(path).then(() => `Slide ${pageIndex + 1}`),
    },
    permissionManager: createFakePermissionManager(),
    shareSheet: createFakeShareSheet(fileStore),
    speechRecognizer: { ...recognizer, recognizeRange },
  }
}
