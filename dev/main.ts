import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit'
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url'
import { getErrorMessage } from '@/utils/getErrorMessage'
import { startDatabaseWorker } from './database/startDatabaseWorker'
import { showSplashMessage } from './shell/shellElements'

try {
  const databaseWorker = startDatabaseWorker()
  const [CanvasKit] = await Promise.all([
    initializeCanvasKit({ locateFile: () => canvasKitUrl }),
    // Text is measured once, at layout, so its font must be loaded by then.
    ...[...document.fonts].map((font) => font.load()),
  ])
  // React Native Skia reads this global when it is imported.
  Object.assign(globalThis, { CanvasKit })
  const { renderPreview } = await import('./renderPreview')
  renderPreview(databaseWorker)
} catch (error) {
  showSplashMessage(`The preview could not start: ${getErrorMessage(error)}`)
  throw error
}
