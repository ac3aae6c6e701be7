export class TranscriptionError extends Error {
  override readonly name = 'TranscriptionError'
  readonly reason: 'unavailable' | 'unauthorized' | 'recognizerError'

  constructor(reason: TranscriptionError['reason'], message: string) {
    super(message)
    this.reason = reason
  }
}
