import type { FilePath } from './FileStore'

export type PickedFileKind = 'pdf' | 'picture' | 'backup'

export type PickResult =
  /** `path` is a copy under `TEMPORARY_DIRECTORY` that the caller moves or deletes. Its content is not validated. */
  | { status: 'picked'; path: FilePath; fileName: string }
  | { status: 'cancelled' }
  | { status: 'permissionDenied' }

/** The system's file dialogs. On Android each one sends the app to the background. */
export interface FilePicker {
  pickFile(kind: PickedFileKind): Promise<PickResult>
  /** Copies a file under `TEMPORARY_DIRECTORY` to a location that the user selects, under its own name. */
  saveFile(path: FilePath, mimeType: string): Promise<'saved' | 'cancelled'>
}
