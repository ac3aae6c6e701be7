import { useEffect, type ReactElement } from 'react'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import type { Services } from '@/services/Services'
import { getLauncher } from '@/workflows/launcher'

export function App({ services }: { services: Services }): ReactElement {
  const { i18n, store } = getLauncher(services)
  const launch = useStore(store)

  useEffect(() => {
    if (launch.status !== 'pending') void services.appLifecycle.hideSplashScreen()
  }, [launch.status, services])

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n} />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
