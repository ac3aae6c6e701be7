// Writes the version and licence notices that Settings shows. Runs after each install, so the list follows the lock file.
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'

const OUTPUT_PATH = 'src/generated/about.json'
/** A development dependency whose font files ship with the app. */
const FONT_PACKAGE_DIRECTORY = 'node_modules/@expo-google-fonts/inter'

/** @param {string} packageDirectory */
function readLicenseText(packageDirectory) {
  return readdirSync(packageDirectory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|notice|copying)/i.test(entry.name))
    .map((entry) => readFileSync(join(packageDirectory, entry.name), 'utf8').trim())
    .join('\n\n')
}

const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'))
const licensesByName = new Map()
for (const [directory, { dev, devOptional, optional, license }] of Object.entries(packages)) {
  const isShipped = directory === FONT_PACKAGE_DIRECTORY || !(dev || devOptional || optional)
  if (!isShipped || !existsSync(directory)) continue
  const name = directory.split('node_modules/').at(-1)
  licensesByName.set(name, { name, license: license ?? '', text: readLicenseText(directory) })
}

const licenses = [...licensesByName.values()].sort((first, second) =>
  first.name.localeCompare(second.name)
)
mkdirSync(dirname(OUTPUT_PATH), { recursive: true })
writeFileSync(OUTPUT_PATH, JSON.stringify({ appVersion: packages[''].version, licenses }))
