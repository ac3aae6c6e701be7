/** Directories of `src/`. Each layer imports only from itself and later layers. */
const LAYERS = [
  ['screens'],
  ['workflows'],
  ['features'],
  ['runtime', 'navigation'],
  ['ink', 'history', 'database', 'components'],
  ['services', 'types', 'theme', 'utils', 'i18n'],
]
/** Directories of `src/features/`. Each imports only from later ones, so features form no cycle. */
const FEATURES = [
  'backups',
  'exports',
  'search',
  'transcripts',
  'ideas',
  'canvas',
  'drawing',
  'playback',
  'recordings',
  'documents',
  'pages',
  'notes',
  'notebooks',
  'lock',
  'settings',
  'deletion',
]
const TEST_FILE = '\\.test\\.ts$'

function createRule(name, from, to) {
  return { name, severity: 'error', from, to }
}

function createDirectoryPattern(directories) {
  return `^src/(${directories.join('|')})/`
}

function createLayerRules(layers) {
  return layers
    .slice(1)
    .map((layer, index) =>
      createRule(
        `layer-${layer[0]}`,
        { path: createDirectoryPattern(layer) },
        { path: createDirectoryPattern(layers.slice(0, index + 1).flat()) }
      )
    )
}

module.exports = {
  forbidden: [
    ...createLayerRules(LAYERS),
    ...createLayerRules(FEATURES.map((feature) => [`features/${feature}`])),
    createRule('feature-is-listed', {}, { path: `^src/features/(?!(${FEATURES.join('|')})/)` }),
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
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: TEST_FILE },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
  },
}
