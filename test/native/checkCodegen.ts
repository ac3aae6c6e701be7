import {
  ANDROID_MAIN_DIRECTORY,
  findCaptures,
  IOS_SOURCE_DIRECTORY,
  listFiles,
  OUTPUT_DIRECTORY,
  readText,
  runCommand,
} from './project'

const CODEGEN_DIRECTORY = `${OUTPUT_DIRECTORY}/codegen`
const IOS_OUTPUT_DIRECTORY = `${CODEGEN_DIRECTORY}/build/generated/ios/ReactCodegen`
const JAVA_OUTPUT_DIRECTORY = `${CODEGEN_DIRECTORY}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs`

function listSelectors(objectiveC: string): string[] {
  return findCaptures(objectiveC, /^- (\([^;{]+)/gm).map((declaration) =>
    // Keeps the types and removes the parameter names.
    declaration.replace(/(:\([^)]+\))\w+/g, '$1').replace(/\s/g, '')
  )
}

function formatSignature(name: string, types: string[]): string {
  return `${name}(${types.join(', ').toLowerCase()})`
}

export function findMissingObjectiveCMethods(protocol: string, implementation: string): string[] {
  const selectors = listSelectors(implementation)
  return listSelectors(protocol).filter((selector) => !selectors.includes(selector))
}

export function findMissingKotlinMethods(javaSpec: string, implementation: string): string[] {
  const signatures = [...implementation.matchAll(/override fun (\w+)\(([^)]*)\)/g)].map(
    ([, name, parameters]) => formatSignature(name, findCaptures(parameters, /: (\w+)/g))
  )
  return [...javaSpec.matchAll(/public abstract \w+ (\w+)\(([^)]*)\);/g)]
    .map(([, name, parameters]) => formatSignature(name, findCaptures(parameters, /(\w+) \w+/g)))
    .filter((signature) => !signatures.includes(signature))
}

function readSource(fileName: string): string {
  const directory = fileName.endsWith('.kt') ? ANDROID_MAIN_DIRECTORY : IOS_SOURCE_DIRECTORY
  const [path] = listFiles(directory, new RegExp(`/${fileName}$`))
  if (!path) throw new Error(`${directory} has no file ${fileName}`)
  return readText(path)
}

function findMissingTexts(fileName: string, text: string, expectedTexts: string[]): string[] {
  return expectedTexts
    .filter((expected) => !text.includes(expected))
    .map((expected) => `${fileName} lacks ${expected}`)
}

function checkSource(fileName: string, expectedTexts: string[]): string[] {
  return findMissingTexts(fileName, readSource(fileName), expectedTexts)
}

function checkProvider(fileName: string, expectedText: string): string[] {
  return findMissingTexts(fileName, readText(`${IOS_OUTPUT_DIRECTORY}/${fileName}`), [expectedText])
}

function checkModule(name: string): string[] {
  const header = readText(`${IOS_OUTPUT_DIRECTORY}/InkcueSpecs/InkcueSpecs.h`)
  const [protocol] = header.match(new RegExp(`@protocol Native${name}Spec .*?@end`, 's'))
  const javaSpec = readText(`${JAVA_OUTPUT_DIRECTORY}/Native${name}Spec.java`)
  const emitterNames = findCaptures(javaSpec, /void (emit\w+)/g)
  return [
    ...findMissingObjectiveCMethods(protocol, readSource(`${name}Module.mm`)).map(
      (method) => `${name}Module.mm lacks ${method}`
    ),
    ...findMissingKotlinMethods(javaSpec, readSource(`${name}Module.kt`)).map(
      (method) => `${name}Module.kt lacks ${method}`
    ),
    ...checkSource(`${name}Module.mm`, [`Native${name}SpecJSI`, ...emitterNames]),
    ...checkSource(`${name}Module.kt`, emitterNames),
    ...checkSource('InkcuePackage.kt', [`Native${name}Spec.NAME -> ${name}Module(`]),
    ...checkProvider('RCTModuleProviders.mm', `@"${name}": @"${name}Module"`),
  ]
}

function checkComponent(name: string, spec: string): string[] {
  const eventNames = findCaptures(spec, /on(\w+)\?: CodegenTypes\.DirectEventHandler/g)
  const iosClassName = name.replace(/View$/, 'ComponentView')
  return [
    ...checkSource(
      `${iosClassName}.mm`,
      eventNames.map((eventName) => `->on${eventName}(`)
    ),
    ...checkSource(
      `${name}.kt`,
      eventNames.map((eventName) => `"top${eventName}"`)
    ),
    ...checkSource('InkcuePackage.kt', [`-> ${name}Manager()`]),
    ...checkProvider(
      'RCTThirdPartyComponentsProvider.mm',
      `@"${name}": NSClassFromString(@"${iosClassName}")`
    ),
  ]
}

/** Runs codegen, then verifies that both platforms implement and register each of the app's specs. */
export async function checkCodegen(): Promise<string[]> {
  await runCommand('react-native', [
    'codegen',
    '--platform=all',
    `--outputPath=${CODEGEN_DIRECTORY}`,
  ])
  return listFiles('src/platform/specs', /\.ts$/).flatMap((path) => {
    const componentName = path.match(/(\w+)NativeComponent\.ts$/)?.[1]
    return componentName
      ? checkComponent(componentName, readText(path))
      : checkModule(path.match(/Native(\w+)\.ts$/)[1])
  })
}
