import { StyleSheet } from 'react-native'
import { CARD_MARGIN, CARD_PADDING } from './getToolbarLayout'

export const toolbarStyles = StyleSheet.create({
  card: { margin: CARD_MARGIN, padding: CARD_PADDING },
})
