import { mkdir, mkdtemp, rm } from 'node:fs/promises'
import path from 'node:path'
import type { Plugin } from 'vite'

/** Vite otherwise compresses about 15 MB of scripts and WebAssembly again for each page load. */
const identityEncodingPlugin: Plugin = {
  name: 'inkcue:identity-encoding',
  configurePreviewServer(server) {
    server.middlewares.use((request, _response, next) => {
      request.headers['accept-encoding'] = 'identity'
      next()
    })
  },
}

/** Builds the preview into its own directory and serves it on a free port, so runs never collide. */
export async function startPreviewServer({ isMinified = true } = {}) {
  const { build, preview } = await import('vite')
  await mkdir('.cache', { recursive: true })
  const outputDirectory = await mkdtemp(path.resolve('.cache/preview-'))
  const deleteOutput = () => rm(outputDirectory, { recursive: true })
  const config = {
    configFile: path.resolve('dev/vite.config.mts'),
    // A production build that also has the page modules.
    mode: 'test',
    logLevel: 'error' as const,
    build: { outDir: outputDirectory, minify: isMinified },
    preview: { port: 0 },
    plugins: [identityEncodingPlugin],
  }
  try {
    await build(config)
    const server = await preview(config)
    return {
      url: server.resolvedUrls.local[0],
      stopServer: () => server.close().finally(deleteOutput),
    }
  } catch (error) {
    await deleteOutput()
    throw error
  }
}
