import type { FilePath } from './FileStore'

export interface ShareSheet {
  /**
   * Offers a file under `TEMPORARY_DIRECTORY` to other apps, under its own name. Android resolves
   * when a target is selected, which can be before that target has read the file.
   */
  shareFile(path: FilePath, mimeType: string): Promise<'shared' | 'cancelled'>
}
