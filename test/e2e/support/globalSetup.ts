import { startPreviewServer } from './startPreviewServer'

export default async function setUpPreviewServer({ metadata }) {
  // Specs expect the sample talk's script, whatever the developer's shell exports.
  if (!metadata.isWhisperAllowed) delete process.env.WHISPER_MODEL_PATH
  // Unminified, so that the stack trace of a page error names its functions.
  const { url, stopServer } = await startPreviewServer({ isMinified: false })
  process.env.PREVIEW_URL = url
  return stopServer
}
