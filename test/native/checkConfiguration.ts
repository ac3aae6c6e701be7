import { readText } from './project'

/** Settings whose absence still builds, and then breaks search, recording or a privacy guarantee. */
const REQUIREMENTS: [path: string, description: string, pattern: RegExp][] = [
  ['android/gradle.properties', 'the FTS5 flag', /^nitroSqliteFlags=.*-DSQLITE_ENABLE_FTS5=1/m],
  ['ios/Podfile', 'the FTS5 flag', /^[^#\n]*GCC_PREPROCESSOR_DEFINITIONS.*'SQLITE_ENABLE_FTS5=1'/m],
  [
    'android/gradle.properties',
    'the sqlite_dbpage flag',
    /^nitroSqliteFlags=.*;-DSQLITE_ENABLE_DBPAGE_VTAB=1/m,
  ],
  ['ios/Podfile', 'the sqlite_dbpage flag', /^[^#\n]*'SQLITE_ENABLE_DBPAGE_VTAB=1'/m],
  [
    'android/app/src/release/AndroidManifest.xml',
    'the removal of INTERNET',
    /permission\.INTERNET" tools:node="remove"/,
  ],
  ['android/app/src/debug/AndroidManifest.xml', 'INTERNET for Metro', /permission\.INTERNET" \/>/],
  ['android/app/build.gradle', 'the permission check', /dependsOn\(verifyPermissions\)/],
  [
    'android/app/src/main/AndroidManifest.xml',
    'the backup exclusion',
    /allowBackup="false".*dataExtractionRules=/s,
  ],
  [
    'android/app/src/main/AndroidManifest.xml',
    'the microphone service',
    /foregroundServiceType="microphone"/,
  ],
  [
    'android/app/src/main/AndroidManifest.xml',
    'the removal of the emoji font download',
    /EmojiCompatInitializer"\s+tools:node="remove"/,
  ],
  [
    'ios/Inkcue/AppDelegate.swift',
    'the URL loading block',
    /#if !DEBUG\s+NetworkBlocker\.install\(\)/,
  ],
  [
    'ios/Inkcue/AppDelegate.swift',
    'the backup exclusion',
    /^\s*BackupExclusion\.excludeAppData\(\)/m,
  ],
  [
    'ios/Inkcue/SceneDelegate.swift',
    'the cancellation of system sheets',
    /^\s*SystemSheets\.cancelSheet\(/m,
  ],
  [
    'ios/Inkcue/Transcriber/RecognitionSession.swift',
    'on-device recognition',
    /^\s*request\.requiresOnDeviceRecognition = true/m,
  ],
  [
    'ios/Inkcue/Info.plist',
    'the audio background mode',
    /UIBackgroundModes<\/key>\s*<array>\s*<string>audio</,
  ],
  [
    'ios/Inkcue/PrivacyInfo.xcprivacy',
    'an empty list of collected data',
    /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/,
  ],
]

export function checkConfiguration(readFile = readText): string[] {
  return REQUIREMENTS.filter(([path, , pattern]) => !pattern.test(readFile(path))).map(
    ([path, description]) => `${path} lacks ${description}`
  )
}
