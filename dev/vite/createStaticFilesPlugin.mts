import { cpSync, createReadStream, readdirSync, statSync } from 'node:fs'
import path from 'node:path'
import type { Plugin } from 'vite'

/** Serves files and flat directories from outside the root, and copies them into the build. */
export function createStaticFilesPlugin(sourcePathsByUrl: ReadonlyMap<string, string>): Plugin {
  function listFileEntries([url, sourcePath]: [string, string]): [string, string][] {
    return statSync(sourcePath).isDirectory()
      ? readdirSync(sourcePath).map((name) => [`${url}/${name}`, path.join(sourcePath, name)])
      : [[url, sourcePath]]
  }

  return {
    name: 'inkcue:static-files',
    configureServer(server) {
      const filePathsByUrl = new Map([...sourcePathsByUrl].flatMap(listFileEntries))
      server.middlewares.use((request, response, next) => {
        const filePath = filePathsByUrl.get(request.url ?? '')
        if (!filePath) return next()
        // A module script needs its type, and a worker the page's isolation headers.
        const contentType = filePath.endsWith('.js')
          ? 'text/javascript'
          : 'application/octet-stream'
        response.writeHead(200, { ...server.config.server.headers, 'Content-Type': contentType })
        createReadStream(filePath).on('error', next).pipe(response)
      })
    },
    writeBundle() {
      for (const [url, sourcePath] of sourcePathsByUrl) {
        const outputPath = path.join(this.environment.config.build.outDir, url)
        cpSync(sourcePath, outputPath, { recursive: true, dereference: true })
      }
    },
  }
}
