import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/tokens'
import { Icon, type IconName } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'
import { Typography } from './Typography'

interface ListRowProps extends Omit<TouchableProps, 'children' | 'onPress' | 'style'> {
  title: string
  caption?: string
  icon?: IconName
  /** A value or an icon. It can be a control only in a row without `onPress`. */
  trailing?: ReactNode
  isDestructive?: boolean
  style?: StyleProp<ViewStyle>
  onPress?: () => void
}

export function ListRow({
  title,
  caption,
  icon,
  trailing,
  isDestructive,
  style,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && (
        <Icon name={icon} size={18} color={isDestructive ? 'dangerText' : 'textSecondary'} />
      )}
      <View style={styles.text}>
        <Typography color={isDestructive ? 'dangerText' : 'text'}>{title}</Typography>
        {caption ? (
          <Typography variant="caption" color="textSecondary">
            {caption}
          </Typography>
        ) : null}
      </View>
      {trailing}
    </>
  )
  return onPress ? (
    <Touchable {...touchableProps} style={[styles.row, style]} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View testID={touchableProps.testID} style={[styles.row, style]}>
      {content}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
  },
  // Keeps a right-to-left title, such as a language name, above the start of its caption.
  text: { flex: 1, alignItems: 'flex-start' },
})
