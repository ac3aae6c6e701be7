import { createRoot } from 'react-dom/client'
import { App } from '@/App'
import type { SqlDatabase } from '@/services/SqlDatabase'
import { getLauncher } from '@/workflows/launcher'
import { createDeveloperApi } from './createDeveloperApi'
import { createPreviewServices } from './createPreviewServices'
import { createSimulatedDevice } from './device/createSimulatedDevice'
import { parsePreviewOptions } from './device/parsePreviewOptions'
import { enableListTouchScrolling } from './input/enableListTouchScrolling'
import { DeveloperBar } from './shell/DeveloperBar'
import { getShellElement } from './shell/shellElements'

export function renderPreview(databaseWorker: SqlDatabase): void {
  const options = parsePreviewOptions(location.search)
  const device = createSimulatedDevice(options)
  const services = createPreviewServices(device, databaseWorker)
  const developerBarRoot = createRoot(getShellElement('developer-bar'))

  getLauncher(services).store.subscribe((launch) => {
    if (launch.status !== 'ready') return
    window.inkcueDev = createDeveloperApi(launch.runtime, device)
    if (options.menu === 'hidden') return
    developerBarRoot.render(<DeveloperBar api={window.inkcueDev} device={device} />)
  })

  document.documentElement.lang = services.appLifecycle.getLanguageTags()[0]
  getShellElement('developer-bar').hidden = options.menu === 'hidden'
  enableListTouchScrolling(getShellElement('app'))
  createRoot(getShellElement('app')).render(<App services={services} />)
}
