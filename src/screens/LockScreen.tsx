import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { AppLogo } from '@/components/AppLogo'
import { Button } from '@/components/Button'
import { NoticeBox } from '@/components/NoticeBox'
import { Typography } from '@/components/Typography'
import { useAuthenticationCapability } from '@/features/lock/hooks/useAuthenticationCapability'
import { useAutomaticUnlockPrompt } from '@/features/lock/hooks/useAutomaticUnlockPrompt'
import { getLock } from '@/features/lock/stores/lock'
import { useRuntime } from '@/runtime/useRuntime'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { spacing } from '@/theme/tokens'

function UnlockControls(): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const runtime = useRuntime()
  const { systemName } = runtime.services.appLifecycle
  const lock = getLock(runtime)
  const unlockResult = useStore(lock.store, (state) => state.unlockResult)
  const capability = useAuthenticationCapability()
  useAutomaticUnlockPrompt()

  return (
    <View style={styles.controls}>
      <Typography role="heading" variant="title" align="center">
        {t('lock.title')}
      </Typography>
      {capability?.hasPasscode === false && (
        <NoticeBox
          tone="warning"
          message={t(`lock.${systemName}.noPasscode`)}
          detail={t('lock.noPasscodeDetail')}
        />
      )}
      {capability?.hasPasscode && !capability.hasEnrolledBiometrics && (
        <NoticeBox
          message={t(`lock.${systemName}.notEnrolled`)}
          detail={t(`lock.${systemName}.passcodeOffer`)}
        />
      )}
      {unlockResult === 'failed' && <NoticeBox tone="error" message={t('lock.unlockFailed')} />}
      <Button
        icon="lock-open"
        label={t('lock.unlock')}
        style={styles.button}
        onPress={lock.unlockApp}
      />
    </View>
  )
}

export function LockScreen(): ReactElement {
  const styles = useStyles()
  const isLocked = useStore(getLock(useRuntime()).store, (state) => state.isLocked)

  useEffect(() => Keyboard.dismiss(), [])

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[StyleSheet.absoluteFill, styles.screen]}
      contentContainerStyle={styles.content}
    >
      <AppLogo size={96} />
      {isLocked && <UnlockControls />}
    </ScrollView>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.surface },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingVertical: 3 * spacing.xxl,
  },
  controls: { width: '100%', maxWidth: 440, gap: spacing.xl },
  button: { alignSelf: 'center', minWidth: 200 },
}))
