import { useEffect, useState } from 'react'
import { useAppState } from '@/runtime/useAppState'
import { useRuntime } from '@/runtime/useRuntime'
import type { AuthenticationCapability } from '@/services/Authenticator'

/** Null while unknown. Read again on each return, since the user can have changed it in the system settings. */
export function useAuthenticationCapability(): AuthenticationCapability | null {
  const { authenticator } = useRuntime().services
  const appState = useAppState()
  const [capability, setCapability] = useState<AuthenticationCapability | null>(null)
  useEffect(() => {
    if (appState === 'active')
      authenticator.getCapability().then(setCapability, () => setCapability(null))
  }, [authenticator, appState])
  return capability
}
