type BackupFailure =
  | {
      reason:
        | 'damaged'
        | 'notBackup'
        | 'multipleBackups'
        | 'newerVersion'
        | 'unsafePath'
        | 'recordingOpen'
    }
  | { reason: 'insufficientSpace'; missingByteCount: number }

/** A backup or restore was refused for a cause that the user can act on. */
export class BackupError extends Error {
  override readonly name = 'BackupError'
  readonly failure: BackupFailure

  constructor(failure: BackupFailure, message: string) {
    super(message)
    this.failure = failure
  }
}

export function createDamageError(message: string): BackupError {
  return new BackupError({ reason: 'damaged' }, message)
}
