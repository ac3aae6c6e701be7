import { existsSync } from 'node:fs'
import { basename, dirname, join } from 'node:path'
import xcode from 'xcode'
import {
  ANDROID_MAIN_DIRECTORY,
  findCaptures,
  IOS_SOURCE_DIRECTORY,
  listFiles,
  readText,
} from './project'

/** CocoaPods copies this font from @react-native-vector-icons/lucide. */
const POD_FONT_NAME = 'Lucide.ttf'

function readXcodeTarget(): { sourcePaths: string[]; resourcePaths: string[] } {
  const project = xcode.project('ios/Inkcue.xcodeproj/project.pbxproj').parseSync()
  const { PBXBuildFile, PBXFileReference, PBXGroup, PBXVariantGroup } = project.hash.project.objects
  const pathsById = new Map<string, string[]>()

  function resolvePaths(id: string, parentPath: string): string[] {
    const item = PBXGroup[id] ?? PBXVariantGroup[id] ?? PBXFileReference[id]
    const path = join(parentPath, item.path?.replaceAll('"', '') ?? '')
    const paths = item.children?.flatMap((child) => resolvePaths(child.value, path)) ?? [path]
    pathsById.set(id, paths)
    return paths
  }

  function listPhasePaths(phase): string[] {
    return phase.files.flatMap((file) => pathsById.get(PBXBuildFile[file.value].fileRef))
  }

  resolvePaths(project.getFirstProject().firstProject.mainGroup, 'ios')
  const targetId = project.getFirstTarget().uuid
  return {
    sourcePaths: listPhasePaths(project.pbxSourcesBuildPhaseObj(targetId)),
    resourcePaths: listPhasePaths(project.pbxResourcesBuildPhaseObj(targetId)),
  }
}

function checkXcodeTarget(): string[] {
  const { sourcePaths, resourcePaths } = readXcodeTarget()
  const fontNames = [POD_FONT_NAME, ...resourcePaths.map((path) => basename(path))]
  return [
    ...listFiles(IOS_SOURCE_DIRECTORY, /\.(swift|mm?)$/)
      .filter((path) => !sourcePaths.includes(path))
      .map((path) => `${path} is not in the Sources phase`),
    ...listFiles(IOS_SOURCE_DIRECTORY, /\.(storyboard|strings|xcprivacy)$/)
      .filter((path) => !resourcePaths.includes(path))
      .map((path) => `${path} is not in the Resources phase`),
    ...[...sourcePaths, ...resourcePaths]
      .filter((path) => !existsSync(path))
      .map((path) => `${path} is in the target but does not exist`),
    ...findCaptures(readText(`${IOS_SOURCE_DIRECTORY}/Info.plist`), /<string>(.+\.ttf)</g)
      .filter((name) => !fontNames.includes(name))
      .map((name) => `${name} is in UIAppFonts but not in the Resources phase`),
  ]
}

function checkGradleTarget(): string[] {
  const sourcePaths = listFiles('android', /\.(kt|java)$/)
  const resourcePaths = listFiles(`${ANDROID_MAIN_DIRECTORY}/res`, /./)
  const resourceIds = resourcePaths.flatMap((path) => {
    const [, type, name] = path.match(/res\/([a-z]+)[^/]*\/(\w+)/)
    if (type !== 'values') return [`${type}/${name}`]
    return [...readText(path).matchAll(/<(\w+) name="(\w+)"/g)].map(
      (match) => `${match[1]}/${match[2]}`
    )
  })
  return [
    ...sourcePaths
      .filter((path) => {
        const packagePath = readText(path)
          .match(/^package ([\w.]+)/m)?.[1]
          .replaceAll('.', '/')
        return dirname(path) !== `${ANDROID_MAIN_DIRECTORY}/java/${packagePath}`
      })
      .map((path) => `${path} is not in its package's directory of the main source set`),
    ...listFiles(ANDROID_MAIN_DIRECTORY, /\.(kt|xml)$/).flatMap((path) =>
      // AppCompat provides the resources that start with `abc_`.
      findCaptures(readText(path), /(?:(?<![\w.])R\.|[">]@)([a-z]+[./](?!abc_)\w+)/g)
        .map((reference) => reference.replace('.', '/'))
        .filter((id) => !resourceIds.includes(id))
        .map((id) => `${path} references the missing resource ${id}`)
    ),
  ]
}

export function checkTargets(): string[] {
  return [...checkXcodeTarget(), ...checkGradleTarget()]
}
