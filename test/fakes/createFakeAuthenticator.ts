export function createFakeAuthenticator() {
  const authenticator = {
    capability: { hasEnrolledBiometrics: true, hasPasscode: true },
    hasSentinel: false,
    /** Stands for the user's answer to the system prompt. */
    answerPrompt: async (): Promise<'authenticated' | 'cancelled' | 'failed'> => 'authenticated',
    getCapability: async () => authenticator.capability,
    readSentinel: async () =>
      authenticator.hasSentinel ? authenticator.answerPrompt() : 'missing',
    async writeSentinel() {
      authenticator.hasSentinel = authenticator.capability.hasPasscode
      return authenticator.hasSentinel ? 'written' : 'failed'
    },
  }
  return authenticator
}
