import { transformAsync } from '@babel/core'
import type { Plugin } from 'vite'

const APP_MODULE = /^(?!.*\/node_modules\/).*\/src\/.*\.tsx?$/
const LIBRARY_MODULE = /\/node_modules\/react-native-reorderable-list\/.*\.js$/

/**
 * The browser has one thread, so a worklet is an ordinary function there. The exceptions are the
 * callbacks of these hooks, whose captured shared values Reanimated reads from the plugin's output,
 * and gesture callbacks.
 */
const WORKLET_CONSUMER =
  /\buse(Animated[A-Z]\w*|DerivedValue|FrameCallback|\w+Gesture)\b|\bGesture\.|['"]worklet['"]/

/** Runs the worklets Babel plugin. Without it, animated values never update and no error appears. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'inkcue:worklets',
    enforce: 'pre',
    transform: {
      filter: { id: [APP_MODULE, LIBRARY_MODULE], code: WORKLET_CONSUMER },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
          ],
        })
        return result?.code ? { code: result.code, map: result.map } : null
      },
    },
  }
}
