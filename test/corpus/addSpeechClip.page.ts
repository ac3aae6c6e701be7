import { createNote } from '@/features/notes/api/createNote'
import { decodeAudio } from '../../dev/audio/decodeAudio'
import { addRecording } from '../../dev/samples/addRecording'

/** Returns the id of the recording. */
export default async function addSpeechClip(runtime, base64Audio) {
  const bytes = Uint8Array.from(atob(base64Audio), (character) => character.charCodeAt(0))
  const pcm = new Blob([await decodeAudio(bytes.buffer)])
  return addRecording(runtime, await createNote(runtime), pcm)
}
