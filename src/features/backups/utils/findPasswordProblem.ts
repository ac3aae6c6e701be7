import { encodeUtf8 } from '@/utils/encodeUtf8'

/** The zip format derives its key with only 1,000 PBKDF2 iterations, so a short password is quickly guessed. */
export const MIN_PASSWORD_LENGTH = 10

/** 7-Zip rejects a longer password. */
const MAX_PASSWORD_BYTE_COUNT = 99

export function findPasswordProblem(
  password: string,
  confirmation: string
): 'tooShort' | 'tooLong' | 'mismatch' | null {
  const normalizedPassword = password.normalize('NFC')
  if ([...normalizedPassword].length < MIN_PASSWORD_LENGTH) return 'tooShort'
  if (encodeUtf8(normalizedPassword).length > MAX_PASSWORD_BYTE_COUNT) return 'tooLong'
  return normalizedPassword === confirmation.normalize('NFC') ? null : 'mismatch'
}
