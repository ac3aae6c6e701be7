// Writes the version and licence notices that Settings shows. Runs after each install, so the list follows the lock file.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'

const OUTPUT_PATH = 'src/generated/about.json'
/** A development dependency whose font files ship with the app. */
const FONT_PACKAGE_NAME = '@expo-google-fonts/inter'
/** Most transitive dependencies are build tools. `npm run check:native` fails if a bundle has one that this file lacks. */
const TRANSITIVE_PACKAGES_PATH = 'scripts/bundledTransitivePackages.json'

const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'))

/** @param {string} packageName */
function findPackageDirectory(packageName) {
  const rootDirectory = `node_modules/${packageName}`
  if (rootDirectory in packages) return rootDirectory
  const nestedDirectory = Object.keys(packages).find((path) => path.endsWith(`/${rootDirectory}`))
  if (!nestedDirectory) throw new Error(`packageName ${packageName} is not in package-lock.json`)
  return nestedDirectory
}

/** @param {string} packageDirectory */
function readLicenseText(packageDirectory) {
  return readdirSync(packageDirectory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|notice|copying)/i.test(entry.name))
    .map((entry) => readFileSync(join(packageDirectory, entry.name), 'utf8').trim())
    .join('\n\n')
}

const shippedPackageNames = [
  ...Object.keys(packages[''].dependencies),
  ...JSON.parse(readFileSync(TRANSITIVE_PACKAGES_PATH, 'utf8')),
  FONT_PACKAGE_NAME,
]
const licenses = shippedPackageNames.sort().map((name) => {
  const directory = findPackageDirectory(name)
  return { name, license: packages[directory].license ?? '', text: readLicenseText(directory) }
})
mkdirSync(dirname(OUTPUT_PATH), { recursive: true })
writeFileSync(OUTPUT_PATH, JSON.stringify({ appVersion: packages[''].version, licenses }))
