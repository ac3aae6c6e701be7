import { fileURLToPath } from 'node:url'

/** Module resolution for the preview and for Vitest. The `.web` extensions select the libraries' own web builds. */
export const moduleResolution = {
  alias: [
    { find: /^@\//, replacement: fileURLToPath(new URL('../src/', import.meta.url)) },
    { find: /^react-native$/, replacement: 'react-native-web' },
  ],
  extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mts', '.mjs', '.js', '.json'],
}
