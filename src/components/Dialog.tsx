import type { ReactElement, ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { radii, spacing } from '@/theme/tokens'
import { useFontScale } from '@/theme/useFontScale'
import { FloatingCard } from './FloatingCard'
import { Backdrop } from './modal/Backdrop'
import { ModalLayer } from './modal/ModalLayer'
import { Typography } from './Typography'

/** At the default text size. */
const MAX_HEIGHT = 660

interface DialogProps {
  /** Defaults to true, for a dialog that is mounted only while it is open. */
  isVisible?: boolean
  title: string
  message?: string
  /** Buttons, aligned at the right, with the main action last. */
  actions?: ReactNode
  /** At the default text size. */
  maxWidth?: number
  /** While true, a tap on the backdrop does not close the dialog. */
  ignoresBackdropPress?: boolean
  onClose?: () => void
  /** Unmounted while the app is locked, so keep typed text in the component that renders the dialog. */
  children?: ReactNode
}

/** The content scrolls, so the actions stay above the keyboard. */
export function Dialog({
  isVisible = true,
  title,
  message,
  actions,
  maxWidth = 440,
  ignoresBackdropPress,
  onClose,
  children,
}: DialogProps): ReactElement | null {
  const insets = useSafeAreaInsets()
  const fontScale = useFontScale()
  if (!isVisible) return null
  return (
    <ModalLayer label={title} onClose={onClose}>
      <Backdrop onPress={ignoresBackdropPress ? undefined : onClose} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <FloatingCard
          style={[
            styles.card,
            {
              maxWidth: maxWidth * fontScale,
              maxHeight: MAX_HEIGHT * fontScale,
              marginTop: insets.top + spacing.lg,
              marginBottom: insets.bottom + spacing.lg,
            },
          ]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <View style={styles.header}>
              <Typography role="heading" variant="heading">
                {title}
              </Typography>
              {message ? <Typography color="textSecondary">{message}</Typography> : null}
            </View>
            {children}
          </ScrollView>
          {actions && <View style={styles.actions}>{actions}</View>}
        </FloatingCard>
      </KeyboardAvoidingView>
    </ModalLayer>
  )
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  card: { width: '100%', flexShrink: 1, padding: spacing.xs, borderRadius: radii.dialog },
  content: { gap: spacing.lg, padding: spacing.lg },
  header: { gap: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
})
