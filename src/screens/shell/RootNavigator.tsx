import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'
import { getLock, isContentHidden } from '@/features/lock/stores/lock'
import type { RootStackParamList } from '@/navigation/types'
import { useRuntime } from '@/runtime/useRuntime'
import { useTheme } from '@/theme/useTheme'
import { EditorScreen } from '../EditorScreen'
import { LibraryScreen } from '../LibraryScreen'
import { LicensesScreen } from '../LicensesScreen'
import { SearchScreen } from '../SearchScreen'
import { SettingsScreen } from '../SettingsScreen'
import { CrashBoundary } from './CrashBoundary'
import { ProtectedContent } from './ProtectedContent'

const Stack = createNativeStackNavigator<RootStackParamList>()

export function RootNavigator(): ReactElement {
  const { colors } = useTheme()
  const lock = getLock(useRuntime())
  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.surface } }}
        screenListeners={{
          // Android's Back would otherwise close the screen under the Lock screen.
          beforeRemove: (event) => {
            if (isContentHidden(lock.store.getState())) event.preventDefault()
          },
        }}
        screenLayout={({ route, navigation, children }) => (
          <ProtectedContent>
            <CrashBoundary
              onExit={route.name === 'Library' ? undefined : () => navigation.popToTop()}
            >
              {children}
            </CrashBoundary>
          </ProtectedContent>
        )}
      >
        <Stack.Screen name="Library" component={LibraryScreen} />
        {/* The back swipe would take a finger stroke or a horizontal pan. */}
        <Stack.Screen name="Editor" component={EditorScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
