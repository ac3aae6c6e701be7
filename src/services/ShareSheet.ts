import type { FilePath } from './FileStore'

export interface ShareSheet {
  /**
   * Offers a file under `TEMPORARY_DIRECTORY` to other apps, under its own name. Android cannot detect
   * a cancellation: it always resolves to `shared`, possibly before the target has read the file.
   */
  shareFile(path: FilePath, mimeType: string): Promise<'shared' | 'cancelled'>
}
