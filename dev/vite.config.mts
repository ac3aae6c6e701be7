import { existsSync } from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'
import { moduleResolution } from './moduleResolution.mts'
import { createStaticFilesPlugin } from './vite/createStaticFilesPlugin.mts'
import { createWorkletsPlugin } from './vite/createWorkletsPlugin.mts'

const PDF_RESOURCE_DIRECTORIES = ['cmaps', 'iccs', 'standard_fonts', 'wasm']

const serverOptions = {
  host: '127.0.0.1',
  port: Number(process.env.PREVIEW_PORT ?? 5173),
  // Browser storage belongs to the origin, so another port would show an empty library.
  strictPort: true,
  // Whisper's threads need SharedArrayBuffer, which needs cross-origin isolation.
  headers: {
    'Cross-Origin-Opener-Policy': 'same-origin',
    'Cross-Origin-Embedder-Policy': 'require-corp',
  },
}

function resolveProjectPath(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url))
}

function getWhisperModelPath(): string | null {
  const modelPath = process.env.WHISPER_MODEL_PATH
  if (!modelPath) return null
  if (!existsSync(modelPath)) throw new Error(`WHISPER_MODEL_PATH ${modelPath} does not exist`)
  return path.resolve(modelPath)
}

export default defineConfig(({ mode }) => {
  const whisperModelPath = getWhisperModelPath()
  const staticFiles = new Map(
    PDF_RESOURCE_DIRECTORIES.map((name) => [
      `/pdfjs/${name}`,
      resolveProjectPath(`node_modules/pdfjs-dist/${name}`),
    ])
  )
  if (whisperModelPath) {
    staticFiles.set('/whisper', resolveProjectPath('node_modules/@transcribe/shout/src/shout'))
    staticFiles.set('/whisper/model.bin', whisperModelPath)
  }

  return {
    root: resolveProjectPath('dev'),
    cacheDir: resolveProjectPath('node_modules/.vite'),
    publicDir: false as const,
    // An unknown path is an error, since the app has no routes in its URL.
    appType: 'mpa' as const,
    plugins: [createWorkletsPlugin(), react(), createStaticFilesPlugin(staticFiles)],
    resolve: moduleResolution,
    define: {
      global: 'globalThis',
      __DEV__: JSON.stringify(mode === 'development'),
      'import.meta.env.HAS_WHISPER_MODEL': JSON.stringify(whisperModelPath !== null),
    },
    optimizeDeps: {
      // It locates its own WebAssembly and worker files through `import.meta.url`.
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        resolve: { extensions: moduleResolution.extensions },
        moduleTypes: { '.js': 'jsx' as const },
        plugins: [createWorkletsPlugin()],
      },
    },
    worker: { format: 'es' as const },
    server: serverOptions,
    preview: serverOptions,
    build: {
      outDir: resolveProjectPath('dist/preview'),
      emptyOutDir: true,
      reportCompressedSize: false,
      // The preview is served from loopback, where chunk size costs nothing.
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        moduleTypes: { '.js': 'jsx' as const },
        checks: { bundlerTimings: false },
      },
    },
  }
})
