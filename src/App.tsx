import { useEffect, type ReactElement } from 'react'
import { I18nextProvider } from 'react-i18next'
import { StatusBar } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { LaunchErrorScreen } from '@/screens/LaunchErrorScreen'
import { AppShell } from '@/screens/shell/AppShell'
import type { Services } from '@/services/Services'
import { useTheme } from '@/theme/useTheme'
import { getLauncher } from '@/workflows/launcher'

export function App({ services }: { services: Services }): ReactElement {
  const { colors, colorScheme } = useTheme()
  const { i18n, store, retryLaunch } = getLauncher(services)
  const launch = useStore(store)

  useEffect(() => {
    if (launch.status !== 'pending') void services.appLifecycle.hideSplashScreen()
  }, [launch.status, services])

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider style={{ backgroundColor: colors.surface }}>
        <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
        <I18nextProvider i18n={i18n}>
          {launch.status === 'ready' && <AppShell runtime={launch.runtime} />}
          {launch.status === 'failed' && (
            <LaunchErrorScreen error={launch.error} onRetry={retryLaunch} />
          )}
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
