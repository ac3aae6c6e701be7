export interface AuthenticationCapability {
  hasEnrolledBiometrics: boolean
  hasPasscode: boolean
}

/** Translated text for the system prompt. */
export interface AuthenticationPrompt {
  title: string
  cancelLabel: string
}

/** `missing`: the sentinel does not exist, was invalidated by the system, or is not guarded. */
export type SentinelReadResult = 'authenticated' | 'missing' | 'cancelled' | 'failed'

export type SentinelWriteResult = 'written' | 'cancelled' | 'failed'

/** Authenticates the device owner through a keychain item, the sentinel, that biometrics or the passcode guard. */
export interface Authenticator {
  getCapability(): Promise<AuthenticationCapability>
  /** Returns `authenticated` only after the user has passed a prompt shown by this call. */
  readSentinel(prompt: AuthenticationPrompt): Promise<SentinelReadResult>
  /** Replaces the sentinel. Android prompts and iOS does not, so `written` proves no authentication. */
  writeSentinel(prompt: AuthenticationPrompt): Promise<SentinelWriteResult>
}
