import type { Page } from '@playwright/test'

/** These never leave the browser. */
const LOCAL_PROTOCOLS = ['blob:', 'data:']

/** Records the requests of the page and its workers. Call it before the app is opened. */
export function monitorRequests(page: Page, previewUrl: string) {
  const staticFilePaths: string[] = []
  const otherRequests: string[] = []
  const context = page.context()

  context.on('request', (request) => {
    const url = new URL(request.url())
    if (LOCAL_PROTOCOLS.includes(url.protocol)) return
    const isStaticFile =
      url.origin === new URL(previewUrl).origin &&
      request.method() === 'GET' &&
      (request.isNavigationRequest() || ['', 'opfs-disable='].includes(url.searchParams.toString()))
    if (isStaticFile) staticFilePaths.push(url.pathname)
    else otherRequests.push(`${request.method()} ${url}`)
  })
  // The server has only the files of the build.
  context.on('response', (response) => {
    if (response.status() >= 400) otherRequests.push(`${response.status()} ${response.url()}`)
  })
  page.on('websocket', (socket) => otherRequests.push(`WebSocket ${socket.url()}`))

  return { staticFilePaths, otherRequests }
}
