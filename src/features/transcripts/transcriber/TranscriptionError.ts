import { ClassifiedError } from '@/utils/ClassifiedError'

export class TranscriptionError extends ClassifiedError<
  'unavailable' | 'unauthorized' | 'recognizerError'
> {
  override readonly name = 'TranscriptionError'
}
