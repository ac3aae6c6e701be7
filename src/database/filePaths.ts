import {
  ASSET_DIRECTORY,
  SNAPSHOT_DIRECTORY,
  TEMPORARY_DIRECTORY,
  type FilePath,
} from '@/services/FileStore'
import { createUuid } from '@/utils/uuid'

export function createAssetPath(extension: string): FilePath {
  return `${ASSET_DIRECTORY}/${createUuid()}.${extension}`
}

/** Holds every derived image of a note, so that deleting the note can delete them all. */
export function getSnapshotDirectory(noteId: number): FilePath {
  return `${SNAPSHOT_DIRECTORY}/${noteId}`
}

/** Holds every temporary file with content of a note, so that deleting the note can delete them all. */
export function getNoteTemporaryDirectory(noteId: number): FilePath {
  return `${TEMPORARY_DIRECTORY}/notes/${noteId}`
}
