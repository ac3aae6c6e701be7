import { startPreviewServer } from './startPreviewServer'

export default async function setUpPreviewServer() {
  // Unminified, so that the stack trace of a page error names its functions.
  const { url, stopServer } = await startPreviewServer({ isMinified: false })
  process.env.PREVIEW_URL = url
  return stopServer
}
