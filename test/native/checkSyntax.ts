import { existsSync, writeFileSync } from 'node:fs'
import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi'
import {
  ANDROID_MAIN_DIRECTORY,
  findCaptures,
  IOS_SOURCE_DIRECTORY,
  listFiles,
  OUTPUT_DIRECTORY,
  readText,
  runCommand,
} from './project'

registerDynamicLanguage({ swift })

function listPatchedFiles(extension: string): string[] {
  return listFiles('patches', /\.patch$/)
    .flatMap((patchPath) => findCaptures(readText(patchPath), /^\+\+\+ b\/(.+)$/gm))
    .filter((path) => path.endsWith(extension) && existsSync(path))
}

function findSyntaxErrors(node: SgNode): SgNode[] {
  const { start, end } = node.range()
  // The parser recovers from a missing token by inserting an empty one.
  if (node.kind() === 'ERROR' || (!node.isNamed() && start.index === end.index)) return [node]
  return node.children().flatMap(findSyntaxErrors)
}

export function checkSwiftSyntax(): string[] {
  return [...listFiles(IOS_SOURCE_DIRECTORY, /\.swift$/), ...listPatchedFiles('.swift')].flatMap(
    (path) =>
      findSyntaxErrors(parse('swift', readText(path)).root()).map(
        (node) => `${path}:${node.range().start.line + 1} has a syntax error`
      )
  )
}

/** The app's files follow `android/.editorconfig`. Patched files are only parsed. */
export async function checkKotlinSyntax(): Promise<string[]> {
  const defaultsPath = `${OUTPUT_DIRECTORY}/.editorconfig`
  writeFileSync(
    defaultsPath,
    '[*.kt]\nktlint_standard = disabled\nktlint_standard_no-empty-file = enabled\n'
  )
  await runCommand('ktlint', [
    '--relative',
    `--editorconfig=${defaultsPath}`,
    ...listFiles(ANDROID_MAIN_DIRECTORY, /\.kt$/),
    ...listPatchedFiles('.kt'),
  ])
  return []
}

/** The other checks read `node_modules`, so each patch must be applied there. */
export async function checkPatches(): Promise<string[]> {
  await runCommand('git', ['apply', '--reverse', '--check', ...listFiles('patches', /\.patch$/)])
  return []
}
