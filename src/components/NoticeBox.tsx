import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import type { ColorToken } from '@/theme/palettes'
import { radii, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/useTheme'
import { Button } from './Button'
import { Icon, type IconName } from './Icon'
import { IconButton } from './IconButton'
import { Typography } from './Typography'

const TONES = {
  info: { icon: 'info', accent: 'actionText', fill: 'infoSurface', border: 'infoBorder' },
  warning: {
    icon: 'triangle-alert',
    accent: 'warningText',
    fill: 'warningSurface',
    border: 'warningBorder',
  },
  error: {
    icon: 'circle-alert',
    accent: 'dangerText',
    fill: 'errorSurface',
    border: 'errorBorder',
  },
} as const satisfies Record<
  string,
  { icon: IconName } & Record<'accent' | 'fill' | 'border', ColorToken>
>

interface NoticeAction {
  label: string
  onPress: () => void
}

interface NoticeBoxProps {
  tone?: keyof typeof TONES
  message: string
  detail?: string
  action?: NoticeAction
  secondaryAction?: NoticeAction
  style?: StyleProp<ViewStyle>
  onDismiss?: () => void
}

function renderAction({ label, onPress }: NoticeAction): ReactElement {
  return <Button variant="plain" label={label} style={styles.action} onPress={() => onPress()} />
}

export function NoticeBox({
  tone = 'info',
  message,
  detail,
  action,
  secondaryAction,
  style,
  onDismiss,
}: NoticeBoxProps): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { icon, accent, fill, border } = TONES[tone]
  return (
    <View
      role={tone === 'info' ? 'status' : 'alert'}
      aria-live="polite"
      style={[styles.box, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
    >
      <View style={styles.icon}>
        <Icon name={icon} color={accent} />
      </View>
      <View style={styles.content}>
        <View style={styles.text}>
          <Typography variant={detail ? 'bodyStrong' : 'body'}>{message}</Typography>
          {detail ? <Typography color="textSecondary">{detail}</Typography> : null}
        </View>
        {action && renderAction(action)}
        {secondaryAction && renderAction(secondaryAction)}
      </View>
      {onDismiss && (
        <IconButton
          icon="x"
          color="textSecondary"
          label={t('common.dismiss')}
          onPress={() => onDismiss()}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', padding: spacing.xxs, borderWidth: 1, borderRadius: radii.card },
  icon: { paddingTop: spacing.md, paddingLeft: spacing.md },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 200, gap: spacing.xxs, padding: spacing.md },
  action: { paddingHorizontal: spacing.md },
})
