import { defineConfig } from 'vitest/config'
import { moduleResolution } from './dev/moduleResolution.mts'

export default defineConfig({
  cacheDir: '.cache/vitest',
  resolve: moduleResolution,
  define: { __DEV__: 'false' },
  test: {
    include: ['{src,dev,test}/**/*.test.ts'],
    exclude: ['test/corpus/**'],
    setupFiles: ['test/support/loadCanvasKit.ts', 'test/support/installAnimationFrames.ts'],
    // No module holds state, so test files can share one module graph.
    isolate: false,
    // The default is one worker on 2 cores, and in a container it can exceed the CPU quota.
    maxWorkers: 2,
    testTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
    slowTestThreshold: 5000,
    // SQLite logs each statement that a test makes fail.
    silent: 'passed-only',
    deps: {
      optimizer: {
        ssr: {
          enabled: true,
          // These publish modules that only a bundler can resolve.
          include: [
            '@shopify/react-native-skia',
            'react-native-reanimated',
            'react-native-worklets',
          ],
          rolldownOptions: {
            resolve: { extensions: moduleResolution.extensions },
            moduleTypes: { '.js': 'jsx' },
          },
        },
      },
    },
  },
})
