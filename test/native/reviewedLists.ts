/** For each package, the names that were reviewed and the reason why they are acceptable. */
export type ReviewedList = Record<string, { names: string[]; reason: string }>

export function isReviewed(
  list: ReviewedList,
  packageName: string | undefined,
  name: string
): boolean {
  return list[packageName]?.names.includes(name) ?? false
}

export const REVIEWED_PERMISSIONS: ReviewedList = {
  inkcue: {
    names: [
      'RECORD_AUDIO',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'POST_NOTIFICATIONS',
    ],
    reason: 'Recording, also in the background.',
  },
  '@dr.pogodin/react-native-fs': {
    names: ['WRITE_EXTERNAL_STORAGE'],
    reason: 'The release manifest removes it.',
  },
  'react-native-keychain': { names: ['USE_BIOMETRIC', 'USE_FINGERPRINT'], reason: 'The app lock.' },
  'react-native-nitro-sound': { names: ['RECORD_AUDIO'], reason: 'Recording.' },
}

export const REVIEWED_NATIVE_NETWORK_APIS: ReviewedList = {
  inkcue: { names: ['URLSession', 'Data(contentsOf'], reason: 'NetworkBlocker makes them fail.' },
  'react-native': {
    names: ['URLSession', 'dataWithContentsOfURL', 'okhttp3', 'java.net.Socket', 'webkit.WebView'],
    reason:
      'Development tools, remote images, and the modules behind the removed JavaScript globals.',
  },
  '@dr.pogodin/react-native-fs': {
    names: ['dataWithContentsOfURL'],
    reason: 'Runs only before iOS 9.',
  },
  '@shopify/react-native-skia': {
    names: ['URLConnection', 'dataWithContentsOfURL'],
    reason: 'Data.fromURI, to which the app passes only file URIs.',
  },
  'react-native-image-picker': {
    names: ['dataWithContentsOfURL'],
    reason: 'Reads the file that the system picker returns.',
  },
  'react-native-keychain': {
    names: ['kSecAttrSynchronizable'],
    reason: 'The cloudSync option, which the app does not set.',
  },
  'react-native-screens': { names: ['webkit.WebView'], reason: 'Tests the type of a child view.' },
  'react-native-share': {
    names: ['dataWithContentsOfURL', 'LPMetadataProvider', 'networkAccessAllowed = YES'],
    reason:
      'Data URLs, activityItemSources and shareSingle. The app calls only open, with a file URI.',
  },
  'react-native-svg': {
    names: ['dataWithContentsOfURL'],
    reason: 'Reads a bundled Metal library.',
  },
  'react-native-worklets': {
    names: ['URLSession', 'URLConnection', 'java.net.Socket', 'okhttp3'],
    reason: 'Bundle mode and the FETCH_PREVIEW_ENABLED flag, which are both off.',
  },
}

export const REVIEWED_NETWORK_GLOBALS: ReviewedList = {
  'react-native': {
    names: ['fetch', 'XMLHttpRequest', 'WebSocket'],
    reason: 'Defines the globals that the app removes.',
  },
  'whatwg-fetch': {
    names: ['fetch', 'XMLHttpRequest'],
    reason: 'Loads only through the removed globals.',
  },
  '@tanstack/query-core': { names: ['fetch'], reason: 'A method that calls the query function.' },
  kysely: { names: ['fetch'], reason: 'A method that builds the SQL FETCH clause.' },
  'react-native-svg': { names: ['fetch'], reason: 'SvgUri, which the app does not render.' },
}

export const REVIEWED_BUILT_INS: ReviewedList = {
  '@cantoo/pdf-lib': {
    names: ['TextDecoder', 'crypto'],
    reason: 'Guarded, or in XFA, JavaScript action and commit methods that the app does not call.',
  },
  buffer: { names: ['SharedArrayBuffer'], reason: 'Guarded by typeof.' },
  fflate: { names: ['TextDecoder'], reason: 'Guarded by typeof.' },
  i18next: {
    names: ['Intl.PluralRules', 'Intl.Locale', 'Intl.ListFormat', 'Intl.RelativeTimeFormat'],
    reason:
      'PluralRules is polyfilled, Locale is guarded, and no string uses the list or relativetime format.',
  },
  'intl-pluralrules': { names: ['Intl.PluralRules'], reason: 'The polyfill.' },
  'react-native': { names: ['structuredClone'], reason: 'A private implementation.' },
}
