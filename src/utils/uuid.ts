import uuid from 'react-native-uuid'

export function createUuid(): string {
  return uuid.v4()
}

/** The 16-byte form that the `strokes` and `transcript_words` tables store. */
export function createUuidBytes(): Uint8Array {
  return Uint8Array.from(uuid.v4(undefined, []))
}
