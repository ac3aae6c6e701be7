/** Directories of `src/`. Each layer imports only from itself and later layers. */
const LAYERS = [
  ['screens'],
  ['workflows'],
  ['features'],
  ['runtime', 'navigation'],
  ['ink', 'history', 'database', 'components'],
  ['services', 'types', 'theme', 'utils', 'i18n'],
]
const TEST_FILE = '\\.test\\.ts$'

function createRule(name, from, to) {
  return { name, severity: 'error', from: { pathNot: TEST_FILE, ...from }, to }
}

function createDirectoryPattern(directories) {
  return `^src/(${directories.join('|')})/`
}

module.exports = {
  forbidden: [
    ...LAYERS.slice(1).map((layer, index) =>
      createRule(
        `layer-${layer[0]}`,
        { path: createDirectoryPattern(layer) },
        { path: createDirectoryPattern(LAYERS.slice(0, index + 1).flat()) }
      )
    ),
    createRule(
      'platform-imports-services-only',
      { path: '^src/platform/' },
      { path: createDirectoryPattern(LAYERS.slice(0, -1).flat()) }
    ),
    createRule(
      'platform-from-entry-point-only',
      { path: '^(src/(?!platform/)|dev/)' },
      { path: '^src/platform/' }
    ),
    createRule('no-tooling-in-app', { path: '^(src/|index\\.js)' }, { path: '^(dev|test|bench)/' }),
    createRule(
      'no-react-in-ink',
      { path: '^src/ink/' },
      { path: '^node_modules/(react|react-native)/' }
    ),
    createRule('no-module-cycle', {}, { circular: true }),
    {
      name: 'no-feature-cycle',
      severity: 'error',
      scope: 'folder',
      from: { path: '^src/features/[^/]+$' },
      to: { circular: true },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: TEST_FILE },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
  },
}
