import { relative } from 'node:path'
import { findCaptures, listFiles, readText, runCommand } from './project'
import { isReviewed, REVIEWED_NATIVE_NETWORK_APIS, REVIEWED_PERMISSIONS } from './reviewedLists'

const SCANNED_FILE = /\.(swift|mm?|java|kt|c|cc|cpp|h|hpp)$|\/AndroidManifest\w*\.xml$/
const UNSHIPPED_FILE = /\/(windows|macos|example|Pods|src\/(test|androidTest|debug))\//
const PERMISSION =
  /<uses-permission(?![^>]*tools:node="remove")[^>]*?android:name="(?:android\.permission\.)?([^"]+)"/g
const NETWORK_API =
  /\b(?:NS|Https?)?(URLSession|URLConnection|okhttp3|NWConnection|CFSocket|CFStream|getaddrinfo|AF_INET|java\.net\.\w*Socket|DownloadManager|WKWebView|webkit\.WebView|LPMetadataProvider|CloudKit|SharedWebCredential|kSecAttrSynchronizable|dataWithContentsOfURL|Data\(contentsOf|networkAccessAllowed = YES|com\.google\.(?:firebase|android\.gms))/g

export function findDependencyProblems(packageName: string, path: string, text: string): string[] {
  const [pattern, reviewedList, kind] = path.endsWith('.xml')
    ? ([PERMISSION, REVIEWED_PERMISSIONS, 'permission'] as const)
    : ([NETWORK_API, REVIEWED_NATIVE_NETWORK_APIS, 'network API'] as const)
  return findCaptures(text, pattern)
    .filter((name) => !isReviewed(reviewedList, packageName, name))
    .map((name) => `${path} uses ${name}, an unreviewed ${kind}`)
}

function scanPackage(packageName: string, directory: string): string[] {
  return listFiles(directory, SCANNED_FILE)
    .filter((path) => !UNSHIPPED_FILE.test(path))
    .flatMap((path) => findDependencyProblems(packageName, path, readText(path)))
}

/** Runs autolinking, then scans the native sources of the app, React Native and each linked package. */
export async function checkDependencies(): Promise<string[]> {
  const config = JSON.parse(await runCommand('react-native', ['config']))
  const problems = ['android', 'ios'].flatMap((directory) => scanPackage('inkcue', directory))
  problems.push(...scanPackage('react-native', 'node_modules/react-native'))
  for (const packageName of Object.keys(config.dependencies)) {
    const { root, platforms } = config.dependencies[packageName]
    const directory = relative('.', root)
    problems.push(...scanPackage(packageName, directory))
    if (!platforms.ios) problems.push(`${packageName} has no podspec`)

    // Autolinking derives this import from the Gradle namespace, which can differ from the class's package.
    const [, javaPackage, className] =
      platforms.android?.packageImportPath?.match(/import (.+)\.(\w+);/) ?? []
    const hasPackageClass = listFiles(directory, new RegExp(`/${className}\\.(kt|java)$`)).some(
      (path) => readText(path).match(/^package ([\w.]+)/m)?.[1] === javaPackage
    )
    if (!hasPackageClass) problems.push(`${packageName} has no class ${javaPackage}.${className}`)
  }
  return problems
}
